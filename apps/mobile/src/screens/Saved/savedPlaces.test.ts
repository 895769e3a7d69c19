import * as fc from 'fast-check';

import { createRestaurant } from '../../../dev/testing/createRestaurant';
import { restaurantListArbitrary, SEEDED_RUNS } from '../../../dev/testing/restaurantArbitraries';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { groupPlacesByCity } from './savedPlaces';

function createList(cityId: string, restaurants: RestaurantResponse[]) {
  return {
    group: { id: 'group', name: 'Group', city: { id: cityId } as CityResponse },
    restaurants,
  };
}

function mergeRestaurants(...entries: Partial<RestaurantResponse>[]) {
  const lists = entries.map((fields) => createList('tokyo', [createRestaurant(fields)]));
  return groupPlacesByCity(lists)[0]?.places[0];
}

const listsArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom('tokyo', 'shanghai'), restaurantListArbitrary)
    .map((args) => createList(...args)),
  { maxLength: 4 },
);

test('every saved place appears exactly once under its city', () => {
  fc.assert(
    fc.property(listsArbitrary, (lists) => {
      const expectedKeys = new Set(
        lists.flatMap(({ group, restaurants }) =>
          restaurants.map(({ placeId }) => `${group.city.id}/${placeId}`),
        ),
      );
      const keys = groupPlacesByCity(lists).flatMap(({ city, places }) =>
        places.map(({ placeId }) => `${city.id}/${placeId}`),
      );
      expect(keys.sort()).toEqual([...expectedKeys].sort());
    }),
    SEEDED_RUNS,
  );
});

test('the average weighs each group by its number of ratings', () => {
  const place = mergeRestaurants(
    { averageRating: 5, ratingCount: 3 },
    { averageRating: 1, ratingCount: 1 },
    {},
  );
  expect(place?.averageRating).toBe(4);
});

test('the last visit is the latest of any group', () => {
  const place = mergeRestaurants(
    {},
    { lastVisitedOn: '2026-12-01' },
    { lastVisitedOn: '2026-02-01' },
  );
  expect(place?.lastVisitedOn).toBe('2026-12-01');
});

test('a note and a pin show even if only an older entry has them', () => {
  const details = { note: 'Ask for half spicy', lat: 35.66, lng: 139.7 };
  expect(mergeRestaurants({ createdAt: '2026-12-01T00:00:00Z' }, details)).toMatchObject(details);
});

test('entries that the server calls one place are merged', () => {
  const lists = ['first', 'second'].map((id) =>
    createList('tokyo', [createRestaurant({ id, placeId: `custom:${id}` })]),
  );
  expect(groupPlacesByCity(lists, [['first', 'second']])[0]?.places).toHaveLength(1);
});
