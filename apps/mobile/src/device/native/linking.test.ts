import { Linking } from 'react-native';

import { linking } from './linking';

test('resolves to true when an app opens the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  expect(await linking.openUrl('geo:35.68,139.77')).toBe(true);
});

test('resolves to false when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  expect(await linking.openUrl('iosamap://viewMap')).toBe(false);
});

test('passes the URL of an incoming link to the listener', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  linking.subscribe(listener);

  addEventListener.mock.lastCall[1]({ url: 'forkroll://join/ABCD2345' });

  expect(listener).toHaveBeenCalledWith('forkroll://join/ABCD2345');
});
