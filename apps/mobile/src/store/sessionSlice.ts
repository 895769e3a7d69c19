import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'expired' | 'accountDeleted';

export interface Credentials {
  accessToken: string;
  userId: string;
}

export interface SessionState {
  accessToken: string | null;
  userId: string | null;
  /** Why the last session ended. Sign in explains it. It is not persisted. */
  signOutReason: SignOutReason | null;
  /** True from a deletion request until the account is known to still exist. */
  isDeletionUnconfirmed: boolean;
  /** Tokens of sessions that ended on this device and are still valid on the server. */
  unrevokedTokens: string[];
}

const initialState: SessionState = {
  accessToken: null,
  userId: null,
  signOutReason: null,
  isDeletionUnconfirmed: false,
  unrevokedTokens: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<Credentials>) {
      state.accessToken = payload.accessToken;
      state.userId = payload.userId;
      state.signOutReason = null;
    },
    signedOut(state, { payload: reason }: PayloadAction<SignOutReason>) {
      // The server also reports the end of a session that the user ended.
      if (reason === 'expired' && state.accessToken === null) return;
      if (reason === 'requested' && state.accessToken) {
        state.unrevokedTokens.push(state.accessToken);
      }
      state.accessToken = null;
      state.userId = null;
      state.signOutReason =
        reason === 'expired' && state.isDeletionUnconfirmed ? 'accountDeleted' : reason;
      state.isDeletionUnconfirmed = false;
    },
    signOutReasonDismissed(state) {
      state.signOutReason = null;
    },
    deletionRequested(state) {
      state.isDeletionUnconfirmed = true;
    },
    deletionRuledOut(state) {
      state.isDeletionUnconfirmed = false;
    },
    tokenRevoked(state, { payload: revokedToken }: PayloadAction<string>) {
      state.unrevokedTokens = state.unrevokedTokens.filter((token) => token !== revokedToken);
    },
  },
  selectors: {
    selectAccessToken: (state) => state.accessToken,
    selectUserId: (state) => state.userId,
    selectIsSignedIn: (state) => state.accessToken !== null,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const {
  deletionRequested,
  deletionRuledOut,
  signedIn,
  signedOut,
  signOutReasonDismissed,
  tokenRevoked,
} = sessionSlice.actions;
export const { selectAccessToken, selectUserId, selectIsSignedIn, selectSignOutReason } =
  sessionSlice.selectors;
