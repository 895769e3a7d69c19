import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalPhoto } from '../device/types';
import { clearGroupCache } from './clearGroupCache';

export type OutgoingContent =
  | { kind: 'text'; text: string }
  /** `photoKey` is set once the file is uploaded, so that a retry does not upload it again. */
  | { kind: 'photo'; photo: LocalPhoto; photoKey: string | null };

/** A message of this user that is not in the cached chat yet. */
export interface OutgoingMessage {
  clientMessageId: string;
  groupId: string;
  createdAt: string;
  content: OutgoingContent;
  /** Set when the server has accepted the message. */
  sequenceNumber: number | null;
}

interface OutboxState {
  messages: OutgoingMessage[];
}

type OutgoingChanges = Pick<OutgoingMessage, 'clientMessageId'> & Partial<OutgoingMessage>;

const initialState: OutboxState = { messages: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outgoingMessageAdded(state, { payload }: PayloadAction<OutgoingMessage>) {
      state.messages.push(payload);
    },
    outgoingMessageUpdated(state, { payload }: PayloadAction<OutgoingChanges>) {
      state.messages = state.messages.map((message) =>
        message.clientMessageId === payload.clientMessageId ? { ...message, ...payload } : message,
      );
    },
    outgoingMessageRemoved(state, { payload: clientMessageId }: PayloadAction<string>) {
      state.messages = state.messages.filter((item) => item.clientMessageId !== clientMessageId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clearGroupCache, (state, { payload: groupId }) => {
      state.messages = state.messages.filter((message) => message.groupId !== groupId);
    }),
  selectors: {
    selectOutgoingMessages: createSelector(
      [(state: OutboxState) => state.messages, (_state: OutboxState, groupId: string) => groupId],
      (messages, groupId) => messages.filter((message) => message.groupId === groupId),
    ),
    selectOutgoingMessage: (state, clientMessageId: string) =>
      state.messages.find((message) => message.clientMessageId === clientMessageId),
  },
});

export const { outgoingMessageAdded, outgoingMessageUpdated, outgoingMessageRemoved } =
  outboxSlice.actions;
export const { selectOutgoingMessages, selectOutgoingMessage } = outboxSlice.selectors;
