import { isOutsideCity, type OptionalCoordinate } from '../utils/distance';
import { getRestaurantTags, type TaggedRestaurant, useTagLabel } from '../utils/tags';
import { joinDetails } from '../utils/text';
import { useCityName } from './useCityName';
import { useGroup } from './useGroup';
import { type PlaceNames, useTranslatedName } from './useTranslatedName';

type SubtitleFormatter = (
  restaurant: TaggedRestaurant & PlaceNames & OptionalCoordinate & { area?: string | null },
  maxTagCount?: number,
) => string;

/**
 * Returns a function that gives "Ebisu · Ramen", after the name in the app's language if that
 * differs. Without an area, it names the group's city.
 */
export function useRestaurantSubtitle(groupId: string): SubtitleFormatter {
  const getCityName = useCityName();
  const getTagLabel = useTagLabel();
  const getTranslatedName = useTranslatedName();
  const city = useGroup(groupId)?.city;

  return (restaurant, maxTagCount = 1) =>
    joinDetails([
      getTranslatedName(restaurant),
      restaurant.area ?? (city && !isOutsideCity(restaurant, city) && getCityName(city)),
      ...getRestaurantTags(restaurant).slice(0, maxTagCount).map(getTagLabel),
    ]);
}
