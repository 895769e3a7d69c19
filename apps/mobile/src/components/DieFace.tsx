import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';

const PIP_CENTERS = [
  [28, 28],
  [72, 28],
  [50, 50],
  [28, 72],
  [72, 72],
] as const;
const RADIUS_RATIO = 0.26;

interface DieFaceProps {
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The five-pip face of the app icon. */
export function DieFace({ size, style }: DieFaceProps): ReactElement {
  const theme = useTheme();
  const borderRadius = size * RADIUS_RATIO;
  const backgroundColor = theme.colors.primaryFill;

  return (
    <View aria-hidden style={[{ width: size, height: size, borderRadius, backgroundColor }, style]}>
      <Gradient colors={theme.gradients.brand} borderRadius={borderRadius} />
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {PIP_CENTERS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={8} fill={theme.colors.onFill} />
        ))}
      </Svg>
    </View>
  );
}
