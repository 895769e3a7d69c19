import type { ClientEvent, ServerEvent } from '../../src/services/api/generatedApi';

/** A socket whose server side is the test. */
export class FakeSocket {
  readonly sentEvents: ClientEvent[] = [];
  isClosed = false;
  private readonly listeners = new Map<string, (event: object) => void>();

  addEventListener(type: string, listener: (event: object) => void): void {
    this.listeners.set(type, listener);
  }

  send(frame: string): void {
    this.sentEvents.push(JSON.parse(frame) as ClientEvent);
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.isClosed = false;
    this.listeners.get('open')?.({});
  }

  emitEvent(event: ServerEvent): void {
    this.listeners.get('message')?.({ data: JSON.stringify(event) });
  }

  emitClose(code: number): void {
    this.listeners.get('close')?.({ code });
  }
}

/** Returns a `createSocket` function, and the list to which it adds each socket. */
export function createSocketFactory(): { sockets: FakeSocket[]; createSocket(): WebSocket } {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    createSocket: () => {
      const socket = new FakeSocket();
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
  };
}
