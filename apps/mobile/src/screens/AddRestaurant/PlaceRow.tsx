import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RestaurantTile } from '../../components/RestaurantTile';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { Coordinate } from '../../device/types';
import { useAreaName } from '../../hooks/restaurant/useAreaName';
import { useTranslatedName } from '../../hooks/restaurant/useTranslatedName';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { computeDistanceMeters, formatDistance } from '../../utils/distance';
import { useTagLabel } from '../../utils/tags';
import { joinDetails } from '../../utils/text';
import { formatBranchLocation } from './branches';

interface PlaceRowProps {
  place: PlaceResponse;
  /** Adds a line with the station or street, which tells a branch from the others. */
  hasLocation: boolean;
  /** Adds the distance from here. */
  origin?: Coordinate | null;
  isSaved?: boolean;
  onPress(): void;
}

export function PlaceRow({
  place,
  hasLocation,
  origin = null,
  isSaved = false,
  onPress,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation('addRestaurant');
  const styles = useStyles();
  const getTranslatedName = useTranslatedName();
  const getAreaName = useAreaName();
  const getTagLabel = useTagLabel();
  const title = place.name ?? '';
  const area = getAreaName(place);
  const landmark = getAreaName({ area: place.landmark, areaEn: place.landmarkEn });
  const location = hasLocation ? formatBranchLocation(place, landmark) : null;
  const subtitle = joinDetails([
    getTranslatedName(place),
    place.branch,
    place.cuisine && getTagLabel(place.cuisine),
    hasLocation ? area !== landmark && area : (area ?? place.address),
  ]);
  const distanceMeters = computeDistanceMeters(origin, place);
  const distance = distanceMeters !== null && formatDistance(distanceMeters);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinDetails([title, subtitle, location, distance, isSaved && t('search.saved')])}
      leading={<RestaurantTile restaurant={place} size={44} />}
      trailing={
        isSaved ? (
          <StatusPill label={t('search.saved')} icon={faCheck} tone="success" />
        ) : (
          distance && (
            <Text variant="caption" color="textSecondary">
              {distance}
            </Text>
          )
        )
      }
      hasSeparator
      onPress={onPress}
      style={styles.row}
    >
      {location ? (
        <View style={styles.location}>
          <Icon icon={faLocationDot} size={11} color="textSecondary" />
          <Text variant="caption" numberOfLines={2} style={styles.locationText}>
            {location}
          </Text>
        </View>
      ) : null}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { marginHorizontal: -spacing.screen },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  locationText: { flex: 1 },
}));
