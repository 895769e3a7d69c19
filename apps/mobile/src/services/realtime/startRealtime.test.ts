import { AppState, type AppStateStatus } from 'react-native';

import { connectApp, waitForRequests } from '../../../dev/testing/connectApp';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { delayResponse } from '../../../dev/testing/mockApi';
import { MESSAGES_PATH } from '../../../dev/testing/mockChatApi';
import { MockGroupApi } from '../../../dev/testing/mockGroupApi';
import { chatHidden, chatShown } from '../../store/realtimeSlice';
import { selectIsSignedIn, signedIn } from '../../store/sessionSlice';
import { accountApi } from '../api/accountApi';
import { groupsApi } from '../api/groupsApi';
import { moderationApi } from '../api/moderationApi';
import { MIN_RETRY_DELAY_MS, SESSION_EXPIRED_CLOSE_CODE } from './SocketClient';

const groupId = 'group-1';

let server: MockGroupApi;

jest.useFakeTimers();
beforeEach(() => void (server = new MockGroupApi()));
afterEach(() => jest.clearAllTimers());

describe('the group list', () => {
  test("counts other members' messages without a request", async () => {
    const { emitEvent, getGroup } = await connectApp(server);

    for (const senderId of ['user-2', 'user-1', 'user-3']) {
      emitEvent(server.postMessages(1, { senderId }));
    }
    await waitForRequests();

    expect(getGroup()).toMatchObject({ unreadCount: 2, latestMessage: { id: 'message-3' } });
    expect(server.requests).toEqual([]);
  });

  test("does not count a blocked person's message", async () => {
    const { store, deliverEvent, getGroup } = await connectApp(server);
    server.routes['GET /account'] = () => ({
      data: createTestUser({ blockedUserIds: ['user-2'] }),
    });
    await store.dispatch(accountApi.endpoints.getAccount.initiate());

    await deliverEvent(server.postMessages(1, { senderId: 'user-2' }));

    expect(getGroup()?.unreadCount).toBe(0);
  });

  test.each(['blockUser', 'unblockUser'] as const)('is fetched after %s', async (endpointName) => {
    const { store } = await connectApp(server);
    server.routes['PUT /account/blocks/user-2'] = () => ({ data: null });
    server.routes['DELETE /account/blocks/user-2'] = () => ({ data: null });

    void store.dispatch(moderationApi.endpoints[endpointName].initiate({ userId: 'user-2' }));
    await waitForRequests();

    expect(server.requests.at(-1)).toMatchObject({ url: '/groups' });
  });

  test('keeps a message that arrives during an older fetch', async () => {
    const { store, deliverEvent, getGroup } = await connectApp(server);
    const data = { groups: [server.getGroup()], pendingGroups: [] };
    server.routes['GET /groups'] = () => delayResponse({ data }, 100);
    void store.dispatch(groupsApi.endpoints.listGroups.initiate());

    await deliverEvent(server.postMessages());

    expect(getGroup()).toEqual(server.getGroup());
  });

  test('needs one request after a burst of events', async () => {
    const { emitEvent } = await connectApp(server);

    for (let index = 0; index < 30; index += 1)
      emitEvent(server.saveRestaurant(`restaurant-${index}`));
    await waitForRequests();

    expect(server.requests).toHaveLength(1);
  });

  test('is not fetched after a heartbeat that matches it', async () => {
    const { emitEvent, deliverEvent } = await connectApp(server);

    emitEvent(server.postMessages());
    await deliverEvent(server.getHeartbeat());

    expect(server.requests).toEqual([]);
  });

  test('is fetched after a heartbeat that omits a group', async () => {
    const { deliverEvent } = await connectApp(server);

    await deliverEvent({ type: 'heartbeat', chats: [] });

    expect(server.requests).toHaveLength(1);
  });

  test('shows after a reconnection what another device has read', async () => {
    const { controls, emitEvent, deliverEvent, getGroup } = await connectApp(server);
    emitEvent(server.postMessages());
    controls.setState({ isOnline: false });
    server.readChat();

    controls.setState({ isOnline: true });
    await deliverEvent(server.getHeartbeat());

    expect(getGroup()?.unreadCount).toBe(0);
  });
});

