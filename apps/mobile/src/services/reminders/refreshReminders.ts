import { getLocales } from 'expo-localization';

import { resolveLanguage } from '../../i18n/language';
import type { AccountResponse, GroupListResponse } from '../api/generatedApi';
import { sendRequest } from '../api/sendRequest';
import type { InboxContext } from '../notifications/inbox';
import { listReminders } from './listReminders';

/** Follows changes while the app has no store. After a failed request the reminders stay. */
export async function refreshReminders(context: InboxContext): Promise<void> {
  const [accountResult, groupsResult] = await Promise.all([
    sendRequest({ url: '/account' }, context),
    sendRequest({ url: '/groups' }, context),
  ]);
  if (accountResult.error || groupsResult.error) return;
  const account = accountResult.data as AccountResponse;
  const { groups } = groupsResult.data as GroupListResponse;
  const language = resolveLanguage(account.language, getLocales());
  await context.device.reminders.setReminders(listReminders({ account, groups, language }));
}
