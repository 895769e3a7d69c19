import * as fc from 'fast-check';

import { createRestaurant } from './createRestaurant';

export const SEEDED_RUNS = { seed: 4, numRuns: 100 };

export const tagArbitrary = fc.constantFrom('ramen', 'sushi', 'cheap', 'Rooftop');

/** Within about 5 km of Shibuya, so that both sides of the nearby radius occur. */
export const coordinateArbitrary = fc.record({
  lat: fc.integer({ min: 35_640, max: 35_680 }).map((value) => value / 1000),
  lng: fc.integer({ min: 139_680, max: 139_720 }).map((value) => value / 1000),
});

/** Values come from small sets, so that ties and repeated places are frequent. */
const restaurantArbitrary = fc
  .record({
    id: fc.uuid(),
    placeId: fc.constantFrom('place-1', 'place-2', 'place-3', 'place-4'),
    name: fc.constantFrom('Bar 2', 'Bar 10', 'bar 2', 'Écume', '麺屋', 'すし', '蜀香楼'),
    cuisine: fc.option(tagArbitrary),
    tags: fc.uniqueArray(tagArbitrary),
    createdAt: fc.constantFrom(
      '2026-10-03T09:00:00Z',
      '2026-10-03T09:00:00.5Z',
      '2026-11-01T00:00:00Z',
    ),
    lastVisitedOn: fc.constantFrom(null, '2025-12-31', '2026-11-30', '2026-12-01', '2026-12-31'),
    averageRating: fc.constantFrom(null, 1, 3.5, 5),
    ratingCount: fc.integer({ min: 1, max: 3 }),
    coordinate: fc.option(coordinateArbitrary),
  })
  .map(({ coordinate, ratingCount, ...fields }) =>
    createRestaurant({
      ...fields,
      ...coordinate,
      ratingCount: fields.averageRating ? ratingCount : 0,
    }),
  );

export const restaurantListArbitrary = fc.uniqueArray(restaurantArbitrary, {
  selector: ({ id }) => id,
});
