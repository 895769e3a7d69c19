import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { photosApi } from '../api/photosApi';
import { deleteUnusedPhotos } from './addPhotoListeners';

/** A signature is valid for 6 hours. `usePhotoImage` renews one that expired in the background. */
const ACCESS_OPTIONS = {
  pollingInterval: 60 * 60 * 1000,
  skipPollingIfUnfocused: true,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

/** Keeps the signature of photo URLs current, and deletes the files of an earlier launch. */
export function usePhotoServices(): void {
  const dispatch = useAppDispatch();
  photosApi.endpoints.getPhotoAccess.useQuerySubscription(undefined, ACCESS_OPTIONS);
  useEffect(() => dispatch(deleteUnusedPhotos()), [dispatch]);
}
