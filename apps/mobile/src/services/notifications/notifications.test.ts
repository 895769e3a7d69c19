import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestMessage } from '../../../dev/testing/createTestMessage';
import { createTestStore, TEST_CREDENTIALS } from '../../../dev/testing/createTestStore';
import { launchStore } from '../../../dev/testing/launchStore';
import { mockApi, TEST_API_URL, type MockResponse } from '../../../dev/testing/mockApi';
import { chatShown } from '../../store/realtimeSlice';
import { signedIn, signedOut } from '../../store/sessionSlice';
import type { AppStore } from '../../store/types';
import type { GroupResponse, NotificationResponse } from '../api/generatedApi';
import { groupsApi } from '../api/groupsApi';
import { fetchNotificationsInBackground } from './fetchNotificationsInBackground';
import { receiveNotification, syncNotifications } from './notificationThunks';

const NOTIFICATION: NotificationResponse = {
  id: 'notification-1',
  groupId: 'group-1',
  channel: 'messages',
  planId: null,
  target: 'chat',
  title: 'Ramen Club',
  body: 'Kenji: Lunch?',
  isWithdrawn: false,
};
const NO_CONTENT = { status: 204 };

jest.useFakeTimers();

const waitForTasks = () => jest.advanceTimersByTimeAsync(1000);

/** Acknowledgements have no route, so they fail and the server keeps its notification. */
function mockInbox(response: MockResponse | Promise<MockResponse> = { data: [NOTIFICATION] }) {
  return mockApi({ 'PUT /device': NO_CONTENT, 'GET /notifications': () => response });
}

async function fetchGroupList(store: AppStore, group: Partial<GroupResponse>) {
  mockApi({ 'GET /groups': { data: { groups: [createTestGroup(group)], pendingGroups: [] } } });
  await store.dispatch(groupsApi.endpoints.listGroups.initiate(undefined, { forceRefetch: true }));
  await waitForTasks();
}

test('a notification from both the socket and a fetch is displayed once', async () => {
  mockInbox();
  const { store, device } = createTestStore();
  const displayNotification = jest.spyOn(device.notifications, 'displayNotification');

  store.dispatch(receiveNotification(NOTIFICATION));
  await store.dispatch(syncNotifications('en'));

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

test('a withdrawal removes the displayed notification', async () => {
  mockApi();
  const { store, controls } = createTestStore();
  store.dispatch(receiveNotification(NOTIFICATION));

  store.dispatch(receiveNotification({ ...NOTIFICATION, id: 'notification-2', isWithdrawn: true }));
  await waitForTasks();

  expect(controls.getState().notifications).toEqual([]);
});

test('a slow fetch does not replace a newer notification', async () => {
  mockInbox(new Promise((resolve) => setTimeout(() => resolve({ data: [NOTIFICATION] }), 500)));
  const { store, controls } = createTestStore();
  void store.dispatch(syncNotifications('en'));
  await jest.advanceTimersByTimeAsync(100);

  store.dispatch(receiveNotification({ ...NOTIFICATION, id: 'notification-2', body: 'Newer' }));
  await waitForTasks();

  expect(controls.getState().notifications).toMatchObject([{ body: 'Newer' }]);
});

test('a notification for the visible chat is acknowledged without a display', async () => {
  const requests = mockApi();
  const { store, controls } = createTestStore();
  store.dispatch(chatShown('group-1'));

  store.dispatch(receiveNotification(NOTIFICATION));
  await waitForTasks();

  expect(controls.getState().notifications).toEqual([]);
  expect(requests.map(({ data }) => JSON.parse(data))).toEqual([
    { notificationIds: [NOTIFICATION.id] },
  ]);
});

test('the next account registers the same installation token', async () => {
  const requests = mockInbox({ data: [] });
  const { store } = createTestStore();

  await store.dispatch(syncNotifications('en'));
  store.dispatch(signedOut('expired'));
  store.dispatch(signedIn({ accessToken: 'later-token', userId: 'user-2' }));
  await store.dispatch(syncNotifications('ja-JP,en'));

  const [first, second] = requests
    .filter(({ url }) => url === '/device')
    .map(({ data }) => JSON.parse(data));
  expect(second).toEqual({ token: first.token, platform: 'ios', locale: 'ja-JP,en' });
});

describe('a fetched group list', () => {
  const latestMessage = createTestMessage(5);

  test.each([
    ['cancels the notification of a chat that was read', 'messages', { unreadCount: 0 }, 0],
    ['keeps the notification of an unread chat', 'messages', {}, 1],
    [
      'keeps a notification that it predates',
      'messages',
      { unreadCount: 0, latestMessage: null },
      1,
    ],
    ['cancels the notification of a decided request', 'requests', { pendingRequestCount: 0 }, 0],
    ['keeps the notification of a pending request', 'requests', { unreadCount: 0 }, 1],
  ] as const)('%s', async (_name, channel, changes, expectedCount) => {
    const { store, controls } = createTestStore();
    const group = { latestMessage, unreadCount: 1, pendingRequestCount: 1 };
    await fetchGroupList(store, group);
    store.dispatch(receiveNotification({ ...NOTIFICATION, channel }));

    await fetchGroupList(store, { ...group, ...changes });

    expect(controls.getState().notifications).toHaveLength(expectedCount);
  });
});

describe('the background task', () => {
  async function storeSession() {
    const { store, device, controls } = await launchStore(createTestStore().device.storage);
    store.dispatch(signedIn(TEST_CREDENTIALS));
    await waitForTasks();
    const runTask = () => fetchNotificationsInBackground({ device, apiUrl: TEST_API_URL });
    return { store, controls, runTask };
  }

  test('displays the notifications of the stored session', async () => {
    const requests = mockInbox();
    const { controls, runTask } = await storeSession();

    await runTask();

    expect(requests[0]?.headers.Authorization).toBe(`Bearer ${TEST_CREDENTIALS.accessToken}`);
    expect(controls.getState().notifications).toMatchObject([{ body: NOTIFICATION.body }]);
  });

  test('does not repeat a dismissed notification whose acknowledgement failed', async () => {
    mockInbox();
    const { controls, runTask } = await storeSession();
    await runTask();
    controls.setState({ notifications: [] });

    await runTask();

    expect(controls.getState().notifications).toEqual([]);
  });

  test('makes no request after sign-out', async () => {
    const requests = mockInbox();
    const { store, runTask } = await storeSession();
    store.dispatch(signedOut('expired'));
    await waitForTasks();

    await runTask();

    expect(requests).toEqual([]);
  });
});
