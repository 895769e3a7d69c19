import { act, waitFor } from '@testing-library/react-native';

import { createCity } from '../../../dev/testing/createCity';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { selectCurrentCity } from '../../store/citySlice';
import { accountApi, useGetAccountQuery } from '../api/accountApi';
import { useAutomaticCity } from './useAutomaticCity';

jest.useFakeTimers();

const TOKYO = createCity('Tokyo');

function AutomaticCity() {
  useGetAccountQuery();
  useAutomaticCity();
  return null;
}

test("the device's coordinate is sent but not kept in the store", async () => {
  const requests = mockApi({
    'GET /account': { data: createTestUser() },
    'POST /cities/nearest': { data: TOKYO },
  });
  const { store } = renderWithProviders(<AutomaticCity />, {
    deviceState: { coordinate: { lat: 35.12345, lng: 139.54321 } },
  });
  await waitFor(() => expect(selectCurrentCity(store.getState())).toEqual(TOKYO));

  expect(requests.at(-1)?.data).toContain('35.12345');
  expect(JSON.stringify(store.getState())).not.toMatch(/35\.12345|139\.54321/);
});

test('a lookup that failed is repeated on reconnection', async () => {
  mockApi({ 'GET /account': { data: createTestUser() } });
  const { store, controls } = renderWithProviders(<AutomaticCity />);
  await waitFor(() => expect(store.getState().city.lookupFailure).toBe('failed'));

  mockApi({ 'POST /cities/nearest': { data: TOKYO } });
  act(() => controls.setState({ isOnline: false }));
  act(() => controls.setState({ isOnline: true }));
  await waitFor(() => expect(selectCurrentCity(store.getState())).toEqual(TOKYO));
});

test('a coordinate that arrives after the setting is turned off is not sent', async () => {
  const requests = mockApi({
    'GET /account': { data: createTestUser() },
    'PATCH /account': { data: createTestUser({ autoCity: false }) },
    'POST /cities/nearest': { data: TOKYO },
  });
  const { store, device } = renderWithProviders(<AutomaticCity />);
  let resolveCoordinate;
  device.location.getCoordinate = () => new Promise((resolve) => (resolveCoordinate = resolve));
  await waitFor(() => expect(resolveCoordinate).toBeDefined());

  const updateAccountRequest = { autoCity: false };
  await act(() =>
    store.dispatch(accountApi.endpoints.updateAccount.initiate({ updateAccountRequest })),
  );
  resolveCoordinate({ lat: 35, lng: 139 });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(requests.map(({ url }) => url)).not.toContain('/cities/nearest');
});
