import { createMemoryPlatform } from '../../../dev/fakes/fakePlatform';
import { QueryStorage } from './QueryStorage';

const NO_LIMITS = { maxEntryBytes: Infinity, maxTotalBytes: Infinity, maxEntryCount: Infinity };

/** Saves `values`, of which the last is the newest, and returns the values that were stored. */
async function saveValues(values, limits, endpointNames = []) {
  const { storage } = createMemoryPlatform();
  const queries = Object.fromEntries(
    values.map((data, index) => [
      index,
      { endpointName: endpointNames[index] ?? 'listMembers', data, fulfilledTimeStamp: index },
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

test('skips an entry whose UTF-8 size exceeds maxEntryBytes', async () => {
  const values = ['a'.repeat(1000), '麺'.repeat(1000)];
  expect(await saveValues(values, { maxEntryBytes: 2000 })).toEqual([values[0]]);
});

test.each(['getAccount', 'listGroups'])('keeps %s before any newer entry', async (endpointName) => {
  expect(await saveValues(['a', 'b', 'c'], { maxEntryCount: 2 }, [endpointName])).toEqual([
    'a',
    'c',
  ]);
});
