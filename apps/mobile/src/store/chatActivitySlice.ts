import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../services/api/apiError';
import { outgoingMessageRemoved } from './outboxSlice';

export type SendAttempt =
  /** `uploadProgress` runs from 0 to 1. */
  { status: 'sending'; uploadProgress: number } | { status: 'failed'; error: ApiError };

/** Never persisted: after a restart, an outgoing message has no attempt and reads as failed. */
interface ChatActivityState {
  /** By `clientMessageId`. */
  sendAttempts: Record<string, SendAttempt>;
  /** By `photoKey`. The local file stands in for an uploaded photo until that has downloaded. */
  localPhotoUris: Record<string, string>;
}

const initialState: ChatActivityState = { sendAttempts: {}, localPhotoUris: {} };

export const chatActivitySlice = createSlice({
  name: 'chatActivity',
  initialState,
  reducers: {
    sendAttemptChanged(
      state,
      { payload }: PayloadAction<{ clientMessageId: string; attempt: SendAttempt }>,
    ) {
      state.sendAttempts[payload.clientMessageId] = payload.attempt;
    },
    photoUploaded(state, { payload }: PayloadAction<{ photoKey: string; uri: string }>) {
      state.localPhotoUris[payload.photoKey] = payload.uri;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(outgoingMessageRemoved, (state, { payload: clientMessageId }) => {
      delete state.sendAttempts[clientMessageId];
    }),
  selectors: {
    selectSendAttempt: (state, clientMessageId: string): SendAttempt | undefined =>
      state.sendAttempts[clientMessageId],
    selectLocalPhotoUri: (state, photoKey: string): string | undefined =>
      state.localPhotoUris[photoKey],
  },
});

export const { sendAttemptChanged, photoUploaded } = chatActivitySlice.actions;
export const { selectSendAttempt, selectLocalPhotoUri } = chatActivitySlice.selectors;
