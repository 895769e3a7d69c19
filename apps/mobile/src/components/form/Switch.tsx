import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_MARGIN = 2;
const THUMB_SIZE = TRACK_HEIGHT - 2 * THUMB_MARGIN;
const TOGGLE_DURATION_MS = 160;

/** Only the indicator. The enclosing row is the control and has the `switch` role. */
export function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(Number(isOn));

  useEffect(() => {
    progress.set(withTiming(Number(isOn), { duration: TOGGLE_DURATION_MS }));
  }, [isOn, progress]);

  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (TRACK_WIDTH - TRACK_HEIGHT) }],
  }));

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: THUMB_MARGIN,
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  fill: { backgroundColor: colors.success, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.onFill,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
}));
