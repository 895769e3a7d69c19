import { generatedApi, type PlaceSearchResponse } from './generatedApi';

interface PlaceSearch {
  groupId: string;
  query: string;
  /** From `formatCoarsePosition`. */
  coarsePosition?: string;
}

const placesApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    searchPlacePages: build.infiniteQuery<PlaceSearchResponse, PlaceSearch, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage) => lastPage.nextOffset,
      },
      query: ({ queryArg: { groupId, query, coarsePosition }, pageParam: offset }) => ({
        url: `/groups/${groupId}/places`,
        params: offset === 0 ? { query } : { query, offset },
        headers: { 'Coarse-Position': coarsePosition },
      }),
    }),
  }),
});

// openapi-config.json makes `resolveLink` and `draftPlace` queries, so each result belongs to its text.
export const { useSearchPlacePagesInfiniteQuery, useResolveLinkQuery, useDraftPlaceQuery } =
  placesApi;
