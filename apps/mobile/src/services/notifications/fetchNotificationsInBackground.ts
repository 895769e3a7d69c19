import { getStoredState } from 'redux-persist';

import { sessionSlice, type SessionState } from '../../store/sessionSlice';
import type { StoreDependencies } from '../../store/types';
import { fetchNotifications } from './inbox';

/** Reads only the stored session: a second store would overwrite the state of a running app. */
export async function fetchNotificationsInBackground({
  device,
  apiUrl,
}: StoreDependencies): Promise<void> {
  const config = { key: sessionSlice.name, storage: device.storage };
  const session = (await getStoredState(config)) as SessionState | undefined;
  if (!session?.accessToken) return;
  await fetchNotifications({ device, apiUrl, accessToken: session.accessToken });
}
