import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useDevice } from '../../device/DeviceContext';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/sessionSlice';
import {
  selectLastGroupId,
  selectSharedText,
  sharedTextOpened,
  sharedTextReceived,
} from '../../store/sharedTextSlice';
import type { AppThunk, RootState } from '../../store/types';
import { accountApi } from '../api/accountApi';
import { selectGroups } from '../api/groupsApi';

/** Undefined until the group list has loaded, and null if it is empty. */
function selectTargetGroupId(state: RootState): string | null | undefined {
  const groupIds = selectGroups(state)?.map(({ id }) => id);
  if (!groupIds) return undefined;
  return groupIds.find((id) => id === selectLastGroupId(state)) ?? groupIds[0] ?? null;
}

function openSharedText(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // If this request shows that the session has expired, the text waits for the next sign-in.
    await dispatch(accountApi.util.getRunningQueryThunk('getAccount', undefined));
    const linkText = selectSharedText(getState());
    if (linkText === null || !selectIsSignedIn(getState())) return;
    dispatch(sharedTextOpened());
    // A push keeps a draft that is already open.
    navigationRef.dispatch(
      StackActions.push('AddRestaurant', { groupId, linkText, isShared: true }),
    );
  };
}

/** Stores each text that another app shares, whether or not a user is signed in. */
export function useIncomingText(): void {
  const dispatch = useAppDispatch();
  const { share } = useDevice();
  useEffect(
    () => share.subscribeToIncomingText((text) => dispatch(sharedTextReceived(text))),
    [dispatch, share],
  );
}

/** Opens Add restaurant once for the stored text. Call it after the hook that fetches the account. */
export function usePendingSharedText(): void {
  const { t } = useTranslation('addRestaurant');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const text = useAppSelector(selectSharedText);
  const groupId = useAppSelector(selectTargetGroupId);

  useEffect(() => {
    if (text === null || groupId === undefined) return;
    if (groupId === null) showToast({ message: t('shared.needsGroup'), tone: 'info' });
    else void dispatch(openSharedText(groupId));
  }, [dispatch, showToast, t, text, groupId]);
}
