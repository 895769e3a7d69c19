import { selectIsSending, sendAttemptChanged, sendStarted } from '../../store/chatActivitySlice';
import {
  galleryUploadsAdded,
  outgoingPhotoRemoved,
  photoKeyChanged,
  type GalleryTarget,
  type GalleryUpload,
  type OutgoingPhoto,
} from '../../store/outboxSlice';
import type { AppThunk } from '../../store/types';
import { toApiError, type ApiError } from '../api/apiError';
import { photosApi } from '../api/photosApi';
import { waitForSync } from '../feed/syncGroup';
import { uploadPhoto } from './uploadPhoto';

export interface UploadFailure {
  upload: GalleryUpload;
  error: ApiError;
}

export function addGalleryPhotos(
  target: GalleryTarget,
  photos: OutgoingPhoto[],
  caption: string,
): AppThunk<Promise<UploadFailure[]>> {
  return (dispatch) => {
    const uploads = photos.map((photo) => ({ ...target, photo, caption }));
    dispatch(galleryUploadsAdded(uploads));
    return dispatch(attemptUploads(uploads));
  };
}

/** Makes one attempt for each upload in turn. One that fails stays in the outbox. */
export function attemptUploads(uploads: GalleryUpload[]): AppThunk<Promise<UploadFailure[]>> {
  return async (dispatch, getState) => {
    const idleUploads = uploads.filter(({ photo }) => !selectIsSending(getState(), photo.id));
    dispatch(sendStarted(idleUploads.map(({ photo }) => photo.id)));
    const failures: UploadFailure[] = [];
    for (const upload of idleUploads) {
      const { id } = upload.photo;
      try {
        await dispatch(sendUpload(upload));
        dispatch(outgoingPhotoRemoved(id));
      } catch (thrown) {
        const error = toApiError(thrown);
        // The server deletes an unused upload after a day, so the next attempt uploads again.
        if (error.code === 'photo_not_found') dispatch(photoKeyChanged({ id, photoKey: null }));
        dispatch(sendAttemptChanged({ id, attempt: { status: 'failed', error } }));
        failures.push({ upload, error });
      }
    }
    return failures;
  };
}

function sendUpload(upload: GalleryUpload): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { groupId, restaurantId, visitedOn, caption, photo } = upload;
    const photoKey = await dispatch(uploadPhoto(groupId, photo.id));
    if (photoKey === null) return;
    const target = { groupId, restaurantId };
    const addPhotosRequest = { photoKeys: [photoKey], caption, visitedOn };
    await dispatch(
      photosApi.endpoints.addPhotos.initiate({ ...target, addPhotosRequest }, { track: false }),
    ).unwrap();
    // The upload's tile stays until the gallery has the photo.
    await dispatch(waitForSync(groupId));
    await dispatch(photosApi.util.getRunningQueryThunk('listPhotos', target));
  };
}
