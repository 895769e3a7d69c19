import { useCallback } from 'react';

import { useToast } from '../../components/overlay/ToastProvider';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows a failed request's cause in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    [getErrorMessage, showToast],
  );
}
