import { createFakeDevice } from './createFakeDevice';

const NOTIFICATION = {
  id: 'group-1',
  channelId: 'messages',
  title: 'Office Lunch',
  body: 'Lunch at 12?',
  data: { groupId: '1' },
} as const;

test('an undetermined permission takes the result of the prompt', async () => {
  const { device } = createFakeDevice({
    cameraPermission: 'undetermined',
    permissionPromptResult: 'denied',
  });

  expect(await device.camera.requestPermission()).toBe('denied');
});

test('a request does not change a blocked permission', async () => {
  const { device } = createFakeDevice({ cameraPermission: 'blocked' });

  expect(await device.camera.requestPermission()).toBe('blocked');
});

test('a notification replaces a displayed one with the same id', async () => {
  const { device, controls } = createFakeDevice();

  await device.notifications.displayNotification(NOTIFICATION);
  await device.notifications.displayNotification({ ...NOTIFICATION, body: 'Or 1?' });

  expect(controls.getState().notifications).toEqual([{ ...NOTIFICATION, body: 'Or 1?' }]);
});

test('the press that launched the app is reported once', () => {
  const { device } = createFakeDevice({ launchNotificationData: NOTIFICATION.data });
  const listener = jest.fn();

  device.notifications.subscribeToPresses(listener);
  device.notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('the launch URL does not apply to the following launch', async () => {
  const firstLaunch = createFakeDevice({ launchUrl: 'forkroll://join/K7PM4XQ2' });

  const { device } = createFakeDevice(firstLaunch.controls.getState());

  expect(await device.linking.getInitialUrl()).toBeNull();
});

test('going offline closes an open socket', () => {
  const { device, controls } = createFakeDevice();
  const closeSpy = jest.spyOn(
    device.network.createSocket('ws://api.test/socket', 'token'),
    'close',
  );

  controls.setState({ isOnline: false });

  expect(closeSpy).toHaveBeenCalled();
});
