import { selectIsChatOpen } from '../../store/chatActivitySlice';
import { selectVisibleChatGroupId } from '../../store/realtimeSlice';
import type { AppThunk } from '../../store/types';
import type { ChatPosition } from '../api/generatedApi';
import { selectGroup, selectGroups } from '../api/groupsApi';
import { selectChatHistory } from '../api/messagesApi';
import { getNewestSequenceNumber } from '../chat/chatHistory';
import { syncMessages } from '../chat/chatSync';
import { getLastSequenceNumber } from './groupListUpdates';
import { getGroupTags, refetchRequested } from './refetch';

/** Fetches the open polls on screen, and each group that is behind its heartbeat position. */
export function recoverLostEvents(chats: ChatPosition[]): AppThunk {
  return (dispatch, getState) => {
    // A vote posts no message, so no position reveals that its event was lost.
    const visibleGroupId = selectVisibleChatGroupId(getState());
    if (visibleGroupId) dispatch(refetchRequested([{ type: 'OpenPolls', id: visibleGroupId }]));

    if (selectGroups(getState())?.length !== chats.length) {
      dispatch(refetchRequested(['GroupList']));
    }
    for (const { groupId, lastSequenceNumber } of chats) {
      const group = selectGroup(getState(), groupId);
      if (!group || getLastSequenceNumber(group) < lastSequenceNumber) {
        dispatch(refetchRequested(getGroupTags(groupId)));
      }
      const history = selectChatHistory(getState(), groupId);
      if (!history || getNewestSequenceNumber(history) < lastSequenceNumber) {
        void dispatch(syncMessages(groupId));
      }
    }
  };
}

/** Fetches what can change without a new message, which a position therefore does not reveal. */
export function refetchAfterConnection(chats: ChatPosition[]): AppThunk {
  return (dispatch, getState) => {
    const groupTags = chats.flatMap(({ groupId }) => getGroupTags(groupId));
    dispatch(refetchRequested(['Account', 'GroupList', 'Reviews', 'Visits', ...groupTags]));
    for (const { groupId } of chats) {
      if (selectIsChatOpen(getState(), groupId)) void dispatch(syncMessages(groupId));
    }
  };
}
