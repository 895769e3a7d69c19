import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createForegroundServiceAdapter } from './foregroundService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/src/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

test('only Android has the service', () => {
  expect(createForegroundServiceAdapter().isAvailable).toBe(Platform.OS === 'android');
});

test('the service starts with an ongoing notification', async () => {
  await createForegroundServiceAdapter().startService({ title: 'Connected', body: 'Tap to open' });

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Connected',
    android: { asForegroundService: true, ongoing: true },
  });
});

test('stopping ends the headless task', async () => {
  const adapter = createForegroundServiceAdapter();
  const task = notifee.registerForegroundService.mock.lastCall[0]();

  await adapter.stopService();

  await expect(task).resolves.toBeUndefined();
});
