import { useLocales } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsConnected } from '../../store/realtimeSlice';
import { groupsApi } from '../api/groupsApi';
import { useReminders } from '../reminders/useReminders';
import { syncNotifications } from './notificationThunks';
import { openNotificationTarget } from './openNotificationTarget';
import { useInstantNotifications } from './useInstantNotifications';

export const REGISTRATION_RETRY_DELAY_MS = 30_000;

function useChannelNames(): void {
  const { t } = useTranslation('settings');
  const { notifications, crashReporter } = useDevice();

  useEffect(() => {
    notifications
      .setChannelNames({
        activity: t('notifications.activity'),
        requests: t('notifications.requests'),
        messages: t('notifications.messages'),
        plans: t('notifications.plans'),
      })
      .catch(crashReporter.reportError);
  }, [notifications, crashReporter, t]);
}

/** Runs after each connection, and when the locales in which the server writes the text change. */
function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const locale = useLocales()
    .map(({ languageTag }) => languageTag)
    .join(',');
  // A registration lasts as long as the session, and so does this hook.
  const registeredLocale = useRef<string | null>(null);

  useEffect(() => {
    if (!isConnected) return;
    let isActive = true;
    async function syncUntilRegistered(): Promise<void> {
      if (!isActive) return;
      const isNew = registeredLocale.current !== locale;
      if (await dispatch(syncNotifications(isNew ? locale : null)))
        registeredLocale.current = locale;
      else setTimeout(() => void syncUntilRegistered(), REGISTRATION_RETRY_DELAY_MS);
    }
    void syncUntilRegistered();
    return () => void (isActive = false);
  }, [dispatch, isConnected, locale]);
}

/** Asks once, when the user first has a group or a join request to be notified about. */
function usePermissionPrompt(): void {
  const { notifications, crashReporter } = useDevice();
  const { hasGroups } = groupsApi.endpoints.listGroups.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({
      hasGroups: data !== undefined && data.groups.length + data.pendingGroups.length > 0,
    }),
  });

  useEffect(() => {
    if (!hasGroups) return;
    notifications
      .getPermission()
      .then((status) => (status === 'undetermined' ? notifications.requestPermission() : status))
      .catch(crashReporter.reportError);
  }, [notifications, crashReporter, hasGroups]);
}

export function useNotifications(): void {
  const { notifications } = useDevice();
  useChannelNames();
  useNotificationSync();
  usePermissionPrompt();
  useInstantNotifications();
  useReminders();
  useEffect(() => notifications.subscribeToPresses(openNotificationTarget), [notifications]);
}
