import { selectVisibleChatGroupId } from '../../store/realtimeSlice';
import { selectUserId } from '../../store/sessionSlice';
import type { AppThunk, RootState } from '../../store/types';
import type { GroupResponse, MessageResponse, UnreadChangedEvent } from '../api/generatedApi';
import { applyGroupListChange, updateGroupList } from '../api/groupsApi';
import { refetchRequested } from './refetch';

/** The server stops counting here, and the badge shows "99+". */
const MAX_UNREAD_COUNT = 100;

/** Changes a cached group, idempotently. `stale` means that only a refetch can complete it. */
type GroupUpdate = (group: GroupResponse) => 'stale' | void;

/** `group.unreadCount` covers the messages up to this number. */
export function getLastSequenceNumber(group: GroupResponse): number {
  return group.latestMessage?.sequenceNumber ?? 0;
}

function updateGroups(update: GroupUpdate): AppThunk {
  return applyGroupListChange((dispatch) => {
    let isStale = false;
    dispatch(
      updateGroupList(({ groups }) => void (isStale = groups.map(update).includes('stale'))),
    );
    if (isStale) dispatch(refetchRequested(['GroupList']));
  });
}

function updateGroup(groupId: string, update: GroupUpdate): AppThunk {
  return updateGroups((group) => (group.id === groupId ? update(group) : undefined));
}

function selectIsChatVisible(state: RootState, groupId: string): boolean {
  return selectVisibleChatGroupId(state) === groupId;
}

export function addLatestMessage(message: MessageResponse): AppThunk {
  return (dispatch, getState) => {
    const isUnread =
      message.senderId !== selectUserId(getState()) &&
      !selectIsChatVisible(getState(), message.groupId);

    dispatch(
      updateGroup(message.groupId, (group) => {
        const newMessageCount = message.sequenceNumber - getLastSequenceNumber(group);
        if (newMessageCount <= 0) return undefined;
        group.latestMessage = message;
        if (isUnread) group.unreadCount = Math.min(group.unreadCount + 1, MAX_UNREAD_COUNT);
        // The former owner's screens must release their owner-only queries before the refetch.
        if (
          message.kind === 'system' &&
          message.systemType === 'owner_changed' &&
          message.subjectId
        ) {
          group.ownerId = message.subjectId;
        }
        return newMessageCount > 1 ? 'stale' : undefined;
      }),
    );
  };
}

export function applyUnreadCount({
  groupId,
  unreadCount,
  lastSequenceNumber,
}: Pick<UnreadChangedEvent, 'groupId' | 'unreadCount' | 'lastSequenceNumber'>): AppThunk {
  return (dispatch, getState) => {
    const isChatVisible = selectIsChatVisible(getState(), groupId);

    dispatch(
      updateGroup(groupId, (group) => {
        if (lastSequenceNumber === getLastSequenceNumber(group)) {
          // For the same messages the count only decreases, so the lower one is the newer.
          group.unreadCount = Math.min(group.unreadCount, unreadCount);
          return undefined;
        }
        // In a visible chat, the next read event brings the count for the newer messages.
        return isChatVisible ? undefined : 'stale';
      }),
    );
  };
}

export function updateLatestMessages(
  mapMessage: (message: MessageResponse) => MessageResponse,
): AppThunk {
  return updateGroups((group) => {
    if (group.latestMessage) group.latestMessage = mapMessage(group.latestMessage);
  });
}
