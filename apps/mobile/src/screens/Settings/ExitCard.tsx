import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { useConfirm } from '../../components/overlay/DialogProvider';
import { Separator } from '../../components/Separator';
import { SettingsRow } from '../../components/SettingsRow';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';

export function ExitCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useAppSelector(selectIsOnline);

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t(isOnline ? 'signOut.message' : 'signOut.offlineMessage'),
      confirmLabel: t('signOut.label'),
      icon: faRightFromBracket,
    });
    if (isConfirmed) dispatch(signedOut('requested'));
  }

  return (
    <Card isPadded={false}>
      <SettingsRow label={t('signOut.label')} tone="primary" onPress={signOut} />
      <Separator isInset />
      <SettingsRow
        label={t('deleteAccount.title')}
        tone="destructive"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
