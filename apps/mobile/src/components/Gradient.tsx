import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { GradientColors } from '../theme/colors';

interface GradientProps {
  /** `#RRGGBB` or `#RRGGBBAA` values. */
  colors: GradientColors;
  direction?: 'diagonal' | 'vertical';
  borderRadius?: number;
}

/** react-native-svg ignores the alpha channel of `stopColor`, so it is passed separately. */
function getStopProps(color: string): { stopColor: string; stopOpacity: number } {
  return { stopColor: color.slice(0, 7), stopOpacity: parseInt(color.slice(7) || 'FF', 16) / 255 };
}

/** Fills its parent. Render it before the content that it lies behind. */
export function Gradient({
  colors: [from, to],
  direction = 'diagonal',
  borderRadius,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}
          >
            <Stop offset={0} {...getStopProps(from)} />
            <Stop offset={1} {...getStopProps(to)} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
