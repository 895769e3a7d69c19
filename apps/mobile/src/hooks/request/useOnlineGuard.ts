import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppStore } from '../../store/hooks';

/** Returns a function that tells whether the device is online, and shows the notice if not. */
export function useOnlineGuard(): () => boolean {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();

  return useCallback(() => {
    const isOnline = selectIsOnline(store.getState());
    if (!isOnline) showToast({ message: t('offline'), tone: 'error' });
    return isOnline;
  }, [showToast, store, t]);
}
