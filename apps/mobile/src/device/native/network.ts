import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../types';

/** React Native's constructor takes handshake headers, which the DOM types do not declare. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNetworkAdapter(): NetworkAdapter {
  // The reachability probe polls a Google host, which mainland China cannot reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

    createSocket: (url, accessToken) =>
      new (WebSocket as NativeWebSocketConstructor)(url, undefined, {
        headers: { Authorization: `Bearer ${accessToken}` },
      }),
  };
}
