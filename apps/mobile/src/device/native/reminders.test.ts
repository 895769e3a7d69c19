import notifee, { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';
import { Platform } from 'react-native';

import { reminders } from './reminders';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/src/types/Trigger'),
  ...jest.requireActual('@notifee/react-native/src/types/NotificationAndroid'),
  default: {
    cancelTriggerNotification: jest.fn(),
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
  },
}));

function createReminder(id, minutesFromNow) {
  const timestamp = Date.now() + minutesFromNow * 60_000;
  return { id, title: 'Ramen Club', body: 'Dinner at 7', data: {}, timestamp };
}

function getScheduledIds() {
  return notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
}

function setAlarmSetting(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

beforeEach(() => {
  jest.resetAllMocks();
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  setAlarmSetting(AndroidNotificationSetting.ENABLED);
});

test('schedules only reminders in the future', async () => {
  await reminders.setReminders([createReminder('past', -1), createReminder('future', 30)]);

  expect(getScheduledIds()).toEqual(['future']);
});

test('cancels only the reminders that are no longer listed', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['cancelled', 'due']);

  await reminders.setReminders([createReminder('due', 0)]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['cancelled']]);
});

test('keeps the earliest 50', async () => {
  const list = Array.from({ length: 60 }, (_, index) => createReminder(`${index}`, index + 1));

  await reminders.setReminders([...list].reverse());

  expect(getScheduledIds()).toEqual(list.slice(0, 50).map(({ id }) => id));
});

test('Android uses an inexact alarm without the permission for exact ones', async () => {
  setAlarmSetting(AndroidNotificationSetting.DISABLED);

  await reminders.setReminders([createReminder('plan', 30)]);

  expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager.type).toBe(
    Platform.OS === 'android'
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  );
});

test('a request opens the alarm settings on Android only', async () => {
  setAlarmSetting(AndroidNotificationSetting.DISABLED);

  await reminders.requestPermission();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
