import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { photos } from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { getCachePathAsync: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const PHOTO = { uri: 'file:///cache/photo.heic', width: 3000, height: 4000 };
const PHOTO_URL = 'https://api.test/photos/1';
const IS_IOS = Platform.OS === 'ios';

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the chosen photos in order', async () => {
  const chosen = [PHOTO, { ...PHOTO, uri: 'file:///cache/second.jpg' }];
  launchImageLibrary.mockResolvedValue({
    assets: chosen.map((item) => ({ ...item, fileSize: 9 })),
  });

  expect(await photos.pickFromGallery(10)).toEqual(chosen);
});

test('limits the selection', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });

  await photos.pickFromGallery(4);

  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 4 });
});

test('returns no photo when the user cancels the picker', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photos.pickFromGallery(10)).toEqual([]);
});

test.each([{ errorCode: 'others' }, { assets: [] }])(
  'rejects the picker response %j',
  async (response) => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(photos.pickFromGallery(10)).rejects.toThrow('returned no image');
  },
);

test('finds a resized photo after an update has moved the app', () => {
  const file = createFile(Paths.cache, 'A1.JPEG');

  expect(photos.resolveUri('file:///Application/OLD/Library/Caches/A1.JPEG')).toBe(file.uri);
});

test('deleting a photo twice is no error', () => {
  const file = createFile(Paths.cache, 'B2.JPEG');

  photos.deleteLocalPhoto(file.uri);
  photos.deleteLocalPhoto(file.uri);

  expect(file.exists).toBe(false);
});

test('deletes the leftovers of the picker, the camera and the resizer', () => {
  const temporary = new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp');
  temporary.create({ intermediates: true, idempotent: true });
  const originals = IS_IOS
    ? ['C3.heic', 'D4.jpeg'].map((name) => createFile(temporary, name))
    : ['rn_image_picker_lib_temp_1.png', 'VisionCamera_1.jpg'].map((name) =>
        createFile(Paths.cache, name),
      );
  const files = [...originals, createFile(Paths.cache, 'E5.JPEG')];

  photos.deleteLocalPhotosExcept([]);

  expect(files.filter((file) => file.exists)).toEqual([]);
});

test.each(['unsent.JPEG', 'database.db'])('the deletion of leftovers keeps %s', (name) => {
  const file = createFile(Paths.cache, name);

  photos.deleteLocalPhotosExcept(['file:///old/unsent.JPEG']);

  expect(file.exists).toBe(true);
});

test('removes a photo from the disk cache and the memory cache', async () => {
  const file = createFile(Paths.cache, 'images', 'entry');
  const paths = { cached: file.uri.replace('file://', '') };
  Image.getCachePathAsync.mockImplementation(async (key) => paths[key] ?? null);

  await photos.removeFromCache(['absent', 'cached']);

  expect([file.exists, Image.clearMemoryCache.mock.calls.length]).toEqual([false, 1]);
});

test('saves the downloaded file to the library', async () => {
  let savedText;
  Asset.create.mockImplementationOnce(async (uri) => (savedText = await new File(uri).text()));

  await photos.saveToLibrary(PHOTO_URL);

  expect(savedText).toBe(`mock:${PHOTO_URL}`);
});

test('a failed save leaves no file', async () => {
  Asset.create.mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(photos.saveToLibrary(PHOTO_URL)).rejects.toThrow('disk');

  expect(new File(Asset.create.mock.lastCall[0]).exists).toBe(false);
});

test('only iOS asks for a permission, and only to add', async () => {
  await photos.saveToLibrary(PHOTO_URL);

  expect(requestPermissionsAsync.mock.calls).toEqual(IS_IOS ? [[true]] : []);
});

test('a refused permission prevents saving on iOS only', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.saveToLibrary(PHOTO_URL)).toBe(!IS_IOS);
});

test('shares the file, and never the signed URL', async () => {
  await photos.sharePhoto(PHOTO_URL);

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe(`mock:${PHOTO_URL}`);
});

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
