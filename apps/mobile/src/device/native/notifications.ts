import notifee, { AndroidImportance, AndroidStyle } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import type { LocalNotification, NotificationsAdapter } from '../types';
import { setBackgroundFetchEnabled } from './backgroundFetch';
import { addDisplayId, createPressSubscriber } from './notificationPresses';
import { createPermissionAdapter } from './permissions';

/** Notifee parses the title and body as HTML on Android, and they contain users' text. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
        .replaceAll('\n', '<br>')
    : text;
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  // iOS can reject an unauthorized request, which would leave the notification unacknowledged.
  if ((await checkNotifications()).status !== 'granted') {
    return;
  }
  const body = escapeText(notification.body);
  await notifee.displayNotification({
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: addDisplayId(notification.data),
    android: {
      channelId: notification.channelId,
      smallIcon: 'ic_notification',
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      showTimestamp: true,
      // Notifee rejects this style with an empty text.
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
    },
    ios: { sound: 'default' },
  });
}

/** Call this at the top level of the entry point, where Notifee expects its background handler. */
export function createNotificationsAdapter(): NotificationsAdapter {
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
    setBackgroundFetchEnabled,
  };
}
