import type { PlaceResponse } from '../../services/api/generatedApi';
import { formatBranchLocation, formatCoarsePosition, isBranch, sortBranches } from './branches';

const ORIGIN = { lat: 35, lng: 139 };

function createPlace(name: string, lat: number, nameEn: string | null = null): PlaceResponse {
  return { placeId: `${name}@${lat}`, name, nameEn, lat, lng: ORIGIN.lng } as PlaceResponse;
}

test('a coarse position has two decimals', () => {
  expect(formatCoarsePosition({ lat: 35.658034, lng: -73.957123 })).toBe('35.66,-73.96');
});

test.each([
  ['the same name', createPlace('こはる', 35.2), true],
  ['the same English name', createPlace('小春', 35.2, 'Koharu'), true],
  ['another name', createPlace('Moss', 35.2), false],
])('beside a place with %s, isBranch gives the expected result', (_name, other, expected) => {
  const place = createPlace('こはる', 35.1, 'Koharu');

  expect(isBranch(place, [place, other])).toBe(expected);
});

test('adjacent branches are ordered by distance, and other places keep their rank', () => {
  const [far, near] = [createPlace('Koharu', 35.3), createPlace('Koharu', 35.2)];
  const nearest = createPlace('Koharu Annex', 35.1);

  expect(sortBranches([far, near, nearest], ORIGIN)).toEqual([near, far, nearest]);
});

test.each([
  ['渋谷駅', 'Shibuya Station', '道玄坂2-3', 'Shibuya Station · 道玄坂2-3'],
  ['淮海路', 'Huaihai Road', '淮海路附近', 'Huaihai Road'],
  ['淮海路', 'Huaihai Road', '淮海路8号', 'Huaihai Road · 淮海路8号'],
  ['Elm St', 'Elm St', '9 Elm St', '9 Elm St'],
  [null, null, '9 Elm St', '9 Elm St'],
])('landmark %s, named %s, with address %s gives %s', (landmark, name, address, expected) => {
  expect(formatBranchLocation({ landmark, address } as PlaceResponse, name)).toBe(expected);
});
