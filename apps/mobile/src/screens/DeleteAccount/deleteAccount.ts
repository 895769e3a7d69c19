import { baseApi, baseQuery } from '../../services/api/baseApi';
import type { DeleteAccountRequest } from '../../services/api/generatedApi';
import { signedOut } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

/**
 * Rejects with an `ApiError`. This is not an RTK Query mutation, because the socket can report the
 * end of the session before the response arrives, and sign-out aborts running mutations.
 */
export function deleteAccount(body: DeleteAccountRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const request = { url: '/account/deletion', method: 'POST', body };
    const { error } = await baseQuery(request, { dispatch, getState, extra });
    if (error?.code === 'owns_groups') dispatch(baseApi.util.invalidateTags(['GroupList']));
    if (error) throw error;
    dispatch(signedOut('accountDeleted'));
  };
}
