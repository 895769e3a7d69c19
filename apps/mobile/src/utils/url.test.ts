import { buildPhoneUrl, getHost } from './url';

test.each([
  ['(303) 444-4642', 'tel:3034444642'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

test.each([
  ['https://www.example.com/menu?a=1', 'example.com'],
  ['https://maps.google.com@example.com/', 'example.com'],
])('shows the host of %s', (url, expected) => {
  expect(getHost(url)).toBe(expected);
});
