import type { EnhancedStore, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Device } from '../device/types';
import type { createRootReducer } from '../startup/createRootReducer';
import type { CoalescingScheduler } from '../utils/CoalescingScheduler';

/** What a store is created from. Listeners receive it as their extra argument. */
export interface StoreDependencies {
  device: Device;
  apiUrl: string;
}

/** The extra argument of thunks. */
export interface ThunkDependencies extends StoreDependencies {
  /** Keyed by group id. */
  syncScheduler: CoalescingScheduler;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
