import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CameraPermissionGate } from '../../components/CameraPermissionGate';
import { useToast } from '../../components/overlay/ToastProvider';
import { AlbumEditor, MAX_ALBUM_SIZE } from '../../components/photo/AlbumEditor';
import { CameraView } from '../../components/photo/CameraView';
import { MediaOverlay } from '../../components/photo/MediaOverlay';
import { useDevice } from '../../device/DeviceContext';
import type { LocalPhoto } from '../../device/types';
import { preparePhoto } from '../../services/photos/uploadPhoto';
import type { OutgoingPhoto } from '../../store/outboxSlice';
import { isBlank } from '../../utils/text';
import { useConfirmDiscard } from '../form/useConfirmDiscard';
import { useOnlineGuard } from '../request/useOnlineGuard';

interface PhotoComposerOptions {
  title: string;
  submitLabel: string;
  /** Takes over the files of `photos`. */
  onSubmit(photos: OutgoingPhoto[], caption: string): void;
}

export interface PhotoComposer {
  openCamera(): void;
  openLibrary(): void;
  /** Render it once. */
  overlay: ReactElement;
}

/** Takes or chooses up to ten photos, and lets the user review them and write a caption. */
export function usePhotoComposer({
  title,
  submitLabel,
  onSubmit,
}: PhotoComposerOptions): PhotoComposer {
  const { t } = useTranslation(['photos', 'chat']);
  const { photos: adapter } = useDevice();
  const showToast = useToast();
  const checkOnline = useOnlineGuard();
  const confirmDiscard = useConfirmDiscard();
  const [step, setStep] = useState<'closed' | 'camera' | 'editor'>('closed');
  const [photos, setPhotos] = useState<OutgoingPhoto[]>([]);
  const [caption, setCaption] = useState('');
  const [isPreparing, setIsPreparing] = useState(false);

  // A capture or a resize can end after its draft, and must not start or join the next one.
  const [draftNumber, setDraftNumber] = useState(0);
  const openDraftNumber = useRef<number | null>(null);
  const isDraftOpen = (): boolean => openDraftNumber.current === draftNumber;
  useEffect(() => {
    openDraftNumber.current = draftNumber;
    return () => void (openDraftNumber.current = null);
  }, [draftNumber]);

  function endDraft(): void {
    setDraftNumber(draftNumber + 1);
    setStep('closed');
    setPhotos([]);
    setCaption('');
    setIsPreparing(false);
  }

  const showReadFailure = (): void =>
    showToast({ message: t('composer.readFailed'), tone: 'error' });

  async function addPhotos(originals: LocalPhoto[]): Promise<void> {
    const accepted = originals.slice(0, isDraftOpen() ? MAX_ALBUM_SIZE - photos.length : 0);
    for (const { uri } of originals.slice(accepted.length)) adapter.deleteLocalPhoto(uri);
    if (accepted.length === 0) return;
    if (accepted.length < originals.length) {
      showToast({ message: t('composer.limit', { max: MAX_ALBUM_SIZE }), tone: 'info' });
    }
    setStep('editor');
    setIsPreparing(true);
    // One at a time, because each is decoded at full size.
    for (const original of accepted) {
      const photo = await preparePhoto(adapter, original).catch(showReadFailure);
      if (photo && isDraftOpen()) setPhotos((current) => [...current, photo]);
      else if (photo) adapter.deleteLocalPhoto(photo.uri);
    }
    if (isDraftOpen()) setIsPreparing(false);
  }

  function openLibrary(): void {
    adapter.pickFromGallery(MAX_ALBUM_SIZE - photos.length).then(addPhotos, showReadFailure);
  }

  function removePhoto(photo: OutgoingPhoto): void {
    adapter.deleteLocalPhoto(photo.uri);
    setPhotos((current) => current.filter(({ id }) => id !== photo.id));
  }

  async function requestClose(): Promise<void> {
    if (step === 'camera' && photos.length > 0) return setStep('editor');
    if (!isBlank(caption) && !(await confirmDiscard())) return;
    for (const { uri } of photos) adapter.deleteLocalPhoto(uri);
    endDraft();
  }

  function submitAlbum(): void {
    if (!checkOnline()) return;
    onSubmit(photos, caption);
    endDraft();
  }

  const openCamera = (): void => setStep('camera');
  const libraryButton = (
    <Button label={t('chooseFromLibrary')} variant="tinted" onPress={openLibrary} />
  );
  const overlay = (
    <MediaOverlay isVisible={step !== 'closed'} label={title} onClose={() => void requestClose()}>
      {step === 'camera' ? (
        <CameraPermissionGate message={t('chat:camera.permissionReason')} fallback={libraryButton}>
          <CameraView onCapture={(photo) => void addPhotos([photo])} fallback={libraryButton} />
        </CameraPermissionGate>
      ) : (
        <AlbumEditor
          title={title}
          submitLabel={submitLabel}
          photos={photos}
          caption={caption}
          isPreparing={isPreparing}
          onCaptionChange={setCaption}
          onRemove={removePhoto}
          onOpenCamera={openCamera}
          onOpenLibrary={openLibrary}
          onSubmit={submitAlbum}
        />
      )}
    </MediaOverlay>
  );
  return { openCamera, openLibrary, overlay };
}
