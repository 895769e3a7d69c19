import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RealtimeState {
  isConnected: boolean;
  /** The group whose chat is on screen while the app is in the foreground. */
  visibleChatGroupId: string | null;
}

const initialState: RealtimeState = { isConnected: false, visibleChatGroupId: null };

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState,
  reducers: {
    connectionChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isConnected = isConnected;
    },
    chatShown(state, { payload: groupId }: PayloadAction<string>) {
      state.visibleChatGroupId = groupId;
    },
    chatHidden(state, { payload: groupId }: PayloadAction<string>) {
      if (state.visibleChatGroupId === groupId) state.visibleChatGroupId = null;
    },
  },
  selectors: {
    selectIsConnected: (state) => state.isConnected,
    selectVisibleChatGroupId: (state) => state.visibleChatGroupId,
  },
});

export const { chatHidden, chatShown, connectionChanged } = realtimeSlice.actions;
export const { selectIsConnected, selectVisibleChatGroupId } = realtimeSlice.selectors;
