import { API_SCHEMA_HASH } from '../api/generatedLimits';
import { OFFLINE_QUERIES } from '../api/offlineQueries';
import type { QueryEntry } from '../api/queryEntries';

/** Increasing it discards every stored query. A new field needs only a default in `upgradeData.ts`. */
const FORMAT_VERSION = 1;
export const CACHE_VERSION = `${FORMAT_VERSION}.${API_SCHEMA_HASH}`;

export interface StoredQuery {
  version: string;
  userId: string;
  endpointName: string;
  arg: unknown;
  value: unknown;
  savedAt: number;
}

export function serializeQuery(entry: QueryEntry, userId: string): string {
  const { endpointName = '', originalArgs, data } = entry;
  const trimData = OFFLINE_QUERIES[endpointName]?.trimData;
  const query: StoredQuery = {
    version: CACHE_VERSION,
    userId,
    endpointName,
    arg: originalArgs,
    value: trimData ? trimData(data as never) : data,
    savedAt: Date.now(),
  };
  return JSON.stringify(query);
}

/** Returns null if `text` is malformed, or belongs to another format or account. */
export function parseQuery(text: string, userId: string | null): StoredQuery | null {
  try {
    const query = JSON.parse(text) as StoredQuery;
    const isUsable =
      query.version.startsWith(`${FORMAT_VERSION}.`) &&
      query.userId === userId &&
      query.endpointName in OFFLINE_QUERIES;
    if (!isUsable) return null;
    const upgradeData = OFFLINE_QUERIES[query.endpointName]?.upgradeData;
    const needsUpgrade = upgradeData && query.version !== CACHE_VERSION;
    return needsUpgrade ? { ...query, value: upgradeData(query.value as never) } : query;
  } catch {
    return null;
  }
}
