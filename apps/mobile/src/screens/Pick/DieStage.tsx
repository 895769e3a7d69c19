import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  type DerivedValue,
} from 'react-native-reanimated';

import { PressableArea } from '../../components/PressableArea';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { dieColors } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Confetti } from './Confetti';
import { Die } from './die/Die';
import type { DiePose } from './die/motion';
import { RadialGlow } from './die/RadialGlow';
import { REVEAL_SPRING } from './Reveal';

const MAX_DIE_SIZE = 220;
const DIE_SIZE_PER_WINDOW_HEIGHT = 0.25;
/** The stage's height as a multiple of the die's size. It leaves room for the toss. */
const STAGE_HEIGHT_RATIO = 1.6;
const COMPACT_SCALE = 0.46;
const SHORT_SCREEN_COMPACT_SCALE = 0.36;
/** A flick is fast, in points per second, or long, in points. */
const MIN_FLICK_SPEED = 300;
const MIN_FLICK_DISTANCE = 80;

interface DieStageProps {
  pose: DerivedValue<DiePose>;
  /** Shrinks the die to make room for a card. */
  isCompact: boolean;
  hasConfetti: boolean;
  isDisabled: boolean;
  onRoll(): void;
}

export function DieStage({
  pose,
  isCompact,
  hasConfetti,
  isDisabled,
  onRoll,
}: DieStageProps): ReactElement {
  const { t } = useTranslation('pick');
  const size = Math.min(MAX_DIE_SIZE, useWindowDimensions().height * DIE_SIZE_PER_WINDOW_HEIGHT);
  const isShortScreen = useIsShortScreen();
  const compactScale = isShortScreen ? SHORT_SCREEN_COMPACT_SCALE : COMPACT_SCALE;
  const compactness = useDerivedValue(() => withSpring(isCompact ? 1 : 0, REVEAL_SPRING));
  const scale = useDerivedValue(() => interpolate(compactness.get(), [0, 1], [1, compactScale]));
  const stageStyle = useAnimatedStyle(() => ({ height: STAGE_HEIGHT_RATIO * size * scale.get() }));
  const dieStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const flick = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .onEnd(({ velocityX, velocityY, translationX, translationY }, isCompleted) => {
      const isFast = Math.hypot(velocityX, velocityY) >= MIN_FLICK_SPEED;
      const isLong = Math.hypot(translationX, translationY) >= MIN_FLICK_DISTANCE;
      if (isCompleted && (isFast || isLong)) onRoll();
    });

  return (
    <GestureDetector gesture={flick}>
      <Animated.View
        collapsable={false}
        style={[!isShortScreen && styles.regularHeight, stageStyle]}
      >
        {hasConfetti && <Confetti />}
        <PressableArea
          label={t('die')}
          isDisabled={isDisabled}
          onPress={onRoll}
          style={styles.target}
        >
          <Animated.View aria-hidden style={[styles.die, dieStyle]}>
            <View style={styles.glow}>
              <RadialGlow color={dieColors.lit} opacity={0.2} />
            </View>
            <Die pose={pose} size={size} />
          </Animated.View>
        </PressableArea>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  regularHeight: { marginTop: spacing.xxxl },
  target: { height: '100%', alignItems: 'center', justifyContent: 'center' },
  die: { pointerEvents: 'none' },
  glow: { position: 'absolute', top: '-30%', bottom: '-30%', left: '-30%', right: '-30%' },
});
