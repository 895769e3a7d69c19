import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PressableArea } from '../../components/PressableArea';
import { RestaurantMap } from '../../components/restaurant/RestaurantMap';
import { useDevice } from '../../device/DeviceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getCoordinate } from '../../utils/distance';
import type { SavedCity } from './savedPlaces';

export const MAP_PREVIEW_HEIGHT_RATIO = 0.25;

interface MapPreviewProps extends SavedCity {
  onExpand(): void;
}

export function MapPreview({ city, places, onExpand }: MapPreviewProps): ReactElement | null {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const { map } = useDevice();
  const height = useWindowDimensions().height * MAP_PREVIEW_HEIGHT_RATIO;
  if (!map.isAvailable || !places.some(getCoordinate)) return null;

  return (
    <PressableArea label={t('expandMap')} onPress={onExpand} style={[styles.frame, { height }]}>
      <View aria-hidden style={styles.map}>
        <RestaurantMap restaurants={places} city={city} />
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  frame: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  map: { flex: 1 },
}));
