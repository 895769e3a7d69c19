import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The opt-in to keep the socket open in an Android foreground service. */
export const instantNotificationsSlice = createSlice({
  name: 'instantNotifications',
  initialState: { isEnabled: false },
  reducers: {
    instantNotificationsToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isEnabled = isEnabled;
    },
  },
  selectors: { selectHasInstantNotifications: (state) => state.isEnabled },
});

export const { instantNotificationsToggled } = instantNotificationsSlice.actions;
export const { selectHasInstantNotifications } = instantNotificationsSlice.selectors;
