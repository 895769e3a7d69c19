import { baseApi, baseQuery } from '../../services/api/baseApi';
import type { DeleteAccountRequest } from '../../services/api/generatedApi';
import type { ApiResult } from '../../services/api/sendRequest';
import {
  deletionRequested,
  deletionRuledOut,
  selectSignOutReason,
  signedOut,
} from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

const FIRST_SERVER_ERROR_STATUS = 500;

/** If the session has ended, this signs out, as a deletion if one is unconfirmed. */
function checkSession(): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, extra) => {
    const result = await baseQuery({ url: '/account' }, { dispatch, getState, extra });
    if (!result.error) dispatch(deletionRuledOut());
    return result;
  };
}

/**
 * Rejects with an `ApiError`. This is not an RTK Query mutation, because the socket can report the
 * end of the session before the response arrives, and sign-out aborts running mutations.
 */
export function deleteAccount(body: DeleteAccountRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    // The end of the session proves the deletion only if the session was valid just before it.
    const session = await dispatch(checkSession());
    if (session.error) throw session.error;

    dispatch(deletionRequested());
    const request = { url: '/account/deletion', method: 'POST', body };
    const { error } = await baseQuery(request, { dispatch, getState, extra });
    if (!error) return void dispatch(signedOut('accountDeleted'));

    const isRefused = error.status !== null && error.status < FIRST_SERVER_ERROR_STATUS;
    if (isRefused) dispatch(deletionRuledOut());
    else await dispatch(checkSession());
    if (error.code === 'owns_groups') dispatch(baseApi.util.invalidateTags(['GroupList']));
    if (selectSignOutReason(getState()) !== 'accountDeleted') throw error;
  };
}
