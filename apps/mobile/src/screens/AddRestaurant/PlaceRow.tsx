import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RestaurantTile } from '../../components/RestaurantTile';
import { StatusPill } from '../../components/StatusPill';
import { useTranslatedName } from '../../hooks/useTranslatedName';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { useTagLabel } from '../../utils/tags';
import { joinDetails } from '../../utils/text';

interface PlaceRowProps {
  place: PlaceResponse;
  isSaved: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({ place, isSaved, onPress, style }: PlaceRowProps): ReactElement {
  const { t } = useTranslation('addRestaurant');
  const getTranslatedName = useTranslatedName();
  const getTagLabel = useTagLabel();
  const title = place.name ?? '';
  const subtitle = joinDetails([
    getTranslatedName(place),
    place.branch,
    place.cuisine && getTagLabel(place.cuisine),
    place.area ?? place.address,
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
