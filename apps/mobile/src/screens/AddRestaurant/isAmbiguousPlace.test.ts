import { isAmbiguousPlace } from './isAmbiguousPlace';

const PLACE = { placeId: 'osm:node/1', name: 'Koharu', branch: null, area: 'Ebisu' };

test('a place with the name, branch and area of another is ambiguous', () => {
  expect(isAmbiguousPlace(PLACE, [PLACE, { ...PLACE, placeId: 'osm:node/2' }])).toBe(true);
});

test.each(['name', 'branch', 'area'])('a different %s tells two places apart', (field) => {
  const otherPlace = { ...PLACE, placeId: 'osm:node/2', [field]: 'Other' };

  expect(isAmbiguousPlace(PLACE, [PLACE, otherPlace])).toBe(false);
});
