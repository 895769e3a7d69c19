import Geolocation from '@react-native-community/geolocation';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { createLocationAdapter } from './location';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

test('a lookup never shows a permission prompt', () => {
  createLocationAdapter();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test('approximate location counts as granted', async () => {
  requestMultiple.mockImplementation(async (permissions) =>
    Object.fromEntries(
      permissions.map((permission) => [
        permission,
        permission === PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION ? 'denied' : 'granted',
      ]),
    ),
  );

  expect(await createLocationAdapter().requestPermission()).toBe('granted');
});

test('returns the coordinate of the current position', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 35.68, longitude: 139.77 } }),
  );

  expect(await createLocationAdapter().getCoordinate()).toEqual({ lat: 35.68, lng: 139.77 });
});

test('rejects with an Error when the lookup times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Timed out' }),
  );

  await expect(createLocationAdapter().getCoordinate()).rejects.toThrow('code 3: Timed out');
});
