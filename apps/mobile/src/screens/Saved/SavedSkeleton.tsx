import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROW_TILE_SIZE } from '../../components/restaurant/RestaurantRow';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import { radii, spacing } from '../../theme/tokens';
import { MAP_PREVIEW_HEIGHT_RATIO } from './MapPreview';

const CHIP_WIDTHS = [80, 100, 88];

export function SavedSkeleton(): ReactElement {
  const mapHeight = useWindowDimensions().height * MAP_PREVIEW_HEIGHT_RATIO;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <View style={styles.chips}>
          {CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={34} radius={radii.pill} />
          ))}
        </View>
        <Skeleton height={mapHeight} radius={radii.card} />
      </View>
      <SkeletonRows tileSize={ROW_TILE_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
