import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { photosApi } from '../api/photosApi';
import { deleteUnusedPhotos } from './addPhotoListeners';

const { getPhotoAccess } = photosApi.endpoints;
/** A signature is valid for 6 hours. `usePhotoImage` renews one that expired in the background. */
const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 15_000;

/** Keeps the signature of photo URLs current, and deletes the files of an earlier launch. */
export function usePhotoServices(): void {
  const dispatch = useAppDispatch();
  const { hasFailed } = getPhotoAccess.useQueryState(undefined, {
    selectFromResult: ({ isError }) => ({ hasFailed: isError }),
  });
  getPhotoAccess.useQuerySubscription(undefined, {
    pollingInterval: hasFailed ? RETRY_INTERVAL_MS : RENEWAL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: hasFailed,
    refetchOnReconnect: hasFailed,
  });
  useEffect(() => dispatch(deleteUnusedPhotos()), [dispatch]);
}
