import { useCallback } from 'react';

import { getRestaurantTags, type TaggedRestaurant, useTagLabel } from '../utils/tags';
import { joinDetails } from '../utils/text';
import { useCityName } from './useCityName';
import { useGroup } from './useGroup';

type SubtitleFormatter = (
  restaurant: TaggedRestaurant & { area?: string | null },
  maxTagCount?: number,
) => string;

/** Returns a function that gives "Ebisu · Ramen". Without an area, it names the group's city. */
export function useRestaurantSubtitle(groupId: string): SubtitleFormatter {
  const getCityName = useCityName();
  const getTagLabel = useTagLabel();
  const city = useGroup(groupId)?.city;
  const cityName = city && getCityName(city);

  return useCallback(
    (restaurant, maxTagCount = 1) =>
      joinDetails([
        restaurant.area ?? cityName,
        ...getRestaurantTags(restaurant).slice(0, maxTagCount).map(getTagLabel),
      ]),
    [cityName, getTagLabel],
  );
}
