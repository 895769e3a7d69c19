import { type ReactElement, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import type { CameraAdapter, PhotoCameraProps } from '../types';
import { createPermissionAdapter } from './permissions';
import { QrScanner } from './QrScanner';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function PhotoCamera({ position, ref, ...viewProps }: PhotoCameraProps): ReactElement {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await output.capturePhoto({}, {});
      try {
        const path = await photo.saveToTemporaryFileAsync();
        // `width` and `height` describe the sensor's pixels, before the EXIF rotation.
        const isRotated = photo.orientation === 'left' || photo.orientation === 'right';
        return {
          uri: `file://${path}`,
          width: isRotated ? photo.height : photo.width,
          height: isRotated ? photo.width : photo.height,
        };
      } finally {
        photo.dispose();
      }
    },
  }));

  return <Camera {...viewProps} device={position} outputs={[output]} />;
}

export const camera: CameraAdapter = {
  ...createPermissionAdapter({
    name: 'camera',
    checkStatus: () => check(CAMERA_PERMISSION),
    requestStatus: () => request(CAMERA_PERMISSION),
  }),
  QrScanner,
  PhotoCamera,
};
