import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import type { Device, Unsubscribe } from '../device/types';
import { startCachePersistence } from '../services/offline/startCachePersistence';
import { connectivityChanged } from '../store/connectivitySlice';
import { signOutReasonDismissed } from '../store/sessionSlice';
import type { AppStore } from '../store/types';

function subscribeToDevice(store: AppStore, device: Device): Unsubscribe {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const unsubscribeFromNetwork = device.network.subscribe((isOnline) => {
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      });
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        dispatch(status === 'active' ? onFocus() : onFocusLost());
        // Whoever opens the app next can be another person.
        if (status !== 'active') dispatch(signOutReasonDismissed());
      });
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    },
  );
}

/**
 * Restores the persisted slices and the query cache, then keeps them saved and follows the
 * device's connectivity. Resolves when the state is ready for the first render.
 */
export async function startStore(store: AppStore, device: Device): Promise<Unsubscribe> {
  device.files.deleteTemporaryFiles();
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  const stopCachePersistence = await startCachePersistence(store, device);
  const unsubscribeFromDevice = subscribeToDevice(store, device);
  return () => {
    stopCachePersistence();
    unsubscribeFromDevice();
  };
}
