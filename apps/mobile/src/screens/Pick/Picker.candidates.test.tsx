import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestMessage } from '../../../dev/testing/createTestMessage';
import { mockApi } from '../../../dev/testing/mockApi';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { filterChanged, userCoordinateChanged } from '../../store/restaurantFilterSlice';
import { NEARBY_RADIUS } from '../../utils/filters/criteria';
import { Picker } from './Picker';

jest.useFakeTimers();
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const SHIBUYA = { lat: 35.658, lng: 139.7016 };
const UENO = { lat: 35.7138, lng: 139.777 };
const PIZZA = createRestaurant({ id: 'pizza', name: 'Forno', tags: ['pizza'], ...SHIBUYA });
const RAMEN = createRestaurant({ id: 'ramen', name: 'Koharu', tags: ['ramen'], ...UENO });

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const getResultName = () =>
  ['Forno', 'Koharu'].find((name) => screen.queryByRole('heading', { name }));

async function rollDie() {
  fireEvent.press(screen.getByRole('button', { name: 'Roll the dice' }));
  await advanceTime(10);
  await advanceTime(3000);
}

/** The server picks the first candidate, and repeats its pick for a `clientMessageId`. */
async function renderPicker() {
  const server = { isResponseLost: false, picks: new Map() };
  mockApi({
    'GET /groups/group-1/restaurants': { data: [PIZZA, RAMEN] },
    'POST /groups/group-1/picks': ({ data }) => {
      const { clientMessageId, candidateIds } = JSON.parse(data);
      const draw = [PIZZA, RAMEN].find(({ id }) => candidateIds?.includes(id) ?? true);
      const restaurant = server.picks.get(clientMessageId) ?? draw;
      server.picks.set(clientMessageId, restaurant);
      const message = createTestMessage(1, { kind: 'pick', restaurant, pickDecision: 'dice' });
      return server.isResponseLost ? { status: 502 } : { data: message };
    },
  });
  const { store, controls } = renderWithProviders(<Picker groupId="group-1" isRollDeferred />);
  await advanceTime(100);
  const updateFilter = (changes) =>
    act(() => void store.dispatch(filterChanged({ groupId: 'group-1', changes })));
  const moveDevice = (from, to) => {
    act(() => void store.dispatch(userCoordinateChanged(from)));
    controls.setState({ coordinate: to });
  };
  const setIsOnline = (isOnline) => act(() => controls.setState({ isOnline }));
  return { server, updateFilter, moveDevice, setIsOnline };
}

test('a deferred opening posts no roll', async () => {
  const { server } = await renderPicker();
  await advanceTime(3000);

  expect(server.picks.size).toBe(0);
});

test('"Near me" rolls from the current position', async () => {
  const { updateFilter, moveDevice } = await renderPicker();
  moveDevice(SHIBUYA, UENO);
  updateFilter({ radius: NEARBY_RADIUS });

  await rollDie();

  expect(getResultName()).toBe('Koharu');
});

test('"Near me" posts nothing if the position is unavailable', async () => {
  const { server, updateFilter, moveDevice } = await renderPicker();
  moveDevice(SHIBUYA, null);
  updateFilter({ radius: NEARBY_RADIUS });

  await rollDie();

  expect(screen.getByText("Couldn't find your location. Try again.")).toBeOnTheScreen();
  expect(server.picks.size).toBe(0);
});

test("the list's search text limits the candidates", async () => {
  const { updateFilter } = await renderPicker();
  updateFilter({ searchText: 'koha' });

  await rollDie();

  expect(getResultName()).toBe('Koharu');
});

test.each([
  ['ramen', undefined],
  ['pizza', 'Forno'],
])('after a change to the tag %s, the result is %s', async (tag, expected) => {
  const { updateFilter } = await renderPicker();
  await rollDie();

  updateFilter({ tags: [tag] });

  expect(getResultName()).toBe(expected);
});

test('a retry under another filter says that the first attempt was posted', async () => {
  const { server, updateFilter } = await renderPicker();
  server.isResponseLost = true;
  await rollDie();
  server.isResponseLost = false;
  updateFilter({ tags: ['ramen'] });

  await rollDie();

  expect(screen.getByText('Your earlier roll went through')).toBeOnTheScreen();
});

describe('offline', () => {
  test('a roll is marked as not posted', async () => {
    const { setIsOnline } = await renderPicker();
    setIsOnline(false);

    await rollDie();

    expect(screen.getByText('Not posted. Only you see this roll.')).toBeOnTheScreen();
  });

  test('a roll is not posted after reconnecting', async () => {
    const { server, setIsOnline } = await renderPicker();
    setIsOnline(false);
    await rollDie();

    setIsOnline(true);
    await advanceTime(3000);

    expect(server.picks.size).toBe(0);
  });

  test('a roll never repeats the previous result', async () => {
    const { setIsOnline } = await renderPicker();
    await rollDie();
    setIsOnline(false);
    const names = [];

    for (let index = 0; index < 4; index++) {
      await rollDie();
      names.push(getResultName());
    }

    expect(names).toEqual(['Koharu', 'Forno', 'Koharu', 'Forno']);
  });
});
