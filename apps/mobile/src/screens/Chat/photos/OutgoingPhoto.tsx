import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { IconButton } from '../../../components/IconButton';
import type { LocalPhoto } from '../../../device/types';
import { useTheme } from '../../../theme/useTheme';
import { getBubbleSize } from './photoSize';
import { usePhotoFrameStyles } from './usePhotoFrameStyles';

const RING_SIZE = 48;
const RING_RADIUS = 17;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_VISIBLE_PROGRESS = 0.05;

interface OutgoingPhotoProps {
  photo: LocalPhoto;
  /** From 0 to 1 while the photo is being sent. */
  progress: number | null;
  /** Shows the retry icon. */
  onRetry?: () => void;
}

export function OutgoingPhoto({ photo, progress, onRetry }: OutgoingPhotoProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = usePhotoFrameStyles();
  return (
    <View style={[styles.frame, getBubbleSize(photo)]}>
      <Image source={{ uri: photo.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {progress !== null && <ProgressRing progress={progress} />}
      {onRetry && (
        <IconButton
          icon={faRotateRight}
          label={t('outgoing.retryPhoto')}
          variant="onMedia"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

function ProgressRing({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, fill: 'none', strokeWidth: 3 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('outgoing.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={ringStyles.startAtTop}
    >
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle cx={center} cy={center} r={center} fill={colors.mediaOverlay} />
        <Circle {...ring} stroke={colors.onGradientFill} />
        <Circle
          {...ring}
          stroke={colors.onFill}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * Math.max(progress, MIN_VISIBLE_PROGRESS), RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

const ringStyles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
