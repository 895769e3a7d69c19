import { useEffect } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { inviteOpened, selectPendingInviteCode } from '../../store/pendingInviteSlice';
import { selectIsSignedIn } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import { accountApi } from '../api/accountApi';

function openPendingInvite(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // If this request shows that the session has expired, the invite waits for the next sign-in.
    await dispatch(accountApi.util.getRunningQueryThunk('getAccount', undefined));
    const inviteCode = selectPendingInviteCode(getState());
    if (inviteCode === null || !selectIsSignedIn(getState())) return;
    dispatch(inviteOpened());
    navigationRef.navigate('JoinGroup', { inviteCode });
  };
}

/** Opens Join once for the stored invite. Call it after the hook that fetches the account. */
export function usePendingInvite(): void {
  const dispatch = useAppDispatch();
  const inviteCode = useAppSelector(selectPendingInviteCode);

  useEffect(() => {
    if (inviteCode !== null) void dispatch(openPendingInvite());
  }, [dispatch, inviteCode]);
}
