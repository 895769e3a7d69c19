import * as fc from 'fast-check';

import { convertFromMapDatum, convertToMapDatum } from './datum';

const MACAU = { lat: 22.1862, lng: 113.5313 };
const ZHUHAI = { lat: 22.2223, lng: 113.5487 };

test('shifts a coordinate in mainland China to GCJ-02', () => {
  const { lat, lng } = convertToMapDatum({ lat: 39.915, lng: 116.404 });

  expect([lat, lng]).toEqual([expect.closeTo(39.9164, 4), expect.closeTo(116.41024, 4)]);
});

test.each([
  ['Shenzhen', { lat: 22.5333, lng: 114.1131 }],
  ['Zhuhai', ZHUHAI],
  ['Dandong', { lat: 40.1209, lng: 124.3898 }],
  ['Sanya', { lat: 18.2528, lng: 109.512 }],
])('shifts a coordinate at the edge of the mainland, in %s', (_city, coordinate) => {
  expect(convertToMapDatum(coordinate)).not.toEqual(coordinate);
});

test.each([
  ['Osaka', { lat: 34.6937, lng: 135.5023 }],
  ['Seoul', { lat: 37.5665, lng: 126.978 }],
  ['Hong Kong', { lat: 22.3193, lng: 114.1694 }],
  ['Macau', MACAU],
  ['Taipei', { lat: 25.033, lng: 121.5654 }],
])('keeps a coordinate in %s unchanged', (_city, coordinate) => {
  expect(convertToMapDatum(coordinate)).toEqual(coordinate);
  expect(convertFromMapDatum(coordinate, coordinate)).toEqual(coordinate);
});

test('a mainland city reads a point just across the border as shifted', () => {
  expect(convertFromMapDatum(MACAU, ZHUHAI)).not.toEqual(MACAU);
});

test('a round trip through GCJ-02 returns the original coordinate', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: 26, max: 39, noNaN: true }),
    lng: fc.double({ min: 100, max: 118, noNaN: true }),
  });

  fc.assert(
    fc.property(coordinates, ({ lat, lng }) => {
      expect(convertFromMapDatum(convertToMapDatum({ lat, lng }), MACAU)).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    }),
    { seed: 1 },
  );
});
