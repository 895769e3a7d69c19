import { useMemo } from 'react';

import type { QueryResult } from '../../components/QueryState';
import type { GalleryPhotoResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useListPhotosQuery } from '../../services/api/photosApi';
import { useAppSelector } from '../../store/hooks';
import { selectGalleryUploads, type GalleryUpload } from '../../store/outboxSlice';
import type { RefetchableQuery } from '../request/usePullToRefresh';
import { useVisiblePhotos } from '../safety/useVisiblePhotos';

const NO_PHOTOS: GalleryPhotoResponse[] = [];
const EMPTY_QUERY = {
  data: NO_PHOTOS,
  isFetching: false,
  refetch: () => ({ unwrap: async () => NO_PHOTOS }),
};

export interface Gallery {
  query: QueryResult<GalleryPhotoResponse[]> & RefetchableQuery;
  /** Newest first, without those of blocked people. Empty until `query` has loaded. */
  photos: GalleryPhotoResponse[];
  /** This user's photos that are uploading or have failed, newest first. */
  uploads: GalleryUpload[];
}

export function useGallery(groupId: string, restaurant: RestaurantResponse): Gallery {
  const { id: restaurantId, cover } = restaurant;
  // A restaurant without a cover has no photo.
  const listQuery = useListPhotosQuery({ groupId, restaurantId }, { skip: !cover });
  const query = cover ? listQuery : EMPTY_QUERY;
  const allUploads = useAppSelector(selectGalleryUploads);
  const uploads = useMemo(
    () => allUploads.filter((upload) => upload.restaurantId === restaurantId).reverse(),
    [allUploads, restaurantId],
  );
  const photos = useVisiblePhotos(query.data);
  return { query, photos, uploads };
}
