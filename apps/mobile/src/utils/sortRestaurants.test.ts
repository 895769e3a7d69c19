import * as fc from 'fast-check';

import { createRestaurant } from '../../dev/testing/createRestaurant';
import { restaurantListArbitrary, SEEDED_RUNS } from '../../dev/testing/restaurantArbitraries';
import { LANGUAGES } from '../i18n/language';
import { SORT_ORDERS, sortRestaurants } from './sortRestaurants';

const sortOrderArbitrary = fc.constantFrom(...SORT_ORDERS);

const sortDescending = (values: number[]) => [...values].sort((first, second) => second - first);

test('sorting keeps every restaurant', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, sortOrderArbitrary, (restaurants, sortOrder) => {
      expect(new Set(sortRestaurants(restaurants, sortOrder, 'en'))).toEqual(new Set(restaurants));
    }),
    SEEDED_RUNS,
  );
});

test('the result does not depend on the order of the input', () => {
  fc.assert(
    fc.property(
      restaurantListArbitrary,
      sortOrderArbitrary,
      fc.constantFrom(...LANGUAGES),
      (restaurants, sortOrder, language) => {
        expect(sortRestaurants([...restaurants].reverse(), sortOrder, language)).toEqual(
          sortRestaurants(restaurants, sortOrder, language),
        );
      },
    ),
    SEEDED_RUNS,
  );
});

test('newest orders by descending time, with or without fractional seconds', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, (restaurants) => {
      const times = sortRestaurants(restaurants, 'newest', 'en').map(({ createdAt }) =>
        Date.parse(createdAt),
      );
      expect(times).toEqual(sortDescending(times));
    }),
    SEEDED_RUNS,
  );
});

test('rating orders by descending average, with unrated restaurants last', () => {
  fc.assert(
    fc.property(restaurantListArbitrary, (restaurants) => {
      const ratings = sortRestaurants(restaurants, 'rating', 'en').map(
        ({ averageRating }) => averageRating ?? -1,
      );
      expect(ratings).toEqual(sortDescending(ratings));
    }),
    SEEDED_RUNS,
  );
});

test.each([
  ['en', ['Bar 2', 'Bar 10', 'écume', 'Forno']],
  ['zh', ['阿婆', '海风', '蜀香楼', '巷口']],
  ['ja', ['あおぞら', 'カレー', 'すし', 'ラーメン']],
] as const)('name follows the collation of %s', (language, expectedNames) => {
  const restaurants = [...expectedNames].reverse().map((name) => createRestaurant({ name }));
  expect(sortRestaurants(restaurants, 'name', language).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
