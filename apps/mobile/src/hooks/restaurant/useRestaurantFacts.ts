import { useTranslation } from 'react-i18next';

import type { RestaurantResponse } from '../../services/api/generatedApi';
import { formatPriceBand } from '../../utils/price';
import { joinDetails } from '../../utils/text';
import { useGroup } from '../group/useGroup';
import { useDistanceText } from './useDistanceText';
import { type HoursSummary, useHoursSummary } from './useHoursSummary';

export interface RestaurantFacts {
  hours: HoursSummary;
  /** "¥¥ · 350 m", or empty if both are unknown. */
  priceAndDistance: string;
}

/**
 * What a card shows to help a decision. `restaurant` is undefined if the list lacks it. The hours
 * are those at a plan's `startsAt`, and otherwise now.
 */
export function useRestaurantFacts(
  groupId: string,
  restaurant: RestaurantResponse | undefined,
  startsAt?: string,
): RestaurantFacts {
  const { t } = useTranslation('plan');
  const city = useGroup(groupId)?.city;
  const summary = useHoursSummary(
    restaurant?.hours,
    city,
    startsAt ? Date.parse(startsAt) : undefined,
  );
  // "Closed until 5 PM tomorrow" would count from the plan's day, and read as counting from today.
  const hours =
    startsAt && summary.state !== 'unknown'
      ? { ...summary, text: t(`hours.${summary.state}`) }
      : summary;
  const distance = useDistanceText(restaurant ?? {});
  const price = city && formatPriceBand(restaurant?.priceBand, city.countryCode);
  return { hours, priceAndDistance: joinDetails([price, distance]) };
}
