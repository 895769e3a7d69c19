import { act, screen, waitFor } from '@testing-library/react-native';

import { createSocketFactory } from '../../../dev/testing/FakeSocket';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { instantNotificationsToggled } from '../../store/instantNotificationsSlice';
import { signedOut } from '../../store/sessionSlice';
import { SESSION_EXPIRED_CLOSE_CODE } from '../realtime/SocketClient';
import { useInstantNotifications } from './useInstantNotifications';

const NOTIFICATION = {
  id: 'notification-1',
  groupId: 'group-1',
  channel: 'messages',
  target: 'chat',
  title: 'Ramen Club',
  body: 'Dinner at 7',
};

function Service() {
  useInstantNotifications();
  return null;
}

function launchWithSetting() {
  const app = renderWithProviders(<Service />);
  const { sockets, createSocket } = createSocketFactory();
  app.device.network.createSocket = createSocket;
  act(() => void app.store.dispatch(instantNotificationsToggled(true)));
  return { ...app, sockets };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockApi();
});

test('the service is off by default', () => {
  const { controls } = renderWithProviders(<Service />);

  expect(controls.getState().isForegroundServiceRunning).toBe(false);
});

test('the setting starts the service', () => {
  expect(launchWithSetting().controls.getState().isForegroundServiceRunning).toBe(true);
});

test.each([instantNotificationsToggled(false), signedOut('expired')])(
  '$type stops the service',
  (action) => {
    const { store, controls } = launchWithSetting();

    act(() => void store.dispatch(action));

    expect(controls.getState().isForegroundServiceRunning).toBe(false);
  },
);

test('a closed app displays a notification from its socket', async () => {
  const { controls, sockets } = launchWithSetting();

  screen.unmount();
  sockets[0].emitEvent({ type: 'notification:new', notification: NOTIFICATION });

  await waitFor(() =>
    expect(controls.getState().notifications).toMatchObject([{ body: 'Dinner at 7' }]),
  );
});

test('reopening the app closes the socket of the closed app', () => {
  const { sockets } = launchWithSetting();
  screen.unmount();

  renderWithProviders(<Service />);

  expect(sockets[0].isClosed).toBe(true);
});

test('an expired session stops the service of a closed app', () => {
  const { controls, sockets } = launchWithSetting();
  screen.unmount();

  sockets[0].emitClose(SESSION_EXPIRED_CLOSE_CODE);

  expect(controls.getState().isForegroundServiceRunning).toBe(false);
});
