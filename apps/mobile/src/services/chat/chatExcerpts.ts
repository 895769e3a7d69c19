/** An excerpt is a run of messages around one that is older than the loaded chat. */

import type { AppDispatch, AppThunk, RootState } from '../../store/types';
import { fetchJson, toQueryResult } from '../api/fetchJson';
import {
  generatedApi,
  type MessageResponse,
  type NewerMessagesResponse,
} from '../api/generatedApi';
import { selectChatHistory } from '../api/messagesApi';
import { selectFeedEntries } from '../feed/feedEntries';
import { createFeedHook } from '../feed/feedQueries';
import { findMessage, getNewestSequenceNumber, type ChatHistory } from './chatHistory';
import { addPage } from './chatSync';

const PAGE_SIZE = 100;
const KEEP_UNUSED_SECONDS = 600;

export interface ExcerptArg {
  groupId: string;
  /** The message around which the excerpt starts. */
  sequenceNumber: number;
}

function fetchRun(groupId: string, after: number): AppThunk<Promise<ChatHistory>> {
  return async (dispatch) => {
    const params = { after: Math.max(after, 0) };
    const request = { url: `/groups/${groupId}/messages/newer`, params };
    const { messages } = await dispatch(fetchJson<NewerMessagesResponse>(request));
    return { messages, previousSequenceNumber: params.after, nextBefore: null };
  };
}

const excerptsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getChatExcerpt: build.query<ChatHistory, ExcerptArg>({
      queryFn: ({ groupId, sequenceNumber }, { dispatch }) =>
        toQueryResult((dispatch as AppDispatch)(fetchRun(groupId, sequenceNumber - PAGE_SIZE / 2))),
      keepUnusedDataFor: KEEP_UNUSED_SECONDS,
    }),
  }),
});

export const useGetChatExcerptQuery = createFeedHook(excerptsApi.useGetChatExcerptQuery);

/** Adds one page. Rejects with an `ApiError`. */
export function extendExcerpt(arg: ExcerptArg, side: 'older' | 'newer'): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const excerpt = excerptsApi.endpoints.getChatExcerpt.select(arg)(getState()).data;
    if (!excerpt) return;
    const after =
      side === 'older'
        ? excerpt.previousSequenceNumber - PAGE_SIZE
        : getNewestSequenceNumber(excerpt);
    await dispatch(addPage(arg.groupId, excerpt, fetchRun(arg.groupId, after)));
  };
}

/** Finds a message in the loaded chat or in an excerpt. */
export function selectMessage(
  state: RootState,
  groupId: string,
  sequenceNumber: number,
): MessageResponse | undefined {
  const history = selectChatHistory(state, groupId);
  return (
    (history && findMessage(history, sequenceNumber)) ??
    selectFeedEntries(state, groupId)
      .filter(({ query }) => query.endpointName === 'getChatExcerpt' && query.data)
      .map(({ query }) => findMessage(query.data as ChatHistory, sequenceNumber))
      .find(Boolean)
  );
}
