import moment from 'moment';

import type { Coordinate } from '../device/types';
import type { RestaurantResponse } from '../services/api/generatedApi';
import { computeDistanceMeters } from './distance';
import { searchRestaurants } from './searchRestaurants';
import { getRestaurantTags, type TaggedRestaurant } from './tags';

export const NEARBY_RADIUS_METERS = 2000;
export const RECENT_VISIT_DAY_COUNT = 30;

/** A restaurant must satisfy every condition. */
export interface RestaurantFilter {
  tag: string | null;
  visit: 'never' | 'notRecent' | null;
  isNearby: boolean;
  searchText: string;
}

export interface FilterContext {
  /** The device's local date, as YYYY-MM-DD. */
  today: string;
  userCoordinate: Coordinate | null;
}

export const EMPTY_FILTER: RestaurantFilter = {
  tag: null,
  visit: null,
  isNearby: false,
  searchText: '',
};

export function isFilterActive({ tag, visit, isNearby, searchText }: RestaurantFilter): boolean {
  return tag !== null || visit !== null || isNearby || searchText.trim() !== '';
}

/** Drops the conditions that cannot apply: a tag that no restaurant has, and an unknown position. */
export function resolveFilter(
  filter: RestaurantFilter,
  restaurants: readonly RestaurantResponse[],
  { userCoordinate }: FilterContext,
): RestaurantFilter {
  return {
    ...filter,
    tag: restaurants.some((restaurant) => hasTag(restaurant, filter.tag)) ? filter.tag : null,
    isNearby: filter.isNearby && userCoordinate !== null,
  };
}

function hasTag(restaurant: RestaurantResponse, tag: string | null): boolean {
  return tag === null || getRestaurantTags(restaurant).includes(tag);
}

export function filterRestaurants(
  restaurants: readonly RestaurantResponse[],
  { tag, visit, isNearby, searchText }: RestaurantFilter,
  { today, userCoordinate }: FilterContext,
): RestaurantResponse[] {
  const cutoffDate = moment(today)
    .subtract(RECENT_VISIT_DAY_COUNT, 'days')
    .format(moment.HTML5_FMT.DATE);

  const matchesVisit = ({ lastVisitedOn }: RestaurantResponse): boolean =>
    visit === null ||
    lastVisitedOn === null ||
    (visit === 'notRecent' && lastVisitedOn < cutoffDate);
  const matchesDistance = (restaurant: RestaurantResponse): boolean =>
    !isNearby ||
    (computeDistanceMeters(userCoordinate, restaurant) ?? Infinity) <= NEARBY_RADIUS_METERS;

  return searchRestaurants(restaurants, searchText).filter(
    (restaurant) =>
      hasTag(restaurant, tag) && matchesVisit(restaurant) && matchesDistance(restaurant),
  );
}

/** Returns the number of restaurants per tag, most frequent first. */
export function countTags(restaurants: readonly TaggedRestaurant[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const tag of restaurants.flatMap(getRestaurantTags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return new Map(
    [...counts].sort(([tagA, countA], [tagB, countB]) => countB - countA || (tagA < tagB ? -1 : 1)),
  );
}
