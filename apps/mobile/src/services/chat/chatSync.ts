import type { StartListening } from '../../startup/createListeners';
import { revisionsSet } from '../../store/feedSlice';
import { outgoingMessageRemoved, type OutgoingMessage } from '../../store/outboxSlice';
import { selectIsConnected } from '../../store/realtimeSlice';
import type { AppThunk, RootState } from '../../store/types';
import type { MessageResponse } from '../api/generatedApi';
import { selectChatHistory, updateChatHistory } from '../api/messagesApi';
import { replaceQueryData } from '../api/queryEntries';
import { selectFeedEntries } from '../feed/feedEntries';
import { syncGroup, waitForSync } from '../feed/syncGroup';
import {
  getNewestSequenceNumber,
  insertMessages,
  mergeHistories,
  type ChatHistory,
} from './chatHistory';
import { fetchWindow } from './fetchHistory';

/** Shows a message that a request of this user has posted. */
export function receiveMessage(message: MessageResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { groupId, sequenceNumber } = message;
    const history = selectChatHistory(getState(), groupId);
    const missingCount = history ? sequenceNumber - getNewestSequenceNumber(history) : 0;
    if (missingCount === 1) {
      dispatch(updateChatHistory(groupId, (cached) => insertMessages(cached, [message])));
    }
    // Otherwise the message's event advances the revision, without a request.
    if (missingCount > 1 || !selectIsConnected(getState())) await dispatch(syncGroup(groupId));
  };
}

/** Merges a page into the cache entry whose data is `history`. Rejects with an `ApiError`. */
export function addPage(
  groupId: string,
  history: ChatHistory,
  fetchPage: AppThunk<Promise<ChatHistory>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const start = selectFeedEntries(getState(), groupId).find(
      ({ query }) => query.data === history,
    );
    const page = await dispatch(fetchPage);
    const entry = selectFeedEntries(getState(), groupId).find(
      ({ cacheKey }) => cacheKey === start?.cacheKey,
    );
    if (!entry?.query.data) return;
    dispatch(replaceQueryData(entry.query, mergeHistories(entry.query.data as ChatHistory, page)));

    // The page can predate a change that the feed applied during the request.
    if (entry.revision === undefined) return;
    dispatch(revisionsSet({ [entry.cacheKey]: Math.min(start?.revision ?? 0, entry.revision) }));
    void dispatch(waitForSync(groupId));
  };
}

/** Prepends one window, or one page of a capped window. Rejects with an `ApiError`. */
export function loadOlderMessages(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const history = selectChatHistory(getState(), groupId);
    if (!history?.nextBefore) return;
    await dispatch(addPage(groupId, history, fetchWindow(groupId, history.nextBefore)));
  };
}

function isDelivered(state: RootState, outgoing: OutgoingMessage): boolean {
  const history = selectChatHistory(state, outgoing.groupId);
  if (!history) return false;
  return outgoing.sequenceNumber === null
    ? history.messages.some(({ clientMessageId }) => clientMessageId === outgoing.clientMessageId)
    : outgoing.sequenceNumber <= getNewestSequenceNumber(history);
}

/** Removes an outgoing message once the chat has it, also if only its response was lost. */
export function addDeliveryListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.api.queries !== previousState.api.queries ||
      state.outbox.messages !== previousState.outbox.messages,
    effect: (_action, { dispatch, getState }) => {
      const state = getState();
      const delivered = state.outbox.messages.find((outgoing) => isDelivered(state, outgoing));
      // The removal runs this listener again, for the next message.
      if (delivered) dispatch(outgoingMessageRemoved(delivered.clientMessageId));
    },
  });
}
