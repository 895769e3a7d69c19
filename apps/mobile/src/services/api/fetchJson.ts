import { selectAccessToken } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import type { ApiError } from './apiError';
import { baseQuery } from './baseApi';
import type { ApiRequest } from './sendRequest';

const SESSION_ENDED_ERROR: ApiError = { code: 'unexpected', status: null };

/** Reads a response that has no cache entry of its own. Rejects with an `ApiError`. */
export function fetchJson<Data>(request: ApiRequest): AppThunk<Promise<Data>> {
  return async (dispatch, getState, extra) => {
    const accessToken = selectAccessToken(getState());
    const result = await baseQuery(request, { dispatch, getState, extra });
    if (result.error) throw result.error;
    // The data must not reach the next account's cache.
    if (selectAccessToken(getState()) !== accessToken) throw SESSION_ENDED_ERROR;
    return result.data as Data;
  };
}

/** Converts `request` to the result of a `queryFn`. */
export async function toQueryResult<Data>(
  request: Promise<Data>,
): Promise<{ data: Data } | { error: ApiError }> {
  try {
    return { data: await request };
  } catch (error) {
    if (error instanceof Error) throw error;
    return { error: error as ApiError };
  }
}
