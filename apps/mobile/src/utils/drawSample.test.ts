import * as fc from 'fast-check';

import { drawSample } from './drawSample';

test('a sample holds distinct items, as many as requested or available', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer()), fc.nat(8), (items, sampleSize) => {
      const sample = drawSample(items, sampleSize);
      const expectedSize = Math.min(sampleSize, items.length);
      expect(sample).toHaveLength(expectedSize);
      expect(items.filter((item) => sample.includes(item))).toHaveLength(expectedSize);
    }),
    { seed: 6 },
  );
});
