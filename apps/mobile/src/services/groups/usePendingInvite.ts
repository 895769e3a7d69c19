import { useEffect } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { inviteOpened, selectPendingInviteCode } from '../../store/pendingInviteSlice';
import { accountApi } from '../api/accountApi';

/** Opens Join once for the stored invite. */
export function usePendingInvite(): void {
  const dispatch = useAppDispatch();
  const inviteCode = useAppSelector(selectPendingInviteCode);
  // If this request shows that the session has expired, the invite must wait for the next sign-in.
  const isCheckingSession = accountApi.endpoints.getAccount.useQueryState().isFetching;

  useEffect(() => {
    if (inviteCode === null || isCheckingSession) return;
    dispatch(inviteOpened());
    navigationRef.navigate('JoinGroup', { inviteCode });
  }, [dispatch, inviteCode, isCheckingSession]);
}
