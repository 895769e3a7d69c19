import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type {
  MessageResponse,
  UserNameResponse,
  ChangedEntities,
  MemberResponse,
  RestaurantResponse,
} from '../api/generatedApi';
import type { ChatHistory } from '../chat/chatHistory';

import { applyMessageChanges, mapMessages, renameMessageUser } from '../chat/chatHistory';
import type { FeedQueries, FeedQueryName } from './feedQueries';

/** A reducer returns it if the changes affect its query, but do not hold the new data. */
export const RELOAD = Symbol('reload');

export type EntityType = keyof ChangedEntities;

export interface EntityChanges<Entity> {
  updated: Entity[];
  removedIds: string[];
}

type QueryReducers<Changes> = {
  [Name in FeedQueryName]?: (
    data: FeedQueries[Name]['data'],
    changes: Changes,
    arg: FeedQueries[Name]['arg'],
  ) => FeedQueries[Name]['data'] | typeof RELOAD;
};

/** Returns `list` with `changes`, unsorted. An entity that is equal keeps its identity. */
function applyListChanges<Entity>(
  list: Entity[],
  { updated, removedIds }: EntityChanges<Entity>,
  getId: (entity: Entity) => string,
): Entity[] {
  const entitiesById = new Map(list.map((entity) => [getId(entity), entity]));
  for (const id of removedIds) entitiesById.delete(id);
  for (const entity of updated) {
    entitiesById.set(
      getId(entity),
      copyWithStructuralSharing(entitiesById.get(getId(entity)), entity),
    );
  }
  return [...entitiesById.values()];
}

/** Compares the server's ISO timestamps, whose microseconds `Date` would drop. */
function compareTimestamps(first: string, second: string): number {
  // Without the final `Z`, a whole second sorts before its fractions.
  const [firstText, secondText] = [first.slice(0, -1), second.slice(0, -1)];
  return Number(firstText > secondText) - Number(firstText < secondText);
}

function compareMembers(first: MemberResponse, second: MemberResponse): number {
  return (
    Number(second.isOwner) - Number(first.isOwner) ||
    compareTimestamps(first.joinedAt, second.joinedAt)
  );
}

function compareRestaurants(first: RestaurantResponse, second: RestaurantResponse): number {
  return compareTimestamps(second.createdAt, first.createdAt) || (first.id < second.id ? -1 : 1);
}

/** Ratings and notes have no revision, so only `ratings.ts` changes those of a cached restaurant. */
function keepRatings(
  list: RestaurantResponse[],
  updated: RestaurantResponse[],
): RestaurantResponse[] {
  const cachedById = new Map(list.map((restaurant) => [restaurant.id, restaurant]));
  return updated.map((restaurant) => {
    const { averageRating, ratingCount, note } = cachedById.get(restaurant.id) ?? restaurant;
    return { ...restaurant, averageRating, ratingCount, note };
  });
}

function updateMessages(
  history: ChatHistory,
  { updated }: EntityChanges<MessageResponse>,
): ChatHistory {
  return applyMessageChanges(history, updated);
}

function renameUsers(
  history: ChatHistory,
  { updated, removedIds }: EntityChanges<UserNameResponse>,
): ChatHistory {
  const users = [...updated, ...removedIds.map((id) => ({ id, displayName: null }))];
  return mapMessages(history, (message) =>
    users.reduce((renamed, user) => renameMessageUser(renamed, user.id, user.displayName), message),
  );
}

/**
 * How a change of each entity type alters each query that shows it. A reducer can receive the same
 * change twice. It returns its `data` argument if the changes do not concern it.
 */
export const ENTITY_REDUCERS: {
  [Type in EntityType]: QueryReducers<NonNullable<ChangedEntities[Type]>>;
} = {
  members: {
    listMembers: (members, changes) =>
      applyListChanges(members, changes, ({ userId }) => userId).sort(compareMembers),
    // `canClose` depends on the owner, and on whether the poll's creator is a member.
    getPoll: (poll) => (poll.isClosed ? poll : RELOAD),
    getPlan: () => RELOAD,
  },
  messages: {
    getChat: updateMessages,
    getChatExcerpt: updateMessages,
  },
  plans: {
    getPlan: (plan, { updated }) => updated.find(({ id }) => id === plan.id) ?? plan,
  },
  photos: {
    listPhotos: (photos, { removedIds }) =>
      photos.some(({ photoKey }) => removedIds.includes(photoKey))
        ? photos.filter(({ photoKey }) => !removedIds.includes(photoKey))
        : photos,
  },
  polls: {
    getPoll: (poll, { updated }) => updated.find(({ id }) => id === poll.id) ?? poll,
  },
  restaurants: {
    listRestaurants: (list, { updated, removedIds }) =>
      applyListChanges(
        list,
        { updated: keepRatings(list, updated), removedIds },
        ({ id }) => id,
      ).sort(compareRestaurants),
    listHistoryPages: () => RELOAD,
    listPhotos: (photos, { updated }, { restaurantId }) =>
      updated.some(({ id }) => id === restaurantId) ? RELOAD : photos,
    listVisits: (visits, { updated }, { restaurantId }) =>
      updated.some(({ id }) => id === restaurantId) ? RELOAD : visits,
    getPlan: (plan, { updated }) =>
      updated.some(({ id }) => id === plan.restaurant?.id) ? RELOAD : plan,
    getPoll: (poll, { updated, removedIds }) => {
      const changedIds = new Set([...updated.map(({ id }) => id), ...removedIds]);
      return poll.options.some(({ restaurant }) => changedIds.has(restaurant.id)) ? RELOAD : poll;
    },
  },
  users: {
    listHistoryPages: () => RELOAD,
    listPhotos: (photos, { updated, removedIds }) => {
      const userIds = new Set<string | null>([...updated.map(({ id }) => id), ...removedIds]);
      return photos.some(({ authorId }) => userIds.has(authorId)) ? RELOAD : photos;
    },
    getChat: renameUsers,
    getChatExcerpt: renameUsers,
  },
};
