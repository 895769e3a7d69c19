import { shallowEqual } from 'react-redux';

import type { FilterCriteria, Radius } from '../../services/api/generatedApi';
import { getRestaurantTags, type TaggedRestaurant } from '../tags';
import { toggleItem } from '../toggleItem';

/** Criteria, which a group can save, and the two values that stay on this device. */
export interface RestaurantFilter extends FilterCriteria {
  /** The plan whose time replaces the current time, while that plan is upcoming. */
  planId: string | null;
  searchText: string;
}

export const NEARBY_RADIUS: Radius = { meters: 2000, center: null };

export const EMPTY_CRITERIA: FilterCriteria = {
  tags: [],
  requiresAllTags: true,
  excludedTags: [],
  diets: [],
  priceBands: [],
  areas: [],
  radius: null,
  isOpen: false,
  isUntried: false,
  unvisitedDayCount: null,
};

export const EMPTY_FILTER: RestaurantFilter = { ...EMPTY_CRITERIA, planId: null, searchText: '' };

const LIST_KEYS = ['tags', 'excludedTags', 'diets', 'priceBands', 'areas'] as const;

export function getCriteria({ planId, searchText, ...criteria }: RestaurantFilter): FilterCriteria {
  return criteria;
}

export function countCriteria(criteria: FilterCriteria): number {
  const { radius, isOpen, isUntried, unvisitedDayCount } = criteria;
  return (
    LIST_KEYS.reduce((count, key) => count + criteria[key].length, 0) +
    [radius, isOpen, isUntried, unvisitedDayCount].filter(Boolean).length
  );
}

export function isFilterActive(filter: RestaurantFilter): boolean {
  return countCriteria(filter) > 0 || filter.searchText.trim() !== '';
}

/** True if the radius is around whoever applies `criteria`. */
export function needsPosition({ radius }: FilterCriteria): boolean {
  return radius !== null && radius.center === null;
}

/** Ignores the order of each list. */
export function areCriteriaEqual(first: FilterCriteria, second: FilterCriteria): boolean {
  const flattenCriteria = (criteria: FilterCriteria): unknown[] => [
    ...LIST_KEYS.map((key) => JSON.stringify([...criteria[key]].sort())),
    criteria.requiresAllTags || criteria.tags.length < 2,
    criteria.radius?.meters,
    criteria.radius?.center?.lat,
    criteria.radius?.center?.lng,
    criteria.isOpen,
    criteria.isUntried,
    criteria.unvisitedDayCount,
  ];
  return shallowEqual(flattenCriteria(first), flattenCriteria(second));
}

/** Two tags that no restaurant combines, such as two cuisines, are taken as alternatives. */
export function toggleTag(
  criteria: FilterCriteria,
  tag: string,
  restaurants: readonly TaggedRestaurant[],
): Partial<FilterCriteria> {
  const tags = toggleItem(criteria.tags, tag);
  const isSecondTag = tags.length === 2 && tags.includes(tag);
  const hasAllTags = (restaurant: TaggedRestaurant): boolean =>
    tags.every((selectedTag) => getRestaurantTags(restaurant).includes(selectedTag));
  return {
    tags,
    requiresAllTags: isSecondTag ? restaurants.some(hasAllTags) : criteria.requiresAllTags,
    excludedTags: criteria.excludedTags.filter((other) => other !== tag),
  };
}

export function toggleExcludedTag(criteria: FilterCriteria, tag: string): Partial<FilterCriteria> {
  return {
    tags: criteria.tags.filter((other) => other !== tag),
    excludedTags: toggleItem(criteria.excludedTags, tag),
  };
}
