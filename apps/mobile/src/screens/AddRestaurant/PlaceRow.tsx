import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RestaurantTile } from '../../components/RestaurantTile';
import { StatusPill } from '../../components/StatusPill';
import { useTranslatedName } from '../../hooks/restaurant/useTranslatedName';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import { computeDistanceMeters, formatDistance } from '../../utils/distance';
import { useTagLabel } from '../../utils/tags';
import { joinDetails } from '../../utils/text';

interface PlaceRowProps {
  place: PlaceResponse;
  /** Adds the address and the distance, which tell the place from similar results. */
  isAmbiguous: boolean;
  isSaved: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({
  place,
  isAmbiguous,
  isSaved,
  onPress,
  style,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation('addRestaurant');
  const getTranslatedName = useTranslatedName();
  const getTagLabel = useTagLabel();
  const distanceMeters = computeDistanceMeters(useAppSelector(selectUserCoordinate), place);
  const title = place.name ?? '';
  const address = isAmbiguous || !place.area ? place.address : null;
  const subtitle = joinDetails([
    getTranslatedName(place),
    place.branch,
    place.cuisine && getTagLabel(place.cuisine),
    place.area && !address?.includes(place.area) && place.area,
    address,
    isAmbiguous && distanceMeters !== null && formatDistance(distanceMeters),
  ]);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinDetails([title, subtitle, isSaved && t('search.saved')])}
      leading={<RestaurantTile restaurant={place} size={44} />}
      trailing={isSaved && <StatusPill label={t('search.saved')} icon={faCheck} tone="success" />}
      hasSeparator
      onPress={onPress}
      style={style}
    />
  );
}
