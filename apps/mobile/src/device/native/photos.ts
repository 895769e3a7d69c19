import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotosAdapter } from '../types';

const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export const photos: PhotosAdapter = {
  // The system picker runs outside the app and needs no permission.
  async pickFromGallery() {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
    if (response.didCancel) {
      return null;
    }
    const { uri, width, height } = response.assets?.[0] ?? {};
    if (!uri || !width || !height) {
      throw new Error(`The photo picker returned no image (errorCode: ${response.errorCode}).`);
    }
    return { uri, width, height };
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
};
