import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

export const REVEAL_SPRING = { duration: 500, dampingRatio: 0.68 };
export const FADE_DURATION_MS = 220;
const FADE = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };

/** Springs `children` in on mount. Reanimated skips the spring under reduced motion, not the fade. */
export function Reveal({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(0);
  const offset = useSharedValue(1);
  useEffect(() => {
    opacity.set(withTiming(1, FADE));
    offset.set(withSpring(0, REVEAL_SPRING));
  }, [offset, opacity]);

  const revealStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: 48 * offset.get() }, { scale: 1 - 0.2 * offset.get() }],
  }));
  return <Animated.View style={revealStyle}>{children}</Animated.View>;
}
