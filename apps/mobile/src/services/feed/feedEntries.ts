import { revisionsCleared, selectRevisions } from '../../store/feedSlice';
import type { AppThunk, RootState } from '../../store/types';
import { toApiError } from '../api/apiError';
import type { ChangedEntities } from '../api/generatedApi';
import {
  getArgGroupId,
  initiateQuery,
  replaceQueryData,
  type QueryEntry,
} from '../api/queryEntries';
import { ENTITY_REDUCERS, RELOAD, type EntityType } from './entityReducers';

type UntypedReducer = (data: unknown, changes: unknown, arg: unknown) => unknown;

/** A cached feed query. */
export interface FeedEntry {
  cacheKey: string;
  query: QueryEntry;
  /** Undefined until the data has loaded, and once it is too old for the feed. */
  revision: number | undefined;
}

const REDUCERS = Object.entries(ENTITY_REDUCERS) as [EntityType, Record<string, UntypedReducer>][];

export function isFeedQuery(endpointName = ''): boolean {
  return REDUCERS.some(([, reducers]) => endpointName in reducers);
}

export function selectFeedEntries(state: RootState, groupId: string): FeedEntry[] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, query]) => {
    const isFollowed =
      query &&
      getArgGroupId(query.originalArgs) === groupId &&
      isFeedQuery(query.endpointName) &&
      toApiError(query.error).status !== 404;
    if (!isFollowed) return [];
    const revision = query.data === undefined ? undefined : selectRevisions(state)[cacheKey];
    return [{ cacheKey, query, revision }];
  });
}

/** It iterates over the known entity types, so one that a newer server adds is ignored. */
function reduceEntry(query: QueryEntry, entities: Partial<ChangedEntities>): unknown {
  let { data } = query;
  for (const [entityType, reducers] of REDUCERS) {
    const reducer = reducers[query.endpointName ?? ''];
    const changes = entities[entityType];
    if (reducer && changes) data = reducer(data, changes, query.originalArgs);
    if (data === RELOAD) break;
  }
  return data;
}

/** Writes `entities` into each entry, and returns the entries whose data changed. */
export function updateEntries(
  entries: FeedEntry[],
  entities: Partial<ChangedEntities>,
): AppThunk<FeedEntry[]> {
  return (dispatch) => {
    const changedEntries = [];
    for (const entry of entries) {
      const data = reduceEntry(entry.query, entities);
      if (data === RELOAD) {
        dispatch(revisionsCleared([entry.cacheKey]));
      } else if (data !== entry.query.data) {
        dispatch(replaceQueryData(entry.query, data));
        changedEntries.push(entry);
      }
    }
    return changedEntries;
  };
}

/** Loads the entries that have no revision or whose last request failed. Their data stays shown. */
export function reloadEntries(groupId: string): AppThunk {
  return (dispatch, getState) => {
    for (const { query, revision } of selectFeedEntries(getState(), groupId)) {
      if (query.status === 'rejected' || (query.status === 'fulfilled' && revision === undefined)) {
        void dispatch(initiateQuery(query, { subscribe: false, forceRefetch: true }));
      }
    }
  };
}
