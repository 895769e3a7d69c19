import { createAction } from '@reduxjs/toolkit';

import type { StartListening } from '../../startup/createListeners';
import { baseApi } from '../api/baseApi';

/** The requests within this interval cause one refetch of each query. */
export const REFETCH_DELAY_MS = 250;

export type CacheTags = Parameters<typeof baseApi.util.invalidateTags>[0];

/** Invalidates tags in batches. A query without a subscriber is refetched by its next one. */
export const refetchRequested = createAction<CacheTags>('realtime/refetchRequested');

export function addRefetchListener(startListening: StartListening): void {
  const pendingTags: CacheTags = [];
  startListening({
    actionCreator: refetchRequested,
    effect: async ({ payload: tags }, { delay, dispatch }) => {
      const isScheduled = pendingTags.length > 0;
      pendingTags.push(...tags);
      if (isScheduled) return;
      await delay(REFETCH_DELAY_MS);
      dispatch(baseApi.util.invalidateTags(pendingTags.splice(0)));
    },
  });
}

/** The queries of one group that depend on its members and its owner. */
export function getGroupTags(groupId: string): CacheTags {
  return [
    'GroupList',
    // The id of this tag is a poll's. Only the polls on screen have subscribers.
    'Poll',
    { type: 'Invite', id: groupId },
    { type: 'JoinRequests', id: groupId },
    { type: 'Members', id: groupId },
    { type: 'RestaurantList', id: groupId },
  ];
}
