import { trimHistory } from '../chat/chatHistory';
import type { HistoryPages } from '../feed/feedQueries';
import {
  upgradeAccount,
  upgradeGroupList,
  upgradeHistory,
  upgradeMembers,
  upgradePoll,
  upgradeRestaurants,
  upgradeReviews,
} from '../offline/upgradeData';

export interface OfflineQueryRule {
  /** Stored before all other entries, which are unreachable offline without it. */
  hasPriority?: boolean;
  /** Returns the part of the cached data to store. Required when the data can grow without bound. */
  trimData?: (data: never) => unknown;
  /** Completes data that another version of the app stored. */
  upgradeData?: (data: never) => unknown;
}

function keepFirstPage({ pages, pageParams }: HistoryPages): HistoryPages {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** The query endpoints whose results are stored on the device and stay readable offline. */
export const OFFLINE_QUERIES: Record<string, OfflineQueryRule> = {
  getAccount: { hasPriority: true, upgradeData: upgradeAccount },
  getChat: { trimData: trimHistory, upgradeData: upgradeHistory },
  getInvite: {},
  getPhotoAccess: {},
  getPlan: {},
  getPoll: { upgradeData: upgradePoll },
  listGroups: { hasPriority: true, upgradeData: upgradeGroupList },
  listHistoryPages: { trimData: keepFirstPage },
  listMembers: { upgradeData: upgradeMembers },
  listPhotos: {},
  listRestaurants: { upgradeData: upgradeRestaurants },
  listReviews: { upgradeData: upgradeReviews },
  listSavedPlaces: {},
  listVisits: {},
};
