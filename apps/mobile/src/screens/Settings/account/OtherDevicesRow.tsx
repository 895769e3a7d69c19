import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/overlay/DialogProvider';
import { useToast } from '../../../components/overlay/ToastProvider';
import { SettingsRow } from '../../../components/SettingsRow';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useLogOutOtherDevicesMutation } from '../../../services/api/accountApi';

export function OtherDevicesRow(): ReactElement {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [logOutOtherDevices, { isLoading }] = useLogOutOtherDevicesMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('otherDevices.title'),
      message: t('otherDevices.message'),
      confirmLabel: t('signOut.label'),
      icon: faMobileScreen,
    });
    if (!isConfirmed) return;
    const { error } = await logOutOtherDevices();
    if (error) showErrorToast(error);
    else showToast({ message: t('otherDevices.done') });
  }

  return (
    <SettingsRow
      label={t('otherDevices.label')}
      icon={faMobileScreen}
      hue="red"
      isLoading={isLoading}
      onPress={confirmSignOut}
    />
  );
}
