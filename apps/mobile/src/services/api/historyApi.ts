import { generatedApi, type HistoryResponse } from './generatedApi';

const historyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listHistoryPages: build.infiniteQuery<HistoryResponse, { groupId: string }, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextBefore,
      },
      query: ({ queryArg: { groupId }, pageParam: before }) => ({
        url: `/groups/${groupId}/history`,
        params: before ? { before } : {},
      }),
      providesTags: (_data, _error, { groupId }) => [{ type: 'Ratings', id: groupId }],
    }),
  }),
});

// The history follows the feed, but also refetches on opening, because a review has no revision.
export const { useEditAttendeesMutation, useListHistoryPagesInfiniteQuery } = historyApi;
