import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import type { Coordinate } from '../../device/types';
import type { CityResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { getCoordinate, listCoordinates, type OptionalCoordinate } from '../../utils/distance';
import { computeRegion } from '../../utils/mapRegion';
import type { TaggedRestaurant } from '../../utils/tags';
import { IconTile } from '../IconTile';
import { MapMarker } from '../MapMarker';
import { Text } from '../Text';

interface PlaceMapProps {
  place: TaggedRestaurant & OptionalCoordinate & { name: string };
  city: CityResponse;
  /** Makes the map interactive, and shows it also for a place without a pin. */
  onMapPress?(coordinate: Coordinate): void;
  /** Must give the map its height. */
  style?: StyleProp<ViewStyle>;
}

/** One place on a map, or a plain location card if the device has no map or the place no pin. */
export function PlaceMap({ place, city, onMapPress, style }: PlaceMapProps): ReactElement {
  const { t } = useTranslation('restaurants');
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const { map } = useDevice();
  const coordinate = getCoordinate(place);
  const { lat, lng } = place;
  const region = useMemo(
    () => computeRegion(listCoordinates([{ lat, lng }]), city),
    [lat, lng, city],
  );
  const [firstRegion] = useState(region);

  if (!map.isAvailable || !(coordinate || onMapPress)) {
    return (
      <View style={[styles.frame, style]}>
        <IconTile icon={faLocationDot} hue={coordinate ? 'blue' : 'brown'} />
        <Text variant="label" color="textSecondary" align="center">
          {coordinate ? `${coordinate.lat.toFixed(5)}, ${coordinate.lng.toFixed(5)}` : t('noPin')}
        </Text>
      </View>
    );
  }

  const marker = <MapMarker restaurant={place} />;
  return (
    <View style={[styles.frame, style]}>
      <map.MapView
        pins={
          coordinate ? [{ id: 'place', coordinate, accessibilityLabel: place.name, marker }] : []
        }
        // A static map follows its pin. One on which a pin is placed keeps the user's zoom.
        region={onMapPress ? firstRegion : region}
        colorScheme={colorScheme}
        isInteractive={onMapPress !== undefined}
        onMapPress={onMapPress}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
