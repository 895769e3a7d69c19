import type { ReactElement } from 'react';

import { InlineAlert } from '../../components/InlineAlert';
import type { PermissionAdapter } from '../../device/types';
import { usePermission } from '../../hooks/device/usePermission';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface PermissionAlertProps {
  adapter: PermissionAdapter;
  message: string;
}

/** Shows while a setting has no effect because the system has not granted its permission. */
export function PermissionAlert({ adapter, message }: PermissionAlertProps): ReactElement | null {
  const styles = useStyles();
  const { status, grantAction } = usePermission(adapter);
  if (status === null || status === 'granted') return null;

  return <InlineAlert tone="warning" message={message} action={grantAction} style={styles.alert} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({ alert: { margin: spacing.sm } }));
