import type { AppDispatch, AppThunk, RootState } from '../../store/types';
import type { ChatHistory } from '../chat/chatHistory';
import { fetchHistory } from '../chat/fetchHistory';
import { createFeedHook } from '../feed/feedQueries';
import { toQueryResult } from './fetchJson';
import { generatedApi } from './generatedApi';

interface ChatArg {
  groupId: string;
}

export const messagesApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getChat: build.query<ChatHistory, ChatArg>({
      queryFn: ({ groupId }, { dispatch, getState }) => {
        const cached: ChatHistory | undefined = selectChatHistory(getState() as RootState, groupId);
        return toQueryResult((dispatch as AppDispatch)(fetchHistory(groupId, cached)));
      },
    }),
  }),
});

export const { useDeleteMessageMutation } = messagesApi;
export const useGetChatQuery = createFeedHook(messagesApi.useGetChatQuery);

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
    const updated = history && update(history);
    if (updated && updated !== history) {
      dispatch(messagesApi.util.updateQueryData('getChat', { groupId }, () => updated));
    }
  };
}
