import NetInfo from '@react-native-community/netinfo';

import { createNetworkAdapter } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %j as isOnline %j', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkAdapter().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('sends the access token in a handshake header', () => {
  globalThis.WebSocket = jest.fn();

  createNetworkAdapter().createSocket('wss://api.example/socket', 'token');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example/socket', undefined, {
    headers: { Authorization: 'Bearer token' },
  });
});
