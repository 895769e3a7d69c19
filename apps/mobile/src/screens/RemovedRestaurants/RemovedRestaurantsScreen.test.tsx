import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { RemovedRestaurantsScreen } from './RemovedRestaurantsScreen';

jest.useFakeTimers();

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

test('a row that moves up in place of a restored one ignores touches', async () => {
  const params = { groupId: 'group-1' };
  const restaurants = ['Soba', 'Udon'].map((name) =>
    createRestaurant({ id: name, name, removedAt: '2026-10-04T09:00:00Z' }),
  );
  mockApi({
    'GET /groups/group-1/restaurants': { data: [] },
    'GET /groups/group-1/restaurants/removed': () => ({ data: [...restaurants] }),
    'POST /groups/group-1/restaurants/Soba/restore': () => ({ data: restaurants.shift() }),
  });
  const { store } = renderWithProviders(
    <RemovedRestaurantsScreen navigation={{}} route={{ params }} />,
  );
  await act(
    async () => void store.dispatch(restaurantsApi.endpoints.listRestaurants.initiate(params)),
  );
  await advanceTime();

  fireEvent.press(screen.getByRole('button', { name: 'Restore Soba' }));
  await advanceTime();
  await advanceTime();

  expect(screen.getAllByTestId('move-shield', { includeHiddenElements: true })).toHaveLength(1);
});
