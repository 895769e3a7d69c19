import { getStoredState } from 'redux-persist';

import { sessionSlice, type SessionState } from '../../store/sessionSlice';
import type { StoreDependencies } from '../../store/types';
import { refreshReminders } from '../reminders/refreshReminders';
import { fetchNotifications } from './inbox';

/** Reads only the stored session: a second store would overwrite the state of a running app. */
export async function fetchNotificationsInBackground({
  device,
  apiUrl,
}: StoreDependencies): Promise<void> {
  const config = { key: sessionSlice.name, storage: device.storage };
  const session = (await getStoredState(config)) as SessionState | undefined;
  if (!session?.accessToken) return;
  const context = { device, apiUrl, accessToken: session.accessToken };
  await Promise.all([fetchNotifications(context), refreshReminders(context)]);
}
