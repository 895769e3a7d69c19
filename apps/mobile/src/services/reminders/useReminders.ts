import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { useIsAppInState } from '../../hooks/device/useIsAppInState';
import { useLanguage } from '../../i18n/useLanguage';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { accountApi } from '../api/accountApi';
import { groupsApi } from '../api/groupsApi';
import { listReminders } from './listReminders';

/** Keeps the device's reminders equal to those of the cached groups. */
export function useReminders(): void {
  const { t } = useTranslation('plan');
  const { reminders: adapter, crashReporter } = useDevice();
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const isActive = useIsAppInState('active');
  const { data: account } = accountApi.endpoints.getAccount.useQueryState();
  const groups = groupsApi.endpoints.listGroups.useQueryState().data?.groups;
  const reminders = useMemo(
    () => account && groups && listReminders({ account, groups, language }),
    [account, groups, language],
  );
  const scheduledJson = useRef<string | null>(null);

  useEffect(() => {
    adapter.setChannelName(t('reminder.channel')).catch(crashReporter.reportError);
  }, [adapter, crashReporter, t]);

  // A permission can change in a system prompt or in the settings, while the app is not active.
  useEffect(() => {
    if (isActive) scheduledJson.current = null;
  }, [isActive]);

  useEffect(() => {
    // Offline, the cache can be older than what `refreshReminders` has scheduled.
    if (!reminders || !isOnline) return;
    // Every message changes `groups`, and scheduling takes a native call per reminder.
    const json = JSON.stringify(reminders);
    if (json === scheduledJson.current) return;
    scheduledJson.current = json;
    adapter.setReminders(reminders).catch((error: unknown) => {
      scheduledJson.current = null;
      crashReporter.reportError(error);
    });
  }, [adapter, crashReporter, isActive, isOnline, reminders]);
}
