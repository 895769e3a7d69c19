import { act, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../../dev/testing/createRestaurant';
import { MockGroupApi } from '../../../../dev/testing/mockGroupApi';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { GroupLoader } from '../../../components/group/GroupLoader';
import * as rowModule from '../../../components/restaurant/RestaurantRow';
import { groupsApi } from '../../../services/api/groupsApi';
import { syncGroup } from '../../../services/feed/syncGroup';
import { applyServerEvent } from '../../../services/realtime/applyServerEvent';
import * as filterModule from '../../../utils/filters/matching';
import { RestaurantsTab } from './RestaurantsTab';

jest.useFakeTimers();

const RESTAURANT_COUNT = 500;
/** The mocked list shows 9 rows. The rest is FlashList's draw distance and recycling pool. */
const MAX_MOUNTED_ROW_COUNT = 40;

const renderRow = jest.spyOn(rowModule, 'RestaurantRow');
const filterRestaurants = jest.spyOn(filterModule, 'filterRestaurants');
const getRenderedIds = () => renderRow.mock.calls.map(([{ restaurant }]) => restaurant.id);
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(1000));
const createCover = (photoKey) => ({ photoKey, blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj' });

async function renderLongList() {
  const server = new MockGroupApi();
  server.restaurants = Array.from({ length: RESTAURANT_COUNT }, (_, index) =>
    createRestaurant({
      id: `restaurant-${index}`,
      name: `Place ${index}`,
      createdAt: new Date((RESTAURANT_COUNT - index) * 1000).toISOString(),
      cover: createCover(`photo-${index}`),
    }),
  );
  const { store } = renderWithProviders(
    <GroupLoader groupId="group-1">{(group) => <RestaurantsTab group={group} />}</GroupLoader>,
  );
  act(() => void store.dispatch(groupsApi.endpoints.listGroups.initiate()));
  await flushUpdates();
  await flushUpdates();
  expect(screen.getByText('Place 0')).toBeOnTheScreen();
  renderRow.mockClear();
  filterRestaurants.mockClear();

  async function changeCover(id) {
    server.saveRestaurant(id, { cover: createCover('new-photo') });
    act(() => void store.dispatch(syncGroup('group-1')));
    await flushUpdates();
  }
  async function receiveMessage() {
    act(() => store.dispatch(applyServerEvent(server.postMessages())));
    await flushUpdates();
  }
  return { changeCover, receiveMessage };
}

describe('with 500 places with covers', () => {
  test('only the rows near the viewport are mounted', async () => {
    await renderLongList();

    expect(screen.UNSAFE_getAllByType(renderRow).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('a new cover renders only its own row', async () => {
    const { changeCover } = await renderLongList();

    await changeCover('restaurant-2');

    expect(getRenderedIds()).toEqual(['restaurant-2']);
  });

  test('a change outside the viewport renders no row', async () => {
    const { changeCover } = await renderLongList();

    await changeCover('restaurant-400');

    expect(getRenderedIds()).toEqual([]);
  });

  test('a chat message renders no row', async () => {
    const { receiveMessage } = await renderLongList();

    await receiveMessage();

    expect(getRenderedIds()).toEqual([]);
  });

  test('a chat message does not filter the list again', async () => {
    const { receiveMessage } = await renderLongList();

    await receiveMessage();

    expect(filterRestaurants).not.toHaveBeenCalled();
  });
});
