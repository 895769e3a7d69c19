import { AppState } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { selectIsOnline } from '../../store/connectivitySlice';
import { connectionChanged } from '../../store/realtimeSlice';
import { selectAccessToken, signedOut } from '../../store/sessionSlice';
import type { AppStore, StoreDependencies } from '../../store/types';
import type { ClientEvent } from '../api/generatedApi';
import { applyServerEvent, refetchAfterConnection } from './applyServerEvent';
import { buildSocketUrl, SocketClient } from './SocketClient';
import { reportOfflineReads, startPresenceReports } from './startPresenceReports';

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

  const client = new SocketClient({
    createSocket: () => device.network.createSocket(socketUrl, accessToken),
    onConnectionChange: (isConnected) => {
      dispatch(connectionChanged(isConnected));
      if (isConnected && isCurrentSession()) dispatch(refetchAfterConnection());
    },
    onEvent: (event) => {
      if (!isCurrentSession()) return;
      dispatch(applyServerEvent(event));
      if (event.type === 'heartbeat') dispatch(reportOfflineReads(event.chats, sendEvent));
    },
    onSessionExpired: () => {
      if (isCurrentSession()) dispatch(signedOut('expired'));
    },
  });
  const sendEvent = (event: ClientEvent): void => client.sendEvent(event);

  const stopPresenceReports = startPresenceReports(dispatch, sendEvent);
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
