import { createAction } from '@reduxjs/toolkit';

/** Removes a group's data from memory and storage. Slices that hold data per group handle it too. */
export const clearGroupCache = createAction<string>('queryCache/clearGroupCache');
