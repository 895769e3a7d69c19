import { combineReducers, type Reducer, type Slice } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';

import type { StorageAdapter } from '../device/types';
import { baseApi } from '../services/api/baseApi';
import { queryCacheReducer } from '../services/offline/retention';
import { chatActivitySlice } from '../store/chatActivitySlice';
import { citySlice } from '../store/citySlice';
import { connectivitySlice } from '../store/connectivitySlice';
import { draftsSlice } from '../store/draftsSlice';
import { feedSlice } from '../store/feedSlice';
import { instantNotificationsSlice } from '../store/instantNotificationsSlice';
import { mapAppSlice } from '../store/mapAppSlice';
import { OUTBOX_MIGRATIONS } from '../store/outboxMigrations';
import { outboxSlice } from '../store/outboxSlice';
import { pendingInviteSlice } from '../store/pendingInviteSlice';
import { pendingLoginSlice } from '../store/pendingLoginSlice';
import { preferencesSlice } from '../store/preferencesSlice';
import { realtimeSlice } from '../store/realtimeSlice';
import { restaurantFilterSlice } from '../store/restaurantFilterSlice';
import { serverClockSlice } from '../store/serverClockSlice';
import { sessionSlice, signedOut } from '../store/sessionSlice';
import { sharedTextSlice } from '../store/sharedTextSlice';

interface SliceOptions<State> {
  /** Sign-out resets a slice that the account owns. */
  owner: 'account' | 'device';
  isPersisted: boolean;
  /** Limits persistence to these fields. */
  persistedKeys?: (keyof State & string)[];
  migrations?: MigrationManifest;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it.
export function createRootReducer(storage: StorageAdapter) {
  function addSlice<State>(
    slice: Pick<Slice<State>, 'name' | 'reducer'>,
    { owner, isPersisted, persistedKeys, migrations = {} }: SliceOptions<NoInfer<State>>,
  ): Reducer<State> {
    const reducer: Reducer<State> = (state, action) =>
      slice.reducer(owner === 'account' && signedOut.match(action) ? undefined : state, action);
    // After its timeout, redux-persist would overwrite the stored state with the initial state.
    const config = {
      key: slice.name,
      storage,
      timeout: 0,
      whitelist: persistedKeys,
      version: Math.max(-1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
    };
    return isPersisted ? (persistReducer(config, reducer) as unknown as Reducer<State>) : reducer;
  }

  return combineReducers({
    [baseApi.reducerPath]: queryCacheReducer,
    chatActivity: addSlice(chatActivitySlice, { owner: 'account', isPersisted: false }),
    city: addSlice(citySlice, { owner: 'device', isPersisted: true }),
    connectivity: addSlice(connectivitySlice, { owner: 'device', isPersisted: false }),
    drafts: addSlice(draftsSlice, { owner: 'account', isPersisted: true }),
    feed: addSlice(feedSlice, { owner: 'account', isPersisted: false }),
    instantNotifications: addSlice(instantNotificationsSlice, {
      owner: 'account',
      isPersisted: true,
    }),
    mapApp: addSlice(mapAppSlice, { owner: 'device', isPersisted: true }),
    outbox: addSlice(outboxSlice, {
      owner: 'account',
      isPersisted: true,
      migrations: OUTBOX_MIGRATIONS,
    }),
    pendingInvite: addSlice(pendingInviteSlice, { owner: 'device', isPersisted: true }),
    pendingLogin: addSlice(pendingLoginSlice, {
      owner: 'account',
      isPersisted: true,
      persistedKeys: ['email'],
    }),
    preferences: addSlice(preferencesSlice, { owner: 'device', isPersisted: true }),
    realtime: addSlice(realtimeSlice, { owner: 'account', isPersisted: false }),
    restaurantFilter: addSlice(restaurantFilterSlice, {
      owner: 'account',
      isPersisted: true,
      persistedKeys: ['filtersByGroupId'],
    }),
    serverClock: addSlice(serverClockSlice, { owner: 'device', isPersisted: true }),
    sharedText: addSlice(sharedTextSlice, { owner: 'device', isPersisted: true }),
    session: addSlice(sessionSlice, {
      owner: 'device',
      isPersisted: true,
      persistedKeys: ['accessToken', 'userId', 'isDeletionUnconfirmed', 'unrevokedTokens'],
    }),
  });
}
