import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSquarePollHorizontal } from '@fortawesome/free-solid-svg-icons/faSquarePollHorizontal';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CameraPermissionGate } from '../../../components/CameraPermissionGate';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useDevice } from '../../../device/DeviceContext';
import type { LocalPhoto } from '../../../device/types';
import { CameraView } from '../photos/CameraView';
import { MediaOverlay } from '../photos/MediaOverlay';
import { PhotoPreview } from '../photos/PhotoPreview';
import { useOnlineGuard } from '../useOnlineGuard';

type Step =
  | { name: 'closed' | 'menu' | 'camera' }
  | { name: 'preview'; photo: LocalPhoto; source: 'camera' | 'gallery' };

interface AttachmentButtonProps {
  groupId: string;
  onSent(): void;
}

/** The attachment menu, and the camera and photo preview that it leads to. */
export const AttachmentButton = memo(function AttachmentButton({
  groupId,
  onSent,
}: AttachmentButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { photos } = useDevice();
  const showToast = useToast();
  const checkOnline = useOnlineGuard();
  const [step, setStep] = useState<Step>({ name: 'closed' });

  const close = (): void => setStep({ name: 'closed' });
  const openCamera = (): void => setStep({ name: 'camera' });

  function previewCapture(photo: LocalPhoto): void {
    // The user can close the camera while it captures.
    setStep((current) =>
      current.name === 'camera' ? { name: 'preview', photo, source: 'camera' } : current,
    );
  }

  function openGallery(): void {
    photos.pickFromGallery().then(
      (photo) => photo && setStep({ name: 'preview', photo, source: 'gallery' }),
      () => showToast({ message: t('photo.readFailed'), tone: 'error' }),
    );
  }

  const galleryButton = (
    <Button label={t('composer.choosePhoto')} variant="tinted" onPress={openGallery} />
  );

  return (
    <>
      <IconButton
        icon={faPlus}
        label={t('composer.attach')}
        variant="accent"
        onPress={() => checkOnline() && setStep({ name: 'menu' })}
      />
      <ActionSheet
        isVisible={step.name === 'menu'}
        title={t('composer.attach')}
        onClose={close}
        actions={[
          { label: t('composer.takePhoto'), icon: faCamera, onPress: openCamera },
          { label: t('composer.choosePhoto'), icon: faImage, onPress: openGallery },
          {
            label: t('composer.startVote'),
            icon: faSquarePollHorizontal,
            onPress: () => navigation.navigate('CreatePoll', { groupId }),
          },
        ]}
      />
      <MediaOverlay
        isVisible={step.name === 'camera' || step.name === 'preview'}
        label={t('photo.send')}
        onClose={close}
      >
        {step.name === 'preview' ? (
          <PhotoPreview
            groupId={groupId}
            photo={step.photo}
            replaceLabel={t(step.source === 'camera' ? 'camera.retake' : 'photo.chooseAnother')}
            onReplace={step.source === 'camera' ? openCamera : openGallery}
            onSent={() => {
              close();
              onSent();
            }}
          />
        ) : (
          <CameraPermissionGate message={t('camera.permissionReason')} fallback={galleryButton}>
            <CameraView onCapture={previewCapture} fallback={galleryButton} />
          </CameraPermissionGate>
        )}
      </MediaOverlay>
    </>
  );
});
