import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { delayResponse, mockApi } from '../../../dev/testing/mockApi';
import { signedIn, signedOut } from '../../store/sessionSlice';
import { restaurantsApi } from './restaurantsApi';

jest.useFakeTimers();

const { listRestaurants, setNote } = restaurantsApi.endpoints;
const LIST_ARG = { groupId: 'group-1' };
const LIST_ROUTE = 'GET /groups/group-1/restaurants';
const NOTE_ROUTE = 'PUT /groups/group-1/restaurants/restaurant-1/note';
const NOTE_ARG = { ...LIST_ARG, restaurantId: 'restaurant-1', setNoteRequest: { text: 'Yuzu' } };
const ORIGINAL = createRestaurant();
const ANNOTATED = createRestaurant({ note: 'Yuzu' });

test('a mutation writes its response into the list without a refetch', async () => {
  const requests = mockApi({
    [LIST_ROUTE]: { data: [ORIGINAL] },
    [NOTE_ROUTE]: { data: ANNOTATED },
  });
  const { store } = createTestStore();
  await store.dispatch(listRestaurants.initiate(LIST_ARG));
  await store.dispatch(setNote.initiate(NOTE_ARG));
  await jest.advanceTimersByTimeAsync(0);

  expect(listRestaurants.select(LIST_ARG)(store.getState()).data).toEqual([ANNOTATED]);
  expect(requests).toHaveLength(2);
});

test('a list that predates a saved restaurant does not remove it', async () => {
  const routes = {
    [LIST_ROUTE]: { data: [] },
    'POST /groups/group-1/restaurants': { data: ORIGINAL },
  };
  mockApi(routes);
  const { store } = createTestStore();
  await store.dispatch(listRestaurants.initiate(LIST_ARG));
  routes[LIST_ROUTE] = () => delayResponse({ data: [] }, 100);
  store.dispatch(listRestaurants.initiate(LIST_ARG, { forceRefetch: true }));
  await store.dispatch(restaurantsApi.endpoints.saveRestaurant.initiate(LIST_ARG));
  await jest.advanceTimersByTimeAsync(1000);

  expect(listRestaurants.select(LIST_ARG)(store.getState()).data).toEqual([ORIGINAL]);
});

test("a note whose response arrives after sign-out does not enter the next account's list", async () => {
  mockApi({
    [LIST_ROUTE]: { data: [ORIGINAL] },
    [NOTE_ROUTE]: () => delayResponse({ data: ANNOTATED }, 100),
  });
  const { store } = createTestStore();
  store.dispatch(setNote.initiate(NOTE_ARG));
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(signedOut('expired'));
  store.dispatch(signedIn({ accessToken: 'second-token', userId: 'user-2' }));
  await store.dispatch(listRestaurants.initiate(LIST_ARG));
  await jest.advanceTimersByTimeAsync(100);

  expect(listRestaurants.select(LIST_ARG)(store.getState()).data).toEqual([ORIGINAL]);
});
