import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { RestaurantResponse } from '../../services/api/generatedApi';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  filterChanged,
  selectFilter,
  selectUserCoordinate,
} from '../../store/restaurantFilterSlice';
import { getLocalDate } from '../../utils/dates';
import {
  EMPTY_FILTER,
  filterRestaurants,
  isFilterActive,
  resolveFilter,
  type RestaurantFilter,
} from '../../utils/restaurantFilter';
import { refreshUserCoordinate } from '../device/useUserCoordinateRefresh';

export interface RestaurantFilterControls {
  filter: RestaurantFilter;
  isActive: boolean;
  matches: RestaurantResponse[];
  /** Returns the restaurants that would match after `changes`. */
  previewMatches(changes: Partial<RestaurantFilter>): RestaurantResponse[];
  /** The matches for a draw. "Near me" looks up the position, and gives null if that fails. */
  findCurrentMatches(): Promise<RestaurantResponse[] | null>;
  updateFilter(changes: Partial<RestaurantFilter>): void;
  clearFilter(): void;
}

/** The filter that a group's list and its dice share. It reads the cached list without a request. */
export function useRestaurantFilter(groupId: string): RestaurantFilterControls {
  const dispatch = useAppDispatch();
  const storedFilter = useAppSelector((state) => selectFilter(state, groupId));
  const userCoordinate = useAppSelector(selectUserCoordinate);
  const { currentData } = restaurantsApi.endpoints.listRestaurants.useQueryState(
    { groupId },
    { selectFromResult: ({ currentData }) => ({ currentData }) },
  );
  const today = getLocalDate();

  const controls = useMemo((): RestaurantFilterControls => {
    const restaurants = currentData ?? [];
    const context = { today, userCoordinate };
    const filter = resolveFilter(storedFilter, restaurants, context);
    const updateFilter = (changes: Partial<RestaurantFilter>): void => {
      dispatch(filterChanged({ groupId, changes }));
    };
    return {
      filter,
      isActive: isFilterActive(filter),
      matches: filterRestaurants(restaurants, filter, context),
      previewMatches: (changes) =>
        filterRestaurants(restaurants, { ...filter, ...changes }, context),
      async findCurrentMatches() {
        const coordinate = filter.isNearby ? await dispatch(refreshUserCoordinate()) : null;
        if (filter.isNearby && coordinate === null) return null;
        return filterRestaurants(restaurants, filter, { ...context, userCoordinate: coordinate });
      },
      updateFilter,
      clearFilter: () => updateFilter(EMPTY_FILTER),
    };
  }, [currentData, dispatch, groupId, storedFilter, today, userCoordinate]);

  // A dropped condition is also forgotten. It would otherwise return with the next such tag.
  const hasStaleCondition =
    currentData !== undefined && !shallowEqual(storedFilter, controls.filter);
  useEffect(() => {
    if (hasStaleCondition) controls.updateFilter(controls.filter);
  }, [controls, hasStaleCondition]);

  return controls;
}
