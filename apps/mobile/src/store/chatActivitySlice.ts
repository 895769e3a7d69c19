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
}

const initialState: ChatActivityState = { openGroupIds: {}, sendAttempts: {} };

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
  },
  extraReducers: (builder) =>
    builder.addCase(outgoingMessageRemoved, (state, { payload: clientMessageId }) => {
      delete state.sendAttempts[clientMessageId];
    }),
  selectors: {
    selectIsChatOpen: (state, groupId: string) => groupId in state.openGroupIds,
    selectSendAttempt: (state, clientMessageId: string): SendAttempt | undefined =>
      state.sendAttempts[clientMessageId],
  },
});

export const { chatOpened, chatClosed, sendAttemptChanged } = chatActivitySlice.actions;
export const { selectIsChatOpen, selectSendAttempt } = chatActivitySlice.selectors;
