import * as fc from 'fast-check';

import { i18n } from '../i18n/i18n';
import { LANGUAGES } from '../i18n/language';
import { formatInviteCode, isInviteDeepLink, parseInviteCode } from './inviteCode';

const OPTIONS = { seed: 1 };
const FULL_WIDTH_OFFSET = 0xfee0;

const codes = fc.string({
  unit: fc.constantFrom(...'23456789ABCDEFGHJKMNPQRSTUVWXYZ'),
  minLength: 8,
  maxLength: 8,
});
const keystrokes = fc.array(
  fc.record({
    isLowerCase: fc.boolean(),
    isFullWidth: fc.boolean(),
    separator: fc.constantFrom('', '', ' ', '\u3000', '\u00a0', '\u200b', '\n', '-', '－', 'ー'),
  }),
  { minLength: 8, maxLength: 8 },
);
const groupNames = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('BRUNCHES', 'forkroll://join/22222222', 'https://example.com/join/33333333'),
);

test('a typed code is read in any case, width and spacing', () => {
  fc.assert(
    fc.property(codes, keystrokes, (code, styles) => {
      const typedText = styles.map(({ isLowerCase, isFullWidth, separator }, index) => {
        const charCode = (isLowerCase ? code.toLowerCase() : code).charCodeAt(index);
        return separator + String.fromCharCode(charCode + (isFullWidth ? FULL_WIDTH_OFFSET : 0));
      });
      expect(parseInviteCode(typedText.join(''))).toBe(code);
    }),
    OPTIONS,
  );
});

test('a deep link and a web link give their code', () => {
  const prefixes = fc.constantFrom(
    'forkroll://',
    'https://forkroll.example/',
    'https://example.com/api/',
    'http://127.0.0.1:8000/',
  );
  const suffixes = fc.constantFrom('', '/', '?utm_source=line', '#top', '。', '\n');
  fc.assert(
    fc.property(codes, prefixes, suffixes, fc.boolean(), (code, prefix, suffix, isLowerCase) => {
      const link = `${prefix}join/${isLowerCase ? code.toLowerCase() : code}${suffix}`;
      expect(parseInviteCode(link)).toBe(code);
    }),
    OPTIONS,
  );
});

test.each(LANGUAGES)('the shared text in %s gives its code for any group name', (language) => {
  // A single-line field replaces pasted line breaks with spaces or drops them.
  const lineBreaks = fc.constantFrom('\n', '\r\n', ' ', '');
  fc.assert(
    fc.property(codes, groupNames, lineBreaks, (code, name, lineBreak) => {
      const url = `https://forkroll.example/join/${code}`;
      const text = i18n.t('members:invite.text', {
        lng: language,
        name,
        url,
        code: formatInviteCode(code),
      });
      expect(parseInviteCode(text.replaceAll('\n', lineBreak))).toBe(code);
    }),
    OPTIONS,
  );
});

test.each([
  '',
  'K7PM4XQ',
  'K7PM4XQ22',
  'K7PM4XQ0',
  'forkroll://join/K7PM',
  'forkroll://join/K7PM4XQ22',
  'https://example.com/menu/K7PM4XQ2',
  'WIFI:S:K7PM4XQ2;;',
])('%j has no code', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test.each([
  ['forkroll://join/K7PM4XQ2', true],
  ['https://forkroll.example/join/K7PM4XQ2', true],
  ['forkroll://expo-sharing', false],
  ['https://forkroll.example/meal/abc', false],
])('whether %s is an invite', (url, expected) => {
  expect(isInviteDeepLink(url)).toBe(expected);
});
