import { faMagnifyingGlassMinus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassMinus';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import type { MapPin } from '../../device/types';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { listCoordinates } from '../../utils/distance';
import type { MapCluster } from '../../utils/mapClusters';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ClusterMarker, MapMarker } from '../MapMarker';
import { Separator } from '../Separator';
import { Text } from '../Text';
import { useMapClusters } from './useMapClusters';

/** From this zoom level, at which streets have names, pins have them too. */
const MIN_NAME_ZOOM = 14.5;

interface RestaurantMapProps<Restaurant> {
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
  const { clusters, zoom, region, isZoomedIn, zoomTo, setVisibleRegion } = useMapClusters(
    restaurants,
    city,
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const isInteractive = renderCard !== undefined;
  const selectedRestaurants = restaurants.filter(({ id }) => selectedIds.includes(id));
  const unpinnedCount = isInteractive
    ? restaurants.length - listCoordinates(restaurants).length
    : 0;

  function createPin({ id, coordinate, places }: MapCluster<Restaurant>): MapPin {
    const count = places.length;
    if (count > 1) {
      const accessibilityLabel = t('map.cluster', { count });
      return { id, coordinate, accessibilityLabel, marker: <ClusterMarker count={count} /> };
    }
    const [restaurant] = places;
    const label = isInteractive && zoom >= MIN_NAME_ZOOM ? restaurant.name : undefined;
    const marker = (
      <MapMarker restaurant={restaurant} label={label} isSelected={selectedIds.includes(id)} />
    );
    return { id, coordinate, accessibilityLabel: restaurant.name, marker };
  }

  function handlePinPress(pinId: string): void {
    const cluster = clusters.find(({ id }) => id === pinId);
    if (cluster?.isExpandable) zoomTo(cluster);
    else setSelectedIds(cluster?.places.map(({ id }) => id) ?? []);
  }

  return (
    <View style={styles.container}>
      <MapView
        pins={clusters.map(createPin)}
        region={region}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        showsUserLocation={isInteractive && hasUserCoordinate}
        onPinPress={handlePinPress}
        onMapPress={() => setSelectedIds([])}
        onRegionChange={setVisibleRegion}
        style={StyleSheet.absoluteFill}
      />
      {unpinnedCount > 0 && (
        <View style={styles.notice}>
          <Text variant="captionStrong" color="onFill" align="center">
            {t('map.unpinned', { count: unpinnedCount })}
          </Text>
        </View>
      )}
      {isZoomedIn && (
        <View style={styles.zoomOut}>
          <IconButton
            icon={faMagnifyingGlassMinus}
            label={t('map.showAll')}
            variant="floating"
            onPress={() => zoomTo(null)}
          />
        </View>
      )}
      {selectedRestaurants.length > 0 && (
        <Card variant="outlined" isPadded={false} style={[styles.card, { bottom: bottomInset }]}>
          <ScrollView>
            {selectedRestaurants.map((restaurant, index) => (
              <Fragment key={restaurant.id}>
                {index > 0 && <Separator />}
                {renderCard?.(restaurant)}
              </Fragment>
            ))}
          </ScrollView>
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
  zoomOut: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  card: {
    maxHeight: '60%',
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.screen,
    boxShadow: shadows.floating,
  },
}));
