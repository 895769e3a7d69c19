import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import type { PermissionAdapter, PermissionStatus } from '../../device/types';

export interface Permission {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
  /** The control that gets a missing permission: by a prompt if possible, else in the settings. */
  grantAction: { label: string; onPress(): Promise<void> };
}

/** Reads the status again when the user returns to the screen, also from the system settings. */
export function usePermission(adapter: PermissionAdapter): Permission {
  const { t } = useTranslation(['settings', 'common']);
  const { linking } = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readStatus = (): void => void adapter.getPermission().then(setStatus);
      readStatus();
      const subscription = AppState.addEventListener('change', readStatus);
      return () => subscription.remove();
    }, [adapter]),
  );

  const requestPermission = useCallback(
    async () => setStatus(await adapter.requestPermission()),
    [adapter],
  );

  // On Android only a request tells whether the permission is still blocked.
  async function grantPermission(): Promise<void> {
    const newStatus = await adapter.requestPermission();
    setStatus(newStatus);
    if (status === 'blocked' && newStatus === 'blocked') await linking.openSettings();
  }

  const label = status === 'blocked' ? t('common:openSettings') : t('permission.allow');
  return { status, requestPermission, grantAction: { label, onPress: grantPermission } };
}
