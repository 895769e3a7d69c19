import * as fc from 'fast-check';

import { countCharacters, joinDetails, normalizeForSearch } from './text';

test.each([
  ['🍜🍜', 2],
  ['𠮷野家', 3],
  ['\u3000 ab \n', 2],
])('countCharacters counts the trimmed code points of %j', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  ['width', 'ＲＡＭＥＮ', 'ramen'],
  ['accents', 'Phở Café', 'pho cafe'],
  ['kana script', 'ラーメン', 'らーめん'],
  ['half-width voiced kana', 'ﾋﾟｻﾞ', 'ぴざ'],
  ['traditional and Japanese Han forms', '拉麵 麺屋', '拉面 面屋'],
  ['whitespace', ' すし\u3000 こはる', 'すし こはる'],
])('normalizeForSearch folds %s', (_name, text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});

test('normalizeForSearch keeps kana voicing marks', () => {
  expect(normalizeForSearch('パン')).not.toBe(normalizeForSearch('ハン'));
});

test('normalizeForSearch is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const normalizedText = normalizeForSearch(text);
      expect(normalizeForSearch(normalizedText)).toBe(normalizedText);
    }),
    { seed: 1 },
  );
});

test('joinDetails skips missing parts', () => {
  expect(joinDetails(['Ebisu', null, '', 'Ramen'])).toBe('Ebisu · Ramen');
});
