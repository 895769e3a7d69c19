import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';

import { photos } from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const PHOTO = { uri: 'file:///cache/photo.heic', width: 3000, height: 4000 };

test('returns the chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, fileSize: 100 }] });

  expect(await photos.pickFromGallery()).toEqual(PHOTO);
});

test('returns null when the user cancels the picker', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photos.pickFromGallery()).toBeNull();
});

test.each([{ errorCode: 'others' }, { assets: [] }, { assets: [{ ...PHOTO, width: 0 }] }])(
  'rejects the picker response %j',
  async (response) => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(photos.pickFromGallery()).rejects.toThrow('returned no image');
  },
);

test('resizes to a JPEG without metadata or enlargement', async () => {
  ImageResizer.createResizedImage.mockResolvedValue(PHOTO);

  await photos.resizePhoto(PHOTO, { maxSidePixels: 1600, jpegQuality: 0.7 });

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    PHOTO.uri,
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});
