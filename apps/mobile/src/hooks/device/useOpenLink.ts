import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useDevice } from '../../device/DeviceContext';

/** Returns a function that opens `url` in another app, and shows a toast if none can open it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const showToast = useToast();
  return useCallback(
    async (url) => {
      if (!(await linking.openUrl(url))) showToast({ message: t('linkFailed'), tone: 'error' });
    },
    [linking, showToast, t],
  );
}
