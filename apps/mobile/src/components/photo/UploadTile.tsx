import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useDevice } from '../../device/DeviceContext';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { selectSendAttempt } from '../../store/chatActivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { outgoingPhotoRemoved, type OutgoingPhoto } from '../../store/outboxSlice';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { ActionSheet } from '../overlay/ActionSheet';
import { PressableArea } from '../PressableArea';
import { useTileStyles } from './PhotoTile';

const RING_SIZE = 40;
const RING_RADIUS = 14;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_VISIBLE_PROGRESS = 0.05;

interface UploadTileProps {
  photo: OutgoingPhoto;
  /** Whether the photo needs no further attempt of its own. */
  isComplete: boolean;
  /** Whether a failed photo can be removed. Its press then offers both actions. */
  isRemovable: boolean;
  onRetry(): void;
  style: StyleProp<ViewStyle>;
}

/** A local photo with its upload's progress or failure. */
export function UploadTile({
  photo,
  isComplete,
  isRemovable,
  onRetry,
  style,
}: UploadTileProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useTileStyles();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const uri = useDevice().photos.resolveUri(photo.uri);
  const attempt = useAppSelector((state) => selectSendAttempt(state, photo.id));
  const [isChoosing, setIsChoosing] = useState(false);
  const image = <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />;

  if (isComplete || attempt?.status === 'sending') {
    return (
      <View style={[styles.tile, style]}>
        {image}
        {attempt?.status === 'sending' && <ProgressRing progress={attempt.uploadProgress} />}
      </View>
    );
  }
  return (
    <PressableArea
      label={t('upload.retry')}
      onPress={() => (isRemovable ? setIsChoosing(true) : onRetry())}
      style={[styles.tile, style]}
    >
      {image}
      <View style={styles.badge}>
        <Icon icon={faRotateRight} size={18} color="onFill" />
      </View>
      <ActionSheet
        isVisible={isChoosing}
        title={t('upload.failed')}
        message={attempt && getErrorMessage(attempt.error)}
        onClose={() => setIsChoosing(false)}
        actions={[
          { label: t('common:retry'), icon: faRotateRight, onPress: onRetry },
          {
            label: t('composer.remove'),
            icon: faTrash,
            isDestructive: true,
            onPress: () => dispatch(outgoingPhotoRemoved(photo.id)),
          },
        ]}
      />
    </PressableArea>
  );
}

function ProgressRing({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, fill: 'none', strokeWidth: 3 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('upload.progress')}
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
