import { createMemoryPlatform } from '../../../dev/fakes/fakePlatform';
import { connectApp, waitForRequests } from '../../../dev/testing/connectApp';
import { TEST_CREDENTIALS } from '../../../dev/testing/createTestStore';
import { launchStore } from '../../../dev/testing/launchStore';
import { GROUP_PATH, MockGroupApi } from '../../../dev/testing/mockGroupApi';
import { selectHasSyncFailed } from '../../store/feedSlice';
import { signedIn } from '../../store/sessionSlice';
import { generatedApi } from '../api/generatedApi';
import { restaurantsApi } from '../api/restaurantsApi';

jest.useFakeTimers();

const groupId = 'group-1';
const CHANGES_PATH = `${GROUP_PATH}/changes`;
const CHANGES_ROUTE = `GET ${CHANGES_PATH}`;

let server;
const listRequestPaths = () => server.requests.map(({ url }) => url);

beforeEach(() => {
  jest.clearAllTimers();
  server = new MockGroupApi();
});

test('a saved restaurant costs one request for the changes', async () => {
  const app = await connectApp(server);
  [server.saveRestaurant('restaurant-1'), server.postMessages()].forEach(app.emitEvent);
  await waitForRequests();

  expect(app.getRestaurants()).toEqual(server.restaurants);
  expect(listRequestPaths()).toEqual([CHANGES_PATH]);
});

test('a client that is too far behind loads its data again', async () => {
  const app = await connectApp(server);
  for (let index = 0; index <= 500; index += 1) server.saveRestaurant(`restaurant-${index}`);
  await app.deliverEvent(server.getHeartbeat());

  expect(app.getRestaurants()).toHaveLength(501);
});

test('a client that is ahead of a restored database loads its data again', async () => {
  server.saveRestaurant('restaurant-1');
  const app = await connectApp(server);
  Object.assign(server, { revision: 0, restaurants: [] });
  await app.deliverEvent(server.getHeartbeat());

  expect([app.getGroup(), app.getRestaurants()]).toEqual([server.getGroup(), []]);
});

test('an unknown entity type is ignored', async () => {
  const app = await connectApp(server);
  const listChanges = server.routes[CHANGES_ROUTE];
  server.routes[CHANGES_ROUTE] = (request) => {
    const { data } = listChanges(request);
    return { data: { ...data, entities: { hologram: { updated: [{}] }, ...data.entities } } };
  };
  await app.deliverEvent(server.saveRestaurant('restaurant-1'));

  expect(app.getRestaurants()).toHaveLength(1);
});

test('an unknown event is ignored', async () => {
  const app = await connectApp(server);
  const state = app.store.getState();
  await app.deliverEvent({ type: 'hologram:new', groupId, revision: 9 });

  expect(app.store.getState()).toBe(state);
});

test('a failed request is reported until a later one succeeds', async () => {
  const app = await connectApp(server);
  const listChanges = server.routes[CHANGES_ROUTE];
  server.routes[CHANGES_ROUTE] = { status: 503 };
  await app.deliverEvent(server.saveRestaurant('restaurant-1'));
  expect(selectHasSyncFailed(app.store.getState(), groupId)).toBe(true);

  server.routes[CHANGES_ROUTE] = listChanges;
  await app.deliverEvent(server.getHeartbeat());
  expect(selectHasSyncFailed(app.store.getState(), groupId)).toBe(false);
});

test('a change to one of its options reloads a poll', async () => {
  const app = await connectApp(server);
  const pollPath = `${GROUP_PATH}/polls/poll-1`;
  server.routes[`GET ${pollPath}`] = {
    data: { options: [{ restaurant: { id: 'restaurant-1' } }] },
  };
  await app.store.dispatch(generatedApi.endpoints.getPoll.initiate({ groupId, pollId: 'poll-1' }));
  await app.deliverEvent(server.saveRestaurant('restaurant-2'));
  await app.deliverEvent(server.removeRestaurant('restaurant-1'));

  expect(listRequestPaths()).toEqual([pollPath, CHANGES_PATH, CHANGES_PATH, pollPath]);
});

test('a restart continues from the stored revisions', async () => {
  const { storage } = createMemoryPlatform();
  const firstLaunch = await launchStore(storage);
  firstLaunch.store.dispatch(signedIn(TEST_CREDENTIALS));
  await connectApp(server, firstLaunch);
  delete server.routes[`GET ${GROUP_PATH}/restaurants`];
  server.saveRestaurant('restaurant-1');

  const app = await connectApp(server, await launchStore(storage));

  expect(app.getRestaurants()).toEqual(server.restaurants);
});

describe('ratings', () => {
  const RATINGS_ROUTE = `GET ${GROUP_PATH}/restaurants/ratings`;
  const RATING = { id: 'restaurant-1', averageRating: 13 / 3, ratingCount: 3, note: '柚子 🍜' };

  async function refreshRatings(restaurants) {
    const app = await connectApp(server);
    server.routes[RATINGS_ROUTE] = { data: { restaurants } };
    await app.store.dispatch(restaurantsApi.endpoints.refreshRatings.initiate({ groupId }));
    return app;
  }

  test('are written into the list', async () => {
    server.saveRestaurant('restaurant-1');
    expect((await refreshRatings([RATING])).getRestaurants()).toMatchObject([RATING]);
  });

  test('are removed if the response omits them', async () => {
    server.saveRestaurant('restaurant-1', RATING);
    expect((await refreshRatings([])).getRestaurants()).toMatchObject([
      { ratingCount: 0, note: null },
    ]);
  });

  test('have the digest that the server computes', async () => {
    const id = '00000000-0000-0000-0000-000000000001';
    server.saveRestaurant('restaurant-2');
    server.saveRestaurant(id, { ...RATING, id });
    await refreshRatings(null);

    // servers/api/tests/restaurants/test_ratings.py has the same value.
    expect(server.requests.at(-1).params).toEqual({
      digest: '51661952-dd30-5ddb-bdf3-268e4a15e6e9',
    });
  });
});
