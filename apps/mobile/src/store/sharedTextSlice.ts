import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SharedTextState {
  /** Text from another app that has not opened Add restaurant yet. */
  text: string | null;
  /** The group in which the user last saved a place, which the next shared text starts with. */
  lastGroupId: string | null;
}

const initialState: SharedTextState = { text: null, lastGroupId: null };

export const sharedTextSlice = createSlice({
  name: 'sharedText',
  initialState,
  reducers: {
    sharedTextReceived(state, { payload: text }: PayloadAction<string>) {
      state.text = text;
    },
    sharedTextOpened(state) {
      state.text = null;
    },
    placeSavedTo(state, { payload: groupId }: PayloadAction<string>) {
      state.lastGroupId = groupId;
    },
  },
  selectors: {
    selectSharedText: (state) => state.text,
    selectLastGroupId: (state) => state.lastGroupId,
  },
});

export const { placeSavedTo, sharedTextOpened, sharedTextReceived } = sharedTextSlice.actions;
export const { selectLastGroupId, selectSharedText } = sharedTextSlice.selectors;
