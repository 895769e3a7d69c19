import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { TaggedRestaurant } from '../utils/tags';
import { TILE_RADIUS_RATIO } from './IconTile';
import { RestaurantTile } from './RestaurantTile';

const BORDER_WIDTH = 3;

interface MapMarkerProps {
  restaurant: TaggedRestaurant;
  isSelected?: boolean;
}

export function MapMarker({ restaurant, isSelected = false }: MapMarkerProps): ReactElement {
  const styles = useStyles();
  const size = isSelected ? 48 : 38;
  return (
    <View
      style={[
        styles.marker,
        { borderRadius: size * TILE_RADIUS_RATIO + BORDER_WIDTH },
        isSelected && styles.selected,
      ]}
    >
      <RestaurantTile restaurant={restaurant} size={size} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  marker: {
    alignSelf: 'center',
    // Android draws a marker into a bitmap of its bounds, which must include the shadow.
    margin: spacing.xs,
    padding: BORDER_WIDTH,
    backgroundColor: colors.onFill,
    boxShadow: shadows.raised,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
