import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import { selectIsChatOpen } from '../../store/chatActivitySlice';
import { outgoingMessageRemoved, selectOutgoingMessages } from '../../store/outboxSlice';
import type { AppThunk, RootState } from '../../store/types';
import { getNewestSequenceNumber, type ChatHistory } from '../chat/chatHistory';
import {
  appendNewerMessages,
  prependOlderMessages,
  refreshHistory,
  type HistoryContext,
} from '../chat/fetchHistory';
import { toApiError, type ApiError } from './apiError';
import { generatedApi, type MessagePhoto } from './generatedApi';
import type { ApiRequest } from './sendRequest';

const UPLOAD_TIMEOUT_MS = 90_000;

interface ChatArg {
  groupId: string;
}

interface UploadArg extends ChatArg {
  formData: FormData;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress(progress: number): void;
}

type RequestResult<Data> = { data: Data; error?: undefined } | { error: ApiError };
type SendRequest = (request: ApiRequest) => unknown;

/** Runs a function of `fetchHistory` as the `queryFn` of an endpoint. */
async function runHistoryTask<Data>(
  { groupId }: ChatArg,
  { dispatch, getState }: BaseQueryApi,
  sendRequest: SendRequest,
  task: (context: HistoryContext) => Promise<Data>,
): Promise<RequestResult<Data>> {
  async function fetchPage<Page>(path: string, params: ApiRequest['params']): Promise<Page> {
    const url = `/groups/${groupId}/${path}`;
    const result = (await sendRequest({ url, params })) as RequestResult<Page>;
    if (result.error) throw result.error;
    return result.data;
  }

  try {
    const data = await task({
      fetchWindow: (before) => fetchPage('messages', { before }),
      fetchNewer: (after) => fetchPage('messages/newer', { after }),
      getHistory: () => selectChatHistory(getState() as RootState, groupId),
      updateHistory: (update) => dispatch(updateChatHistory(groupId, update)),
    });
    return { data };
  } catch (error) {
    if (error instanceof Error) throw error;
    return { error: toApiError(error) };
  }
}

export const messagesApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getChat: build.query<ChatHistory, ChatArg>({
      queryFn: (arg, api, _options, sendRequest) => {
        const keepsHistory = selectIsChatOpen(api.getState() as RootState, arg.groupId);
        return runHistoryTask(arg, api, sendRequest, async (context) => {
          const history = await refreshHistory(context, { keepsHistory });
          api.dispatch(removeDeliveredMessages(arg.groupId, history));
          return history;
        });
      },
      // It compares arrays by index, so it would copy every message after a prepend.
      structuralSharing: false,
    }),
    loadOlderMessages: build.mutation<null, ChatArg>({
      queryFn: (arg, api, _options, sendRequest) =>
        runHistoryTask<null>(arg, api, sendRequest, (context) =>
          prependOlderMessages(context).then(() => null),
        ),
    }),
    loadNewerMessages: build.mutation<null, ChatArg>({
      queryFn: (arg, api, _options, sendRequest) =>
        runHistoryTask<null>(arg, api, sendRequest, (context) =>
          appendNewerMessages(context).then(() => null),
        ),
    }),
    uploadPhotoFile: build.mutation<MessagePhoto, UploadArg>({
      query: ({ groupId, formData, onProgress }) => ({
        url: `/groups/${groupId}/photos`,
        method: 'POST',
        body: formData,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    }),
  }),
});

export const { useDeleteMessageMutation, useGetChatQuery, useLoadOlderMessagesMutation } =
  messagesApi;

export function selectChatHistory(state: RootState, groupId: string): ChatHistory | undefined {
  return messagesApi.endpoints.getChat.select({ groupId })(state).data;
}

/** Does nothing if the chat is not cached. */
export function updateChatHistory(
  groupId: string,
  update: (history: ChatHistory) => ChatHistory,
): AppThunk {
  return (dispatch, getState) => {
    const history = selectChatHistory(getState(), groupId);
    if (!history) return;
    const updated = update(history);
    if (updated !== history) {
      dispatch(messagesApi.util.updateQueryData('getChat', { groupId }, () => updated));
    }
    dispatch(removeDeliveredMessages(groupId, updated));
  };
}

/** Also resolves a send that looked failed because only its response was lost. */
function removeDeliveredMessages(groupId: string, history: ChatHistory): AppThunk {
  return (dispatch, getState) => {
    for (const { clientMessageId, sequenceNumber } of selectOutgoingMessages(getState(), groupId)) {
      const isDelivered =
        sequenceNumber === null
          ? history.messages.some((message) => message.clientMessageId === clientMessageId)
          : sequenceNumber <= getNewestSequenceNumber(history);
      if (isDelivered) dispatch(outgoingMessageRemoved(clientMessageId));
    }
  };
}
