import { computeDistanceMeters, formatDistance } from './distance';

test('Tokyo Station is 403 km from Osaka Station', () => {
  const meters = computeDistanceMeters(
    { lat: 35.6812, lng: 139.7671 },
    { lat: 34.7025, lng: 135.4959 },
  );
  expect(Number(meters) / 1000).toBeCloseTo(403, 0);
});

test('a distance across the antimeridian is that of the shorter arc', () => {
  expect(computeDistanceMeters({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(
    222,
    0,
  );
});

test.each([
  [0, '10 m'],
  [347, '350 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [15_400, '15 km'],
])('%i meters are formatted as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
