import { useEffect } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectAccessToken } from '../../store/sessionSlice';
import { useApiUrl } from '../api/ApiUrlContext';
import { startRealtime } from './startRealtime';

export function useRealtime(): void {
  const store = useAppStore();
  const device = useDevice();
  const apiUrl = useApiUrl();
  const accessToken = useAppSelector(selectAccessToken);

  useEffect(
    () => (accessToken ? startRealtime(store, { device, apiUrl }, accessToken) : undefined),
    [store, device, apiUrl, accessToken],
  );
}
