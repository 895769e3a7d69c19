import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from '../device/types';
import { EMPTY_FILTER, type RestaurantFilter } from '../utils/restaurantFilter';
import { clearGroupCache } from './clearGroupCache';

/** Must not be persisted, because it holds the user's position. */
export interface RestaurantFilterState {
  filtersByGroupId: Record<string, RestaurantFilter>;
  userCoordinate: Coordinate | null;
}

const initialState: RestaurantFilterState = { filtersByGroupId: {}, userCoordinate: null };

export const restaurantFilterSlice = createSlice({
  name: 'restaurantFilter',
  initialState,
  reducers: {
    filterChanged(
      { filtersByGroupId },
      { payload }: PayloadAction<{ groupId: string; changes: Partial<RestaurantFilter> }>,
    ) {
      const { groupId, changes } = payload;
      filtersByGroupId[groupId] = { ...EMPTY_FILTER, ...filtersByGroupId[groupId], ...changes };
    },
    userCoordinateChanged(state, { payload: coordinate }: PayloadAction<Coordinate | null>) {
      state.userCoordinate = coordinate;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearGroupCache, (state, { payload: groupId }) => {
      delete state.filtersByGroupId[groupId];
    });
  },
  selectors: {
    selectFilter: (state, groupId: string) => state.filtersByGroupId[groupId] ?? EMPTY_FILTER,
    selectUserCoordinate: (state) => state.userCoordinate,
  },
});

export const { filterChanged, userCoordinateChanged } = restaurantFilterSlice.actions;
export const { selectFilter, selectUserCoordinate } = restaurantFilterSlice.selectors;
