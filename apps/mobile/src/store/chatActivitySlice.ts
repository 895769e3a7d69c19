import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../services/api/apiError';
import { outgoingMessageRemoved, outgoingPhotoRemoved } from './outboxSlice';

export type SendAttempt =
  /** `uploadProgress` runs from 0 to 1. */
  { status: 'sending'; uploadProgress: number } | { status: 'failed'; error: ApiError };

/** Never persisted: after a restart, an outgoing message has no attempt and reads as failed. */
interface ChatActivityState {
  /** By a message's `clientMessageId` or an outgoing photo's `id`. */
  sendAttempts: Record<string, SendAttempt>;
}

const initialState: ChatActivityState = { sendAttempts: {} };

export const chatActivitySlice = createSlice({
  name: 'chatActivity',
  initialState,
  reducers: {
    sendStarted(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) state.sendAttempts[id] = { status: 'sending', uploadProgress: 0 };
    },
    sendAttemptChanged(state, { payload }: PayloadAction<{ id: string; attempt: SendAttempt }>) {
      state.sendAttempts[payload.id] = payload.attempt;
    },
    sendAttemptCleared(state, { payload: id }: PayloadAction<string>) {
      delete state.sendAttempts[id];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(outgoingMessageRemoved, outgoingPhotoRemoved), (state, action) => {
      delete state.sendAttempts[action.payload];
    }),
  selectors: {
    selectSendAttempt: (state, id: string): SendAttempt | undefined => state.sendAttempts[id],
    selectIsSending: (state, id: string) => state.sendAttempts[id]?.status === 'sending',
  },
});

export const { sendStarted, sendAttemptChanged, sendAttemptCleared } = chatActivitySlice.actions;
export const { selectSendAttempt, selectIsSending } = chatActivitySlice.selectors;
