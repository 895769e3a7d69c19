import ImageResizer from '@bam.tech/react-native-image-resizer';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import type { PhotosAdapter } from '../types';
import { deleteFile, deleteLocalPhotosExcept, resolveUri } from './photoFiles';

const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;
const IS_WRITE_ONLY = true;
/** From Android 11, the library inserts through MediaStore, which needs no permission. */
const MIN_SAVING_API_LEVEL = 30;

function downloadPhoto(url: string): Promise<File> {
  return File.downloadFileAsync(url, new File(Paths.cache, `Forkroll-${createUuid()}.jpg`));
}

export const photos: PhotosAdapter = {
  // The system picker runs outside the app and needs no permission.
  async pickFromGallery(maxCount) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
    if (response.didCancel) {
      return [];
    }
    if (!response.assets?.length) {
      throw new Error(`The photo picker returned no image (errorCode: ${response.errorCode}).`);
    }
    // An unreadable asset fails in `resizePhoto`, without the others.
    return response.assets.map(({ uri = '', width = 0, height = 0 }) => ({ uri, width, height }));
  },

  // The resizer applies the EXIF orientation to the pixels and drops all metadata, including GPS.
  async resizePhoto(photo, { maxSidePixels, jpegQuality }) {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      photo.uri,
      maxSidePixels,
      maxSidePixels,
      'JPEG',
      Math.round(jpegQuality * 100),
      ROTATION_DEGREES,
      null,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },

  resolveUri,
  deleteLocalPhoto: deleteFile,
  deleteLocalPhotosExcept,

  addToCache: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),

  // expo-image removes no single entry. Glide and SDWebImage treat a missing file as a miss.
  async removeFromCache(cacheKeys) {
    for (const cacheKey of cacheKeys) {
      const path = await Image.getCachePathAsync(cacheKey);
      if (path) deleteFile(`file://${path}`);
    }
    await Image.clearMemoryCache();
  },

  canSaveToLibrary: Platform.OS !== 'android' || Platform.Version >= MIN_SAVING_API_LEVEL,

  async saveToLibrary(url) {
    if (Platform.OS === 'ios' && !(await requestPermissionsAsync(IS_WRITE_ONLY)).granted) {
      return false;
    }
    const file = await downloadPhoto(url);
    try {
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
    return true;
  },

  // The receiving app can read the file after the sheet has closed, so the next launch deletes it.
  async sharePhoto(url) {
    await shareAsync((await downloadPhoto(url)).uri, { mimeType: 'image/jpeg' });
  },
};
