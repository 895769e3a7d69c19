import { addListener } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Unsubscribe } from '../../device/types';
import { selectIsConnected, selectVisibleChatGroupId } from '../../store/realtimeSlice';
import type { AppDispatch, AppThunk, RootState } from '../../store/types';
import type { ClientEvent } from '../api/generatedApi';
import { selectGroup } from '../api/groupsApi';
import { applyUnreadCount, getLastSequenceNumber } from './groupListUpdates';

interface ChatPosition {
  groupId: string;
  lastSequenceNumber: number;
}

type SendEvent = (event: ClientEvent) => void;

/** Null without a connection too, because the server keeps presence per socket. */
function selectReadPosition(state: RootState): ChatPosition | null {
  const groupId = selectVisibleChatGroupId(state);
  const group = groupId && selectIsConnected(state) ? selectGroup(state, groupId) : undefined;
  return group ? { groupId: group.id, lastSequenceNumber: getLastSequenceNumber(group) } : null;
}

function reportChange(
  previous: ChatPosition | null,
  position: ChatPosition | null,
  sendEvent: SendEvent,
): AppThunk {
  return (dispatch) => {
    if (!position) return sendEvent({ type: 'chat:close' });
    const { groupId, lastSequenceNumber } = position;
    if (groupId !== previous?.groupId) {
      sendEvent({ type: 'chat:open', groupId, sequenceNumber: lastSequenceNumber });
    } else if (lastSequenceNumber > previous.lastSequenceNumber) {
      sendEvent({ type: 'chat:read', groupId, sequenceNumber: lastSequenceNumber });
    }
    dispatch(applyUnreadCount({ ...position, unreadCount: 0 }));
  };
}

/** Tells the server which chat is visible, and marks each message that arrives in it as read. */
export function startPresenceReports(dispatch: AppDispatch, sendEvent: SendEvent): Unsubscribe {
  // `store.subscribe` batches cache updates, so it would miss a message just before the chat closes.
  const action = addListener.withTypes<RootState, AppDispatch>()({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectReadPosition(state), selectReadPosition(previousState)),
    effect: (_action, { getState, getOriginalState }) => {
      const previous = selectReadPosition(getOriginalState());
      dispatch(reportChange(previous, selectReadPosition(getState()), sendEvent));
    },
  });
  // The listener middleware returns the function that removes the listener.
  return dispatch(action) as unknown as Unsubscribe;
}
