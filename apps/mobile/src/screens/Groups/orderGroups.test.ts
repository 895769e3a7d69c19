import * as fc from 'fast-check';

import { createCity } from '../../../dev/testing/createCity';
import type { GroupResponse, MessageResponse } from '../../services/api/generatedApi';
import { orderGroups } from './orderGroups';

function createGroup(id: string, cityName: string, createdAt = '2026-01-01T00:00:00Z') {
  return { id, city: createCity(cityName), createdAt, latestMessage: null } as GroupResponse;
}

function listKeys(groups: GroupResponse[], cityId: string | null, pending: GroupResponse[] = []) {
  const pendingGroups = pending.map((group) => ({ ...group, relation: 'pending' as const }));
  return orderGroups({ groups, pendingGroups }, cityId).map((row) => row.key);
}

test('the current city comes first, with its pending requests', () => {
  const groups = [createGroup('hotpot', 'Shanghai'), createGroup('ramen', 'Tokyo')];
  expect(listKeys(groups, 'Tokyo', [createGroup('sushi', 'Tokyo')])).toEqual([
    'ramen',
    'pending:sushi',
    'otherCities',
    'hotpot',
  ]);
});

test('a new message moves its group above a newer group', () => {
  const latestMessage = { createdAt: '2026-03-01T00:00:00.5Z' } as MessageResponse;
  const groups = [
    createGroup('new', 'Tokyo', '2026-03-01T00:00:00Z'),
    { ...createGroup('old', 'Tokyo'), latestMessage },
  ];
  expect(listKeys(groups, 'Tokyo')).toEqual(['old', 'new']);
});

test('there is no heading without a current city', () => {
  expect(listKeys([createGroup('ramen', 'Tokyo')], null)).toEqual(['ramen']);
});

test('no city hides a group', () => {
  const cityNames = fc.constantFrom('Tokyo', 'Shanghai', 'New York');
  fc.assert(
    fc.property(fc.array(cityNames), fc.option(cityNames), (names, cityId) => {
      const groups = names.map((name, index) => createGroup(String(index), name));
      const keys = listKeys(groups, cityId).filter((key) => key !== 'otherCities');
      expect(keys.sort()).toEqual(groups.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});
