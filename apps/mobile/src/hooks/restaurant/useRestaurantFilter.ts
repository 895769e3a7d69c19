import { shallowEqual } from 'react-redux';

import type { RestaurantResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectFilter } from '../../store/restaurantFilterSlice';
import {
  EMPTY_FILTER,
  isFilterActive,
  needsPosition,
  type RestaurantFilter,
} from '../../utils/filters/criteria';
import { filterRestaurants } from '../../utils/filters/matching';
import { refreshUserCoordinate } from '../device/useUserCoordinateRefresh';
import { type FilterControls, useFilterResult } from '../filter/useFilterResult';

export interface RestaurantFilterControls extends FilterControls {
  isActive: boolean;
  /** The matches for a draw. "Near me" looks up the position, and gives null if that fails. */
  findCurrentMatches(): Promise<RestaurantResponse[] | null>;
  clearFilter(): void;
}

/** The filter that a group's list, map, dice and votes share. */
export function useRestaurantFilter(groupId: string): RestaurantFilterControls {
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => selectFilter(state, groupId), shallowEqual);
  const result = useFilterResult(groupId, filter);

  function updateFilter(changes: Partial<RestaurantFilter>): void {
    dispatch(filterChanged({ groupId, changes }));
  }

  async function findCurrentMatches(): Promise<RestaurantResponse[] | null> {
    if (!needsPosition(filter)) return result.matches;
    const userCoordinate = await dispatch(refreshUserCoordinate());
    const context = { ...result.context, userCoordinate };
    return userCoordinate && filterRestaurants(result.searchResults, filter, context);
  }

  return {
    ...result,
    isActive: isFilterActive(filter),
    findCurrentMatches,
    updateFilter,
    clearFilter: () => updateFilter(EMPTY_FILTER),
  };
}
