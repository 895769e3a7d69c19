import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A `Date` header is truncated to seconds and arrives late, so it cannot show a smaller error. */
const MIN_OFFSET_CHANGE_MS = 3000;

export interface ServerClockState {
  /** The server's time minus the device's. */
  offsetMs: number;
}

const initialState: ServerClockState = { offsetMs: 0 };

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState,
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.offsetMs) < MIN_OFFSET_CHANGE_MS) return;
      state.offsetMs = Math.abs(offsetMs) < MIN_OFFSET_CHANGE_MS ? 0 : offsetMs;
    },
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
export const { selectClockOffsetMs } = serverClockSlice.selectors;
