import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type {
  CameraAdapter,
  CameraViewProps,
  LocalPhoto,
  PhotoCameraProps,
  QrScannerProps,
} from '../../src/device/types';
import { createFakePermission } from './createFakePermission';
import { useFakeDeviceState, type FakeDeviceStore } from './fakeDeviceStore';

const SCAN_INTERVAL_MS = 250;
const QR_CODE_SIZE = 140;

export function createFakeCamera(
  store: FakeDeviceStore,
  getPhoto: () => LocalPhoto,
): CameraAdapter {
  /** Returns whether the camera delivers frames, and reports an unavailable camera. */
  function useCameraSession({ isActive, onError }: CameraViewProps): boolean {
    const { isCameraAvailable } = useFakeDeviceState(store);
    const reportError = useEffectEvent(onError);
    useEffect(() => {
      if (isActive && !isCameraAvailable) reportError(new Error('isCameraAvailable is false.'));
    }, [isActive, isCameraAvailable]);
    return isActive && isCameraAvailable;
  }

  function QrScanner(props: QrScannerProps): ReactElement {
    const isRunning = useCameraSession(props);
    const { qrText } = useFakeDeviceState(store);
    const reportScan = useEffectEvent(props.onScan);
    useEffect(() => {
      if (!isRunning || !qrText) return;
      const timer = setInterval(() => reportScan(qrText), SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isRunning, qrText]);
    return (
      <View testID="fake-qr-scanner" style={[styles.viewfinder, props.style]}>
        {qrText ? <QRCode value={qrText} size={QR_CODE_SIZE} quietZone={8} /> : null}
      </View>
    );
  }

  function PhotoCamera({ ref, ...props }: PhotoCameraProps): ReactElement {
    const isRunning = useCameraSession(props);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => {
        if (!isRunning) throw new Error('capturePhoto requires an active camera.');
        return getPhoto();
      },
    }));
    return (
      <View testID="fake-photo-camera" aria-hidden style={[styles.viewfinder, props.style]}>
        {isRunning && (
          <Image
            source={{ uri: getPhoto().uri }}
            style={[StyleSheet.absoluteFill, props.position === 'front' && styles.mirrored]}
          />
        )}
      </View>
    );
  }

  return { ...createFakePermission(store, 'cameraPermission'), QrScanner, PhotoCamera };
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#2A2D34' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
