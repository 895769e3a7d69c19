import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/overlay/ActionSheet';
import { addGalleryPhotos } from '../../services/photos/galleryUploads';
import { useAppDispatch } from '../../store/hooks';
import type { GalleryTarget } from '../../store/outboxSlice';
import { usePhotoComposer } from './usePhotoComposer';
import { useUploadFeedback } from './useUploadFeedback';

export interface PhotoAdder {
  /** Its identity is stable. */
  addPhotos(target: GalleryTarget): void;
  /** Render it once. */
  overlay: ReactElement;
}

/** Adds photos from the camera or the library to a restaurant, or to one of its visits. */
export function useAddPhotos(): PhotoAdder {
  const { t } = useTranslation(['photos', 'common']);
  const dispatch = useAppDispatch();
  const reportUploads = useUploadFeedback();
  const [target, setTarget] = useState<GalleryTarget>();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const composer = usePhotoComposer({
    title: t('add'),
    submitLabel: t('common:add'),
    onSubmit: (photos, caption) =>
      target && reportUploads(dispatch(addGalleryPhotos(target, photos, caption)), photos.length),
  });

  const addPhotos = useCallback((nextTarget: GalleryTarget) => {
    setTarget(nextTarget);
    setIsChoosingSource(true);
  }, []);

  const overlay = (
    <>
      <ActionSheet
        isVisible={isChoosingSource}
        title={t('add')}
        message={t('addNotice')}
        onClose={() => setIsChoosingSource(false)}
        actions={[
          { label: t('take'), icon: faCamera, onPress: composer.openCamera },
          { label: t('chooseFromLibrary'), icon: faImages, onPress: composer.openLibrary },
        ]}
      />
      {composer.overlay}
    </>
  );
  return { addPhotos, overlay };
}
