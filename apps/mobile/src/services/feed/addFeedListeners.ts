import { isFulfilled, isPending, isRejected, type UnknownAction } from '@reduxjs/toolkit';

import type { StartListening } from '../../startup/createListeners';
import { revisionsSet } from '../../store/feedSlice';
import { signedOut } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import type {
  ChangedEntities,
  MessageResponse,
  PlanResponse,
  PollResponse,
  RestaurantResponse,
} from '../api/generatedApi';
import { groupsApi, selectGroup } from '../api/groupsApi';
import { abortQuery, getArgGroupId } from '../api/queryEntries';
import { isFeedQuery, selectFeedEntries, updateEntries } from './feedEntries';
import { syncGroup } from './syncGroup';

/** An action of RTK Query's request lifecycle. */
interface RequestAction extends UnknownAction {
  payload: unknown;
  meta: {
    requestId: string;
    arg: {
      type: 'query' | 'mutation';
      endpointName: string;
      originalArgs: unknown;
      queryCacheKey: string;
    };
  };
}

type ToEntities = (response: never, arg: never) => Partial<ChangedEntities>;

const toRestaurantUpdate = (restaurant: RestaurantResponse): Partial<ChangedEntities> => ({
  restaurants: { updated: [restaurant], removedIds: [] },
});
const toPlanUpdate = (plan: PlanResponse): Partial<ChangedEntities> => ({
  plans: { updated: [plan], removedIds: [] },
});
const toPollUpdate = (poll: PollResponse): Partial<ChangedEntities> => ({
  polls: { updated: [poll], removedIds: [] },
});

/** These responses are shown at once. Any other mutation shows one round trip later. */
const RESPONSE_ENTITIES: Record<string, ToEntities> = {
  cancelPlan: toPlanUpdate,
  addPhotos: toRestaurantUpdate,
  closePoll: toPollUpdate,
  deleteVisit: toRestaurantUpdate,
  recordOutcome: toPlanUpdate,
  detachPhoto: toRestaurantUpdate,
  recordVisit: toRestaurantUpdate,
  removeRestaurant: (_response, { restaurantId }: { restaurantId: string }) => ({
    restaurants: { updated: [], removedIds: [restaurantId] },
  }),
  restoreRestaurant: toRestaurantUpdate,
  saveRestaurant: toRestaurantUpdate,
  setReaction: (message: MessageResponse) => ({ messages: { updated: [message], removedIds: [] } }),
  setRsvp: toPlanUpdate,
  setCover: toRestaurantUpdate,
  setVeto: toPollUpdate,
  setVotes: toPollUpdate,
  updateFacts: toRestaurantUpdate,
  updatePlan: toPlanUpdate,
  updateRestaurant: toRestaurantUpdate,
};

/** These end the membership, take no revision, or have a message event that needs no request. */
const UNSYNCED_MUTATIONS = new Set([
  'deleteGroup',
  'deleteReview',
  'leaveGroup',
  'sendPhoto',
  'sendText',
  'setNote',
  'setReview',
  'uploadPhotoFile',
]);

function isFollowedRequest(action: UnknownAction): action is RequestAction {
  const arg = (action as Partial<RequestAction>).meta?.arg;
  if (!arg || !getArgGroupId(arg.originalArgs)) return false;
  return arg.type === 'mutation'
    ? !UNSYNCED_MUTATIONS.has(arg.endpointName)
    : isFeedQuery(arg.endpointName);
}

function storeResponse(groupId: string, entities: Partial<ChangedEntities>): AppThunk {
  return (dispatch, getState) => {
    const entries = selectFeedEntries(getState(), groupId).filter(({ query }) => query.data);
    // A load in flight may predate the response. The next synchronization starts it again.
    for (const { query } of dispatch(updateEntries(entries, entities))) dispatch(abortQuery(query));
  };
}

/** Connects every request about a group to that group's feed. */
export function addFeedListeners(startListening: StartListening): void {
  /** By request id. A response includes every change up to the revision at its request's start. */
  const startRevisions = new Map<string, number>();

  startListening({ actionCreator: signedOut, effect: () => startRevisions.clear() });

  startListening({
    predicate: isFollowedRequest,
    effect: (action, { dispatch, getState }) => {
      const { requestId, arg } = action.meta;
      const groupId = getArgGroupId(arg.originalArgs) as string;
      const revision = selectGroup(getState(), groupId)?.revision ?? 0;
      if (isPending(action as UnknownAction)) return void startRevisions.set(requestId, revision);

      const startRevision = startRevisions.get(requestId);
      startRevisions.delete(requestId);
      if (startRevision === undefined) return;

      if (arg.type === 'query') {
        if (isRejected(action as UnknownAction)) return;
        dispatch(revisionsSet({ [arg.queryCacheKey]: startRevision }));
        return dispatch(syncGroup(groupId, revision));
      }
      const toEntities = RESPONSE_ENTITIES[arg.endpointName];
      // If the feed has advanced meanwhile, the cache may be newer than the response.
      if (toEntities && isFulfilled(action as UnknownAction) && revision === startRevision) {
        dispatch(
          storeResponse(groupId, toEntities(action.payload as never, arg.originalArgs as never)),
        );
      }
      // A failed request may have been applied, or refused because the cache is outdated.
      return dispatch(syncGroup(groupId));
    },
  });

  startListening({
    matcher: groupsApi.endpoints.listGroups.matchFulfilled,
    effect: ({ payload: { groups } }, { dispatch }) => {
      for (const { id, revision } of groups) void dispatch(syncGroup(id, revision));
    },
  });
}
