import type { ClientEvent, ServerEvent } from '../api/generatedApi';

export const PING_INTERVAL_MS = 25_000;
/** Applies to the handshake and to each periodic ping. */
export const REPLY_TIMEOUT_MS = 10_000;
/** Applies when the connection is likely to be dead and the user is waiting. */
export const PROBE_TIMEOUT_MS = 3_000;
export const MIN_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;
export const SESSION_EXPIRED_CLOSE_CODE = 4401;

export function buildSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/socket`;
}

export interface SocketClientOptions {
  createSocket(): WebSocket;
  /** A connection starts with its first heartbeat, which follows this call as an event. */
  onConnectionChange(isConnected: boolean): void;
  onEvent(event: ServerEvent): void;
  onSessionExpired(): void;
}

/** The socket protocol: heartbeats, timeouts and retries. The caller decides when it runs. */
export class SocketClient {
  private socket: WebSocket | null = null;
  private isConnected = false;
  private failureCount = 0;
  /** One step is pending at a time: a retry, a ping, or the timeout of a reply. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SocketClientOptions) {}

  /** Connects without delay. An existing connection is replaced unless it answers a ping. */
  connect(): void {
    this.failureCount = 0;
    if (this.isConnected) this.sendPing(PROBE_TIMEOUT_MS);
    else if (!this.socket) this.openSocket();
  }

  /** Also stops the retries, until the next `connect`. */
  disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
    this.setIsConnected(false);
  }

  /** Discards `event` if there is no connection. */
  sendEvent(event: ClientEvent): void {
    if (this.isConnected) this.socket?.send(JSON.stringify(event));
  }

  private openSocket(): void {
    const socket = this.options.createSocket();
    this.socket = socket;
    // Android ignores `close()` during the handshake, so an abandoned socket can still open.
    socket.addEventListener('open', () => {
      if (socket !== this.socket) socket.close();
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket === this.socket) this.handleEvent(JSON.parse(data as string) as ServerEvent);
    });
    // An error is always followed by a close event.
    socket.addEventListener('close', ({ code }) => {
      if (socket === this.socket) this.handleClose(code);
    });
    this.setTimer(() => this.scheduleRetry(), REPLY_TIMEOUT_MS);
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'heartbeat') {
      // The first heartbeat does not reset the backoff: the server may close right after it.
      if (this.isConnected) this.failureCount = 0;
      this.setTimer(() => this.sendPing(REPLY_TIMEOUT_MS), PING_INTERVAL_MS);
      this.setIsConnected(true);
    }
    this.options.onEvent(event);
  }

  private handleClose(code: number): void {
    if (code === SESSION_EXPIRED_CLOSE_CODE) {
      this.disconnect();
      this.options.onSessionExpired();
    } else {
      this.scheduleRetry();
    }
  }

  private sendPing(timeoutMs: number): void {
    this.setTimer(() => this.scheduleRetry(), timeoutMs);
    this.sendEvent({ type: 'ping' });
  }

  /** The jitter spreads the reconnections of all clients after a server restart. */
  private scheduleRetry(): void {
    this.disconnect();
    const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.setTimer(() => this.openSocket(), (maxDelayMs * (1 + Math.random())) / 2);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setIsConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.options.onConnectionChange(isConnected);
  }
}
