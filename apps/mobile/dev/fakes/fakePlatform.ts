import type {
  FilesAdapter,
  LocalPhoto,
  NetworkAdapter,
  PhotosAdapter,
  StorageAdapter,
} from '../../src/device/types';

/** The operations whose implementation differs between the browser and Jest. */
export interface FakePlatform
  extends Pick<PhotosAdapter, 'resizePhoto'>, Pick<FilesAdapter, 'createFormData'> {
  storage: StorageAdapter;
  createSocket: NetworkAdapter['createSocket'];
  getSamplePhoto(): LocalPhoto;
}

/** Returns the size of `photo` reduced to fit `maxSidePixels`. A smaller photo keeps its size. */
export function getResizedDimensions(
  photo: LocalPhoto,
  maxSidePixels: number,
): Omit<LocalPhoto, 'uri'> {
  const scale = Math.min(1, maxSidePixels / Math.max(photo.width, photo.height));
  return { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
}

/** Returns a platform that needs neither a DOM nor a network. */
export function createMemoryPlatform(): FakePlatform {
  const items = new Map<string, string>();
  return {
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
      getAllKeys: async () => [...items.keys()],
    },
    createSocket: createPendingSocket,
    getSamplePhoto: () => ({ uri: 'file:///sample.jpg', width: 2400, height: 1800 }),
    resizePhoto: async (photo, { maxSidePixels }) => ({
      uri: photo.uri,
      ...getResizedDimensions(photo, maxSidePixels),
    }),
    createFormData: async (fieldName, file) => {
      const formData = new FormData();
      formData.append(fieldName, file.uri);
      return formData;
    },
  };
}

/** Returns a socket whose handshake never completes. */
function createPendingSocket(): WebSocket {
  const ignoreCall = (): void => undefined;
  const socket: Partial<WebSocket> = {
    readyState: 0,
    addEventListener: ignoreCall,
    removeEventListener: ignoreCall,
    send: ignoreCall,
    close: ignoreCall,
  };
  return socket as WebSocket;
}
