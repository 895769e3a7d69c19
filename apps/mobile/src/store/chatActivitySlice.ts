import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../services/api/apiError';
import { outgoingMessageRemoved } from './outboxSlice';

export type SendAttempt =
  /** `uploadProgress` runs from 0 to 1. */
  { status: 'sending'; uploadProgress: number } | { status: 'failed'; error: ApiError };

/** Never persisted: after a restart, an outgoing message has no attempt and reads as failed. */
interface ChatActivityState {
  /** The groups whose history is on screen and must not be dropped. */
  openGroupIds: Record<string, true>;
  /** By `clientMessageId`. */
  sendAttempts: Record<string, SendAttempt>;
  /** By `photoKey`. The local file stands in for an uploaded photo until that has downloaded. */
  localPhotoUris: Record<string, string>;
}

const initialState: ChatActivityState = { openGroupIds: {}, sendAttempts: {}, localPhotoUris: {} };

export const chatActivitySlice = createSlice({
  name: 'chatActivity',
  initialState,
  reducers: {
    chatOpened(state, { payload: groupId }: PayloadAction<string>) {
      state.openGroupIds[groupId] = true;
    },
    chatClosed(state, { payload: groupId }: PayloadAction<string>) {
      delete state.openGroupIds[groupId];
    },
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
    selectIsChatOpen: (state, groupId: string) => groupId in state.openGroupIds,
    selectSendAttempt: (state, clientMessageId: string): SendAttempt | undefined =>
      state.sendAttempts[clientMessageId],
    selectLocalPhotoUri: (state, photoKey: string): string | undefined =>
      state.localPhotoUris[photoKey],
  },
});

export const { chatOpened, chatClosed, sendAttemptChanged, photoUploaded } =
  chatActivitySlice.actions;
export const { selectIsChatOpen, selectSendAttempt, selectLocalPhotoUri } =
  chatActivitySlice.selectors;
