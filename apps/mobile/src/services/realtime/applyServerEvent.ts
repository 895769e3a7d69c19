import { selectUserId, signedOut } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import type { ServerEvent } from '../api/generatedApi';
import { endMembership } from '../api/groupsApi';
import { receiveMessage, syncMessages } from '../chat/chatSync';
import { cancelChatNotifications, receiveNotification } from '../notifications/notificationThunks';
import { addLatestMessage, applyUnreadCount } from './groupListUpdates';
import { recoverLostEvents } from './recovery';
import { getGroupTags, refetchRequested, type CacheTags } from './refetch';

/** Events can arrive twice, out of order, or during a fetch of the data that they change. */
export function applyServerEvent(event: ServerEvent): AppThunk {
  return (dispatch, getState) => {
    const refetchTags = (...tags: CacheTags): void => void dispatch(refetchRequested(tags));

    switch (event.type) {
      case 'message:new':
        dispatch(addLatestMessage(event.message));
        void dispatch(receiveMessage(event.message));
        break;
      case 'unread:changed':
        dispatch(applyUnreadCount(event));
        if (event.unreadCount === 0) dispatch(cancelChatNotifications(event.groupId));
        break;
      case 'request:new':
      case 'request:decided':
        refetchTags('GroupList', { type: 'JoinRequests', id: event.groupId });
        break;
      case 'member:removed':
        if (event.userId === selectUserId(getState())) {
          dispatch(endMembership(event.groupId, event.isVoluntary ? 'left' : 'removed'));
        }
        refetchTags(...getGroupTags(event.groupId));
        break;
      case 'group:changed':
      case 'invite:changed':
      case 'note:changed':
        refetchTags('Visits', 'Reviews', ...getGroupTags(event.groupId));
        void dispatch(syncMessages(event.groupId));
        break;
      case 'group:deleted':
        dispatch(endMembership(event.groupId, 'deleted'));
        refetchTags('GroupList');
        break;
      case 'account:changed':
        refetchTags('Account');
        break;
      case 'notification:new':
        dispatch(receiveNotification(event.notification));
        break;
      case 'session:revoked':
        dispatch(signedOut('expired'));
        break;
      case 'heartbeat':
        dispatch(recoverLostEvents(event.chats));
        break;
      default:
        // An event type that a newer server adds is ignored.
        event satisfies never;
    }
  };
}
