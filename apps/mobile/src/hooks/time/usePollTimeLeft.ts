import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from './useRemainingSeconds';
import { useTimeLeftFormatter } from './useTimeLeftFormatter';

/** Returns "3 min left", or says that the votes are being counted. */
export function usePollTimeLeft(closesAt: string): string {
  const { t } = useTranslation('poll');
  const seconds = useRemainingSeconds(closesAt);
  const formatTimeLeft = useTimeLeftFormatter();
  return seconds > 0 ? formatTimeLeft(seconds) : t('counting');
}
