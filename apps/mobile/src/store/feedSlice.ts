import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** By cache key. The entry's data includes every change of its group up to this revision. */
export type EntryRevisions = Record<string, number>;

interface FeedState {
  /** An entry without a revision cannot follow the feed, and is loaded again. */
  revisions: EntryRevisions;
  /** The groups whose last request for changes failed while the device was online. */
  failedGroupIds: Record<string, true>;
}

const initialState: FeedState = { revisions: {}, failedGroupIds: {} };

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    revisionsSet(state, { payload: revisions }: PayloadAction<EntryRevisions>) {
      Object.assign(state.revisions, revisions);
    },
    revisionsCleared(state, { payload: cacheKeys }: PayloadAction<string[]>) {
      for (const cacheKey of cacheKeys) delete state.revisions[cacheKey];
    },
    syncEnded(state, { payload }: PayloadAction<{ groupId: string; hasFailed: boolean }>) {
      if (payload.hasFailed) state.failedGroupIds[payload.groupId] = true;
      else delete state.failedGroupIds[payload.groupId];
    },
  },
  selectors: {
    selectRevisions: (state) => state.revisions,
    selectHasSyncFailed: (state, groupId: string) => groupId in state.failedGroupIds,
  },
});

export const { revisionsSet, revisionsCleared, syncEnded } = feedSlice.actions;
export const { selectRevisions, selectHasSyncFailed } = feedSlice.selectors;
