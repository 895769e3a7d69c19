import { chatClosed, chatOpened } from '../../store/chatActivitySlice';
import type { AppThunk } from '../../store/types';
import type { MessageResponse } from '../api/generatedApi';
import { messagesApi, selectChatHistory, updateChatHistory } from '../api/messagesApi';
import {
  getNewestSequenceNumber,
  insertMessages,
  mapMessages,
  markMessageDeleted,
  renameMessageUser,
  trimHistory,
  type ChatHistory,
} from './chatHistory';

/** A longer gap than one page implies an outage, in which deletions may have been missed too. */
const MAX_SHORT_GAP = 100;
const PAGE_ENDPOINT_NAMES = ['loadOlderMessages', 'loadNewerMessages'];

const { endpoints, util } = messagesApi;

function waitForHistoryRequests(groupId: string): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    Promise.all([
      dispatch(util.getRunningQueryThunk('getChat', { groupId })),
      ...dispatch(util.getRunningMutationsThunk()).filter(({ arg }) =>
        PAGE_ENDPOINT_NAMES.includes(arg.endpointName),
      ),
    ]);
}

/** Applies `update` at once, and again over the responses in flight, which may predate it. */
function applyChange(
  groupId: string,
  update: (history: ChatHistory) => ChatHistory,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(updateChatHistory(groupId, update));
    await dispatch(waitForHistoryRequests(groupId));
    dispatch(updateChatHistory(groupId, update));
  };
}

/** Adds `message` to its chat, if that is cached, and fetches any gap before it. Never rejects. */
export function receiveMessage(message: MessageResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { groupId, sequenceNumber } = message;
    // A repeated event must not restore a name that has changed since.
    const appendMessage = (history: ChatHistory): ChatHistory =>
      sequenceNumber > getNewestSequenceNumber(history)
        ? insertMessages(history, [message])
        : history;
    await dispatch(applyChange(groupId, appendMessage));

    const history = selectChatHistory(getState(), groupId);
    const missingCount = history ? sequenceNumber - getNewestSequenceNumber(history) : 0;
    if (missingCount > MAX_SHORT_GAP) {
      await dispatch(syncMessages(groupId));
    } else if (missingCount > 0) {
      await dispatch(endpoints.loadNewerMessages.initiate({ groupId }, { track: false }));
    }
  };
}

export function eraseMessage(target: {
  groupId: string;
  messageId: string;
}): AppThunk<Promise<void>> {
  return applyChange(target.groupId, (history) => markMessageDeleted(history, target.messageId));
}

/** A null `displayName` means that the account was deleted. */
export function renameSender(user: {
  userId: string;
  displayName: string | null;
}): AppThunk<Promise<unknown>> {
  const renameUser = (history: ChatHistory): ChatHistory =>
    mapMessages(history, (message) => renameMessageUser(message, user.userId, user.displayName));
  return (dispatch, getState) =>
    Promise.all(
      util
        .selectCachedArgsForQuery(getState(), 'getChat')
        .map(({ groupId }) => dispatch(applyChange(groupId, renameUser))),
    );
}

/** Fetches what a chat has missed, deletions included. It skips a chat that was never opened. */
export function syncMessages(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitForHistoryRequests(groupId));
    if (endpoints.getChat.select({ groupId })(getState()).isUninitialized) return;
    await dispatch(
      endpoints.getChat.initiate({ groupId }, { subscribe: false, forceRefetch: true }),
    );
  };
}

/**
 * Keeps the chat's whole history until the returned function is called. The request that opens the
 * chat is exempt: after a long absence it starts from the last 3 days instead of fetching the gap.
 */
export function retainChatHistory(groupId: string): AppThunk<() => void> {
  return (dispatch) => {
    let isReleased = false;
    void dispatch(waitForHistoryRequests(groupId)).then(() => {
      if (!isReleased) dispatch(chatOpened(groupId));
    });
    return () => {
      isReleased = true;
      dispatch(chatClosed(groupId));
      dispatch(updateChatHistory(groupId, trimHistory));
    };
  };
}
