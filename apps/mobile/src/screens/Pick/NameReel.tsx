import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  FadeOut,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import type { DiePose } from './die/motion';
import { FADE_DURATION_MS } from './Reveal';

export const REEL_ROW_COUNT = 6;
const ROW_HEIGHT = 42;
/** The largest scale at which a name fits in `ROW_HEIGHT`. */
const MAX_FONT_SCALE = 1.5;
/** Cross-fades with the result, also under reduced motion. */
const EXIT_ANIMATION = FadeOut.duration(FADE_DURATION_MS).reduceMotion(ReduceMotion.Never);

interface NameReelProps {
  pose: DerivedValue<DiePose>;
  names: string[];
  /** The name on which the reel stops. */
  pickedName?: string;
}

/** Cycles once per turn of the die, so its first row is centered when the die is at rest. */
export function NameReel({ pose, names, pickedName }: NameReelProps): ReactElement {
  const { t } = useTranslation('pick');
  const isMotionReduced = useReducedMotion();
  const uniqueNames = [...new Set(pickedName ? [pickedName, ...names] : names)];
  const rowNames = Array.from(
    { length: REEL_ROW_COUNT },
    (_, index) => uniqueNames[index % uniqueNames.length],
  );

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      accessible
      role="progressbar"
      aria-label={t('rolling')}
      style={styles.reel}
    >
      {(isMotionReduced ? [t('rolling')] : rowNames).map((name, index) => (
        <ReelRow key={index} pose={pose} index={index} name={name} />
      ))}
    </Animated.View>
  );
}

interface ReelRowProps {
  pose: DerivedValue<DiePose>;
  index: number;
  name: string | undefined;
}

function ReelRow({ pose, index, name }: ReelRowProps): ReactElement {
  const rowStyle = useAnimatedStyle(() => {
    const phase = index / REEL_ROW_COUNT - pose.get().turnCount;
    const rowOffset = (phase - Math.round(phase)) * REEL_ROW_COUNT;
    const distance = Math.abs(rowOffset);
    return {
      opacity: interpolate(distance, [0, 1, 1.6], [1, 0.4, 0], 'clamp'),
      transform: [
        { translateY: rowOffset * ROW_HEIGHT },
        { scale: interpolate(distance, [0, 1], [1, 0.72], 'clamp') },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.row, rowStyle]}>
      <Text
        variant="title"
        color="onFill"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  reel: { height: 3 * ROW_HEIGHT },
  row: {
    position: 'absolute',
    top: ROW_HEIGHT,
    left: spacing.sm,
    right: spacing.sm,
    height: ROW_HEIGHT,
    justifyContent: 'center',
  },
});
