import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestPlan } from '../../../dev/testing/createTestPlan';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { groupsApi } from '../../services/api/groupsApi';
import { filterChanged, userCoordinateChanged } from '../../store/restaurantFilterSlice';
import { NEARBY_RADIUS } from '../../utils/filters/criteria';
import { CreatePollScreen } from './CreatePollScreen';

jest.useFakeTimers();

const SHIBUYA = { lat: 35.658, lng: 139.7016 };
const UENO = { lat: 35.7138, lng: 139.777 };
const RESTAURANTS = [
  createRestaurant({ id: 'pizza', name: 'Forno', tags: ['pizza'], ...SHIBUYA }),
  createRestaurant({ id: 'ramen', name: 'Koharu', tags: ['ramen'], ...UENO }),
  createRestaurant({ id: 'sushi', name: 'Shiosai', tags: ['sushi'], ...UENO }),
];

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(300));
const listOptionNames = () =>
  RESTAURANTS.map(({ name }) => name).filter((name) => screen.queryByLabelText(`Remove ${name}`));

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function renderScreen(params = {}, restaurants = RESTAURANTS) {
  const groups = [createTestGroup({ plans: [createTestPlan()] })];
  const requests = mockApi({
    'GET /groups': { data: { groups, pendingGroups: [] } },
    'GET /groups/group-1/restaurants': { data: restaurants },
    'POST /groups/group-1/polls': { status: 409, data: { code: 'poll_already_started' } },
  });
  const navigation = { goBack: jest.fn(), popTo: jest.fn() };
  const route = { params: { groupId: 'group-1', ...params } };
  const testStore = renderWithProviders(<CreatePollScreen navigation={navigation} route={route} />);
  act(() => void testStore.store.dispatch(groupsApi.endpoints.listGroups.initiate()));
  await advanceTime();
  await advanceTime();
  const updateFilter = (changes) =>
    act(() => void testStore.store.dispatch(filterChanged({ groupId: 'group-1', changes })));
  return { ...testStore, requests, navigation, updateFilter };
}

test('a random poll opens with its options drawn', async () => {
  await renderScreen({ isRandom: true });

  expect(listOptionNames()).toHaveLength(3);
});

test('a draw obeys a filter with one match', async () => {
  const { updateFilter } = await renderScreen();
  updateFilter({ tags: ['ramen'] });

  await pressButton('Draw at random');

  expect(listOptionNames()).toEqual(['Koharu']);
});

test('a draw with "Near me" uses the current position', async () => {
  const { store, controls, updateFilter } = await renderScreen();
  act(() => void store.dispatch(userCoordinateChanged(SHIBUYA)));
  updateFilter({ radius: NEARBY_RADIUS });
  controls.setState({ coordinate: UENO });

  await pressButton('Draw at random');

  expect(listOptionNames()).toEqual(['Koharu', 'Shiosai']);
});

describe("a draw for a plan's Friday dinner", () => {
  const LUNCH_HOURS = '1100-1400;=;=;=;=;=;=';
  const DINNER_HOURS = '1800-2200;=;=;=;=;=;=';

  async function drawOptions(hours) {
    const restaurants = RESTAURANTS.map((row, index) => ({ ...row, hours: hours[index] }));
    await renderScreen({ planId: 'plan-1' }, restaurants);
    await pressButton('Draw at random');
  }

  test('excludes a restaurant that is closed at that time', async () => {
    await drawOptions([LUNCH_HOURS, DINNER_HOURS, null]);

    expect(listOptionNames()).toEqual(['Koharu', 'Shiosai']);
  });

  test('includes closed restaurants if too few others match', async () => {
    await drawOptions([LUNCH_HOURS, LUNCH_HOURS, DINNER_HOURS]);

    expect(listOptionNames()).toHaveLength(3);
  });
});

describe('after an edited retry of a request that had succeeded', () => {
  async function submitRetry() {
    const rendered = await renderScreen();
    await pressButton('Draw at random');
    await pressButton('Start the vote');
    return rendered;
  }

  test('a dialog leads to the poll of the first attempt', async () => {
    const { navigation } = await submitRetry();

    await pressButton('See the vote');

    expect(navigation.popTo).toHaveBeenCalledWith('Group', { groupId: 'group-1', tab: 'chat' });
  });

  test('the edited form can start a second poll', async () => {
    const { requests } = await submitRetry();
    await pressButton('Keep editing');

    await pressButton('Start the vote');

    const posts = requests.filter(({ method }) => method === 'post');
    expect(new Set(posts.map(({ data }) => JSON.parse(data).clientMessageId)).size).toBe(2);
  });
});
