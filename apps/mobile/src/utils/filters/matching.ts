/** The server applies criteria for a routine. Its `tests/filters/cases.json` tests both sides. */

import type { Coordinate } from '../../device/types';
import type { Diet, FilterCriteria, RestaurantResponse } from '../../services/api/generatedApi';
import { addDays, getCityTime } from '../cityTime';
import { getLocalDate } from '../dates';
import { computeDistanceMeters } from '../distance';
import { getOpeningState, type HoursCity } from '../hours/openingStatus';
import { getRestaurantTags } from '../tags';

export interface FilterContext {
  city: HoursCity;
  /** In epoch milliseconds. */
  mealTime: number;
  userCoordinate: Coordinate | null;
}

/** How missing data affected the result, among the restaurants that meet the other criteria. */
export interface DataGaps {
  /** Left out. */
  unpinnedCount: number;
  /** Left out. */
  unpricedCount: number;
  /** Included. */
  unknownHoursCount: number;
}

function matchesTags(restaurant: RestaurantResponse, criteria: FilterCriteria): boolean {
  const { tags, requiresAllTags, excludedTags } = criteria;
  const hasTag = (tag: string): boolean =>
    restaurant.cuisine === tag || restaurant.tags.includes(tag);
  return (
    (requiresAllTags || tags.length === 0 ? tags.every(hasTag) : tags.some(hasTag)) &&
    !excludedTags.some(hasTag)
  );
}

export function matchesDiet(restaurant: RestaurantResponse, diet: Diet): boolean {
  const labels = [...getRestaurantTags(restaurant), ...(restaurant.diets ?? [])];
  return labels.includes(diet) || (diet === 'vegetarian' && labels.includes('vegan'));
}

function isAllowed<Value>(allowedValues: readonly Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

export function filterRestaurants(
  restaurants: readonly RestaurantResponse[],
  criteria: FilterCriteria,
  { city, mealTime, userCoordinate }: FilterContext,
): RestaurantResponse[] {
  const { diets, priceBands, areas, radius, isOpen, isUntried, unvisitedDayCount } = criteria;
  const center = radius?.center ?? userCoordinate;
  const mealDate = getCityTime(city.timeZone, mealTime)?.date ?? getLocalDate();
  const cutoffDate = unvisitedDayCount === null ? null : addDays(mealDate, -unvisitedDayCount);

  const matchesRadius = (restaurant: RestaurantResponse): boolean =>
    radius === null ||
    center === null ||
    (computeDistanceMeters(center, restaurant) ?? Infinity) <= radius.meters;
  const matchesVisit = ({ lastVisitedOn }: RestaurantResponse): boolean =>
    lastVisitedOn === null || (!isUntried && (cutoffDate === null || lastVisitedOn < cutoffDate));

  return restaurants.filter(
    (restaurant) =>
      matchesTags(restaurant, criteria) &&
      diets.every((diet) => matchesDiet(restaurant, diet)) &&
      isAllowed(priceBands, restaurant.priceBand) &&
      isAllowed(areas, restaurant.area) &&
      matchesRadius(restaurant) &&
      matchesVisit(restaurant) &&
      !(isOpen && getOpeningState(restaurant.hours, city, mealTime) === 'closed'),
  );
}

export function countDataGaps(
  restaurants: readonly RestaurantResponse[],
  criteria: FilterCriteria,
  context: FilterContext,
): DataGaps {
  const countMatches = (
    hasGap: (restaurant: RestaurantResponse) => boolean,
    changes: Partial<FilterCriteria> = {},
  ): number =>
    filterRestaurants(restaurants.filter(hasGap), { ...criteria, ...changes }, context).length;
  const hasRadius = criteria.radius && (criteria.radius.center ?? context.userCoordinate);
  const hasUnknownHours = ({ hours }: RestaurantResponse): boolean =>
    getOpeningState(hours, context.city, context.mealTime) === 'unknown';

  return {
    unpinnedCount: hasRadius ? countMatches(({ lat }) => lat === null, { radius: null }) : 0,
    unpricedCount: criteria.priceBands.length
      ? countMatches(({ priceBand }) => !priceBand, { priceBands: [] })
      : 0,
    unknownHoursCount: criteria.isOpen ? countMatches(hasUnknownHours) : 0,
  };
}
