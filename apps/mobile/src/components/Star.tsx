import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

const [WIDTH, HEIGHT, , , PATH] = faStar.icon;
const STROKE_WIDTH = 40;
/** The icon's path touches its bounds, and Font Awesome lets it overflow them slightly. */
const MARGIN = 56;
const VIEW_BOX = [-MARGIN, -MARGIN, WIDTH + 2 * MARGIN, HEIGHT + 2 * MARGIN].join(' ');

/** One star of a scale. The outline gives the empty and the filled star a contrast of 3:1. */
export function Star({ size, isFilled }: { size: number; isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={String(PATH)}
          fill={isFilled ? colors.rating : 'none'}
          stroke={colors.ratingOutline}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
