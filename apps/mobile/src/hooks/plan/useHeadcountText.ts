import { useTranslation } from 'react-i18next';

import type { PlanSummary } from '../../services/api/generatedApi';
import { joinDetails } from '../../utils/text';

/** Returns "5 going · 1 maybe". */
export function useHeadcountText({ goingCount, maybeCount }: PlanSummary): string {
  const { t } = useTranslation('plan');
  return joinDetails([
    t('headcount.going', { total: goingCount }),
    maybeCount > 0 && t('headcount.maybe', { total: maybeCount }),
  ]);
}
