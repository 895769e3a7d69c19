import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCameraRotate } from '@fortawesome/free-solid-svg-icons/faCameraRotate';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../device/DeviceContext';
import type { LocalPhoto, PhotoCameraHandle } from '../../device/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FullHeightScrollView } from '../FullHeightScrollView';
import { IconButton } from '../IconButton';
import { PressableArea } from '../PressableArea';

const SHUTTER_SIZE = 72;

interface CameraViewProps {
  onCapture(photo: LocalPhoto): void;
  /** The button that is offered when the camera fails. */
  fallback: ReactNode;
}

export function CameraView({ onCapture, fallback }: CameraViewProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { PhotoCamera } = useDevice().camera;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [position, setPosition] = useState<'back' | 'front'>('back');
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>('ready');

  function capturePhoto(): void {
    setStatus('capturing');
    cameraRef.current?.capturePhoto().then(onCapture, () => setStatus('failed'));
  }

  if (status === 'failed') {
    return (
      <FullHeightScrollView>
        <EmptyState
          icon={faCamera}
          hue="red"
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
        >
          <Button label={t('common:retry')} onPress={() => setStatus('ready')} />
          {fallback}
        </EmptyState>
      </FullHeightScrollView>
    );
  }

  return (
    <>
      <PhotoCamera
        ref={cameraRef}
        position={position}
        isActive
        onError={() => setStatus('failed')}
        style={styles.viewfinder}
      />
      <View style={styles.controls}>
        <PressableArea
          label={t('camera.shutter')}
          isDisabled={status === 'capturing'}
          onPress={capturePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </PressableArea>
        <IconButton
          icon={faCameraRotate}
          label={t('camera.flip')}
          isDisabled={status === 'capturing'}
          onPress={() => setPosition(position === 'back' ? 'front' : 'back')}
          style={styles.flip}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  controls: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radii.pill,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onFill },
  flip: { position: 'absolute', right: spacing.xxxl },
}));
