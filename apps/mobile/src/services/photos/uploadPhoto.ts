import { v4 as createUuid } from 'uuid';

import type { LocalPhoto, PhotosAdapter, ResizeOptions } from '../../device/types';
import { sendAttemptChanged } from '../../store/chatActivitySlice';
import { photoKeyChanged, selectOutgoingPhoto, type OutgoingPhoto } from '../../store/outboxSlice';
import type { AppThunk } from '../../store/types';
import { photosApi } from '../api/photosApi';
import { getCacheKey } from './photoUrls';

const PHOTO_FORMAT: ResizeOptions = { maxSidePixels: 1600, jpegQuality: 0.7 };

/** Resizes `original` and deletes it, because its metadata can hold a location. */
export async function preparePhoto(
  adapter: PhotosAdapter,
  original: LocalPhoto,
): Promise<OutgoingPhoto> {
  try {
    const photo = await adapter.resizePhoto(original, PHOTO_FORMAT);
    return { ...photo, id: createUuid(), photoKey: null };
  } finally {
    adapter.deleteLocalPhoto(original.uri);
  }
}

/** Resolves to the photo's key, or to null if the photo has left the outbox. */
export function uploadPhoto(groupId: string, id: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { device }) => {
    const photo = selectOutgoingPhoto(getState(), id);
    if (!photo || photo.photoKey) return photo?.photoKey ?? null;

    const uri = device.photos.resolveUri(photo.uri);
    const file = { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
    const formData = await device.files.createFormData('file', file);
    const onProgress = (uploadProgress: number): void =>
      void dispatch(sendAttemptChanged({ id, attempt: { status: 'sending', uploadProgress } }));
    const { photoKey } = await dispatch(
      photosApi.endpoints.uploadPhotoFile.initiate(
        { groupId, formData, onProgress },
        { track: false },
      ),
    ).unwrap();
    if (!selectOutgoingPhoto(getState(), id)) return null;

    dispatch(photoKeyChanged({ id, photoKey }));
    // The author sees the photo without downloading it.
    await device.photos
      .addToCache(uri, getCacheKey(photoKey, 'thumbnail'))
      .catch(device.crashReporter.reportError);
    return photoKey;
  };
}
