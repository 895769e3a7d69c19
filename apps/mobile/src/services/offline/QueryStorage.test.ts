import { createMemoryPlatform } from '../../../dev/fakes/fakePlatform';
import { QueryStorage } from './QueryStorage';

const NO_LIMITS = { maxTotalBytes: Infinity, maxEntryCount: Infinity };

/** Saves `values`, of which the last is the newest, and returns the values that were stored. */
async function saveValues(values, limits, endpointNames = []) {
  const { storage } = createMemoryPlatform();
  const queries = Object.fromEntries(
    values.map((data, index) => [
      index,
      { endpointName: endpointNames[index] ?? 'listReviews', data, fulfilledTimeStamp: index },
    ]),
  );
  await new QueryStorage(storage, { ...NO_LIMITS, ...limits }).save(queries, 'user-1');
  return (await new QueryStorage(storage).load('user-1')).map(({ value }) => value).sort();
}

test('keeps the newest entries within maxEntryCount', async () => {
  expect(await saveValues(['a', 'b', 'c'], { maxEntryCount: 2 })).toEqual(['b', 'c']);
});

test('keeps the newest entries within maxTotalBytes', async () => {
  const values = ['a', 'b', 'c'].map((letter) => letter.repeat(1000));
  expect(await saveValues(values, { maxTotalBytes: 2500 })).toEqual(values.slice(1));
});

test('skips an entry whose UTF-8 size exceeds maxTotalBytes', async () => {
  const values = ['a'.repeat(1000), '麺'.repeat(1000)];
  expect(await saveValues(values, { maxTotalBytes: 3000 })).toEqual([values[0]]);
});

test.each(['getAccount', 'listGroups'])('keeps %s before any newer entry', async (endpointName) => {
  expect(await saveValues(['a', 'b', 'c'], { maxEntryCount: 2 }, [endpointName])).toEqual([
    'a',
    'c',
  ]);
});

test.each(['getChat', 'listMembers', 'listRestaurants'])(
  'keeps %s, which is fetched only once, before a newer detail',
  async (endpointName) => {
    const values = [{ messages: [] }, 'b', 'c'];

    expect(await saveValues(values, { maxEntryCount: 1 }, [endpointName])).toEqual([values[0]]);
  },
);

describe('a list of 2,000 restaurants', () => {
  const MAX_ANDROID_VALUE_BYTES = 2_000_000;
  const restaurants = Array.from({ length: 2000 }, (_, id) => ({ id, note: '麺🍜'.repeat(170) }));
  const createQueries = (data) => ({ list: { endpointName: 'listRestaurants', data } });
  const loadValues = async (storage) =>
    (await new QueryStorage(storage).load('user-1')).map(({ value }) => value);
  let storage;
  let queryStorage;

  beforeEach(async () => {
    ({ storage } = createMemoryPlatform());
    queryStorage = new QueryStorage(storage);
    await queryStorage.save(createQueries(restaurants), 'user-1');
  });

  test('is stored', async () => {
    expect((await loadValues(storage)).map(({ length }) => length)).toEqual([2000]);
  });

  test('takes values that Android can read', async () => {
    const texts = await Promise.all((await storage.getAllKeys()).map(storage.getItem));

    expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(
      MAX_ANDROID_VALUE_BYTES,
    );
  });

  test('is erased by a sign-out after a restart', async () => {
    const restartedStorage = new QueryStorage(storage);
    await restartedStorage.load('user-1');

    await restartedStorage.save({}, null);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('is not mixed with its next version by an interrupted write', async () => {
    const { setItem } = storage;
    storage.setItem = jest.fn().mockImplementationOnce(setItem).mockRejectedValue(new Error());

    await queryStorage
      .save(createQueries(restaurants.toReversed()), 'user-1')
      .catch(() => undefined);

    expect(await loadValues(storage)).toHaveLength(0);
  });
});
