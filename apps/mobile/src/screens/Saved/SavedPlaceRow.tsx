import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestaurantRow } from '../../components/restaurant/RestaurantRow';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import { joinDetails } from '../../utils/text';
import type { SavedPlace } from './savedPlaces';

interface SavedPlaceRowProps {
  place: SavedPlace;
  onOpen(place: SavedPlace): void;
}

export const SavedPlaceRow = memo(function SavedPlaceRow({
  place,
  onOpen,
}: SavedPlaceRowProps): ReactElement {
  const { t } = useTranslation('saved');
  const formatSubtitle = useRestaurantSubtitle(place.group.id);
  const groupCount = place.entries.length;
  const subtitle = joinDetails([
    formatSubtitle(place, 0),
    groupCount === 1 ? place.group.name : t('inGroups', { groupCount }),
  ]);
  return (
    <RestaurantRow
      restaurant={place}
      city={place.group.city}
      subtitle={subtitle}
      onPress={() => onOpen(place)}
    />
  );
});
