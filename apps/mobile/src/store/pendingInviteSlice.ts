import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PendingInviteState {
  /** The code of a deep link that has not opened Join yet. */
  code: string | null;
}

const initialState: PendingInviteState = { code: null };

export const pendingInviteSlice = createSlice({
  name: 'pendingInvite',
  initialState,
  reducers: {
    inviteReceived(state, { payload: code }: PayloadAction<string>) {
      state.code = code;
    },
    inviteOpened: () => initialState,
  },
  selectors: { selectPendingInviteCode: (state) => state.code },
});

export const { inviteOpened, inviteReceived } = pendingInviteSlice.actions;
export const { selectPendingInviteCode } = pendingInviteSlice.selectors;
