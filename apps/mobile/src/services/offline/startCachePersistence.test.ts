import { createMemoryPlatform } from '../../../dev/fakes/fakePlatform';
import { TEST_CREDENTIALS } from '../../../dev/testing/createTestStore';
import { launchStore } from '../../../dev/testing/launchStore';
import { mockApi } from '../../../dev/testing/mockApi';
import { clearGroupCache } from '../../store/clearGroupCache';
import { selectIsSignedIn, signedIn } from '../../store/sessionSlice';
import { baseApi } from '../api/baseApi';
import { OFFLINE_QUERIES } from '../api/offlineQueries';

jest.useFakeTimers();

const ROWS = [{ id: 1 }, { id: 2 }, { id: 3 }];
const GROUP = { groupId: 'group-1' };

const { endpoints } = baseApi.injectEndpoints({
  endpoints: (build) => {
    const definition = { query: () => ({ url: '/rows' }), providesTags: ['Reviews'] };
    return {
      listRows: build.query(definition),
      listTrimmedRows: build.query(definition),
      searchRows: build.query(definition),
    };
  },
});
OFFLINE_QUERIES.listRows = {};
OFFLINE_QUERIES.listTrimmedRows = { trimData: (rows) => rows.slice(-1) };

let storage;

beforeEach(() => {
  ({ storage } = createMemoryPlatform());
  mockApi({ 'GET /rows': { data: ROWS } });
});

const flushWrites = () => jest.advanceTimersByTimeAsync(1000);

async function fetchRows(store, endpoint = endpoints.listRows, arg = GROUP) {
  const subscription = store.dispatch(endpoint.initiate(arg));
  await subscription;
  subscription.unsubscribe();
  await flushWrites();
}

async function launchWithRows(endpoint) {
  const launch = await launchStore(storage);
  launch.store.dispatch(signedIn(TEST_CREDENTIALS));
  await fetchRows(launch.store, endpoint);
  return launch;
}

function selectRows(store, endpoint = endpoints.listRows, arg = GROUP) {
  return endpoint.select(arg)(store.getState()).data;
}

async function restoreRows(endpoint, arg) {
  return selectRows((await launchStore(storage, { isOnline: false })).store, endpoint, arg);
}

async function listQueryKeys() {
  return (await storage.getAllKeys()).filter((key) => key.startsWith('query:'));
}

test('an offline query is readable after a cold start', async () => {
  await launchWithRows();
  expect(await restoreRows()).toEqual(ROWS);
});

test('any other query is not stored', async () => {
  await launchWithRows(endpoints.searchRows);
  expect(await listQueryKeys()).toEqual([]);
});

test('trimData limits what is stored', async () => {
  await launchWithRows(endpoints.listTrimmedRows);
  expect(await restoreRows(endpoints.listTrimmedRows)).toEqual([{ id: 3 }]);
});

test('the first subscriber refetches a restored query', async () => {
  await launchWithRows();
  mockApi({ 'GET /rows': { data: [] } });
  const { store } = await launchStore(storage);
  await fetchRows(store);
  expect(selectRows(store)).toEqual([]);
});

test('a launch does not rewrite an unchanged query', async () => {
  await launchWithRows();
  const setItem = jest.spyOn(storage, 'setItem');
  await launchStore(storage);
  await flushWrites();
  expect(setItem).not.toHaveBeenCalledWith(expect.stringMatching(/^query:/), expect.anything());
});

test('a failed refetch keeps the data', async () => {
  const { store } = await launchWithRows();
  mockApi();
  await fetchRows(store);
  expect([selectRows(store), await restoreRows()]).toEqual([ROWS, ROWS]);
});

test('a 404 removes the stored data', async () => {
  const { store } = await launchWithRows();
  mockApi({ 'GET /rows': { status: 404, data: { code: 'group_not_found' } } });
  await fetchRows(store);
  expect(await listQueryKeys()).toEqual([]);
});

test.each([
  ['expiry', () => jest.advanceTimersByTime(3_600_000)],
  ['invalidation', ({ store }) => store.dispatch(baseApi.util.invalidateTags(['Reviews']))],
  [
    'reconnection',
    ({ controls }) => [false, true].forEach((isOnline) => controls.setState({ isOnline })),
  ],
])('an offline query without subscribers survives %s', async (_name, triggerRemoval) => {
  const launch = await launchWithRows();
  triggerRemoval(launch);
  await flushWrites();
  expect(selectRows(launch.store)).toEqual(ROWS);
});

test("clearGroupCache removes only that group's queries", async () => {
  const otherGroup = { groupId: 'group-2' };
  const { store } = await launchWithRows();
  await fetchRows(store, endpoints.listRows, otherGroup);
  store.dispatch(clearGroupCache(GROUP.groupId));
  await flushWrites();
  expect(await restoreRows()).toBeUndefined();
  expect(await restoreRows(endpoints.listRows, otherGroup)).toEqual(ROWS);
});

test('a group that is missing from a new group list is cleared', async () => {
  const { store } = await launchWithRows();
  for (const groups of [[{ id: GROUP.groupId }], []]) {
    expect(selectRows(store)).toEqual(ROWS);
    mockApi({ 'GET /groups': { data: { groups, pendingGroups: [] } } });
    await store.dispatch(endpoints.listGroups.initiate());
  }
  await flushWrites();
  expect(selectRows(store)).toBeUndefined();
});

test.each([
  ['is malformed', (text) => text.slice(0, 20)],
  ['has another version', (text) => JSON.stringify({ ...JSON.parse(text), version: '0' })],
  ['belongs to another account', (text) => JSON.stringify({ ...JSON.parse(text), userId: 'x' })],
])('an entry that %s is removed at launch', async (_name, changeText) => {
  await launchWithRows();
  const [key] = await listQueryKeys();
  await storage.setItem(key, changeText(await storage.getItem(key)));
  expect(await restoreRows()).toBeUndefined();
  await flushWrites();
  expect(await listQueryKeys()).toEqual([]);
});

test('an unreadable entry keeps the user signed in', async () => {
  await launchWithRows();
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.startsWith('query:') ? Promise.reject(new Error('Row too big')) : getItem(key);
  const { store } = await launchStore(storage);
  expect([selectIsSignedIn(store.getState()), selectRows(store)]).toEqual([true, undefined]);
});
