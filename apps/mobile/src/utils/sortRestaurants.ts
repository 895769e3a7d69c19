import { type Language, LANGUAGE_TAGS } from '../i18n/language';
import type { RestaurantResponse } from '../services/api/generatedApi';

export const SORT_ORDERS = ['newest', 'rating', 'name'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type Comparator = (first: RestaurantResponse, second: RestaurantResponse) => number;

/** The id breaks ties, so that the result does not depend on the order of the input. */
export const compareByNewest: Comparator = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
  Number(first.id > second.id) - Number(first.id < second.id);

const compareByRating: Comparator = (first, second) =>
  (second.averageRating ?? 0) - (first.averageRating ?? 0) ||
  second.ratingCount - first.ratingCount;

function createNameComparator(language: Language): Comparator {
  const collator = new Intl.Collator(LANGUAGE_TAGS[language], { numeric: true });
  return (first, second) => collator.compare(first.name, second.name);
}

export function sortRestaurants(
  restaurants: readonly RestaurantResponse[],
  sortOrder: SortOrder,
  language: Language,
): RestaurantResponse[] {
  const compare =
    sortOrder === 'name'
      ? createNameComparator(language)
      : { newest: compareByNewest, rating: compareByRating }[sortOrder];
  return [...restaurants].sort(
    (first, second) => compare(first, second) || compareByNewest(first, second),
  );
}
