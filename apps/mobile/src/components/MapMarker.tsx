import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { TaggedRestaurant } from '../utils/tags';
import { TILE_RADIUS_RATIO } from './IconTile';
import { RestaurantTile } from './RestaurantTile';
import { Text } from './Text';

const BORDER_WIDTH = 3;
const LABEL_HEIGHT = 20;

interface MapMarkerProps {
  restaurant: TaggedRestaurant;
  label?: string;
  isSelected?: boolean;
}

export function MapMarker({ restaurant, label, isSelected = false }: MapMarkerProps): ReactElement {
  const styles = useStyles();
  const size = isSelected ? 48 : 38;
  const borderRadius = size * TILE_RADIUS_RATIO + BORDER_WIDTH;
  return (
    <View style={label !== undefined && styles.labelled}>
      <View style={[styles.marker, { borderRadius }, isSelected && styles.selected]}>
        {/* Android draws a marker once, before a cover could load. */}
        <RestaurantTile restaurant={{ ...restaurant, cover: null }} size={size} />
      </View>
      {label !== undefined && (
        <View style={styles.label}>
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterMarker({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles.cluster]}>
      <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  marker: {
    alignSelf: 'center',
    // Android draws a marker into a bitmap of its bounds, which must include the shadow.
    margin: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.onFill,
    backgroundColor: colors.onFill,
    boxShadow: shadows.raised,
  },
  cluster: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    paddingHorizontal: BORDER_WIDTH,
    backgroundColor: colors.primaryFill,
  },
  // The padding balances the label, so that the tile stays centered on its coordinate.
  labelled: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 96,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: LABEL_HEIGHT / 2,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primaryFill },
}));
