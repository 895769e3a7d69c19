import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { dieColors } from '../../../theme/colors';
import {
  BOUNDING_RADIUS,
  createNormalLoops,
  projectOutline,
  projectPips,
  type Polygon,
} from './geometry';
import { computeTumbleOrientation, type DiePose } from './motion';
import { RadialGlow } from './RadialGlow';

const SHADE_COUNT = 14;
const NORMAL_LOOPS = createNormalLoops(SHADE_COUNT);
/** One color for each path: the shades from dark to light, the red pip, then the other pips. */
const PATH_COLORS = [
  ...NORMAL_LOOPS.map((_, index) =>
    interpolateColor(index, [0, SHADE_COUNT - 1], [dieColors.shaded, dieColors.lit]),
  ),
  dieColors.singlePip,
  dieColors.pip,
];

/** Path coordinates are integers, which are faster to format and parse. */
const PATH_SCALE = 500;
const VIEW_RADIUS = Math.ceil(BOUNDING_RADIUS * PATH_SCALE);
const VIEW_BOX = [-VIEW_RADIUS, -VIEW_RADIUS, 2 * VIEW_RADIUS, 2 * VIEW_RADIUS].join(' ');
/** As a fraction of the die's `size`. */
const TOSS_HEIGHT = 0.3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function formatPath(polygons: Polygon[]): string {
  'worklet';
  // Never empty, so that a hidden face still replaces its previous path.
  let path = 'M0 0';
  for (const polygon of polygons) {
    let command = 'M';
    for (const point of polygon) {
      path += `${command}${Math.round(point[0] * PATH_SCALE)} ${Math.round(point[1] * PATH_SCALE)}`;
      command = 'L';
    }
    path += 'Z';
  }
  return path;
}

interface DieProps {
  pose: DerivedValue<DiePose>;
  size: number;
}

/** Animates only the `d` of SVG paths, which needs no 3D transform on either platform. */
export const Die = memo(function Die({ pose, size }: DieProps): ReactElement {
  const paths = useDerivedValue(() => {
    const axes = computeTumbleOrientation(pose.get().turnCount);
    return [
      ...NORMAL_LOOPS.map((normals) => formatPath([projectOutline(axes, normals)])),
      formatPath(projectPips(axes, [1])),
      formatPath(projectPips(axes, [2, 3, 4, 5, 6])),
    ];
  });
  const cubeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -pose.get().height * TOSS_HEIGHT * size }],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.5 * pose.get().height,
    transform: [{ scale: 1 - 0.3 * pose.get().height }],
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View style={[styles.shadow, shadowStyle]}>
        <RadialGlow color={dieColors.shadow} opacity={0.6} />
      </Animated.View>
      <Animated.View testID="die" style={cubeStyle}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {PATH_COLORS.map((color, index) => (
            <DiePath key={index} paths={paths} index={index} color={color} />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
});

interface DiePathProps {
  paths: DerivedValue<string[]>;
  index: number;
  color: string;
}

function DiePath({ paths, index, color }: DiePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[index] }));
  return <AnimatedPath fill={color} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  shadow: { position: 'absolute', left: '-6%', right: '-6%', top: '72%', height: '36%' },
});
