import { sendRequest } from '../services/api/sendRequest';
import { selectIsOnline } from '../store/connectivitySlice';
import { tokenRevoked } from '../store/sessionSlice';
import type { AppThunk } from '../store/types';

/** Ends the server session of each unrevoked token. A token that fails stays for the next call. */
export function revokeTokens(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiUrl }) => {
    if (!selectIsOnline(getState())) return;
    for (const accessToken of getState().session.unrevokedTokens) {
      const request = { url: '/auth/logout', method: 'POST' };
      const { error } = await sendRequest(request, { apiUrl, accessToken });
      if (!error || error.status === 401) dispatch(tokenRevoked(accessToken));
    }
  };
}
