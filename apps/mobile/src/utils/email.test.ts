import { isEmailAddress, normalizeEmail } from './email';

test.each([' Mei@Example.com ', 'ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', '\u3000mei@example。com\n'])(
  'normalizes %j to the clean address',
  (text) => {
    expect(normalizeEmail(text)).toBe('mei@example.com');
  },
);

test.each([
  '',
  'mei',
  'mei@example',
  'mei@@example.com',
  'mei lin@example.com',
  'mei@example..com',
])('rejects %j', (text) => {
  expect(isEmailAddress(text)).toBe(false);
});

test.each(['mei@example.com', 'mei.lin+food@mail.example.co.jp', ' ｍｅｉ＠example。com '])(
  'accepts %j',
  (text) => {
    expect(isEmailAddress(text)).toBe(true);
  },
);
