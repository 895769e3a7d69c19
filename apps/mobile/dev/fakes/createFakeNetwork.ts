import type { NetworkAdapter } from '../../src/device/types';
import type { FakeDeviceStore } from './fakeDeviceStore';

export function createFakeNetwork(
  store: FakeDeviceStore,
  createSocket: NetworkAdapter['createSocket'],
): NetworkAdapter {
  return {
    subscribe: (listener) => {
      listener(store.getState().isOnline);
      return store.subscribe((previousState) => {
        const { isOnline } = store.getState();
        if (isOnline !== previousState.isOnline) listener(isOnline);
      });
    },
    createSocket: (url, accessToken) => {
      const socket = createSocket(url, accessToken);
      const closeIfOffline = (): void => {
        if (!store.getState().isOnline) socket.close();
      };
      socket.addEventListener('close', store.subscribe(closeIfOffline));
      closeIfOffline();
      return socket;
    },
  };
}
