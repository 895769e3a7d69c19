import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/text';
import { useRemainingSeconds } from './useRemainingSeconds';
import { useTimeLeftFormatter } from './useTimeLeftFormatter';

/** Returns "Vote open · 3 min left". */
export function usePollDeadlineText(closesAt: string): string {
  const { t } = useTranslation(['plan', 'poll']);
  const seconds = useRemainingSeconds(closesAt);
  const formatTimeLeft = useTimeLeftFormatter();
  return seconds > 0 ? joinDetails([t('vote.open'), formatTimeLeft(seconds)]) : t('poll:counting');
}
