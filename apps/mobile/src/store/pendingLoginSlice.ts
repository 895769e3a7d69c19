import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The credentials that Verify signs in with. Only `email` is persisted. */
export interface PendingLoginState {
  email: string | null;
  password: string | null;
  /** Whether the verification mail was sent just now, which starts the resend cooldown. */
  isMailSent: boolean;
}

const initialState: PendingLoginState = { email: null, password: null, isMailSent: false };

export const pendingLoginSlice = createSlice({
  name: 'pendingLogin',
  initialState,
  reducers: {
    verificationStarted: (_state, { payload }: PayloadAction<PendingLoginState>) => payload,
    verificationEnded: () => initialState,
  },
  selectors: { selectPendingLogin: (state) => state },
});

export const { verificationStarted, verificationEnded } = pendingLoginSlice.actions;
export const { selectPendingLogin } = pendingLoginSlice.selectors;
