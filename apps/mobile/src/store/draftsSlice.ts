import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearGroupCache } from './clearGroupCache';

interface DraftsState {
  textByGroupId: Record<string, string>;
}

const initialState: DraftsState = { textByGroupId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ groupId: string; text: string }>) {
      state.textByGroupId[payload.groupId] = payload.text;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clearGroupCache, (state, { payload: groupId }) => {
      delete state.textByGroupId[groupId];
    }),
  selectors: {
    selectDraft: (state, groupId: string) => state.textByGroupId[groupId] ?? '',
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
