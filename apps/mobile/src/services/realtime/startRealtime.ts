import { AppState } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { selectIsOnline } from '../../store/connectivitySlice';
import { connectionChanged } from '../../store/realtimeSlice';
import { selectAccessToken, signedOut } from '../../store/sessionSlice';
import type { AppStore, StoreDependencies } from '../../store/types';
import { applyServerEvent } from './applyServerEvent';
import { refetchAfterConnection } from './recovery';
import { buildSocketUrl, SocketClient } from './SocketClient';
import { startPresenceReports } from './startPresenceReports';

/**
 * Keeps the session's socket connected while the device is online. The app does not close it in
 * the background, because it also delivers notifications.
 */
export function startRealtime(
  store: AppStore,
  { device, apiUrl }: StoreDependencies,
  accessToken: string,
): Unsubscribe {
  const { dispatch, getState } = store;
  const socketUrl = buildSocketUrl(apiUrl);
  const isCurrentSession = (): boolean => selectAccessToken(getState()) === accessToken;
  let isNewConnection = false;

  const client = new SocketClient({
    createSocket: () => device.network.createSocket(socketUrl, accessToken),
    onConnectionChange: (isConnected) => {
      isNewConnection = isConnected;
      dispatch(connectionChanged(isConnected));
    },
    onEvent: (event) => {
      if (!isCurrentSession()) return;
      if (isNewConnection && event.type === 'heartbeat') {
        isNewConnection = false;
        dispatch(refetchAfterConnection(event.chats));
      }
      dispatch(applyServerEvent(event));
    },
    onSessionExpired: () => {
      if (isCurrentSession()) dispatch(signedOut('expired'));
    },
  });

  const stopPresenceReports = startPresenceReports(dispatch, (event) => client.sendEvent(event));
  const unsubscribeFromNetwork = device.network.subscribe((isOnline) =>
    isOnline ? client.connect() : client.disconnect(),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active' && selectIsOnline(getState())) client.connect();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    stopPresenceReports();
    client.disconnect();
  };
}
