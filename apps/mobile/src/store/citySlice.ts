import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CityResponse } from '../services/api/generatedApi';
import { signedIn, signedOut } from './sessionSlice';

/** `off` covers both the account setting and the system permission. */
export type CityLookupFailure = 'off' | 'failed';

export interface CityState {
  currentCity: CityResponse | null;
  /** The result of the last successful lookup. The device's coordinate is never stored. */
  locatedCity: CityResponse | null;
  lookupFailure: CityLookupFailure | null;
  /** Whether location has been off since the last successful lookup. */
  wasLocationOff: boolean;
  /** The user who chose `currentCity`, or null if a lookup set it. */
  chooserId: string | null;
  /** The manual choices of users who have signed out of this device. */
  choicesByUserId: Record<string, CityResponse>;
}

const initialState: CityState = {
  currentCity: null,
  locatedCity: null,
  lookupFailure: null,
  wasLocationOff: false,
  chooserId: null,
  choicesByUserId: {},
};

export const citySlice = createSlice({
  name: 'city',
  initialState,
  reducers: {
    citySelected(state, { payload }: PayloadAction<{ city: CityResponse; userId: string | null }>) {
      state.currentCity = payload.city;
      state.chooserId = payload.userId;
    },
    /** A manual choice stays until the device is in another city, or location is turned on. */
    cityLocated(state, { payload: city }: PayloadAction<CityResponse>) {
      const hasMoved = state.locatedCity !== null && state.locatedCity.id !== city.id;
      if (hasMoved || state.wasLocationOff || state.currentCity === null) {
        state.currentCity = city;
        state.chooserId = null;
      }
      state.locatedCity = city;
      state.lookupFailure = null;
      state.wasLocationOff = false;
    },
    cityLookupFailed(state, { payload: failure }: PayloadAction<CityLookupFailure>) {
      state.lookupFailure = failure;
      if (failure === 'off') state.wasLocationOff = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, ({ chooserId, choicesByUserId, currentCity }, { payload: reason }) => {
        const isKept = chooserId !== null && currentCity !== null && reason !== 'accountDeleted';
        const choice = isKept ? { [chooserId]: currentCity } : {};
        return { ...initialState, choicesByUserId: { ...choicesByUserId, ...choice } };
      })
      .addCase(signedIn, (state, { payload: { userId } }) => {
        const city = state.choicesByUserId[userId];
        if (!city) return;
        state.currentCity = city;
        state.chooserId = userId;
        delete state.choicesByUserId[userId];
      });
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
