import * as fc from 'fast-check';

import { createRestaurant } from '../../dev/testing/createRestaurant';
import { restaurantListArbitrary, SEEDED_RUNS } from '../../dev/testing/restaurantArbitraries';
import { searchRestaurants } from './searchRestaurants';

const RESTAURANTS = [
  createRestaurant({
    name: '麺屋 こはる',
    nameEn: 'Menya Koharu',
    nameZh: '小春拉面',
    area: '恵比寿',
    areaEn: 'Ebisu',
    address: '1-8-4 Shibuya',
    cuisine: 'ramen',
    tags: ['late_night', 'Rooftop'],
    note: 'Renée’s yuzu pick',
  }),
];

test.each([
  ['the local name', '麺屋'],
  ['another language', '小春'],
  ['katakana for hiragana', 'コハル'],
  ['half-width katakana', 'ｺﾊﾙ'],
  ['full-width capitals', 'ＫＯＨＡＲＵ'],
  ['traditional for simplified characters', '小春拉麵'],
  ['simplified for Japanese characters', '面屋'],
  ['a name without its space', 'menyakoharu'],
  ['an area in Latin letters', 'ebisu'],
  ['words from several fields', ' yuzu\u3000ebisu '],
  ['an address with full-width punctuation', '１－８－４'],
  ['a translated cuisine', 'らーめん'],
  ['the label of a tag', 'late night'],
  ['a custom tag', 'rooftop'],
  ['a note without its accent and with another apostrophe', "renee's"],
])('finds a restaurant by %s', (_description, query) => {
  expect(searchRestaurants(RESTAURANTS, query)).toHaveLength(1);
});

test.each([
  ['one word is absent', 'koharu sushi'],
  ['a word spans two fields', 'こはるmenya'],
  ['the query names an empty field', 'null'],
])('finds nothing if %s', (_description, query) => {
  expect(searchRestaurants(RESTAURANTS, query)).toEqual([]);
});

test('finds an area by the spelling on its signs', () => {
  expect(searchRestaurants([createRestaurant({ areaEn: 'Shinbashi' })], 'shimbashi')).toHaveLength(
    1,
  );
});

test('finds a restaurant by its exact note, whatever the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (note) => {
      expect(searchRestaurants([createRestaurant({ note })], note)).toHaveLength(1);
    }),
    SEEDED_RUNS,
  );
});

test('a second word narrows the results of the first', () => {
  const wordArbitrary = fc.constantFrom('bar', '2', 'ラーメン', 'cheap', 'e', '');
  fc.assert(
    fc.property(
      restaurantListArbitrary,
      wordArbitrary,
      wordArbitrary,
      (restaurants, first, second) => {
        expect(searchRestaurants(restaurants, `${first} ${second}`)).toEqual(
          searchRestaurants(searchRestaurants(restaurants, first), second),
        );
      },
    ),
    SEEDED_RUNS,
  );
});
