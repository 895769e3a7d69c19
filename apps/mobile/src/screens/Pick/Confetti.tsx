import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { confettiColors } from '../../theme/colors';

const PIECE_COUNT = 28;
const DURATION_MS = 2200;
const MIN_BURST_RADIUS = 80;
const MAX_BURST_RADIUS = 200;
const FALL_DISTANCE = 110;
/** Successive multiples of this angle spread the pieces evenly without a visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Bursts once from the center of its parent. With reduced motion it ends at once, unseen. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const radius = MIN_BURST_RADIUS + ((MAX_BURST_RADIUS - MIN_BURST_RADIUS) * index) / PIECE_COUNT;
  const pieceStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = radius * (1 - (1 - time) ** 7);
    return {
      opacity: interpolate(time, [0, 0.02, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: distance * Math.cos(angle) },
        { translateY: distance * (0.5 * Math.sin(angle) - 0.2) + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + 8 * time * Math.cos(angle)}rad` },
        { scaleY: 0.7 + 0.3 * Math.cos(angle + 20 * time) },
      ],
    };
  });
  const backgroundColor = confettiColors[index % confettiColors.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, pieceStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
