import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionAdapter, PermissionStatus } from '../../device/types';

export interface Permission {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Reads the status again when the user returns to the screen, also from the system settings. */
export function usePermission(adapter: PermissionAdapter): Permission {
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
  return { status, requestPermission };
}