describe('a chat that was read offline', () => {
  async function readOffline() {
    server.postMessages(2);
    const app = await connectApp(server);
    app.controls.setState({ isOnline: false });
    app.store.dispatch(chatShown(groupId));
    app.store.dispatch(chatHidden(groupId));
    return app;
  }

  test('has no badge', async () => {
    expect((await readOffline()).getGroup()?.unreadCount).toBe(0);
  });

  test('counts only the later messages after a reconnection', async () => {
    const { controls, deliverEvent, getGroup } = await readOffline();
    server.postMessages();

    controls.setState({ isOnline: true });
    await deliverEvent(server.getHeartbeat());

    expect(getGroup()?.unreadCount).toBe(1);
  });

  test('is reported after a reconnection', async () => {
    const { controls, deliverEvent, getSentEvents } = await readOffline();

    controls.setState({ isOnline: true });
    await deliverEvent(server.getHeartbeat());

    expect(getSentEvents()).toEqual([{ type: 'chat:read', groupId, sequenceNumber: 2 }]);
  });
});

test('a chat whose history failed to load keeps its badge', async () => {
  server.postMessages(2);
  delete server.routes[`GET ${MESSAGES_PATH}`];
  const { store, getGroup, getSentEvents } = await connectApp(server);

  store.dispatch(chatShown(groupId));

  expect([getGroup()?.unreadCount, getSentEvents()]).toEqual([2, []]);
});

describe('a visible chat', () => {
  test('reports its opening, each new message and its closing', async () => {
    const { store, sockets, emitEvent } = await connectApp(server);

    store.dispatch(chatShown(groupId));
    emitEvent(server.postMessages());
    await waitForRequests();
    store.dispatch(chatHidden(groupId));

    expect(sockets[0]?.sentEvents).toEqual([
      { type: 'chat:open', groupId, sequenceNumber: 0 },
      { type: 'chat:read', groupId, sequenceNumber: 1 },
      { type: 'chat:close' },
    ]);
  });

  test('never has an unread count for a new message', async () => {
    const { store, emitEvent, getGroup } = await connectApp(server);
    store.dispatch(chatShown(groupId));
    const unreadCounts = new Set();
    store.subscribe(() => unreadCounts.add(getGroup()?.unreadCount));

    emitEvent(server.postMessages());
    await waitForRequests();

    expect([...unreadCounts]).toEqual([0]);
  });

  test('reports a message as read also if it closes at once', async () => {
    const { store, sockets, emitEvent } = await connectApp(server);
    store.dispatch(chatShown(groupId));

    emitEvent(server.postMessages());
    store.dispatch(chatHidden(groupId));

    expect(sockets[0]?.sentEvents).toContainEqual({
      type: 'chat:read',
      groupId,
      sequenceNumber: 1,
    });
  });

  test('is opened again on a new connection', async () => {
    const { store, sockets, emitEvent } = await connectApp(server);
    store.dispatch(chatShown(groupId));

    sockets[0]?.emitClose(1013);
    await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);
    emitEvent(server.getHeartbeat());

    expect(sockets[1]?.sentEvents).toEqual([{ type: 'chat:open', groupId, sequenceNumber: 0 }]);
  });
});

describe('the connection', () => {
  test('is not retried while the device is offline', async () => {
    const { controls, sockets } = await connectApp(server);

    controls.setState({ isOnline: false });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  test('is retried at once when the app returns to the foreground', async () => {
    const { sockets } = await connectApp(server);
    const listener: (status: AppStateStatus) => void = jest.mocked(AppState.addEventListener).mock
      .lastCall![1];
    sockets[0]?.emitClose(4408);

    listener('active');

    expect(sockets).toHaveLength(2);
  });

  test('signs out when the server refuses its session', async () => {
    const { store, sockets } = await connectApp(server);

    sockets[0]?.emitClose(SESSION_EXPIRED_CLOSE_CODE);

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  test('does not end a later session', async () => {
    const { store, sockets, emitEvent } = await connectApp(server);
    store.dispatch(signedIn({ accessToken: 'later-token', userId: 'user-2' }));

    emitEvent({ type: 'session:revoked' });
    sockets[0]?.emitClose(SESSION_EXPIRED_CLOSE_CODE);

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});
