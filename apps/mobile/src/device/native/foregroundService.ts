import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ForegroundServiceAdapter } from '../types';

const SERVICE_ID = 'connection';

/** Call this at the top level of the entry point, where Notifee expects the service's task. */
export function createForegroundServiceAdapter(): ForegroundServiceAdapter {
  let finishTask: (() => void) | undefined;
  // React Native runs timers in the background for as long as a headless task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));

  return {
    isAvailable: Platform.OS === 'android',

    async startService({ title, body }) {
      await notifee.createChannel({
        id: SERVICE_ID,
        name: title,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: SERVICE_ID,
        title,
        body,
        android: {
          channelId: SERVICE_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          autoCancel: false,
          ongoing: true,
          asForegroundService: true,
          // The manifest's type is `specialUse`, a constant that only Android 14 and later know.
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST],
        },
      });
    },

    async stopService() {
      await notifee.stopForegroundService();
      finishTask?.();
    },
  };
}
