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

/** What a card shows to help a decision. `restaurant` is undefined if the list lacks it. */
export function useRestaurantFacts(
  groupId: string,
  restaurant: RestaurantResponse | undefined,
): RestaurantFacts {
  const city = useGroup(groupId)?.city;
  const hours = useHoursSummary(restaurant?.hours, city);
  const distance = useDistanceText(restaurant ?? {});
  const price = city && formatPriceBand(restaurant?.priceBand, city.countryCode);
  return { hours, priceAndDistance: joinDetails([price, distance]) };
}
