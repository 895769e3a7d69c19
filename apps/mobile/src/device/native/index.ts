import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '../types';
import { appearance } from './appearance';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import { createForegroundServiceAdapter } from './foregroundService';
import { createGlyphsAdapter } from './glyphs';
import { linking } from './linking';
import { createLocationAdapter } from './location';
import { createMapAdapter } from './map';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { photos } from './photos';
import { reminders } from './reminders';
import { share } from './share';

export { parseApiUrl } from './apiUrl';

interface NativeDeviceOptions {
  sentryDsn: string | undefined;
  googleMapsApiKey: string | undefined;
  /** Runs periodically in the background, once `setBackgroundFetchEnabled` has enabled it. */
  backgroundTask(): Promise<void>;
}

export function createNativeDevice({
  sentryDsn,
  googleMapsApiKey,
  backgroundTask,
}: NativeDeviceOptions): Device {
  return {
    // First, so that a failure in another adapter is reported.
    crashReporter: createCrashReporter(sentryDsn),
    storage: AsyncStorage,
    network: createNetworkAdapter(),
    linking,
    location: createLocationAdapter(),
    camera,
    photos,
    map: createMapAdapter(googleMapsApiKey),
    share,
    files,
    notifications: createNotificationsAdapter(backgroundTask),
    reminders,
    foregroundService: createForegroundServiceAdapter(),
    appearance,
    glyphs: createGlyphsAdapter(),
  };
}
