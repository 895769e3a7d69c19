import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitSize, type Size } from './photoSize';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE_POINTS = 120;
export const SWIPE_SLOP_POINTS = 12;
const UNREACHABLE_POINTS = 100_000;

interface ZoomableViewProps {
  contentSize: Size;
  /** Called after a vertical swipe at the original scale. */
  onDismiss(): void;
  onZoomChange(isZoomed: boolean): void;
  isZoomed: boolean;
  children: ReactNode;
}

/** Fits its content to the available space, and zooms it by pinch or double tap. */
export function ZoomableView({
  contentSize,
  onDismiss,
  onZoomChange,
  isZoomed,
  children,
}: ZoomableViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const fitted = fitSize(contentSize, viewport);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offset that keeps the point (`x`, `y`) of the viewport still at `nextScale`. */
  function getZoomedOffset(nextScale: number, x: number, y: number): [number, number] {
    'worklet';
    const ratio = nextScale / scale.get();
    const [focusX, focusY] = [x - viewport.width / 2, y - viewport.height / 2];
    return [focusX - (focusX - offsetX.get()) * ratio, focusY - (focusY - offsetY.get()) * ratio];
  }

  /** Animates to `nextScale` and to the nearest offset that leaves no gap at an edge. */
  function settleTransform(nextScale: number, x: number, y: number): void {
    'worklet';
    const maxX = Math.max(0, (fitted.width * nextScale - viewport.width) / 2);
    const maxY = Math.max(0, (fitted.height * nextScale - viewport.height) / 2);
    scheduleOnRN(onZoomChange, nextScale > 1);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const [x, y] = getZoomedOffset(nextScale, focalX, focalY);
      offsetX.set(x);
      offsetY.set(y);
      scale.set(nextScale);
    })
    .onEnd(() => settleTransform(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE_POINTS) {
        scheduleOnRN(onDismiss);
      } else {
        settleTransform(scale.get(), offsetX.get(), offsetY.get());
      }
    });

  // At the original scale, a horizontal swipe belongs to the pager around this view.
  const slop = SWIPE_SLOP_POINTS;
  pan.activeOffsetY([-slop, slop]);
  pan.activeOffsetX(isZoomed ? [-slop, slop] : [-UNREACHABLE_POINTS, UNREACHABLE_POINTS]);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const [nextX, nextY] = getZoomedOffset(nextScale, x, y);
      settleTransform(nextScale, nextX, nextY);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[fitted, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
