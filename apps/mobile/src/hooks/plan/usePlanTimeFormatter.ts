import { useLanguage } from '../../i18n/useLanguage';
import type { CityResponse } from '../../services/api/generatedApi';
import {
  createPlanTimeFormatter,
  type PlanTimeFormatter,
} from '../../utils/plans/planTimeFormatter';
import { useCityName } from '../group/useCityName';
import { useCurrentMinute } from '../time/useCurrentMinute';

export function usePlanTimeFormatter(city: CityResponse): PlanTimeFormatter {
  const zone = { timeZone: city.timeZone, cityName: useCityName()(city) };
  return createPlanTimeFormatter(useLanguage(), zone, useCurrentMinute());
}
