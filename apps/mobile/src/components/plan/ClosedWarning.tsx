import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHoursFormatter } from '../../hooks/restaurant/useHoursFormatter';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { findTodayIndex, getOpeningState } from '../../utils/hours/openingStatus';
import { parseHours } from '../../utils/hours/weeklyHours';
import { InlineAlert } from '../InlineAlert';

interface ClosedWarningProps {
  restaurant: RestaurantResponse | undefined;
  city: CityResponse;
  startTime: number;
}

/** Renders only if the restaurant is known to be closed at `startTime`. */
export function ClosedWarning({ restaurant, city, startTime }: ClosedWarningProps): ReactNode {
  const { t } = useTranslation(['plan', 'facts']);
  const { formatShift } = useHoursFormatter();
  if (!restaurant?.hours || getOpeningState(restaurant.hours, city, startTime) !== 'closed')
    return null;

  const week = parseHours(restaurant.hours);
  const shifts = week[findTodayIndex(week, city, startTime)] ?? [];
  const hours = shifts.map(formatShift).join(t('facts:listSeparator'));
  const message = hours ? t('hours.closedAtTime', { hours }) : t('hours.closedThatDay');
  return <InlineAlert tone="warning" message={message} />;
}
