import { createSocketFactory } from '../../../dev/testing/FakeSocket';
import type { ServerEvent } from '../api/generatedApi';
import {
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  PING_INTERVAL_MS,
  PROBE_TIMEOUT_MS,
  REPLY_TIMEOUT_MS,
  SESSION_EXPIRED_CLOSE_CODE,
  SocketClient,
} from './SocketClient';

const HEARTBEAT: ServerEvent = { type: 'heartbeat', chats: [] };
const ABNORMAL_CLOSE_CODE = 1006;

jest.useFakeTimers();
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function startClient() {
  const { sockets, createSocket } = createSocketFactory();
  const callbacks = {
    onConnectionChange: jest.fn(),
    onEvent: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  const client = new SocketClient({ createSocket, ...callbacks });
  client.connect();
  const getSocket = () => sockets.at(-1)!;

  function measureRetryDelay() {
    const closeTime = Date.now();
    getSocket().emitClose(ABNORMAL_CLOSE_CODE);
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  }

  return { client, sockets, getSocket, measureRetryDelay, ...callbacks };
}

function connectClient() {
  const context = startClient();
  context.getSocket().emitEvent(HEARTBEAT);
  return context;
}

test('reports the connection at the first heartbeat only', () => {
  const { getSocket, onConnectionChange } = startClient();
  expect(onConnectionChange).not.toHaveBeenCalled();

  getSocket().emitEvent(HEARTBEAT);
  getSocket().emitEvent(HEARTBEAT);

  expect(onConnectionChange.mock.calls).toEqual([[true]]);
});

test('keeps a connection that answers each ping', () => {
  const { sockets, getSocket } = connectClient();

  for (let index = 0; index < 3; index += 1) {
    jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS - 1);
    getSocket().emitEvent(HEARTBEAT);
  }

  expect(sockets).toHaveLength(1);
  expect(getSocket().sentEvents).toEqual(Array(3).fill({ type: 'ping' }));
});

test('replaces a connection that does not answer a ping', () => {
  const { sockets, onConnectionChange } = connectClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect(onConnectionChange).toHaveBeenLastCalledWith(false);
});

test('retries a handshake that never completes', () => {
  const { sockets } = startClient();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [0.5, [750, 1500, 3000, 6000, 12_000, 22_500, 22_500]],
])('doubles the delay up to its maximum with a jitter of %d', (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const { measureRetryDelay } = startClient();

  expect(expectedDelays.map(measureRetryDelay)).toEqual(expectedDelays);
});

test('has no attempt limit', () => {
  const { sockets, measureRetryDelay } = startClient();

  const delays = Array.from({ length: 1100 }, measureRetryDelay);

  expect(sockets).toHaveLength(1101);
  expect(Math.max(...delays)).toBeLessThanOrEqual(MAX_RETRY_DELAY_MS);
});

test('resets the backoff only after an answered ping', () => {
  const { getSocket, measureRetryDelay } = startClient();
  Array.from({ length: 3 }, measureRetryDelay);

  getSocket().emitEvent(HEARTBEAT);
  expect(measureRetryDelay()).toBeGreaterThan(MIN_RETRY_DELAY_MS);

  getSocket().emitEvent(HEARTBEAT);
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  getSocket().emitEvent(HEARTBEAT);
  expect(measureRetryDelay()).toBeLessThanOrEqual(MIN_RETRY_DELAY_MS);
});

test('connect skips the remaining retry delay', () => {
  const { client, sockets, getSocket } = startClient();
  getSocket().emitClose(ABNORMAL_CLOSE_CODE);

  client.connect();
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(MIN_RETRY_DELAY_MS);
  expect(sockets).toHaveLength(2);
});

test('connect replaces a dead connection after the short timeout', () => {
  const { client, sockets } = connectClient();

  client.connect();
  jest.advanceTimersByTime(PROBE_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('close code 4401 ends the session without a retry', () => {
  const { getSocket, onSessionExpired } = connectClient();

  getSocket().emitClose(SESSION_EXPIRED_CLOSE_CODE);

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('ignores a socket after disconnecting it', () => {
  const { client, getSocket, onEvent } = startClient();

  client.disconnect();
  getSocket().emitEvent(HEARTBEAT);
  getSocket().emitClose(ABNORMAL_CLOSE_CODE);

  expect(onEvent).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('discards an event that is sent before the connection', () => {
  const { client, getSocket } = startClient();

  client.sendEvent({ type: 'chat:close' });
  getSocket().emitEvent(HEARTBEAT);

  expect(getSocket().sentEvents).toEqual([]);
});

test('closes a socket that opens after its handshake timeout', () => {
  const { sockets } = startClient();
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  sockets[0].emitOpen();

  expect(sockets[0].isClosed).toBe(true);
});
