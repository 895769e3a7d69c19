import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { selectIsOnline, type ConnectivityState } from '../../store/connectivitySlice';
import { clockOffsetMeasured } from '../../store/serverClockSlice';
import { selectAccessToken, signedOut, type SessionState } from '../../store/sessionSlice';
import type { StoreDependencies } from '../../store/types';
import type { ApiError } from './apiError';
import { sendRequest, type ApiRequest, type ApiResult } from './sendRequest';

/** The part of `RootState` that requests read. `RootState` itself is inferred from this module. */
interface RequestState {
  connectivity: ConnectivityState;
  session: SessionState;
}

type RequestApi = Pick<BaseQueryApi, 'getState' | 'extra'> & {
  dispatch: Dispatch;
  signal?: AbortSignal;
};

/** Sends `request` as the current session, and ends that session if the server refuses it. */
export async function baseQuery(request: ApiRequest, api: RequestApi): Promise<ApiResult> {
  const getState = api.getState as () => RequestState;
  if (!selectIsOnline(getState())) return { error: { code: 'offline', status: null } };

  const { apiUrl } = api.extra as StoreDependencies;
  const accessToken = selectAccessToken(getState());
  const result = await sendRequest(request, {
    apiUrl,
    accessToken,
    signal: api.signal,
    onServerTime: (timeMs) => api.dispatch(clockOffsetMeasured(timeMs - Date.now())),
  });

  // A late response to an earlier session must not end the current one.
  const isCurrentSession = accessToken !== null && accessToken === selectAccessToken(getState());
  if (result.error?.status === 401 && isCurrentSession) api.dispatch(signedOut('expired'));
  return result;
}

export const baseApi = createApi({
  baseQuery: baseQuery as BaseQueryFn<ApiRequest, unknown, ApiError>,
  // Cached data shows at once, and may be as old as the last launch.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default waits until no request is running, so a photo upload would delay every live update.
  invalidationBehavior: 'immediately',
  tagTypes: [
    'Account',
    'Bars',
    'GroupList',
    'Invite',
    'InvitedGroup',
    'JoinNotices',
    'JoinRequests',
    'Ratings',
    'Reviews',
  ],
  endpoints: () => ({}),
});
