import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionAdapter } from '../../device/types';
import { usePermission } from '../../hooks/device/usePermission';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface PermissionAlertProps {
  adapter: PermissionAdapter;
  message: string;
}

/** Shows while a setting has no effect because the system has not granted its permission. */
export function PermissionAlert({ adapter, message }: PermissionAlertProps): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { linking } = useDevice();
  const { status, requestPermission } = usePermission(adapter);
  if (status === null || status === 'granted') return null;

  const action =
    status === 'undetermined'
      ? { label: t('permission.allow'), onPress: requestPermission }
      : { label: t('common:openSettings'), onPress: () => linking.openSettings() };
  return <InlineAlert tone="warning" message={message} action={action} style={styles.alert} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({ alert: { margin: spacing.sm } }));
