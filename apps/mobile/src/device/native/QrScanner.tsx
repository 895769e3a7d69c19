import { decodeQR } from 'qr/decode.js';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Camera, type CameraRef } from 'react-native-vision-camera';

import type { QrScannerProps } from '../types';

const SCAN_DELAY_MS = 150;
/** An invite's code that fills a quarter of this width has over 3 pixels per module. */
const SCAN_WIDTH_PIXELS = 480;

/** Rejects while the viewfinder has no frame, and if the frame has no readable code. */
async function scanViewfinder(camera: CameraRef): Promise<string> {
  const snapshot = await camera.takeSnapshot();
  const scanHeight = Math.round((snapshot.height * SCAN_WIDTH_PIXELS) / snapshot.width);
  const image = await snapshot.resizeAsync(SCAN_WIDTH_PIXELS, scanHeight);
  snapshot.dispose();
  const { buffer, width, height } = await image.toRawPixelDataAsync();
  image.dispose();
  return decodeQR({ width, height, data: new Uint8Array(buffer) });
}

/**
 * Android decodes snapshots of the viewfinder in JavaScript, because its usual scanner, ML Kit,
 * sends usage metrics to Google. iOS loads `QrScanner.ios.tsx`.
 */
export function QrScanner({ onScan, ...viewProps }: QrScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const reportText = useEffectEvent(onScan);

  useEffect(() => {
    if (!viewProps.isActive) return;
    let isScanning = true;
    let timer = setTimeout(scanFrame, SCAN_DELAY_MS);

    async function scanFrame(): Promise<void> {
      const camera = cameraRef.current;
      const text = camera && (await scanViewfinder(camera).catch(() => null));
      if (!isScanning) return;
      if (text) reportText(text);
      timer = setTimeout(scanFrame, SCAN_DELAY_MS);
    }

    return () => {
      isScanning = false;
      clearTimeout(timer);
    };
  }, [viewProps.isActive]);

  return <Camera {...viewProps} ref={cameraRef} device="back" />;
}
