import { useTranslation } from 'react-i18next';

import type { PlanSummary } from '../../services/api/generatedApi';
import { getFullName } from '../../utils/restaurantName';

/** Returns a function that gives a plan's restaurant, or says that it has none yet. */
export function usePlanTitle(): (plan: PlanSummary) => string {
  const { t } = useTranslation('plan');
  return ({ restaurant, pollId }) =>
    restaurant ? getFullName(restaurant) : t(pollId ? 'voting' : 'undecided');
}
