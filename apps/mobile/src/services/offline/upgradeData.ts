/**
 * Completes data that an earlier version of the app stored, so that it can be shown until it is
 * loaded again. When a stored response gains a field, the type check asks for its default here.
 */

import type {
  AccountResponse,
  CityResponse,
  GroupListResponse,
  GroupResponse,
  MemberResponse,
  MessagePhoto,
  MessageResponse,
  OtherReviewResponse,
  PollOptionResponse,
  PollResponse,
  RestaurantResponse,
  ReviewListResponse,
} from '../api/generatedApi';
import type { ChatHistory } from '../chat/chatHistory';

// The second parameter of each `Omit` lists the fields that version 0.1 stored.
// prettier-ignore
interface Defaults {
  account: Omit<AccountResponse, 'id' | 'email' | 'displayName' | 'language' | 'notifyActivity'
    | 'notifyRequests' | 'notifyMessages' | 'autoCity' | 'createdAt'>;
  city: Omit<CityResponse, 'id' | 'nameEn' | 'nameZh' | 'nameJa' | 'countryCode' | 'region'
    | 'lat' | 'lng'>;
  group: Omit<GroupResponse, 'id' | 'name' | 'city' | 'ownerId' | 'isSearchable' | 'createdAt'
    | 'memberCount' | 'restaurantCount' | 'unreadCount' | 'pendingRequestCount' | 'latestMessage'>;
  member: Omit<MemberResponse, 'userId' | 'displayName' | 'isOwner' | 'joinedAt'>;
  message: Omit<MessageResponse, 'id' | 'groupId' | 'sequenceNumber' | 'createdAt' | 'senderId'
    | 'senderName' | 'clientMessageId' | 'kind' | 'systemType' | 'subjectId' | 'subjectName'
    | 'text' | 'hasMapLink' | 'photo' | 'restaurant' | 'pollId' | 'pickDecision' | 'isDeleted'>;
  poll: Omit<PollResponse, 'id' | 'title' | 'closesAt' | 'isClosed' | 'winnerId' | 'options'
    | 'voterCount' | 'canClose'>;
  pollOption: Omit<PollOptionResponse, 'restaurant' | 'voteCount' | 'isVetoed' | 'isRemoved'
    | 'hasOwnVote' | 'hasOwnVeto'>;
  restaurant: Omit<RestaurantResponse, 'id' | 'placeId' | 'name' | 'nameEn' | 'nameZh' | 'nameJa'
    | 'branch' | 'address' | 'area' | 'cuisine' | 'lat' | 'lng' | 'sourceUrl' | 'tags'
    | 'addedById' | 'addedByName' | 'createdAt' | 'canManage' | 'averageRating' | 'ratingCount'
    | 'lastVisitedOn' | 'note'>;
  review: Omit<OtherReviewResponse, 'rating' | 'comment' | 'writtenOn'>;
}

const DEFAULTS: Defaults = {
  account: { pendingEmail: null, notifyPlans: true, notifyByMail: true, blockedUserIds: [] },
  city: { regionZh: '', regionJa: '', timeZone: 'UTC', holidays: [] },
  group: {
    canMembersInvite: false,
    revision: 0,
    readSequenceNumber: 0,
    plans: [],
    openPolls: [],
    savedFilters: [],
    routines: [],
  },
  member: {},
  message: {},
  poll: { isClosingEarly: false, guestCount: 0 },
  pollOption: {},
  restaurant: {
    priceBand: null,
    hours: null,
    phone: null,
    website: null,
    diets: null,
    tip: null,
    cover: null,
    areaEn: null,
  },
  // No review has this handle, so the server answers that the review has changed.
  review: { handle: '00000000-0000-0000-0000-000000000000' },
};

function addDefaults<Data>(name: keyof Defaults, data: Data): Data {
  return { ...DEFAULTS[name], ...data };
}

export function upgradeAccount(account: AccountResponse): AccountResponse {
  return addDefaults('account', account);
}

export function upgradeGroupList({ groups, pendingGroups }: GroupListResponse): GroupListResponse {
  return {
    groups: groups.map((group) => ({
      ...addDefaults('group', group),
      city: addDefaults('city', group.city),
      latestMessage: group.latestMessage && addDefaults('message', group.latestMessage),
    })),
    pendingGroups: pendingGroups.map((group) => ({
      ...group,
      city: addDefaults('city', group.city),
    })),
  };
}

export function upgradeHistory(history: ChatHistory): ChatHistory {
  return { ...history, messages: history.messages.map(upgradeMessage) };
}

/** Version 0.1 stored one `photo` in a message. */
function upgradeMessage(
  message: MessageResponse & { photo?: MessagePhoto | null },
): MessageResponse {
  const photos = message.photo && [{ ...message.photo, blurhash: null, restaurantId: null }];
  return { ...addDefaults('message', message), ...(photos && { photos }) };
}

export function upgradeMembers(members: MemberResponse[]): MemberResponse[] {
  return members.map((member) => addDefaults('member', member));
}

export function upgradePoll(poll: PollResponse): PollResponse {
  const options = poll.options.map((option) => addDefaults('pollOption', option));
  return { ...addDefaults('poll', poll), options };
}

export function upgradeRestaurants(restaurants: RestaurantResponse[]): RestaurantResponse[] {
  return restaurants.map((restaurant) => addDefaults('restaurant', restaurant));
}

export function upgradeReviews(reviews: ReviewListResponse): ReviewListResponse {
  const otherReviews = reviews.otherReviews.map((review) => addDefaults('review', review));
  return { ...reviews, otherReviews };
}
