import type { ReactElement } from 'react';
import {
  Camera,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '../types';

// A new array on each render would reconfigure the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation, which reports its errors through the camera session. */
export function QrScanner({ onScan, ...viewProps }: QrScannerProps): ReactElement {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.filter(isScannedCode).find((code) => code.value)?.value;
      if (text) onScan(text);
    },
  });
  return <Camera {...viewProps} device="back" outputs={[output]} />;
}
