import * as fc from 'fast-check';

import { createRestaurant } from '../../dev/testing/createRestaurant';
import {
  coordinateArbitrary,
  restaurantListArbitrary,
  SEEDED_RUNS,
  tagArbitrary,
} from '../../dev/testing/restaurantArbitraries';
import {
  countTags,
  EMPTY_FILTER,
  filterRestaurants,
  isFilterActive,
  resolveFilter,
} from './restaurantFilter';

const CONTEXT = { today: '2026-12-31', userCoordinate: { lat: 35.66, lng: 139.7 } };

const filterArbitrary = fc.record({
  tag: fc.option(tagArbitrary),
  visit: fc.constantFrom(null, 'never', 'notRecent'),
  isNearby: fc.boolean(),
  searchText: fc.constantFrom('', 'a'),
});

test('the empty filter keeps every restaurant in order', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, (restaurants) => {
      expect(filterRestaurants(restaurants, EMPTY_FILTER, CONTEXT)).toEqual(restaurants);
    }),
    SEEDED_RUNS,
  );
});

test('a combined filter equals its conditions applied one after another', () => {
  fc.assert(
    fc.property(
      restaurantListArbitrary,
      filterArbitrary,
      coordinateArbitrary,
      (restaurants, filter, userCoordinate) => {
        const context = { ...CONTEXT, userCoordinate };
        const expected = Object.entries(filter).reduce(
          (matches, [key, value]) =>
            filterRestaurants(matches, { ...EMPTY_FILTER, [key]: value }, context),
          restaurants,
        );
        expect(filterRestaurants(restaurants, filter, context)).toEqual(expected);
      },
    ),
    SEEDED_RUNS,
  );
});

test('the count of a tag equals the number of restaurants that its filter matches', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, tagArbitrary, (restaurants, tag) => {
      const matches = filterRestaurants(restaurants, { ...EMPTY_FILTER, tag }, CONTEXT);
      expect(matches).toHaveLength(countTags(restaurants).get(tag) ?? 0);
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

test('a resolved tag filter never empties a list', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, tagArbitrary, (restaurants, tag) => {
      fc.pre(restaurants.length > 0);
      const filter = resolveFilter({ ...EMPTY_FILTER, tag }, restaurants, CONTEXT);
      expect(filterRestaurants(restaurants, filter, CONTEXT)).not.toHaveLength(0);
    }),
    SEEDED_RUNS,
  );
});

test('the nearby condition is inactive without a position', () => {
  const context = { ...CONTEXT, userCoordinate: null };
  const filter = resolveFilter({ ...EMPTY_FILTER, isNearby: true }, [createRestaurant()], context);
  expect(isFilterActive(filter)).toBe(false);
});

test.each([
  ['never', null, 1],
  ['never', '2020-01-01', 0],
  ['notRecent', null, 1],
  ['notRecent', '2026-11-30', 1],
  ['notRecent', '2026-12-01', 0],
  ['notRecent', '2027-01-01', 0],
] as const)(
  'the condition %s with a last visit on %s has %i matches',
  (visit, lastVisitedOn, matchCount) => {
    const restaurants = [createRestaurant({ lastVisitedOn })];
    expect(filterRestaurants(restaurants, { ...EMPTY_FILTER, visit }, CONTEXT)).toHaveLength(
      matchCount,
    );
  },
);

test.each([
  ['1.9 km away', { lat: 35.677, lng: 139.7 }, 1],
  ['2.1 km away', { lat: 35.679, lng: 139.7 }, 0],
  ['without a pin', {}, 0],
])('the nearby condition on a restaurant %s', (_description, coordinate, matchCount) => {
  const restaurants = [createRestaurant(coordinate)];
  expect(filterRestaurants(restaurants, { ...EMPTY_FILTER, isNearby: true }, CONTEXT)).toHaveLength(
    matchCount,
  );
});
