import { revisionsCleared, revisionsSet, syncEnded } from '../../store/feedSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { AppThunk, RootState } from '../../store/types';
import { selectAccount } from '../api/accountApi';
import { toApiError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { fetchJson } from '../api/fetchJson';
import type {
  ChangedEntities,
  ChangesResponse,
  ChatPosition,
  GroupResponse,
  MessageNewEvent,
} from '../api/generatedApi';
import { selectGroup, updateGroupSummary } from '../api/groupsApi';
import { evictPhotos } from '../photos/addPhotoListeners';
import { reloadEntries, selectFeedEntries, updateEntries } from './feedEntries';
import { addMessage, markRead, mergeGroups } from './groupSummary';

/** Everything that changed after the revision `after`, up to `group.revision`. */
interface ChangeSet {
  after: number;
  group: GroupResponse;
  entities: Partial<ChangedEntities>;
}

const { invalidateTags } = baseApi.util;

/** The only function that advances revisions, for both socket events and fetched changes. */
function applyChanges({ after, group, entities }: ChangeSet): AppThunk {
  return (dispatch, getState) => {
    const entries = selectFeedEntries(getState(), group.id).filter(
      ({ revision }) => revision !== undefined && revision >= after && revision < group.revision,
    );
    dispatch(
      revisionsSet(Object.fromEntries(entries.map(({ cacheKey }) => [cacheKey, group.revision]))),
    );
    // The chat comes first, so that a message in a visible chat is read before it is counted.
    dispatch(updateEntries(entries, entities));
    dispatch(updateGroupSummary(group.id, (cached) => mergeGroups(cached, group)));
    if (entities.photos) dispatch(evictPhotos(entities.photos.removedIds));
    // Deleting an account also deletes its reviews.
    if (entities.users?.removedIds.length) dispatch(invalidateTags(['Ratings', 'Reviews']));
  };
}

/** The lowest revision in the group's cached data. */
function selectOldestRevision(state: RootState, group: GroupResponse): number {
  const revisions = selectFeedEntries(state, group.id).flatMap(({ revision }) => revision ?? []);
  return Math.min(group.revision, ...revisions);
}

function pullChanges(groupId: string, after: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = { url: `/groups/${groupId}/changes`, params: { after } };
    const { group, entities } = await dispatch(fetchJson<ChangesResponse>(request));
    if (entities) return dispatch(applyChanges({ after, group, entities }));

    dispatch(evictPhotos(null));
    const entries = selectFeedEntries(getState(), groupId);
    dispatch(revisionsCleared(entries.map(({ cacheKey }) => cacheKey)));
    // After a database restore, the server's revision is lower than the cached one.
    const isRestored = group.revision < after;
    dispatch(
      updateGroupSummary(groupId, (cached) => (isRestored ? group : mergeGroups(cached, group))),
    );
  };
}

function catchUp(groupId: string, targetRevision: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const group = selectGroup(getState(), groupId);
    if (!group) return;
    const after = selectOldestRevision(getState(), group);
    try {
      if (after < Math.max(targetRevision, group.revision))
        await dispatch(pullChanges(groupId, after));
      dispatch(syncEnded({ groupId, hasFailed: false }));
      dispatch(reloadEntries(groupId));
    } catch (error) {
      if (error instanceof Error) throw error;
      const { code, status } = toApiError(error);
      // The membership has ended, which the group list confirms.
      if (status === 404) dispatch(invalidateTags(['GroupList']));
      else dispatch(syncEnded({ groupId, hasFailed: code !== 'offline' }));
    }
  };
}

/**
 * Brings the group's cached data up to `revision`, with no request if it is there already. Without
 * `revision` it always asks the server. After a failure the next heartbeat tries again.
 */
export function syncGroup(groupId: string, revision = Infinity): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncScheduler }) =>
    syncScheduler.schedule(groupId, revision, (target) => dispatch(catchUp(groupId, target)));
}

/** Resolves once the synchronizations that are running or waiting have ended. */
export function waitForSync(groupId: string): AppThunk<Promise<void>> {
  return syncGroup(groupId, 0);
}

/** Handles a revision that an event names. */
export function receiveRevision(groupId: string, revision: number): AppThunk {
  return (dispatch, getState) => {
    if (selectGroup(getState(), groupId)) void dispatch(syncGroup(groupId, revision));
    else dispatch(invalidateTags(['GroupList']));
  };
}

/** A message with the next revision is a complete change set, which needs no request. */
export function receiveMessageEvent(event: MessageNewEvent): AppThunk {
  return (dispatch, getState) => {
    const { message, revision } = event;
    const group = selectGroup(getState(), message.groupId);
    if (group?.revision === revision - 1) {
      const blockedUserIds = selectAccount(getState())?.blockedUserIds ?? [];
      dispatch(
        applyChanges({
          after: group.revision,
          group: addMessage(group, event, [selectUserId(getState()), ...blockedUserIds]),
          entities: { messages: { updated: [message], removedIds: [] } },
        }),
      );
    }
    dispatch(receiveRevision(message.groupId, revision));
  };
}

/** Handles a group's item in a heartbeat, or the result of reading its chat on any device. */
export function receivePosition(position: ChatPosition): AppThunk {
  return (dispatch) => {
    const { groupId, revision, readSequenceNumber, unreadCount } = position;
    dispatch(
      updateGroupSummary(groupId, (group) =>
        revision === group.revision && readSequenceNumber >= group.readSequenceNumber
          ? { ...group, readSequenceNumber, unreadCount }
          : markRead(group, readSequenceNumber),
      ),
    );
    dispatch(receiveRevision(groupId, revision));
  };
}
