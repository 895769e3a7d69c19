import type { StorageAdapter } from '../../device/types';
import { OFFLINE_QUERIES } from '../api/offlineQueries';
import type { QueryEntry } from '../api/queryEntries';
import { readText, removeText, replaceText } from './chunkedValues';
import { isOfflineEntry } from './retention';
import { parseQuery, serializeQuery, type StoredQuery } from './storedQuery';

const KEY_PREFIX = 'query:';

export interface StorageLimits {
  maxTotalBytes: number;
  maxEntryCount: number;
}

/** Android's 6 MB of storage must also hold the session. */
const DEFAULT_LIMITS: StorageLimits = {
  maxTotalBytes: 4_000_000,
  maxEntryCount: 200,
};

type Queries = Record<string, QueryEntry | undefined>;

interface SerializedEntry {
  data: unknown;
  text: string;
  byteCount: number;
}

function getPriority({ endpointName = '' }: QueryEntry): number {
  return OFFLINE_QUERIES[endpointName]?.priority ?? 0;
}

/** Orders by priority, and then the most recently fetched first. */
function compareEntries(first: QueryEntry, second: QueryEntry): number {
  return (
    getPriority(second) - getPriority(first) ||
    (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0)
  );
}

/** Mirrors the offline entries of the query cache to storage, one text per query. */
export class QueryStorage {
  /** The text under each of our storage keys. */
  private readonly storedTexts = new Map<string, string>();
  /** Avoids serializing an entry again while its data is the same object. */
  private readonly serializedEntries = new Map<string, SerializedEntry>();

  constructor(
    private readonly storage: StorageAdapter,
    private readonly limits = DEFAULT_LIMITS,
  ) {}

  /** Returns the usable queries of `userId`, newest first. The next `save` removes the others. */
  async load(userId: string | null): Promise<StoredQuery[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const queries = await Promise.all(keys.map((key) => this.loadQuery(key, userId)));
    return queries.filter((query) => query !== null).sort((a, b) => b.savedAt - a.savedAt);
  }

  /** Stores the highest-ranked entries that fit the limits, and removes all others. */
  async save(queries: Queries, userId: string | null): Promise<void> {
    const texts = userId === null ? new Map<string, string>() : this.selectTexts(queries, userId);
    for (const [key, storedText] of [...this.storedTexts]) {
      if (texts.has(key)) continue;
      await removeText(this.storage, key, storedText);
      this.storedTexts.delete(key);
      this.serializedEntries.delete(key);
    }
    for (const [key, text] of texts) {
      const storedText = this.storedTexts.get(key) ?? '';
      if (storedText === text) continue;
      await replaceText(this.storage, key, storedText, text);
      this.storedTexts.set(key, text);
    }
  }

  private async loadQuery(key: string, userId: string | null): Promise<StoredQuery | null> {
    const text = await readText(this.storage, key).catch(() => '');
    const query = parseQuery(text, userId);
    this.storedTexts.set(key, text);
    if (query) this.recordText(key, query.value, text);
    return query;
  }

  private recordText(key: string, data: unknown, text: string): SerializedEntry {
    const serializedEntry = { data, text, byteCount: new TextEncoder().encode(text).length };
    this.serializedEntries.set(key, serializedEntry);
    return serializedEntry;
  }

  private selectTexts(queries: Queries, userId: string): Map<string, string> {
    const { maxTotalBytes, maxEntryCount } = this.limits;
    const rankedEntries = Object.entries(queries)
      .flatMap(([cacheKey, entry]) =>
        isOfflineEntry(entry) ? [{ key: KEY_PREFIX + cacheKey, entry }] : [],
      )
      .sort((a, b) => compareEntries(a.entry, b.entry))
      .slice(0, maxEntryCount);

    const texts = new Map<string, string>();
    let remainingBytes = maxTotalBytes;
    for (const { key, entry } of rankedEntries) {
      const previous = this.serializedEntries.get(key);
      const { text, byteCount } =
        previous && previous.data === entry.data
          ? previous
          : this.recordText(key, entry.data, serializeQuery(entry, userId));
      if (byteCount > remainingBytes) continue;
      remainingBytes -= byteCount;
      texts.set(key, text);
    }
    return texts;
  }
}
