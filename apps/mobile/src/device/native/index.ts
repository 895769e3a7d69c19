import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '../types';
import { appearance } from './appearance';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import { createGlyphsAdapter } from './glyphs';
import { linking } from './linking';
import { createLocationAdapter } from './location';
import { createMapAdapter } from './map';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { photos } from './photos';
import { share } from './share';

export { parseApiUrl } from './apiUrl';
export { defineBackgroundFetch } from './backgroundFetch';

interface NativeDeviceOptions {
  sentryDsn: string | undefined;
  googleMapsApiKey: string | undefined;
}

export function createNativeDevice({ sentryDsn, googleMapsApiKey }: NativeDeviceOptions): Device {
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
    notifications: createNotificationsAdapter(),
    appearance,
    glyphs: createGlyphsAdapter(),
  };
}
