/** The values that a group's restaurants offer to filter by. */

import type { Coordinate } from '../../device/types';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { computeDistanceMeters } from '../distance';
import { getRestaurantTags, type TaggedRestaurant } from '../tags';

const MAX_AREA_DISTANCE_METERS = 1000;

/** Returns the number of occurrences per value, most frequent first. */
function countValues(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return new Map(
    [...counts].sort(
      ([valueA, countA], [valueB, countB]) => countB - countA || (valueA < valueB ? -1 : 1),
    ),
  );
}

export function countTags(restaurants: readonly TaggedRestaurant[]): Map<string, number> {
  return countValues(restaurants.flatMap(getRestaurantTags));
}

export function countAreas(restaurants: readonly RestaurantResponse[]): Map<string, number> {
  return countValues(restaurants.flatMap(({ area }) => area ?? []));
}

/** Returns the area of the restaurant closest to `point`, which names that point offline. */
export function findAreaAt(
  restaurants: readonly RestaurantResponse[],
  point: Coordinate,
): string | null {
  let closest = { area: null as string | null, meters: MAX_AREA_DISTANCE_METERS };
  for (const restaurant of restaurants) {
    const meters = computeDistanceMeters(point, restaurant) ?? Infinity;
    if (restaurant.area && meters <= closest.meters) closest = { area: restaurant.area, meters };
  }
  return closest.area;
}
