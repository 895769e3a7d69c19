import * as fc from 'fast-check';

import { splitLinks } from './links';

test.each([
  ['See https://example.com/menu.', ['https://example.com/menu']],
  ['(www.example.com)', ['http://www.example.com']],
  ['看这个https://maps.app.goo.gl/abc很好吃', ['https://maps.app.goo.gl/abc']],
  ['ここhttps://example.com/a。うまい', ['https://example.com/a']],
  ['https://ja.wikipedia.org/wiki/寿司 です', ['https://ja.wikipedia.org/wiki/寿司']],
  ['7.30pm, mei@example.com, ftp://example.com, tel:123, forkroll://join/ABC', []],
])('finds the web links in %s', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('the segments add up to the text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.webUrl(),
    fc.constantFrom(' ', '寿司', '。', '\n'),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join('');
      const segmentTexts = splitLinks(text).map((segment) => segment.text);

      expect(segmentTexts.join('')).toBe(text);
    }),
    { seed: 5 },
  );
});
