import type { StoredQuery } from '../../src/services/offline/storedQuery';
import { callApi, type TestUser } from './api';
import type { Phone } from './Phone';
import { readStoredValues } from './storage';

/** Responses by the path of their request. */
export type Responses = Record<string, unknown>;

type QueryArg = Record<string, string>;

const PATH_BUILDERS: Record<string, (arg: QueryArg) => string> = {
  getAccount: () => '/account',
  getChat: ({ groupId }) => `/groups/${groupId}/messages`,
  getPoll: ({ groupId, pollId }) => `/groups/${groupId}/polls/${pollId}`,
  listGroups: () => '/groups',
  listMembers: ({ groupId }) => `/groups/${groupId}/members`,
  listRestaurants: ({ groupId }) => `/groups/${groupId}/restaurants`,
  listReviews: ({ groupId, restaurantId }) =>
    `/groups/${groupId}/restaurants/${restaurantId}/reviews`,
  listVisits: ({ groupId, restaurantId }) =>
    `/groups/${groupId}/restaurants/${restaurantId}/visits`,
};

/** A cached chat and a fetched window have different cursors around the same messages. */
function omitCursors(path: string, response: unknown): unknown {
  return path.endsWith('/messages') ? (response as { messages: unknown }).messages : response;
}

/** Reads the query cache as the app has stored it for offline use. */
export async function readQueryCache(phone: Phone): Promise<Responses> {
  const texts = await readStoredValues(phone, 'query:');
  return Object.fromEntries(
    texts.flatMap((text) => {
      const { endpointName, arg, value } = JSON.parse(text) as StoredQuery;
      const path = PATH_BUILDERS[endpointName]?.(arg as QueryArg);
      return path ? [[path, omitCursors(path, value)]] : [];
    }),
  );
}

/** Throws if `user` has no access to one of `paths`. */
export async function fetchResponses(user: TestUser, paths: string[]): Promise<Responses> {
  const entries = paths.map(async (path) => [
    path,
    omitCursors(path, await callApi(user, 'GET', path)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
