import { expect } from '@playwright/test';

import type { ServerEvent } from '../../src/services/api/generatedApi';
import type { Phone } from './Phone';

export interface SocketProxy {
  /** The events that the app has received. */
  events: ServerEvent[];
  /** Selects the events that are lost on their way to the app. */
  shouldDropEvent(event: ServerEvent): boolean;
  /** Closes the app's socket and refuses new ones until the returned function is called. */
  startOutage(): Promise<() => void>;
}

/** Resolves once the first launch has connected its socket and registered for notifications. */
export async function waitForConnection(phone: Phone): Promise<void> {
  await expect
    .poll(async () => (await phone.getDeviceState()).isBackgroundFetchEnabled, { timeout: 30_000 })
    .toBe(true);
}

/** Relays the app's socket to the server. Call it before the launch. */
export async function proxySocket({ page }: Phone): Promise<SocketProxy> {
  let isRefusing = false;
  let closeSocket = async (): Promise<void> => undefined;
  const proxy: SocketProxy = {
    events: [],
    shouldDropEvent: () => false,
    startOutage: async () => {
      isRefusing = true;
      await closeSocket();
      return () => void (isRefusing = false);
    },
  };

  await page.routeWebSocket(/\/socket$/, (socket) => {
    if (isRefusing) return socket.close();
    const server = socket.connectToServer();
    closeSocket = async () => void (await Promise.all([socket.close(), server.close()]));
    server.onMessage((frame) => {
      const event = JSON.parse(String(frame)) as ServerEvent;
      if (proxy.shouldDropEvent(event)) return;
      socket.send(frame);
      proxy.events.push(event);
    });
  });
  return proxy;
}
