import { getPlanPhase, type PlanPhase } from '../../utils/plans/agenda';
import { useCurrentMinute } from '../time/useCurrentMinute';

export function usePlanPhase(plan: { startsAt: string }): PlanPhase {
  return getPlanPhase(plan, useCurrentMinute());
}
