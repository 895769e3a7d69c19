import { useEffect } from 'react';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectAccessToken } from '../../store/sessionSlice';
import { startRealtime } from './startRealtime';

export function useRealtime(): void {
  const store = useAppStore();
  const accessToken = useAppSelector(selectAccessToken);

  useEffect(
    () => (accessToken ? startRealtime(store, accessToken) : undefined),
    [store, accessToken],
  );
}
