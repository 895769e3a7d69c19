import { isOutsideCity, type OptionalCoordinate } from '../../utils/distance';
import { getRestaurantTags, type TaggedRestaurant, useTagLabel } from '../../utils/tags';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { useCityName } from '../group/useCityName';
import { useGroup } from '../group/useGroup';
import { type PlaceArea, useAreaName } from './useAreaName';
import { type PlaceNames, useTranslatedName } from './useTranslatedName';

type SubtitleFormatter = (
  restaurant: TaggedRestaurant & PlaceNames & OptionalCoordinate & PlaceArea,
  maxTagCount?: number,
) => string;

/** Returns a function that gives "Ramen · Ebisu". Without an area, it names the group's city. */
export function useAreaAndTags(groupId: string): SubtitleFormatter {
  const getAreaName = useAreaName();
  const getCityName = useCityName();
  const getTagLabel = useTagLabel();
  const city = useGroup(groupId)?.city;

  return (restaurant, maxTagCount = 1) => {
    const labels = getRestaurantTags(restaurant)
      .slice(0, maxTagCount)
      .map(getTagLabel)
      .map(preventLineBreaks);
    const area =
      getAreaName(restaurant) ?? (city && !isOutsideCity(restaurant, city) && getCityName(city));
    return joinDetails([...labels, area]);
  };
}

/** Like `useAreaAndTags`, after the name in the app's language if that differs. */
export function useRestaurantSubtitle(groupId: string): SubtitleFormatter {
  const getTranslatedName = useTranslatedName();
  const formatAreaAndTags = useAreaAndTags(groupId);
  return (restaurant, maxTagCount) =>
    joinDetails([getTranslatedName(restaurant), formatAreaAndTags(restaurant, maxTagCount)]);
}
