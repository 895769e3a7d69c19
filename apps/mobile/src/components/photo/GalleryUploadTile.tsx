import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useUploadFeedback } from '../../hooks/photo/useUploadFeedback';
import { attemptUploads } from '../../services/photos/galleryUploads';
import { useAppDispatch } from '../../store/hooks';
import type { GalleryUpload } from '../../store/outboxSlice';
import { UploadTile } from './UploadTile';

interface GalleryUploadTileProps {
  upload: GalleryUpload;
  style: StyleProp<ViewStyle>;
}

export function GalleryUploadTile({ upload, style }: GalleryUploadTileProps): ReactElement {
  const dispatch = useAppDispatch();
  const reportUploads = useUploadFeedback();
  return (
    <UploadTile
      photo={upload.photo}
      isComplete={false}
      isRemovable
      onRetry={() => reportUploads(dispatch(attemptUploads([upload])), 1)}
      style={style}
    />
  );
}
