import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';

import { baseApi } from '../services/api/baseApi';
import type { AppStore, StoreDependencies } from '../store/types';
import { CoalescingScheduler } from '../utils/CoalescingScheduler';
import { createListeners } from './createListeners';
import { createRootReducer } from './createRootReducer';

/** Returns a store in its initial state. `startStore` connects it to the device. */
export function createStore(dependencies: StoreDependencies): AppStore {
  return configureStore({
    reducer: createRootReducer(dependencies.device.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...dependencies, syncScheduler: new CoalescingScheduler() } },
        // Both development checks would traverse the whole query cache after every action.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoredPaths: [baseApi.reducerPath],
        },
      })
        .prepend(createListeners(dependencies))
        .concat(baseApi.middleware),
  });
}
