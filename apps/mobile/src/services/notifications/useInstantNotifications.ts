import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import type { Unsubscribe } from '../../device/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasInstantNotifications } from '../../store/instantNotificationsSlice';
import { selectAccessToken } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import { startHeadlessSocket } from './startHeadlessSocket';

/** Outlives the store: Android unmounts the app when the user closes it, and keeps the process. */
let stopHeadlessSocket: Unsubscribe | undefined;

/** Continues without the app if it was only closed. Sign-out and the setting stop the service. */
function releaseService(): AppThunk {
  return (_dispatch, getState, { device, apiUrl }) => {
    const accessToken = selectAccessToken(getState());
    if (accessToken && selectHasInstantNotifications(getState())) {
      stopHeadlessSocket = startHeadlessSocket({ device, apiUrl, accessToken });
    } else {
      device.foregroundService.stopService().catch(device.crashReporter.reportError);
    }
  };
}

/** Runs the foreground service while the setting is on. The app's own socket serves until unmount. */
export function useInstantNotifications(): void {
  const { t } = useTranslation('settings');
  const { foregroundService, crashReporter } = useDevice();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectHasInstantNotifications);
  const title = t('notifications.instant');
  const body = t('notifications.instantRunning');

  useEffect(() => {
    if (isEnabled) foregroundService.startService({ title, body }).catch(crashReporter.reportError);
  }, [foregroundService, crashReporter, isEnabled, title, body]);

  useEffect(() => {
    stopHeadlessSocket?.();
    return isEnabled ? () => dispatch(releaseService()) : undefined;
  }, [dispatch, isEnabled]);
}
