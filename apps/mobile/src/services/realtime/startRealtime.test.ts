import * as fc from 'fast-check';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestMessage } from '../../../dev/testing/createTestMessage';
import { createTestStore, TEST_CREDENTIALS } from '../../../dev/testing/createTestStore';
import { createSocketFactory } from '../../../dev/testing/FakeSocket';
import { delayResponse, mockApi, TEST_API_URL } from '../../../dev/testing/mockApi';
import { chatHidden, chatShown } from '../../store/realtimeSlice';
import { selectIsSignedIn, signedIn } from '../../store/sessionSlice';
import type { MessageResponse, ServerEvent } from '../api/generatedApi';
import { groupsApi, selectGroup } from '../api/groupsApi';
import { REFETCH_DELAY_MS } from './refetch';
import { MIN_RETRY_DELAY_MS, SESSION_EXPIRED_CLOSE_CODE } from './SocketClient';
import { startRealtime } from './startRealtime';

const groupId = 'group-1';
const RESPONSE_DELAY_MS = 100;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const waitForRefetch = () => jest.advanceTimersByTimeAsync(4 * REFETCH_DELAY_MS);

/** The server's side of one group. Each method commits a change and returns its event. */
function createServer() {
  const messages: MessageResponse[] = [];
  let readCount = 0;
  const countUnread = () =>
    messages.slice(readCount).filter(({ senderId }) => senderId !== 'user-1').length;
  return {
    getGroup: () =>
      createTestGroup({ latestMessage: messages.at(-1) ?? null, unreadCount: countUnread() }),
    getHeartbeat: (): ServerEvent => ({
      type: 'heartbeat',
      chats: [{ groupId, lastSequenceNumber: messages.length }],
    }),
    postMessage(senderId = 'user-2'): ServerEvent {
      const message = createTestMessage(messages.length + 1, { senderId });
      messages.push(message);
      return { type: 'message:new', message };
    },
    readChat(): ServerEvent {
      readCount = messages.length;
      return { type: 'unread:changed', groupId, unreadCount: 0, lastSequenceNumber: readCount };
    },
  };
}

async function connectApp() {
  const server = createServer();
  const requests = mockApi({
    'GET /groups': () =>
      delayResponse(
        { data: { groups: [server.getGroup()], pendingGroups: [] } },
        RESPONSE_DELAY_MS,
      ),
  });
  const { store, device, controls } = createTestStore();
  const { sockets, createSocket } = createSocketFactory();
  device.network.createSocket = createSocket;
  const groupsQuery = store.dispatch(groupsApi.endpoints.listGroups.initiate());
  startRealtime(store, { device, apiUrl: TEST_API_URL }, TEST_CREDENTIALS.accessToken);
  const emitEvent = (event: ServerEvent) => sockets.at(-1)!.emitEvent(event);
  emitEvent(server.getHeartbeat());
  await waitForRefetch();
  requests.length = 0;
  const getCachedGroup = () => selectGroup(store.getState(), groupId);
  return { server, requests, store, controls, sockets, groupsQuery, emitEvent, getCachedGroup };
}

