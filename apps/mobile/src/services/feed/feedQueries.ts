import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { generatedApi, HistoryResponse } from '../api/generatedApi';
import type { ChatHistory } from '../chat/chatHistory';

export type HistoryPages = InfiniteData<HistoryResponse, string | null>;

type Endpoints = typeof generatedApi.endpoints;

interface GeneratedQuery<Name extends keyof Endpoints> {
  arg: Endpoints[Name]['Types']['QueryArg'];
  data: Endpoints[Name]['Types']['ResultType'];
}

/** The queries that are loaded once, and from then on follow their group's change feed. */
export interface FeedQueries {
  getChat: { arg: { groupId: string }; data: ChatHistory };
  getChatExcerpt: { arg: { groupId: string; sequenceNumber: number }; data: ChatHistory };
  getPlan: GeneratedQuery<'getPlan'>;
  getPoll: GeneratedQuery<'getPoll'>;
  listHistoryPages: { arg: { groupId: string }; data: HistoryPages };
  listMembers: GeneratedQuery<'listMembers'>;
  listPhotos: GeneratedQuery<'listPhotos'>;
  listRestaurants: GeneratedQuery<'listRestaurants'>;
  listVisits: GeneratedQuery<'listVisits'>;
}

export type FeedQueryName = keyof FeedQueries;

/** The subscription options of a query that something other than RTK Query keeps current. */
export const WITHOUT_REFETCH = {
  refetchOnMountOrArgChange: false,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

/** Returns the hook of a feed query, which sends a request only if its data is not cached. */
export function createFeedHook<Hook extends (arg: never, options?: never) => unknown>(
  useQuery: Hook,
): Hook {
  const useFeedQuery = (arg: never, options?: object): unknown =>
    useQuery(arg, { ...WITHOUT_REFETCH, ...options } as never);
  return useFeedQuery as Hook;
}
