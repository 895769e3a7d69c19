import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type TypedStartListening,
} from '@reduxjs/toolkit';

import { addAccountListeners } from '../services/account/addAccountListeners';
import { generatedApi } from '../services/api/generatedApi';
import { membershipEnded } from '../services/api/groupsApi';
import { addDeliveryListener } from '../services/chat/chatSync';
import { addFeedListeners } from '../services/feed/addFeedListeners';
import { addNotificationListeners } from '../services/notifications/addNotificationListeners';
import { addRetentionListener } from '../services/offline/retention';
import { addPhotoListeners } from '../services/photos/addPhotoListeners';
import { clearGroupCache } from '../store/clearGroupCache';
import { connectivityChanged } from '../store/connectivitySlice';
import { signedIn, signedOut } from '../store/sessionSlice';
import type { AppDispatch, RootState, StoreDependencies } from '../store/types';
import { revokeTokens } from './revokeTokens';

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

export function createListeners(dependencies: StoreDependencies): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({
    extra: dependencies,
    onError: (error) => dependencies.device.crashReporter.reportError(error),
  });

  startListening({
    matcher: generatedApi.endpoints.logIn.matchFulfilled,
    effect: ({ payload: { accessToken, user } }, { dispatch }) => {
      dispatch(
        generatedApi.util.upsertQueryEntries([
          { endpointName: 'getAccount', arg: undefined, value: user },
        ]),
      );
      dispatch(signedIn({ accessToken, userId: user.id }));
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => {
      dispatch(generatedApi.util.resetApiState());
    },
  });

  // The next account must not be able to read this one's exports.
  startListening({
    actionCreator: signedOut,
    effect: () => dependencies.device.files.deleteTemporaryFiles(),
  });

  startListening({
    matcher: isAnyOf(signedIn, signedOut, connectivityChanged),
    effect: (_action, { dispatch }) => dispatch(revokeTokens()),
  });

  // Covers a membership that ended while the app was closed.
  const { listGroups } = generatedApi.endpoints;
  startListening({
    matcher: listGroups.matchFulfilled,
    effect: ({ payload: { groups } }, { dispatch, getOriginalState }) => {
      for (const group of listGroups.select()(getOriginalState()).data?.groups ?? []) {
        if (groups.some(({ id }) => id === group.id)) continue;
        dispatch(membershipEnded({ group, reason: 'unknown' }));
        dispatch(clearGroupCache(group.id));
      }
    },
  });

  // A join notice appears when a pending request ends, and a new request removes it.
  const selectGroupList = listGroups.select();
  startListening({
    predicate: (_action, state, previousState) => {
      const previous = selectGroupList(previousState).data?.pendingGroups;
      return previous !== undefined && previous !== selectGroupList(state).data?.pendingGroups;
    },
    effect: (_action, { dispatch }) => {
      dispatch(generatedApi.util.invalidateTags(['JoinNotices']));
    },
  });

  addRetentionListener(startListening);
  addFeedListeners(startListening);
  addDeliveryListener(startListening);
  addPhotoListeners(startListening);
  addAccountListeners(startListening);
  addNotificationListeners(startListening);

  return middleware;
}
