import { CommonActions } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch } from '../../store/hooks';
import { membershipEnded } from '../api/groupsApi';

function closeGroupScreens(groupId: string): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const routes = state.routes.filter(
    ({ params }) => !(params && 'groupId' in params && params.groupId === groupId),
  );
  if (routes.length === state.routes.length) return;
  navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

/** Takes the user out of a group's screens, with a notice, when their membership ends. */
export function useMembershipEnd(): void {
  const { t } = useTranslation('groups');
  const dispatch = useAppDispatch();
  const showToast = useToast();

  useEffect(() => {
    // A listener runs before the group's cache is cleared, so no screen renders without its data.
    const listener = {
      actionCreator: membershipEnded,
      effect: ({ payload: { group, reason } }: ReturnType<typeof membershipEnded>): void => {
        closeGroupScreens(group.id);
        showToast({ message: t(`ended.${reason}`, { name: group.name }), tone: 'info' });
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, showToast, t]);
}
