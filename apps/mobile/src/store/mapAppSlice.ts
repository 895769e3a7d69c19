import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapApp, MapRegion } from '../utils/mapUrls';

export type MapAppState = Partial<Record<MapRegion, MapApp>>;

const initialState: MapAppState = {};

/** The maps app that Directions opens. */
export const mapAppSlice = createSlice({
  name: 'mapApp',
  initialState,
  reducers: {
    mapAppChosen(state, { payload }: PayloadAction<{ region: MapRegion; app: MapApp }>) {
      state[payload.region] = payload.app;
    },
  },
  selectors: { selectMapApp: (state, region: MapRegion) => state[region] },
});

export const { mapAppChosen } = mapAppSlice.actions;
export const { selectMapApp } = mapAppSlice.selectors;
