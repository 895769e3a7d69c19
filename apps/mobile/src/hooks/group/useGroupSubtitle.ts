import { useTranslation } from 'react-i18next';

import type { GroupResponse } from '../../services/api/generatedApi';
import { joinDetails } from '../../utils/text';
import { useCityName } from './useCityName';

/** Returns the group's city and member count, as in "Tokyo · 6 members". */
export function useGroupSubtitle({
  city,
  memberCount,
}: Pick<GroupResponse, 'city' | 'memberCount'>): string {
  const { t } = useTranslation();
  const getCityName = useCityName();
  return joinDetails([getCityName(city), t('memberCount', { count: memberCount })]);
}
