import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications } from 'react-native-permissions';

import { createNotificationsAdapter } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1 },
  AndroidImportance: { DEFAULT: 3, HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  default: {
    createChannels: jest.fn(),
    displayNotification: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));
jest.mock('./backgroundFetch', () => ({ defineBackgroundFetch: jest.fn() }));

const DATA = { groupId: 'group-1' };
const listener = jest.fn();
let adapter;

async function displayNotification(overrides) {
  await adapter.displayNotification({
    id: 'messages:group-1',
    channelId: 'messages',
    title: 'Ramen Club',
    body: 'Hello',
    data: DATA,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall?.[0];
}

function emitEvent(registerHandler, notification, type = EventType.PRESS) {
  return registerHandler.mock.lastCall[0]({ type, detail: { notification } });
}

async function subscribeToPresses() {
  const unsubscribe = adapter.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return unsubscribe;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  adapter = createNotificationsAdapter();
});

test("users' text is escaped only where Notifee parses HTML", async () => {
  const text = '<b>A&B</b>\nC';
  const expected = Platform.OS === 'android' ? '&lt;b&gt;A&amp;B&lt;/b&gt;<br>C' : text;

  expect(await displayNotification({ title: text, body: text })).toMatchObject({
    title: expected,
    body: expected,
  });
});

test.each(['denied', 'blocked'])('displays nothing while the permission is %s', async (status) => {
  checkNotifications.mockResolvedValueOnce({ status });

  await displayNotification();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('creates each channel with its name, and only activity without high importance', async () => {
  await adapter.setChannelNames({ activity: '动态', requests: '申请', messages: '消息' });

  expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'activity', name: '动态', importance: AndroidImportance.DEFAULT },
    { id: 'requests', name: '申请', importance: AndroidImportance.HIGH },
    { id: 'messages', name: '消息', importance: AndroidImportance.HIGH },
  ]);
});

test('an empty body has no expanded style', async () => {
  expect((await displayNotification({ body: '' })).android.style).toBeUndefined();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async (method) => {
  await subscribeToPresses();

  await emitEvent(notifee[method], await displayNotification());

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('ignores a dismissal', async () => {
  await subscribeToPresses();

  await emitEvent(notifee.onForegroundEvent, await displayNotification(), EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: await displayNotification() });

  await subscribeToPresses();

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('reports a launch press once when it also arrives as an event', async () => {
  const notification = await displayNotification();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await emitEvent(notifee.onBackgroundEvent, notification);

  await subscribeToPresses();

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('holds a press until the next subscription', async () => {
  const unsubscribe = await subscribeToPresses();
  unsubscribe();

  await emitEvent(notifee.onForegroundEvent, await displayNotification());
  expect(listener).not.toHaveBeenCalled();

  await subscribeToPresses();
  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('reports presses on two notifications that share an id', async () => {
  await subscribeToPresses();

  await emitEvent(notifee.onForegroundEvent, await displayNotification());
  await emitEvent(notifee.onForegroundEvent, await displayNotification());

  expect(listener).toHaveBeenCalledTimes(2);
});

test('cancels each notification by id', async () => {
  await adapter.cancelNotifications(['a', 'b']);

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['a'], ['b']]);
});
