import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSignOutReason, signOutReasonDismissed } from '../../store/sessionSlice';

/** Explains why the last session ended, unless the user signed out. */
export function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation(['account', 'errors']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(
    () => navigation.addListener('blur', () => dispatch(signOutReasonDismissed())),
    [dispatch, navigation],
  );

  switch (useAppSelector(selectSignOutReason)) {
    case 'expired':
      return <InlineAlert tone="info" message={t('errors:codes.session_expired')} />;
    case 'accountDeleted':
      return <InlineAlert tone="success" message={t('signIn.accountDeleted')} />;
    default:
      return null;
  }
}
