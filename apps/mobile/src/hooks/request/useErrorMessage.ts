import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../services/api/apiError';

const SECONDS_PER_MINUTE = 60;

/** Returns a function that translates a hook's `error`, or a value thrown by `unwrap()`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      const { code, retryAfterSeconds } = toApiError(error);
      if (!retryAfterSeconds) {
        // tsc rejects the first key unless every code has a message. The second key covers a code
        // that a newer server added.
        const key = `codes.${code}` as const;
        return t([key, 'codes.unexpected']);
      }
      return retryAfterSeconds < SECONDS_PER_MINUTE
        ? t('retryAfterSeconds', { count: retryAfterSeconds })
        : t('retryAfterMinutes', { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
    },
    [t],
  );
}
