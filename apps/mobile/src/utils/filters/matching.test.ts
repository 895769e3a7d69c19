import * as fc from 'fast-check';

import table from '../../../../../servers/api/tests/filters/cases.json';
import { createRestaurant } from '../../../dev/testing/createRestaurant';
import {
  restaurantListArbitrary,
  SEEDED_RUNS,
  tagArbitrary,
} from '../../../dev/testing/restaurantArbitraries';
import { EMPTY_CRITERIA, NEARBY_RADIUS } from './criteria';
import { countDataGaps, filterRestaurants } from './matching';
import { countTags } from './options';

const RESTAURANTS = Object.entries(table.restaurants).map(([id, fields]) =>
  createRestaurant({ id, cuisine: null, area: null, ...fields }),
);
const CONTEXT = {
  city: { timeZone: table.timeZone, holidays: [] },
  mealTime: Date.parse(table.mealTime),
  userCoordinate: null,
};
const EBISU = { lat: 35.6467, lng: 139.7101 };

function listMatchIds(criteria, context = {}) {
  const matches = filterRestaurants(
    RESTAURANTS,
    { ...EMPTY_CRITERIA, ...criteria },
    { ...CONTEXT, ...context },
  );
  return matches.map(({ id }) => id);
}

test.each(table.cases)('shared case: $title', ({ criteria, expected, mealTime }) => {
  const context = { mealTime: Date.parse(mealTime ?? table.mealTime) };
  expect(listMatchIds(criteria, context)).toEqual(expected);
});

test("a radius without a center is around the user's position", () => {
  const radius = { meters: 100, center: null };
  expect(listMatchIds({ radius }, { userCoordinate: EBISU })).toEqual(['ramen']);
});

test("a chosen center overrides the user's position", () => {
  const radius = { meters: 100, center: EBISU };
  expect(listMatchIds({ radius }, { userCoordinate: { lat: 0, lng: 0 } })).toEqual(['ramen']);
});

test.each([
  [{ radius: { meters: 500, center: EBISU } }, { unpinnedCount: 1 }],
  [{ radius: { meters: 500, center: EBISU }, tags: ['cheap'] }, {}],
  [{ radius: NEARBY_RADIUS }, {}],
  [{ priceBands: [1] }, { unpricedCount: 2 }],
  [{ isOpen: true }, { unknownHoursCount: 3 }],
])('the data gaps of %j are %j', (criteria, expected) => {
  expect(countDataGaps(RESTAURANTS, { ...EMPTY_CRITERIA, ...criteria }, CONTEXT)).toEqual({
    unpinnedCount: 0,
    unpricedCount: 0,
    unknownHoursCount: 0,
    ...expected,
  });
});

test('requiring a tag and excluding it partition the list', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, tagArbitrary, (restaurants, tag) => {
      const parts = [{ tags: [tag] }, { excludedTags: [tag] }].flatMap((criteria) =>
        filterRestaurants(restaurants, { ...EMPTY_CRITERIA, ...criteria }, CONTEXT),
      );
      expect(parts.map(({ id }) => id).sort()).toEqual(restaurants.map(({ id }) => id).sort());
    }),
    SEEDED_RUNS,
  );
});

test('the order of tags does not depend on the order of restaurants', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, (restaurants) => {
      expect([...countTags([...restaurants].reverse())]).toEqual([...countTags(restaurants)]);
    }),
    SEEDED_RUNS,
  );
});