describe('the group list', () => {
  test("counts other members' messages without a request", async () => {
    const { server, requests, emitEvent, getCachedGroup } = await connectApp();

    ['user-2', 'user-1', 'user-3'].forEach((senderId) => emitEvent(server.postMessage(senderId)));
    await waitForRefetch();

    expect(getCachedGroup()).toMatchObject({ unreadCount: 2, latestMessage: { id: 'message-3' } });
    expect(requests).toEqual([]);
  });

  test('keeps a message that arrives during an older fetch', async () => {
    const { server, groupsQuery, emitEvent, getCachedGroup } = await connectApp();
    void groupsQuery.refetch();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2);

    emitEvent(server.postMessage());
    await waitForRefetch();

    expect(getCachedGroup()).toEqual(server.getGroup());
  });

  test('equals the server after any order of events, repetitions and fetches', async () => {
    const step = fc.record({
      action: fc.constantFrom('post', 'postOwn', 'read', 'fetch'),
      deliveryDelaysMs: fc.array(fc.nat(400), { minLength: 1, maxLength: 2 }),
      durationMs: fc.nat(150),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      jest.clearAllTimers();
      const { server, groupsQuery, emitEvent, getCachedGroup } = await connectApp();
      for (const { action, deliveryDelaysMs, durationMs } of steps) {
        if (action === 'fetch') {
          void groupsQuery.refetch();
        } else {
          const senderId = action === 'postOwn' ? 'user-1' : 'user-2';
          const event = action === 'read' ? server.readChat() : server.postMessage(senderId);
          deliveryDelaysMs.forEach((delayMs) => setTimeout(() => emitEvent(event), delayMs));
        }
        await jest.advanceTimersByTimeAsync(durationMs);
      }
      await waitForRefetch();
      await waitForRefetch();
      expect(getCachedGroup()).toEqual(server.getGroup());
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('is fetched once after a burst of events', async () => {
    const { requests, emitEvent } = await connectApp();

    for (let index = 0; index < 30; index += 1) {
      emitEvent({ type: 'restaurant:changed', groupId, restaurantId: `restaurant-${index}` });
    }
    await waitForRefetch();

    expect(requests).toHaveLength(1);
  });

  test('is not fetched after a heartbeat that matches it', async () => {
    const { server, requests, emitEvent } = await connectApp();

    emitEvent(server.postMessage());
    emitEvent(server.getHeartbeat());
    await waitForRefetch();

    expect(requests).toEqual([]);
  });

  test('is fetched after a heartbeat that omits a group', async () => {
    const { requests, emitEvent } = await connectApp();

    emitEvent({ type: 'heartbeat', chats: [] });
    await waitForRefetch();

    expect(requests).toHaveLength(1);
  });

  test('shows after a reconnection what another device has read', async () => {
    const { server, controls, emitEvent, getCachedGroup } = await connectApp();
    emitEvent(server.postMessage());
    controls.setState({ isOnline: false });
    server.readChat();

    controls.setState({ isOnline: true });
    emitEvent(server.getHeartbeat());
    await waitForRefetch();

    expect(getCachedGroup()?.unreadCount).toBe(0);
  });
});

describe('a visible chat', () => {
  test('reports its opening, each new message and its closing', async () => {
    const { server, store, sockets, emitEvent } = await connectApp();

    store.dispatch(chatShown(groupId));
    emitEvent(server.postMessage());
    await waitForRefetch();
    store.dispatch(chatHidden(groupId));

    expect(sockets[0]?.sentEvents).toEqual([
      { type: 'chat:open', groupId },
      { type: 'chat:read', groupId, sequenceNumber: 1 },
      { type: 'chat:close' },
    ]);
  });

  test('never has an unread count for a new message', async () => {
    const { server, store, emitEvent, getCachedGroup } = await connectApp();
    store.dispatch(chatShown(groupId));
    const unreadCounts = new Set();
    store.subscribe(() => unreadCounts.add(getCachedGroup()?.unreadCount));

    emitEvent(server.postMessage());
    await waitForRefetch();

    expect([...unreadCounts]).toEqual([0]);
  });

  test('reports a message as read also if it closes at once', async () => {
    const { server, store, sockets, emitEvent } = await connectApp();
    store.dispatch(chatShown(groupId));

    emitEvent(server.postMessage());
    store.dispatch(chatHidden(groupId));

    expect(sockets[0]?.sentEvents).toContainEqual({
      type: 'chat:read',
      groupId,
      sequenceNumber: 1,
    });
  });

  test('is opened again on a new connection', async () => {
    const { server, store, sockets, emitEvent } = await connectApp();
    store.dispatch(chatShown(groupId));

    sockets[0]?.emitClose(1013);
    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);
    emitEvent(server.getHeartbeat());

    expect(sockets[1]?.sentEvents).toEqual([{ type: 'chat:open', groupId }]);
  });
});

describe('the connection', () => {
  test('is not retried while the device is offline', async () => {
    const { controls, sockets } = await connectApp();

    controls.setState({ isOnline: false });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  test('is retried at once when the app returns to the foreground', async () => {
    const { sockets } = await connectApp();
    const listener: (status: AppStateStatus) => void = jest.mocked(AppState.addEventListener).mock
      .lastCall![1];
    sockets[0]?.emitClose(4408);

    listener('active');

    expect(sockets).toHaveLength(2);
  });

  test('signs out when the server refuses its session', async () => {
    const { store, sockets } = await connectApp();

    sockets[0]?.emitClose(SESSION_EXPIRED_CLOSE_CODE);

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  test('does not end a later session', async () => {
    const { store, sockets, emitEvent } = await connectApp();
    store.dispatch(signedIn({ accessToken: 'later-token', userId: 'user-2' }));

    emitEvent({ type: 'session:revoked' });
    sockets[0]?.emitClose(SESSION_EXPIRED_CLOSE_CODE);

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});
