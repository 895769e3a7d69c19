import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Hue } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

export const TILE_RADIUS_RATIO = 0.29;
const ICON_SIZE_RATIO = 0.5;

interface IconTileProps {
  icon: IconDefinition;
  hue: Hue;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, hue, size = 44, style }: IconTileProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size }, style]}>
      <Gradient colors={theme.gradients[hue]} borderRadius={size * TILE_RADIUS_RATIO} />
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
