import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePhotoImage } from '../../hooks/photo/usePhotoImage';
import type { MessagePhoto } from '../../services/api/generatedApi';
import { ErrorState } from '../ErrorState';
import { Thumbnail } from './Thumbnail';
import { SWIPE_SLOP_POINTS, ZoomableView } from './ZoomableView';

/** A swipe turns the page if it would cover this part of the width within `GLIDE_SECONDS`. */
const TURN_RATIO = 0.3;
const GLIDE_SECONDS = 0.2;
const MAX_OVERSCROLL_RATIO = 0.15;

interface PhotoPagerProps {
  photos: readonly MessagePhoto[];
  index: number;
  onIndexChange(index: number): void;
  onDismiss(): void;
}

/** Swipes between photos. Only the current one and its neighbors are mounted. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  onDismiss,
}: PhotoPagerProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [zoomedKey, setZoomedKey] = useState<string | null>(null);
  const position = useSharedValue(index);
  const lastIndex = photos.length - 1;
  useEffect(() => position.set(withTiming(index)), [index, position]);

  const swipe = Gesture.Pan()
    .enabled(zoomedKey !== photos[index]?.photoKey)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_SLOP_POINTS, SWIPE_SLOP_POINTS])
    .failOffsetY([-SWIPE_SLOP_POINTS, SWIPE_SLOP_POINTS])
    .onUpdate(({ translationX }) => {
      const next = index - translationX / width;
      position.set(clamp(next, -MAX_OVERSCROLL_RATIO, lastIndex + MAX_OVERSCROLL_RATIO));
    })
    .onEnd(({ translationX, velocityX }) => {
      const travel = -(translationX + velocityX * GLIDE_SECONDS) / width;
      const step = Math.abs(travel) > TURN_RATIO ? Math.sign(travel) : 0;
      const nextIndex = clamp(index + step, 0, lastIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        {/* Android delivers no touch to a child outside its parent, so the track spans every page. */}
        <Animated.View style={[styles.track, { width: photos.length * width }, trackStyle]}>
          {photos.slice(firstIndex, index + 2).map((photo, offset) => (
            <View
              key={photo.photoKey}
              aria-hidden={firstIndex + offset !== index}
              style={[styles.page, { width, left: (firstIndex + offset) * width }]}
            >
              <PhotoPage
                photo={photo}
                isZoomed={zoomedKey === photo.photoKey}
                onZoomChange={(isZoomed) => setZoomedKey(isZoomed ? photo.photoKey : null)}
                onDismiss={onDismiss}
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface PhotoPageProps {
  photo: MessagePhoto;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onDismiss(): void;
}

function PhotoPage({ photo, ...zoomProps }: PhotoPageProps): ReactElement {
  const { t } = useTranslation('photos');
  const { imageProps, isFailed, retry } = usePhotoImage(photo, 'full');
  if (isFailed) return <ErrorState message={t('loadFailed')} onRetry={retry} />;
  return (
    <ZoomableView contentSize={photo} {...zoomProps}>
      <Thumbnail photo={photo} style={StyleSheet.absoluteFill} />
      <Image
        {...imageProps}
        placeholder={null}
        accessible
        accessibilityLabel={t('photo')}
        // A bitmap decoded at the size of the view would blur when zoomed.
        allowDownscaling={false}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
