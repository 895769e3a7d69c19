import type { ImageProps } from 'expo-image';
import { useState } from 'react';

import { useApiUrl } from '../../services/api/ApiUrlContext';
import type { CoverResponse, PhotoSize } from '../../services/api/generatedApi';
import { photosApi } from '../../services/api/photosApi';
import { buildPhotoUrl, getCacheKey } from '../../services/photos/photoUrls';
import { selectIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const { getPhotoAccess } = photosApi.endpoints;
const selectPhotoAccess = getPhotoAccess.select();
const FADE_DURATION_MS = 150;
/** A failed download renews a signature that is older than this. */
const MAX_SIGNATURE_AGE_SECONDS = 60;

/** What every photo in a response has. */
export type RemotePhoto = Pick<CoverResponse, 'photoKey' | 'blurhash'>;

export interface PhotoImage {
  /** Undefined until the signature has loaded. */
  url: string | undefined;
  imageProps: ImageProps;
  isFailed: boolean;
  retry(): void;
}

/** Reads the signature without a request. `usePhotoServices` keeps it current. */
export function usePhotoImage({ photoKey, blurhash }: RemotePhoto, size: PhotoSize): PhotoImage {
  const dispatch = useAppDispatch();
  const apiUrl = useApiUrl();
  const isOnline = useAppSelector(selectIsOnline);
  const signature = useAppSelector((state) => selectPhotoAccess(state).data?.signature);
  const isAccessFailed = useAppSelector((state) => !signature && selectPhotoAccess(state).isError);
  const url = signature && buildPhotoUrl(apiUrl, photoKey, size, signature);
  // A new signature, a reconnection, or another photo in a recycled row ends the failure.
  const attemptId = `${url} ${isOnline}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string>();
  const isFailed = isAccessFailed || attemptId === failedAttemptId;

  function renewSignature(forceRefetch: boolean | number): void {
    void dispatch(getPhotoAccess.initiate(undefined, { subscribe: false, forceRefetch }));
  }

  return {
    url,
    imageProps: {
      source: url && !isFailed ? { uri: url, cacheKey: getCacheKey(photoKey, size) } : null,
      placeholder: blurhash ? { blurhash } : null,
      placeholderContentFit: 'cover',
      recyclingKey: photoKey,
      cachePolicy: 'memory-disk',
      transition: FADE_DURATION_MS,
      accessibilityLabel: '',
      onError: () => {
        setFailedAttemptId(attemptId);
        renewSignature(MAX_SIGNATURE_AGE_SECONDS);
      },
    },
    isFailed,
    retry: () => {
      setFailedAttemptId(undefined);
      renewSignature(true);
    },
  };
}
