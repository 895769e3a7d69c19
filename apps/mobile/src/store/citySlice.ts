import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CityResponse } from '../services/api/generatedApi';

/** `off` covers both the account setting and the system permission. */
export type CityLookupFailure = 'off' | 'failed';

export interface CityState {
  currentCity: CityResponse | null;
  /** The result of the last successful lookup. The device's coordinate is never stored. */
  locatedCity: CityResponse | null;
  lookupFailure: CityLookupFailure | null;
}

const initialState: CityState = { currentCity: null, locatedCity: null, lookupFailure: null };

export const citySlice = createSlice({
  name: 'city',
  initialState,
  reducers: {
    citySelected(state, { payload: city }: PayloadAction<CityResponse>) {
      state.currentCity = city;
    },
    /** A manual choice stays until the device is in a different city than at the last lookup. */
    cityLocated(state, { payload: city }: PayloadAction<CityResponse>) {
      const hasMoved = state.locatedCity !== null && state.locatedCity.id !== city.id;
      if (hasMoved || state.currentCity === null) state.currentCity = city;
      state.locatedCity = city;
      state.lookupFailure = null;
    },
    cityLookupFailed(state, { payload: failure }: PayloadAction<CityLookupFailure>) {
      state.lookupFailure = failure;
    },
  },
  selectors: {
    selectCityLookupFailure: (state) => state.lookupFailure,
    selectCurrentCity: (state) => state.currentCity,
    selectLocatedCity: (state) => (state.lookupFailure === null ? state.locatedCity : null),
  },
});

export const { cityLocated, cityLookupFailed, citySelected } = citySlice.actions;
export const { selectCityLookupFailure, selectCurrentCity, selectLocatedCity } =
  citySlice.selectors;
