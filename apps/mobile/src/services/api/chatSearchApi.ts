import { generatedApi, type MessageSearchResponse } from './generatedApi';

interface MessageSearch {
  groupId: string;
  query: string;
}

const chatSearchApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    searchMessagePages: build.infiniteQuery<MessageSearchResponse, MessageSearch, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextBefore,
      },
      query: ({ queryArg: { groupId, query }, pageParam: before }) => ({
        url: `/groups/${groupId}/messages/search`,
        params: { query, before: before ?? undefined },
      }),
      // Results do not follow the feed, so cached ones could show a deleted message.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSearchMessagePagesInfiniteQuery } = chatSearchApi;
