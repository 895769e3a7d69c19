import type { Unsubscribe } from '../../device/types';
import type { AppStore, RootState } from '../../store/createStore';
import { selectIsConnected, selectVisibleChatGroupId } from '../../store/realtimeSlice';
import type { ChatPosition, ClientEvent } from '../api/generatedApi';
import { selectGroup } from '../api/groupsApi';
import { applyUnreadCount, getLastSequenceNumber } from './groupListUpdates';

/** Null without a connection too, because the server keeps presence per socket. */
function selectReadPosition(state: RootState): ChatPosition | null {
  const groupId = selectVisibleChatGroupId(state);
  const group = groupId && selectIsConnected(state) ? selectGroup(state, groupId) : undefined;
  return group ? { groupId: group.id, lastSequenceNumber: getLastSequenceNumber(group) } : null;
}

/** Tells the server which chat is visible, and marks each message that arrives in it as read. */
export function startPresenceReports(
  store: AppStore,
  sendEvent: (event: ClientEvent) => void,
): Unsubscribe {
  let reportedPosition: ChatPosition | null = null;

  return store.subscribe(() => {
    const previous = reportedPosition;
    const position = selectReadPosition(store.getState());
    reportedPosition = position;
    if (!position) {
      if (previous) sendEvent({ type: 'chat:close' });
      return;
    }

    const { groupId, lastSequenceNumber } = position;
    if (groupId !== previous?.groupId) {
      sendEvent({ type: 'chat:open', groupId });
    } else if (lastSequenceNumber > previous.lastSequenceNumber) {
      sendEvent({ type: 'chat:read', groupId, sequenceNumber: lastSequenceNumber });
    } else {
      return;
    }
    store.dispatch(applyUnreadCount({ ...position, unreadCount: 0 }));
  });
}
