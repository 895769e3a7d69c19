import { trimHistory } from '../chat/chatHistory';

export interface OfflineQueryRule {
  /** Stored before all other entries, which are unreachable offline without it. */
  hasPriority?: boolean;
  /** Returns the part of the cached data to store. Required when the data can grow without bound. */
  trimData?: (data: never) => unknown;
}

/** The query endpoints whose results are stored on the device and stay readable offline. */
export const OFFLINE_QUERIES: Record<string, OfflineQueryRule> = {
  getAccount: { hasPriority: true },
  getChat: { trimData: trimHistory },
  getPhotoAccess: {},
  getPoll: {},
  listGroups: { hasPriority: true },
  listMembers: {},
  listRestaurants: {},
  listReviews: {},
  listVisits: {},
};
