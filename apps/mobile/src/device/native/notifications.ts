import notifee, { AndroidImportance } from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import type { LocalNotification, NotificationsAdapter } from '../types';
import { defineBackgroundFetch } from './backgroundFetch';
import { buildNotification } from './notificationContent';
import { createPressSubscriber } from './notificationPresses';
import { createPermissionAdapter } from './permissions';

async function displayNotification(notification: LocalNotification): Promise<void> {
  // iOS can reject an unauthorized request, which would leave the notification unacknowledged.
  if ((await checkNotifications()).status !== 'granted') {
    return;
  }
  await notifee.displayNotification(buildNotification(notification, notification.channelId));
}

/** Call this at the top level of the entry point, where Notifee expects its background handler. */
export function createNotificationsAdapter(
  backgroundTask: () => Promise<void>,
): NotificationsAdapter {
  return {
    ...createPermissionAdapter({
      name: 'notifications',
      checkStatus: async () => (await checkNotifications()).status,
      requestStatus: async () => (await requestNotifications(['alert', 'sound'])).status,
    }),

    setChannelNames: (names) =>
      notifee.createChannels(
        Object.entries(names).map(([id, name]) => ({
          id,
          name,
          importance: id === 'activity' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),

    displayNotification,

    async cancelNotifications(ids) {
      await Promise.all(ids.map((id) => notifee.cancelDisplayedNotification(id)));
    },

    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses: createPressSubscriber(),
    setBackgroundFetchEnabled: defineBackgroundFetch(backgroundTask),
  };
}
