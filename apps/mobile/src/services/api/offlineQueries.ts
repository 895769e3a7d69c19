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

/** Every other entry is unreachable offline without these. */
const ACCOUNT_PRIORITY = 2;
/** These are fetched once and then follow the feed, so their age says nothing about their use. */
const GROUP_PRIORITY = 1;

export interface OfflineQueryRule {
  /** When storage is full, an entry with a higher priority is kept. The default is 0. */
  priority?: number;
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
  getAccount: { priority: ACCOUNT_PRIORITY, upgradeData: upgradeAccount },
  getChat: { priority: GROUP_PRIORITY, trimData: trimHistory, upgradeData: upgradeHistory },
  getInvite: { priority: GROUP_PRIORITY },
  getPhotoAccess: {},
  getPlan: { priority: GROUP_PRIORITY },
  getPoll: { upgradeData: upgradePoll },
  listGroups: { priority: ACCOUNT_PRIORITY, upgradeData: upgradeGroupList },
  listHistoryPages: { trimData: keepFirstPage },
  listMembers: { priority: GROUP_PRIORITY, upgradeData: upgradeMembers },
  listPhotos: {},
  listRestaurants: { priority: GROUP_PRIORITY, upgradeData: upgradeRestaurants },
  listReviews: { upgradeData: upgradeReviews },
  listSavedPlaces: {},
  listVisits: {},
};
