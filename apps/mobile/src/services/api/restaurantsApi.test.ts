import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { mockApi } from '../../../dev/testing/mockApi';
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

test('a slow response from before a mutation does not revert it for good', async () => {
  const getList = jest
    .fn(async () => ({ data: [ANNOTATED] }))
    .mockResolvedValueOnce({ data: [ORIGINAL] })
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 100, { data: [ORIGINAL] })),
    );
  mockApi({ [LIST_ROUTE]: getList, [NOTE_ROUTE]: { data: ANNOTATED } });
  const { store } = createTestStore();
  await store.dispatch(listRestaurants.initiate(LIST_ARG));
  store.dispatch(listRestaurants.initiate(LIST_ARG, { forceRefetch: true }));
  await store.dispatch(setNote.initiate(NOTE_ARG));
  await jest.advanceTimersByTimeAsync(1000);

  expect(listRestaurants.select(LIST_ARG)(store.getState()).data).toEqual([ANNOTATED]);
});
