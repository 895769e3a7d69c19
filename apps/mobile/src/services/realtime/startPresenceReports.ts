import { addListener } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Unsubscribe } from '../../device/types';
import { selectIsConnected, selectVisibleChatGroupId } from '../../store/realtimeSlice';
import type { AppDispatch, AppThunk, RootState } from '../../store/types';
import type { ChatPosition, ClientEvent } from '../api/generatedApi';
import { selectGroup, updateGroupSummary } from '../api/groupsApi';
import { selectChatHistory } from '../api/messagesApi';
import { getNewestSequenceNumber } from '../chat/chatHistory';
import { markRead } from '../feed/groupSummary';
import { cancelChatNotifications } from '../notifications/notificationThunks';

type SendEvent = (event: ClientEvent) => void;

/** The visible chat, and the newest message in it. */
interface Presence {
  groupId: string;
  sequenceNumber: number;
  /** The server keeps presence per socket, so each connection needs a report. */
  isConnected: boolean;
}

/** Null also while the chat shows its skeleton or an error, because nothing is read then. */
function selectPresence(state: RootState): Presence | null {
  const groupId = selectVisibleChatGroupId(state);
  const history = groupId ? selectChatHistory(state, groupId) : undefined;
  if (!groupId || !history) return null;
  const sequenceNumber = getNewestSequenceNumber(history);
  return { groupId, sequenceNumber, isConnected: selectIsConnected(state) };
}

function reportChange(
  previous: Presence | null,
  presence: Presence | null,
  sendEvent: SendEvent,
): AppThunk {
  return (dispatch, getState) => {
    if (!presence) return sendEvent({ type: 'chat:close' });
    const { groupId, sequenceNumber } = presence;
    const isOpen = previous?.groupId === groupId && previous.isConnected;
    sendEvent({ type: isOpen ? 'chat:read' : 'chat:open', groupId, sequenceNumber });

    const hadUnreadMessages = Boolean(selectGroup(getState(), groupId)?.unreadCount);
    dispatch(updateGroupSummary(groupId, (group) => markRead(group, sequenceNumber)));
    if (hadUnreadMessages && selectGroup(getState(), groupId)?.unreadCount === 0) {
      dispatch(cancelChatNotifications(groupId));
    }
  };
}

/** Reports what was read without a connection, given the positions of a heartbeat. */
export function reportOfflineReads(positions: ChatPosition[], sendEvent: SendEvent): AppThunk {
  return (_dispatch, getState) => {
    for (const { groupId, readSequenceNumber } of positions) {
      const sequenceNumber = selectGroup(getState(), groupId)?.readSequenceNumber ?? 0;
      if (sequenceNumber > readSequenceNumber)
        sendEvent({ type: 'chat:read', groupId, sequenceNumber });
    }
  };
}

/** Marks the messages of the visible chat as read, and tells the server if there is a connection. */
export function startPresenceReports(dispatch: AppDispatch, sendEvent: SendEvent): Unsubscribe {
  // `store.subscribe` batches cache updates, so it would miss a message just before the chat closes.
  const action = addListener.withTypes<RootState, AppDispatch>()({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectPresence(state), selectPresence(previousState)),
    effect: (_action, { getState, getOriginalState }) => {
      const previous = selectPresence(getOriginalState());
      dispatch(reportChange(previous, selectPresence(getState()), sendEvent));
    },
  });
  // The listener middleware returns the function that removes the listener.
  return dispatch(action) as unknown as Unsubscribe;
}
