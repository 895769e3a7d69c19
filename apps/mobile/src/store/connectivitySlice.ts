import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectivityState {
  isOnline: boolean;
}

const initialState: ConnectivityState = { isOnline: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
