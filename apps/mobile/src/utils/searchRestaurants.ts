import type { RestaurantResponse } from '../services/api/generatedApi';
import { getRestaurantTags, getTagLabels } from './tags';
import { normalizeForSearch } from './text';

const PUNCTUATION = /\p{P}/gu;

/** Cached rows are immutable, so a key stays valid for as long as its object exists. */
const searchKeys = new WeakMap<RestaurantResponse, string>();

function splitWords(text: string): string[] {
  return normalizeForSearch(text).replace(PUNCTUATION, '').split(' ').filter(Boolean);
}

/** Omits spaces, so that "hotpot" finds "Hot Pot". Line breaks stop a match across two fields. */
function createSearchKey(restaurant: RestaurantResponse): string {
  const { name, nameEn, nameZh, nameJa, branch, area, areaEn, address, note } = restaurant;
  const tagLabels = getRestaurantTags(restaurant).flatMap(getTagLabels);
  // Signs in Japan spell Shinbashi as Shimbashi.
  const areaSign = areaEn?.replace(/n(?=[bmp])/g, 'm');
  return [name, nameEn, nameZh, nameJa, branch, area, areaEn, areaSign, address, note, ...tagLabels]
    .map((field) => (field ? splitWords(field).join('') : ''))
    .join('\n');
}

function getSearchKey(restaurant: RestaurantResponse): string {
  const searchKey = searchKeys.get(restaurant) ?? createSearchKey(restaurant);
  searchKeys.set(restaurant, searchKey);
  return searchKey;
}

/** Returns the restaurants that contain every word of `query`, in their original order. */
export function searchRestaurants(
  restaurants: readonly RestaurantResponse[],
  query: string,
): RestaurantResponse[] {
  const words = splitWords(query);
  return restaurants.filter((restaurant) =>
    words.every((word) => getSearchKey(restaurant).includes(word)),
  );
}
