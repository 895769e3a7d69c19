import type { Middleware, UnknownAction } from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query';

import type { AppThunk, RootState } from '../../store/types';
import { toApiError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { OFFLINE_QUERIES } from '../api/offlineQueries';

export type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

const { removeQueryResult } = baseApi.internalActions;

/** Whether `entry` must stay readable offline. After a 404 the user no longer has access to it. */
export function isOfflineEntry(entry: QueryEntry | undefined): entry is QueryEntry {
  return (
    entry?.data !== undefined &&
    entry.endpointName in OFFLINE_QUERIES &&
    toApiError(entry.error).status !== 404
  );
}

function evictQuery(cacheKey: string): UnknownAction {
  const action = removeQueryResult({ queryCacheKey: cacheKey as QueryCacheKey });
  return { ...action, isEviction: true };
}

/**
 * RTK Query removes an entry without subscribers when it expires, when its tag is invalidated and
 * on reconnection. Offline entries stay instead; the next subscriber refetches them.
 */
export const retainOfflineQueries: Middleware<object, RootState> =
  ({ getState }) =>
  (next) =>
  (action) => {
    const isRetained =
      removeQueryResult.match(action) &&
      !('isEviction' in action) &&
      isOfflineEntry(getState().api.queries[action.payload.queryCacheKey]);
    return isRetained ? action : next(action);
  };

export function evictGroupQueries(groupId: string): AppThunk {
  return (dispatch, getState) => {
    for (const [cacheKey, entry] of Object.entries(getState().api.queries)) {
      const arg = entry?.originalArgs as { groupId?: string } | undefined;
      if (arg?.groupId === groupId) dispatch(evictQuery(cacheKey));
    }
  };
}
