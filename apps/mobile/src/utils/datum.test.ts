import * as fc from 'fast-check';

import { convertFromMapDatum, convertToMapDatum } from './datum';

test('shifts a coordinate in mainland China to GCJ-02', () => {
  const { lat, lng } = convertToMapDatum({ lat: 39.915, lng: 116.404 }, 'CN');

  expect([lat, lng]).toEqual([expect.closeTo(39.9164, 4), expect.closeTo(116.41024, 4)]);
});

test.each([
  ['JP', { lat: 34.6937, lng: 135.5023 }],
  ['KR', { lat: 37.5665, lng: 126.978 }],
  ['HK', { lat: 22.3193, lng: 114.1694 }],
])('keeps a coordinate in %s unchanged', (countryCode, coordinate) => {
  expect(convertToMapDatum(coordinate, countryCode)).toEqual(coordinate);
  expect(convertFromMapDatum(coordinate, countryCode)).toEqual(coordinate);
});

test('a round trip through GCJ-02 returns the original coordinate', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: 20, max: 50, noNaN: true }),
    lng: fc.double({ min: 80, max: 130, noNaN: true }),
  });

  fc.assert(
    fc.property(coordinates, ({ lat, lng }) => {
      expect(convertFromMapDatum(convertToMapDatum({ lat, lng }, 'CN'), 'CN')).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    }),
    { seed: 1 },
  );
});
