import type { AppThunk } from '../../store/types';
import { fetchJson } from '../api/fetchJson';
import type { MessageWindowResponse, NewerMessagesResponse } from '../api/generatedApi';
import {
  createHistory,
  getNewestSequenceNumber,
  insertMessages,
  mergeHistories,
  type ChatHistory,
} from './chatHistory';

/** If more messages than this were missed, a chat starts again from its newest window. */
const MAX_GAP_MESSAGE_COUNT = 1000;

/** Fetches the window that ends at `before` or, if that is empty, the next one with a message. */
export function fetchWindow(groupId: string, before?: string): AppThunk<Promise<ChatHistory>> {
  return async (dispatch) => {
    const request = { url: `/groups/${groupId}/messages`, params: { before } };
    const page = await dispatch(fetchJson<MessageWindowResponse>(request));
    return page.messages.length === 0 && page.nextBefore
      ? dispatch(fetchWindow(groupId, page.nextBefore))
      : createHistory(page);
  };
}

/** Fetches the newest window, and the current state of the messages from `cached` up to it. */
export function fetchHistory(
  groupId: string,
  cached?: ChatHistory,
): AppThunk<Promise<ChatHistory>> {
  return async (dispatch) => {
    const latest = await dispatch(fetchWindow(groupId));
    const gapEnd = latest.previousSequenceNumber;
    if (!cached || gapEnd - getNewestSequenceNumber(cached) > MAX_GAP_MESSAGE_COUNT) return latest;

    let history: ChatHistory = { ...cached, messages: [] };
    for (let hasMore = true; hasMore && getNewestSequenceNumber(history) < gapEnd;) {
      const params = { after: getNewestSequenceNumber(history) };
      const url = `/groups/${groupId}/messages/newer`;
      const page = await dispatch(fetchJson<NewerMessagesResponse>({ url, params }));
      history = insertMessages(history, page.messages);
      hasMore = page.hasMore;
    }
    return history.messages.length === 0 ? latest : mergeHistories(history, latest);
  };
}
