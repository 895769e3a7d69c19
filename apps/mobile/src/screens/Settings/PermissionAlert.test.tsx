import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SYSTEM_SETTINGS_URL } from '../../../dev/fakes/fakeDeviceState';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { useDevice } from '../../device/DeviceContext';
import { PermissionAlert } from './PermissionAlert';

function LocationAlert() {
  return <PermissionAlert adapter={useDevice().location} message="Location is off" />;
}

test('a denied permission is requested again', async () => {
  const { controls } = renderWithProviders(<LocationAlert />, {
    deviceState: { locationPermission: 'denied' },
  });

  const button = await screen.findByRole('button', { name: 'Allow' });

  await act(async () => fireEvent.press(button));

  expect(controls.getState()).toMatchObject({ locationPermission: 'granted', openedUrls: [] });
});

test('a blocked permission opens the settings', async () => {
  const { controls } = renderWithProviders(<LocationAlert />, {
    deviceState: { locationPermission: 'blocked' },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(controls.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]));
});
