import { useMemo } from 'react';

import type { GalleryPhotoResponse } from '../../services/api/generatedApi';
import { useIsBlocked } from './useIsBlocked';

/** Leaves out the photos of blocked people. */
export function useVisiblePhotos(
  photos: readonly GalleryPhotoResponse[] | undefined,
): GalleryPhotoResponse[] {
  const isBlocked = useIsBlocked();
  return useMemo(
    () => photos?.filter(({ authorId }) => !isBlocked(authorId)) ?? [],
    [isBlocked, photos],
  );
}
