import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { getCoordinate } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { MapMarker } from '../MapMarker';
import { Text } from '../Text';

/** Every marker is a mounted native view, so their number is bounded like that of list rows. */
const MAX_PIN_COUNT = 200;

interface RestaurantMapProps<Restaurant> {
  /** If there are too many pins, the first ones show. */
  restaurants: readonly Restaurant[];
  city: CityResponse;
  /** Renders the content of a selected pin's card. Without it, the map is a static preview. */
  renderCard?(restaurant: Restaurant): ReactNode;
  /** The height of whatever covers the bottom of the map. */
  bottomInset?: number;
}

/** Fills its parent. Mount it only if `device.map.isAvailable`. */
export function RestaurantMap<Restaurant extends RestaurantResponse>({
  restaurants,
  city,
  renderCard,
  bottomInset = 0,
}: RestaurantMapProps<Restaurant>): ReactElement {
  const { t } = useTranslation('restaurants');
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const { MapView } = useDevice().map;
  const hasUserCoordinate = useAppSelector((state) => selectUserCoordinate(state) !== null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const isInteractive = renderCard !== undefined;
  const selectedRestaurant = restaurants.find(({ id }) => id === selectedId);

  const allPins = restaurants.flatMap((restaurant) => {
    const { id, name } = restaurant;
    const coordinate = getCoordinate(restaurant);
    const isSelected = id === selectedId;
    const marker = <MapMarker restaurant={restaurant} isSelected={isSelected} />;
    const zIndex = isSelected ? 1 : 0;
    return coordinate ? [{ id, coordinate, accessibilityLabel: name, marker, zIndex }] : [];
  });
  const pins = allPins.slice(0, MAX_PIN_COUNT);
  const unpinnedCount = restaurants.length - allPins.length;
  const notice = joinDetails([
    pins.length < allPins.length &&
      t('map.limited', { shownCount: pins.length, pinnedCount: allPins.length }),
    unpinnedCount > 0 && t('map.unpinned', { count: unpinnedCount }),
  ]);

  return (
    <View style={styles.container}>
      <MapView
        pins={pins}
        defaultCenter={city}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        showsUserLocation={isInteractive && hasUserCoordinate}
        onPinPress={setSelectedId}
        onMapPress={() => setSelectedId(null)}
        style={StyleSheet.absoluteFill}
      />
      {notice !== '' && (
        <View style={styles.notice}>
          <Text variant="captionStrong" color="onFill" align="center">
            {notice}
          </Text>
        </View>
      )}
      {selectedRestaurant && (
        <Card variant="outlined" isPadded={false} style={[styles.card, { bottom: bottomInset }]}>
          {renderCard?.(selectedRestaurant)}
        </Card>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: { flex: 1 },
  notice: {
    alignSelf: 'center',
    maxWidth: '65%',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.screen,
    boxShadow: shadows.floating,
  },
}));
