import type { LocalPhoto, PhotosAdapter } from '../../src/device/types';
import type { FakeDeviceStore } from './fakeDeviceStore';

type CallLogKey = 'evictedCacheKeys' | 'savedPhotoUrls' | 'sharedPhotoUrls';

export function createFakePhotos(
  store: FakeDeviceStore,
  getPhoto: () => LocalPhoto,
  resizePhoto: PhotosAdapter['resizePhoto'],
): PhotosAdapter {
  function recordCall(key: CallLogKey, ...values: string[]): void {
    store.setState({ [key]: [...store.getState()[key], ...values] });
  }

  return {
    pickFromGallery: async () => {
      const { isGalleryCancelled, chosenPhotoCount } = store.getState();
      return Array.from({ length: isGalleryCancelled ? 0 : chosenPhotoCount }, getPhoto);
    },
    resizePhoto,
    // The fake's files are data URIs.
    resolveUri: (storedUri) => storedUri,
    deleteLocalPhoto: () => undefined,
    deleteLocalPhotosExcept: () => undefined,
    addToCache: async () => undefined,
    removeFromCache: async (cacheKeys) => recordCall('evictedCacheKeys', ...cacheKeys),
    canSaveToLibrary: true,
    saveToLibrary: async (url) => {
      const isGranted = store.getState().permissionPromptResult === 'granted';
      if (isGranted) recordCall('savedPhotoUrls', url);
      return isGranted;
    },
    sharePhoto: async (url) => recordCall('sharedPhotoUrls', url),
  };
}
