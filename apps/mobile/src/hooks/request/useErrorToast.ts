import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows a failed request's cause in a toast, and Retry if given. */
export function useErrorToast(): (error: unknown, retry?: () => void) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error, retry) =>
      showToast({
        message: getErrorMessage(error),
        tone: 'error',
        action: retry && { label: t('retry'), onPress: retry },
      }),
    [getErrorMessage, showToast, t],
  );
}
