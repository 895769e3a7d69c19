import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { act, renderHook } from '@testing-library/react-native';

import { applyLanguage } from '../i18n/i18n';
import {
  getRestaurantAppearance,
  getRestaurantTags,
  getTagLabels,
  resolveTag,
  TAG_APPEARANCES,
  useTagLabel,
} from './tags';

beforeEach(() => applyLanguage('en'));

test.each(['Ramen', ' ＲＡＭＥＮ ', 'ラーメン', 'らーめん', 'ﾗｰﾒﾝ'])(
  '%j resolves to ramen',
  (text) => {
    expect(resolveTag(text)).toBe('ramen');
  },
);

test('word separators do not affect resolution', () => {
  expect(['Late-night', 'hotpot'].map(resolveTag)).toEqual(['late_night', 'hot_pot']);
});

test('every label resolves to its own key', () => {
  const ambiguousKeys = Object.keys(TAG_APPEARANCES).filter((key) =>
    getTagLabels(key).some((label) => resolveTag(label) !== key),
  );

  expect(ambiguousKeys).toEqual([]);
});

test("every cuisine of the server's catalog has a label", () => {
  const path = resolve(__dirname, '../../../../servers/api/src/forkroll/places/cuisines.csv');
  const [, ...rows] = readFileSync(path, 'utf8').trim().split('\n');
  const cuisineKeys = rows.map((row) => row.split(',')[0]);

  expect(cuisineKeys.filter((key) => !(key in TAG_APPEARANCES))).toEqual([]);
});

test('an unknown tag is only trimmed', () => {
  expect(resolveTag(" Mei's Pick ")).toBe("Mei's Pick");
});

test('a label follows the language', () => {
  const { result } = renderHook(useTagLabel);

  act(() => applyLanguage('zh'));

  expect(result.current('hot_pot')).toBe('火锅');
});

test.each(['constructor', 'a.b:c', '{{count}}'])('the unknown tag %j is shown as typed', (tag) => {
  const { result } = renderHook(useTagLabel);

  expect(result.current(tag)).toBe(tag);
});

test('the cuisine selects the appearance before any tag', () => {
  expect(getRestaurantAppearance({ cuisine: 'sushi', tags: ['cheap'] })).toBe(
    TAG_APPEARANCES.sushi,
  );
});

test.each([null, 'restaurant', 'finnish'])(
  'with the cuisine %j, the first known tag selects the appearance',
  (cuisine) => {
    expect(getRestaurantAppearance({ cuisine, tags: ['cozy', 'pizza'] })).toBe(
      TAG_APPEARANCES.pizza,
    );
  },
);

test('the generic cuisine is not a tag', () => {
  expect(getRestaurantTags({ cuisine: 'restaurant', tags: ['cheap'] })).toEqual(['cheap']);
});

test('places without a cuisine differ in hue', () => {
  const names = ['Koharu', 'Forno Piccolo', 'Green Table', '蜀香楼', 'Curry Kobo'];

  const hues = names.map((name) => getRestaurantAppearance({ name }).hue);

  expect(new Set(hues).size).toBeGreaterThan(2);
});
