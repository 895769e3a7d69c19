import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScanHandlers } from '../types';

// A new array on each render would reconfigure the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Scans with ML Kit on Android. iOS does not link this package and loads `useQrOutput.ios.ts`. */
export function useQrOutput({ onScan, onError }: QrScanHandlers): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.find((barcode) => barcode.rawValue)?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    onError,
  });
}
