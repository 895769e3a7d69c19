import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createTaskQueue } from '../../utils/createTaskQueue';
import type { PermissionStatus, Reminder, RemindersAdapter } from '../types';
import { buildNotification } from './notificationContent';

const CHANNEL_ID = 'reminders';
/** iOS keeps 64 pending notifications, and Notifee documents a limit of 50 on Android. */
const MAX_REMINDER_COUNT = 50;
/** Notifee rejects a timestamp that has passed by the time of the call. */
const MIN_LEAD_MS = 5_000;

const enqueueTask = createTaskQueue();

async function getPermission(): Promise<PermissionStatus> {
  if (Platform.OS !== 'android') return 'granted';
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED ? 'granted' : 'denied';
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const upcoming = reminders
    .filter(({ timestamp }) => timestamp > Date.now() + MIN_LEAD_MS)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
  // A reminder that is due now keeps its trigger, which an inexact alarm may not have fired yet.
  const currentIds = new Set(reminders.map(({ id }) => id));
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!currentIds.has(id)) await notifee.cancelTriggerNotification(id);
  }

  // Without the permission, Notifee would drop an exact alarm silently.
  const isExact = (await getPermission()) === 'granted';
  const type = isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const reminder of upcoming) {
    await notifee.createTriggerNotification(buildNotification(reminder, CHANNEL_ID), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.timestamp,
      alarmManager: { type },
    });
  }
}

export const reminders: RemindersAdapter = {
  getPermission,

  // Android has a settings page for this permission, and no prompt.
  async requestPermission() {
    if ((await getPermission()) !== 'granted') await notifee.openAlarmPermissionSettings();
    return getPermission();
  },

  async setChannelName(name) {
    const importance = AndroidImportance.HIGH;
    await notifee.createChannel({ id: CHANNEL_ID, name, importance, sound: 'default' });
  },

  setReminders: (list) => enqueueTask(() => replaceReminders(list)),
};
