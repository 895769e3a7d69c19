import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The credentials that Verify signs in with. This slice must never be persisted. */
export interface PendingLogin {
  email: string;
  password: string;
  /** Whether the verification mail was sent just now, which starts the resend cooldown. */
  isMailSent: boolean;
}

export interface PendingLoginState {
  login: PendingLogin | null;
}

const initialState: PendingLoginState = { login: null };

export const pendingLoginSlice = createSlice({
  name: 'pendingLogin',
  initialState,
  reducers: {
    verificationStarted: (_state, { payload }: PayloadAction<PendingLogin>) => ({ login: payload }),
    verificationEnded: () => initialState,
  },
  selectors: { selectPendingLogin: (state) => state.login },
});

export const { verificationStarted, verificationEnded } = pendingLoginSlice.actions;
export const { selectPendingLogin } = pendingLoginSlice.selectors;
