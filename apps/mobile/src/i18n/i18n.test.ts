import moment from 'moment';

import { applyLanguage, i18n, resources } from './i18n';
import { LANGUAGES } from './language';

const PLURAL_SUFFIX = /_(one|other)$/;
const PLACEHOLDER = /\{\{\s*(\w+)[^}]*\}\}|<(\w+)\s*\/?>/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language) {
  return new Map(flattenMessages(resources[language]));
}

/** Returns the keys that `language` needs: a plural has one key per plural category. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getMessages('en').keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** Returns the names of the interpolation variables and `Trans` tags in `message`. */
function getPlaceholders(message) {
  const names = [...message.matchAll(PLACEHOLDER)].map(([, variable, tag]) => variable ?? tag);
  return [...new Set(names)].sort().join();
}

afterEach(() => applyLanguage('en'));

describe.each(LANGUAGES)('%s translations', (language) => {
  const messages = getMessages(language);

  test('have every key, in the plural forms of the language', () => {
    expect([...messages.keys()].sort()).toEqual(getExpectedKeys(language));
  });

  test('have no empty message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});

test.each(['zh', 'ja'])('%s messages use the placeholders of the English ones', (language) => {
  const englishMessages = getMessages('en');

  const mismatches = [...getMessages(language)].filter(
    ([key, message]) =>
      getPlaceholders(message) !== getPlaceholders(englishMessages.get(key) ?? ''),
  );

  expect(mismatches).toEqual([]);
});

test('applyLanguage switches translations synchronously', () => {
  applyLanguage('ja');

  expect(i18n.t('memberCount', { count: 1 })).toBe('メンバー1人');
});

test('applyLanguage switches the moment locale', () => {
  applyLanguage('zh');

  expect(moment.locale()).toBe('zh-cn');
});

test('interpolated text is not escaped', () => {
  expect(i18n.t('ratingLabel', { rating: '<b>&' })).toBe('Rated <b>& out of 5');
});
