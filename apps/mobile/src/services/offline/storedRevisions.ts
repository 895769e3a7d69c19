import type { StorageAdapter } from '../../device/types';
import type { EntryRevisions } from '../../store/feedSlice';
import { CACHE_VERSION } from './storedQuery';

/** Apart from the entries, so that a new revision does not rewrite an unchanged list. */
const STORAGE_KEY = 'feed:revisions';

interface StoredRevisions {
  version: string;
  revisions: EntryRevisions;
}

/** Returns none after an app update that changed the API, so every entry is loaded again. */
export async function loadRevisions(storage: StorageAdapter): Promise<EntryRevisions> {
  const stored = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? 'null',
  ) as StoredRevisions | null;
  return stored?.version === CACHE_VERSION ? stored.revisions : {};
}

/** Call it after the entries are saved: data may be newer than its revision, but never older. */
export async function saveRevisions(
  storage: StorageAdapter,
  revisions: EntryRevisions,
): Promise<void> {
  if (Object.keys(revisions).length === 0) return storage.removeItem(STORAGE_KEY);
  const stored: StoredRevisions = { version: CACHE_VERSION, revisions };
  return storage.setItem(STORAGE_KEY, JSON.stringify(stored));
}
