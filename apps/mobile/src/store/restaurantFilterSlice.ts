import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from '../device/types';
import { EMPTY_FILTER, needsPosition, type RestaurantFilter } from '../utils/filters/criteria';
import { clearGroupCache } from './clearGroupCache';

export interface RestaurantFilterState {
  /** The only persisted field. An entry holds just the values that were ever changed. */
  filtersByGroupId: Record<string, Partial<Omit<RestaurantFilter, 'searchText'>>>;
  searchTextsByGroupId: Record<string, string>;
  userCoordinate: Coordinate | null;
}

const initialState: RestaurantFilterState = {
  filtersByGroupId: {},
  searchTextsByGroupId: {},
  userCoordinate: null,
};

export const restaurantFilterSlice = createSlice({
  name: 'restaurantFilter',
  initialState,
  reducers: {
    filterChanged(
      { filtersByGroupId, searchTextsByGroupId },
      { payload }: PayloadAction<{ groupId: string; changes: Partial<RestaurantFilter> }>,
    ) {
      const { searchText, ...changes } = payload.changes;
      if (searchText !== undefined) searchTextsByGroupId[payload.groupId] = searchText;
      Object.assign((filtersByGroupId[payload.groupId] ??= {}), changes);
    },
    /** Null means that the permission is missing, which ends every radius around the user. */
    userCoordinateChanged(state, { payload: coordinate }: PayloadAction<Coordinate | null>) {
      state.userCoordinate = coordinate;
      if (coordinate !== null) return;
      for (const filter of Object.values(state.filtersByGroupId)) {
        if (needsPosition({ ...EMPTY_FILTER, ...filter })) filter.radius = null;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearGroupCache, (state, { payload: groupId }) => {
      delete state.filtersByGroupId[groupId];
      delete state.searchTextsByGroupId[groupId];
    });
  },
  selectors: {
    /** Returns a new object on each call, so compare it with `shallowEqual`. */
    selectFilter: (state, groupId: string): RestaurantFilter => ({
      ...EMPTY_FILTER,
      ...state.filtersByGroupId[groupId],
      searchText: state.searchTextsByGroupId[groupId] ?? '',
    }),
    selectUserCoordinate: (state) => state.userCoordinate,
  },
});

export const { filterChanged, userCoordinateChanged } = restaurantFilterSlice.actions;
export const { selectFilter, selectUserCoordinate } = restaurantFilterSlice.selectors;
