import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import { usePhotoOutput } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({ Camera: () => null, usePhotoOutput: jest.fn() }));

function createPhoto(overrides) {
  return {
    width: 4000,
    height: 3000,
    orientation: 'up',
    saveToTemporaryFileAsync: async () => '/cache/photo.jpg',
    dispose: jest.fn(),
    ...overrides,
  };
}

function capturePhoto(photo) {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  render(<camera.PhotoCamera ref={ref} position="back" isActive onError={jest.fn()} />);
  return ref.current.capturePhoto();
}

test("requests the platform's camera permission", async () => {
  await camera.requestPermission();

  expect(request).toHaveBeenCalledWith(PERMISSIONS[Platform.OS.toUpperCase()].CAMERA);
});

test('a captured photo has a file URI', async () => {
  expect(await capturePhoto(createPhoto())).toEqual({
    uri: 'file:///cache/photo.jpg',
    width: 4000,
    height: 3000,
  });
});

test.each(['left', 'right'])('a photo rotated %s reports its upright size', async (orientation) => {
  expect(await capturePhoto(createPhoto({ orientation }))).toMatchObject({
    width: 3000,
    height: 4000,
  });
});

test('releases the native photo when saving fails', async () => {
  const photo = createPhoto({
    saveToTemporaryFileAsync: () => Promise.reject(new Error('Disk full')),
  });

  await expect(capturePhoto(photo)).rejects.toThrow('Disk full');
  expect(photo.dispose).toHaveBeenCalledTimes(1);
});
