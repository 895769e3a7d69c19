import { computeRegion } from './mapRegion';

const TOKYO = { lat: 35.68, lng: 139.77 };

test('centers on the default when there are no coordinates', () => {
  expect(computeRegion([], TOKYO)).toMatchObject({ lat: 35.68, lng: 139.77 });
});

test('shows the surrounding streets of a single coordinate', () => {
  expect(computeRegion([{ lat: 1, lng: 2 }], TOKYO)).toEqual({
    lat: 1,
    lng: 2,
    latSpan: 0.006,
    lngSpan: 0.006,
  });
});

test('leaves a margin around several coordinates', () => {
  const region = computeRegion(
    [
      { lat: 10, lng: 20 },
      { lat: 12, lng: 24 },
    ],
    TOKYO,
  );

  expect(region).toEqual({ lat: 11, lng: 22, latSpan: 3, lngSpan: 6 });
});

test('limits the span to the globe', () => {
  const region = computeRegion(
    [
      { lat: -70, lng: -170 },
      { lat: 70, lng: 170 },
    ],
    TOKYO,
  );

  expect(region).toMatchObject({ latSpan: 180, lngSpan: 359 });
});
