import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { applyLanguage } from '../../i18n/i18n';
import { connectionChanged } from '../../store/realtimeSlice';
import { REGISTRATION_RETRY_DELAY_MS, useNotifications } from './useNotifications';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.useFakeTimers();

function NotificationsHost() {
  useNotifications();
  return null;
}

function setDeviceLocales(...languageTags: string[]) {
  useLocales.mockReturnValue(
    languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
}

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderConnected(registrationStatus = 204) {
  const requests = mockApi({
    'PUT /device': { status: registrationStatus },
    'GET /notifications': { data: [] },
  });
  const { store } = renderWithProviders(<NotificationsHost />);
  act(() => void store.dispatch(connectionChanged(true)));
  await advanceTime();
  const listRegisteredLocales = () =>
    requests.filter(({ url }) => url === '/device').map(({ data }) => JSON.parse(data).locale);
  return { store, listRegisteredLocales };
}

beforeEach(() => setDeviceLocales('en-US'));

test("renames the channels when the app's language changes", () => {
  const { device } = renderWithProviders(<NotificationsHost />);
  const setChannelNames = jest.spyOn(device.notifications, 'setChannelNames');

  act(() => applyLanguage('ja'));

  expect(setChannelNames).toHaveBeenLastCalledWith({
    activity: 'グループのアクティビティ',
    requests: '参加リクエスト',
    messages: 'メッセージ',
    plans: '予定とリマインダー',
  });
});

test("registers again when the device's locales change", async () => {
  const { listRegisteredLocales } = await renderConnected();

  setDeviceLocales('ja-JP', 'en-US');
  screen.rerender(<NotificationsHost />);
  await advanceTime();

  expect(listRegisteredLocales()).toEqual(['en-US', 'ja-JP,en-US']);
});

test('does not register again for a new array of the same locales', async () => {
  const { listRegisteredLocales } = await renderConnected();

  setDeviceLocales('en-US');
  screen.rerender(<NotificationsHost />);
  await advanceTime();

  expect(listRegisteredLocales()).toEqual(['en-US']);
});

test('does not register again after a reconnection', async () => {
  const { store, listRegisteredLocales } = await renderConnected();

  act(() => void store.dispatch(connectionChanged(false)));
  act(() => void store.dispatch(connectionChanged(true)));
  await advanceTime();

  expect(listRegisteredLocales()).toEqual(['en-US']);
});

test('retries a failed registration', async () => {
  const { listRegisteredLocales } = await renderConnected(503);

  await advanceTime(REGISTRATION_RETRY_DELAY_MS);

  expect(listRegisteredLocales()).toEqual(['en-US', 'en-US']);
});

test('stops retrying when the socket disconnects', async () => {
  const { store, listRegisteredLocales } = await renderConnected(503);

  act(() => void store.dispatch(connectionChanged(false)));
  await advanceTime(REGISTRATION_RETRY_DELAY_MS);

  expect(listRegisteredLocales()).toEqual(['en-US']);
});
