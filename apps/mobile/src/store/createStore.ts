import {
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';

import type { Device } from '../device/types';
import { baseApi } from '../services/api/baseApi';
import { createListeners } from './createListeners';
import { createRootReducer } from './createRootReducer';
import { retainOfflineQueries } from './queryCache/retention';

/** Thunks and listeners receive this as their extra argument. */
export interface StoreDependencies {
  device: Device;
  apiUrl: string;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

/** Returns a store in its initial state. `startStore` connects it to the device. */
export function createStore(dependencies: StoreDependencies): AppStore {
  return configureStore({
    reducer: createRootReducer(dependencies.device.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks would traverse the whole query cache after every action.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoredPaths: [baseApi.reducerPath],
        },
      })
        .prepend(createListeners(dependencies))
        .concat(retainOfflineQueries, baseApi.middleware),
  });
}
