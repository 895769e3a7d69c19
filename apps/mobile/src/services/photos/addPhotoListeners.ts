import { Image } from 'expo-image';

import type { StartListening } from '../../startup/createListeners';
import { clearGroupCache } from '../../store/clearGroupCache';
import { listOutgoingPhotos, outgoingPhotoRemoved } from '../../store/outboxSlice';
import { signedOut } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';
import { photosApi } from '../api/photosApi';
import { getCacheKey, PHOTO_SIZES } from './photoUrls';

async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Removes deleted photos from the image cache. With null, any photo may have been deleted. */
export function evictPhotos(photoKeys: string[] | null): AppThunk {
  return (_dispatch, _getState, { device }) => {
    const cacheKeys = photoKeys?.flatMap((key) =>
      PHOTO_SIZES.map((size) => getCacheKey(key, size)),
    );
    const eviction = cacheKeys ? device.photos.removeFromCache(cacheKeys) : clearImageCache();
    eviction.catch(device.crashReporter.reportError);
  };
}

/** Deletes the photos that an earlier launch left behind. No photo may be in the composer. */
export function deleteUnusedPhotos(): AppThunk {
  return (_dispatch, getState, { device }) =>
    device.photos.deleteLocalPhotosExcept(
      listOutgoingPhotos(getState().outbox).map(({ uri }) => uri),
    );
}

export function addPhotoListeners(startListening: StartListening): void {
  // A sent or discarded photo needs its file no longer.
  startListening({
    predicate: (_action, state, previousState) => state.outbox !== previousState.outbox,
    effect: (_action, { getState, getOriginalState, extra: { device } }) => {
      const keptIds = new Set(listOutgoingPhotos(getState().outbox).map(({ id }) => id));
      for (const { id, uri } of listOutgoingPhotos(getOriginalState().outbox)) {
        if (!keptIds.has(id)) device.photos.deleteLocalPhoto(device.photos.resolveUri(uri));
      }
    },
  });

  // The gallery has an upload whose response was lost.
  startListening({
    matcher: photosApi.endpoints.listPhotos.matchFulfilled,
    effect: ({ payload }, { dispatch, getState }) => {
      for (const { photo } of getState().outbox.galleryUploads) {
        const isAdded = payload.some(({ photoKey }) => photoKey === photo.photoKey);
        if (isAdded) dispatch(outgoingPhotoRemoved(photo.id));
      }
    },
  });

  // The image cache does not know a photo's group.
  startListening({ actionCreator: clearGroupCache, effect: clearImageCache });

  // The next account must not be able to read this one's photos.
  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => {
      dispatch(evictPhotos(null));
      dispatch(deleteUnusedPhotos());
    },
  });
}
