import { trimHistory } from '../chat/chatHistory';

export interface OfflineQueryRule {
  /** Returns the part of the cached data to store. Required when the data can grow without bound. */
  trimData?: (data: never) => unknown;
}

/** The query endpoints whose results are stored on the device and stay readable offline. */
export const OFFLINE_QUERIES: Record<string, OfflineQueryRule> = {
  getAccount: {},
  getChat: { trimData: trimHistory },
  getPhotoAccess: {},
  getPoll: {},
  listGroups: {},
  listMembers: {},
  listRestaurants: {},
  listReviews: {},
  listVisits: {},
};
