import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import type { LocationAdapter } from '../types';
import { createPermissionAdapter } from './permissions';

const LOOKUP_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;

export function createLocationAdapter(): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  // Android's prompt offers precise or approximate location, and approximate is sufficient.
  const [requiredPermission, ...optionalPermissions] =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];

  return {
    ...createPermissionAdapter({
      name: 'location',
      checkStatus: () => check(requiredPermission),
      requestStatus: async () =>
        (await requestMultiple([requiredPermission, ...optionalPermissions]))[requiredPermission],
    }),

    getCoordinate: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          ({ code, message }) =>
            reject(new Error(`Location lookup failed with code ${code}: ${message}`)),
          {
            enableHighAccuracy: false,
            timeout: LOOKUP_TIMEOUT_MS,
            maximumAge: MAX_POSITION_AGE_MS,
          },
        );
      }),
  };
}
