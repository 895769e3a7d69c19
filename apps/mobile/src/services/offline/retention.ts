import type { Reducer } from '@reduxjs/toolkit';

import type { StartListening } from '../../startup/createListeners';
import { clearGroupCache } from '../../store/clearGroupCache';
import { toApiError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { OFFLINE_QUERIES } from '../api/offlineQueries';
import {
  getArgGroupId,
  initiateQuery,
  type QueryEntry,
  type QuerySubscription,
} from '../api/queryEntries';

const RETAINING_OPTIONS = {
  forceRefetch: false,
  subscriptionOptions: { refetchOnFocus: false, refetchOnReconnect: false },
};

/** Whether `entry` must stay readable offline. After a 404 the user no longer has access to it. */
export function isOfflineEntry(entry: QueryEntry | undefined): entry is QueryEntry {
  return (
    entry?.data !== undefined &&
    entry.endpointName in OFFLINE_QUERIES &&
    toApiError(entry.error).status !== 404
  );
}

/** RTK Query removes an entry that has no subscriber, so each offline entry gets one. */
export function addRetentionListener(startListening: StartListening): void {
  const subscriptions = new Map<string, QuerySubscription>();
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getState }) => {
      const { queries } = getState().api;
      for (const [cacheKey, subscription] of subscriptions) {
        if (isOfflineEntry(queries[cacheKey])) continue;
        subscriptions.delete(cacheKey);
        subscription.unsubscribe();
      }
      for (const [cacheKey, entry] of Object.entries(queries)) {
        if (!isOfflineEntry(entry) || subscriptions.has(cacheKey)) continue;
        subscriptions.set(cacheKey, dispatch(initiateQuery(entry, RETAINING_OPTIONS)));
      }
    },
  });
}

/** The query cache's reducer, which also removes a group's entries on `clearGroupCache`. */
export const queryCacheReducer: Reducer<ReturnType<typeof baseApi.reducer>> = (state, action) => {
  if (!state || !clearGroupCache.match(action)) return baseApi.reducer(state, action);
  const otherEntries = Object.entries(state.queries).filter(
    ([, entry]) => getArgGroupId(entry?.originalArgs) !== action.payload,
  );
  return { ...state, queries: Object.fromEntries(otherEntries) };
};
