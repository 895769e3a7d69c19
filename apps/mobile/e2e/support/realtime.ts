import { expect, type WebSocketRoute } from '@playwright/test';

import type { ClientEvent, ServerEvent } from '../../src/services/api/generatedApi';
import { createGroup, createUser, type TestGroup, type TestUser } from './api';
import type { Phone } from './Phone';
import type { OpenApp } from './test';

export interface SocketProxy {
  /** The events that the app has received. */
  events: ServerEvent[];
  /** Selects the events that the proxy drops instead of relaying. */
  shouldDropEvent(event: ServerEvent): boolean;
  /** Closes the app's socket and refuses new ones until the returned function is called. */
  startOutage(): Promise<() => void>;
  /** Resolves once the app has sent an event of `type` and the server has handled it. */
  waitForHandledEvent(type: ClientEvent['type']): Promise<void>;
}

/** Returns Kenji's group, in which Mei is a member with no unread message. */
export async function createJoinedGroup(): Promise<{
  mei: TestUser;
  kenji: TestUser;
  group: TestGroup;
}> {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  return { mei, kenji, group: await createGroup(kenji, { members: [mei] }) };
}

/** Resolves once the first launch has connected its socket and registered for notifications. */
export async function waitForConnection(phone: Phone): Promise<void> {
  await expect
    .poll(async () => (await phone.getDeviceState()).isBackgroundFetchEnabled, { timeout: 30_000 })
    .toBe(true);
}

async function proxySocket({ page }: Phone): Promise<SocketProxy> {
  let isRefusing = false;
  let closeSocket = async (): Promise<void> => undefined;
  let server: WebSocketRoute;
  const sentTypes: ClientEvent['type'][] = [];
  const countHeartbeats = (): number =>
    proxy.events.filter(({ type }) => type === 'heartbeat').length;
  const proxy: SocketProxy = {
    events: [],
    shouldDropEvent: () => false,
    startOutage: async () => {
      isRefusing = true;
      await closeSocket();
      return () => void (isRefusing = false);
    },
    waitForHandledEvent: async (type) => {
      await expect.poll(() => sentTypes).toContain(type);
      // The server handles a socket's frames in order, so its reply to a ping follows them.
      const heartbeatCount = countHeartbeats();
      server.send(JSON.stringify({ type: 'ping' }));
      await expect.poll(countHeartbeats).toBeGreaterThan(heartbeatCount);
    },
  };

  await page.routeWebSocket(/\/socket$/, (socket) => {
    if (isRefusing) return socket.close();
    server = socket.connectToServer();
    closeSocket = async () => void (await Promise.all([socket.close(), server.close()]));
    socket.onMessage((frame) => {
      server.send(frame);
      sentTypes.push((JSON.parse(String(frame)) as ClientEvent).type);
    });
    server.onMessage((frame) => {
      const event = JSON.parse(String(frame)) as ServerEvent;
      if (proxy.shouldDropEvent(event)) return;
      socket.send(frame);
      proxy.events.push(event);
    });
  });
  return proxy;
}

/**
 * Launches the app with its socket relayed through the test and a clock that can be advanced.
 * Resolves after the refetch that follows the connection, so that later changes need an event.
 */
export async function launchWithProxy(
  openApp: OpenApp,
  user: TestUser,
): Promise<{ phone: Phone; proxy: SocketProxy }> {
  let proxy!: SocketProxy;
  let accountResponseCount = 0;
  const phone = await openApp(user, {
    beforeLaunch: async (newPhone) => {
      proxy = await proxySocket(newPhone);
      await newPhone.page.clock.install();
      newPhone.page.on('response', (response) => {
        if (response.url().endsWith('/account')) accountResponseCount += 1;
      });
    },
  });
  await waitForConnection(phone);
  await expect.poll(() => accountResponseCount).toBeGreaterThan(1);
  return { phone, proxy };
}
