import { selectVisibleChatGroupId } from '../../store/realtimeSlice';
import { selectAccessToken } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import type { NotificationResponse } from '../api/generatedApi';
import {
  acknowledgeNotifications,
  cancelNotifications,
  displayNotification,
  fetchNotifications,
} from './inbox';
import { registerDevice } from './registerDevice';

/**
 * Registers the device with `locale` unless that is null, then displays what it has missed.
 * Resolves to whether it is registered.
 */
export function syncNotifications(locale: string | null): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { device, apiUrl }) => {
    const context = { device, apiUrl, accessToken: selectAccessToken(getState()) };
    const isRegistered = locale === null || (await registerDevice(context, locale));
    if (!isRegistered || context.accessToken !== selectAccessToken(getState())) return false;
    await Promise.all([
      device.notifications.setBackgroundFetchEnabled(true),
      fetchNotifications(context),
    ]).catch(device.crashReporter.reportError);
    return true;
  };
}

export function receiveNotification(notification: NotificationResponse): AppThunk {
  return (_dispatch, getState, { device, apiUrl }) => {
    const context = { device, apiUrl, accessToken: selectAccessToken(getState()) };
    // The server may have sent it just before the chat opened.
    const isInVisibleChat =
      notification.target === 'chat' &&
      notification.groupId === selectVisibleChatGroupId(getState());
    const handled = isInVisibleChat
      ? acknowledgeNotifications(context, [notification])
      : displayNotification(context, notification);
    handled.catch(device.crashReporter.reportError);
  };
}

/** Every notification of these two channels announces a message in the chat. */
export function cancelChatNotifications(groupId: string): AppThunk {
  return (_dispatch, _getState, { device }) => {
    cancelNotifications(device, groupId, ['messages', 'activity']).catch(
      device.crashReporter.reportError,
    );
  };
}
