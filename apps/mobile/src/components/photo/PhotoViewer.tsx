import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { GalleryPhotoResponse } from '../../services/api/generatedApi';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { MediaHeader, MediaOverlay } from './MediaOverlay';
import { PhotoMenu } from './PhotoMenu';
import { PhotoPager } from './PhotoPager';
import { ViewerFooter } from './ViewerFooter';

interface PhotoViewerProps {
  groupId: string;
  photos: readonly GalleryPhotoResponse[];
  /** The photo to open at. Null closes the viewer. */
  initialKey: string | null;
  /** Also called when the last of `photos` is deleted. */
  onClose(): void;
}

export function PhotoViewer({ initialKey, ...props }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation('photos');
  const isEmptied = initialKey !== null && props.photos.length === 0;
  const closeViewer = useEffectEvent(props.onClose);
  useEffect(() => (isEmptied ? closeViewer() : undefined), [isEmptied]);

  const isVisible = initialKey !== null && !isEmptied;
  return (
    <MediaOverlay isVisible={isVisible} label={t('photo')} onClose={props.onClose}>
      {isVisible && <ViewerContent key={initialKey} initialKey={initialKey} {...props} />}
    </MediaOverlay>
  );
}

function ViewerContent({ groupId, photos, initialKey, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel, formatTime } = useDateFormatter();
  const findIndex = (key: string | null | undefined): number =>
    photos.findIndex(({ photoKey }) => photoKey === key);
  // The key follows the photo when others are added. The index selects its successor once it is gone.
  const [selection, setSelection] = useState<{ key?: string | null; index: number }>({
    key: initialKey,
    index: Math.max(0, findIndex(initialKey)),
  });
  const keyIndex = findIndex(selection.key);
  const index = keyIndex >= 0 ? keyIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index] as GalleryPhotoResponse;
  const selectIndex = (next: number): void =>
    setSelection({ key: photos[next]?.photoKey, index: next });

  return (
    <>
      <MediaHeader
        title={photo.authorName ?? t('deletedUser')}
        subtitle={joinDetails([
          formatDayLabel(photo.createdAt),
          preventLineBreaks(formatTime(photo.createdAt)),
        ])}
        right={<PhotoMenu key={photo.photoKey} groupId={groupId} photo={photo} />}
      />
      <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} onDismiss={onClose} />
      <ViewerFooter
        groupId={groupId}
        photo={photo}
        index={index}
        count={photos.length}
        onIndexChange={selectIndex}
      />
    </>
  );
}
