import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../services/api/apiError';
import {
  outgoingMessageAdded,
  type ReplyTarget,
  outgoingMessageRemoved,
  outgoingPhotoRemoved,
} from './outboxSlice';

export type SendAttempt =
  /** `uploadProgress` runs from 0 to 1. */
  { status: 'sending'; uploadProgress: number } | { status: 'failed'; error: ApiError };

/** Never persisted: after a restart, an outgoing message has no attempt and reads as failed. */
interface ChatActivityState {
  /** By a message's `clientMessageId` or an outgoing photo's `id`. */
  sendAttempts: Record<string, SendAttempt>;
  /** By group id: the message that the next one answers. */
  replyTargets: Record<string, ReplyTarget>;
}

const initialState: ChatActivityState = { sendAttempts: {}, replyTargets: {} };

export const chatActivitySlice = createSlice({
  name: 'chatActivity',
  initialState,
  reducers: {
    replyStarted(state, { payload }: PayloadAction<{ groupId: string; target: ReplyTarget }>) {
      state.replyTargets[payload.groupId] = payload.target;
    },
    replyCancelled(state, { payload: groupId }: PayloadAction<string>) {
      delete state.replyTargets[groupId];
    },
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
    builder
      .addCase(outgoingMessageAdded, (state, { payload }) => {
        delete state.replyTargets[payload.groupId];
      })
      .addMatcher(isAnyOf(outgoingMessageRemoved, outgoingPhotoRemoved), (state, action) => {
        delete state.sendAttempts[action.payload];
      }),
  selectors: {
    selectReplyTarget: (state, groupId: string): ReplyTarget | undefined =>
      state.replyTargets[groupId],
    selectSendAttempt: (state, id: string): SendAttempt | undefined => state.sendAttempts[id],
    selectIsSending: (state, id: string) => state.sendAttempts[id]?.status === 'sending',
  },
});

export const { replyStarted, replyCancelled, sendStarted, sendAttemptChanged, sendAttemptCleared } =
  chatActivitySlice.actions;
export const { selectReplyTarget, selectSendAttempt, selectIsSending } =
  chatActivitySlice.selectors;
