import { selectUserId, signedOut } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import { baseApi } from '../api/baseApi';
import type { HeartbeatEvent, ServerEvent } from '../api/generatedApi';
import { endMembership, selectGroup, selectGroups } from '../api/groupsApi';
import {
  receiveMessageEvent,
  receivePosition,
  receiveRevision,
  syncGroup,
} from '../feed/syncGroup';
import { cancelChatNotifications, receiveNotification } from '../notifications/notificationThunks';

const { invalidateTags } = baseApi.util;

/** Fetches what has no revision, and so could change unnoticed while there was no connection. */
export function refetchAfterConnection(): AppThunk {
  return (dispatch) => void dispatch(invalidateTags(['Account', 'GroupList', 'JoinRequests']));
}

function applyHeartbeat({ chats }: HeartbeatEvent): AppThunk {
  return (dispatch, getState) => {
    if (selectGroups(getState())?.length !== chats.length) dispatch(invalidateTags(['GroupList']));
    for (const position of chats) {
      const cachedRevision = selectGroup(getState(), position.groupId)?.revision ?? 0;
      dispatch(receivePosition(position));
      // Either an event overtook the heartbeat, or the database was restored from a backup.
      if (position.revision < cachedRevision) void dispatch(syncGroup(position.groupId));
    }
  };
}

/** Events can be lost, arrive twice or out of order, or overlap a fetch of the same data. */
export function applyServerEvent(event: ServerEvent): AppThunk {
  return (dispatch, getState) => {
    switch (event.type) {
      case 'message:new':
        dispatch(receiveMessageEvent(event));
        break;
      case 'group:changed':
        dispatch(receiveRevision(event.groupId, event.revision));
        break;
      case 'heartbeat':
        dispatch(applyHeartbeat(event));
        break;
      case 'unread:changed':
        dispatch(receivePosition(event));
        if (event.unreadCount === 0) dispatch(cancelChatNotifications(event.groupId));
        break;
      case 'request:new':
      case 'request:decided':
        dispatch(invalidateTags(['GroupList', { type: 'JoinRequests', id: event.groupId }]));
        break;
      case 'member:removed':
        // The other members learn of it from the revision that follows.
        if (event.userId === selectUserId(getState())) {
          dispatch(endMembership(event.groupId, event.isVoluntary ? 'left' : 'removed'));
        }
        break;
      case 'group:deleted':
        dispatch(endMembership(event.groupId, 'deleted'));
        dispatch(invalidateTags(['GroupList', 'InvitedGroup']));
        break;
      case 'invite:changed':
        dispatch(invalidateTags([{ type: 'Invite', id: event.groupId }, 'InvitedGroup']));
        break;
      case 'note:changed':
        dispatch(invalidateTags([{ type: 'Ratings', id: event.groupId }]));
        break;
      case 'account:changed':
        dispatch(invalidateTags(['Account']));
        break;
      case 'notification:new':
        dispatch(receiveNotification(event.notification));
        break;
      case 'session:revoked':
        dispatch(signedOut('expired'));
        break;
      default:
        // An event type that a newer server adds is ignored.
        event satisfies never;
    }
  };
}
