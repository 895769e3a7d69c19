import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationContent } from '../types';
import { addDisplayId } from './notificationPresses';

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

export function buildNotification(content: NotificationContent, channelId: string): Notification {
  const body = escapeText(content.body);
  return {
    id: content.id,
    title: escapeText(content.title),
    body,
    data: addDisplayId(content.data),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      showTimestamp: true,
      // Notifee rejects this style with an empty text.
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
    },
    ios: { sound: 'default' },
  };
}
