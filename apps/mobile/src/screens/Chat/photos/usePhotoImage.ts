import type { ImageProps } from 'expo-image';
import { useState } from 'react';

import { useApiUrl } from '../../../services/api/ApiUrlContext';
import { messagesApi } from '../../../services/api/messagesApi';
import { selectLocalPhotoUri } from '../../../store/chatActivitySlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const { getPhotoAccess } = messagesApi.endpoints;

export interface PhotoImage {
  imageProps: ImageProps;
  isFailed: boolean;
  retry(): void;
}

/** Reads the group's signature without a request. `ChatTab` keeps it current. */
export function usePhotoImage(groupId: string, photoKey: string): PhotoImage {
  const dispatch = useAppDispatch();
  const apiUrl = useApiUrl();
  const localUri = useAppSelector((state) => selectLocalPhotoUri(state, photoKey));
  const { signature, isAccessFailed } = getPhotoAccess.useQueryState(
    { groupId },
    {
      selectFromResult: ({ currentData, isError }) => ({
        signature: currentData?.signature,
        isAccessFailed: isError && !currentData,
      }),
    },
  );
  // A new signature, or another photo in a recycled row, ends the failure.
  const [failedUri, setFailedUri] = useState<string>();
  const uri =
    signature && `${apiUrl}/photos/${photoKey}?signature=${encodeURIComponent(signature)}`;

  return {
    imageProps: {
      source: uri ? { uri, cacheKey: photoKey } : null,
      placeholder: localUri ? { uri: localUri } : null,
      recyclingKey: photoKey,
      cachePolicy: 'memory-disk',
      accessibilityLabel: '',
      onError: () => setFailedUri(uri),
    },
    isFailed: isAccessFailed || (uri !== undefined && uri === failedUri),
    retry: () => {
      setFailedUri(undefined);
      void dispatch(getPhotoAccess.initiate({ groupId }, { subscribe: false, forceRefetch: true }));
    },
  };
}
