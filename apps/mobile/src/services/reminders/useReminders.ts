import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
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

  useEffect(() => {
    // Offline, the cache can be older than what `refreshReminders` has scheduled.
    if (!reminders || !isOnline) return;
    // Every message changes `groups`, and scheduling takes a native call per reminder.
    const json = JSON.stringify(reminders);
    if (json === scheduledJson.current) return;
    scheduledJson.current = json;
    adapter.setReminders(reminders).catch(crashReporter.reportError);
  }, [adapter, crashReporter, isOnline, reminders]);
}
