import { createAction, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query';

import { toApiError } from '../../services/api/apiError';
import { baseApi } from '../../services/api/baseApi';
import { OFFLINE_QUERIES } from '../../services/api/offlineQueries';
import type { AppThunk, RootState } from '../createStore';

export type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

const { removeQueryResult } = baseApi.internalActions;

/** Removes a group's data from memory and storage. Slices that hold data per group handle it too. */
export const clearGroupCache = createAction<string>('queryCache/clearGroupCache');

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
