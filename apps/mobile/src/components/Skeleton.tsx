import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius }: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shapeStyle = {
    width,
    height,
    borderRadius: radius ?? radii.sm,
    backgroundColor: colors.separator,
  };
  return <Animated.View aria-hidden style={[shapeStyle, pulseStyle]} />;
}
