import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import { useObjectOutput, usePhotoOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { camera } from './camera';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
  Camera: () => null,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

/** Reports `texts` as the codes in one frame, through the scanner that the platform links. */
function scanCodes(texts) {
  if (Platform.OS === 'ios') {
    useObjectOutput.mock.lastCall[0].onObjectsScanned(texts.map((value) => ({ value })));
  } else {
    const barcodes = texts.map((rawValue) => ({ rawValue }));
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);
  }
}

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

test('the scanner reports only codes that contain text', () => {
  const onScan = jest.fn();
  render(<camera.QrScanner isActive onScan={onScan} onError={jest.fn()} />);

  scanCodes([]);
  scanCodes([undefined, 'forkroll://join/ABCD2345']);

  expect(onScan.mock.calls).toEqual([['forkroll://join/ABCD2345']]);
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
