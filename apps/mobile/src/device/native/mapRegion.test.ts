import { computeRegion } from './mapRegion';

const TOKYO = { lat: 35.68, lng: 139.77 };

test('centers on the default when there are no coordinates', () => {
  expect(computeRegion([], TOKYO)).toMatchObject({ latitude: 35.68, longitude: 139.77 });
});

test('shows the surrounding streets of a single coordinate', () => {
  expect(computeRegion([{ lat: 1, lng: 2 }], TOKYO)).toEqual({
    latitude: 1,
    longitude: 2,
    latitudeDelta: 0.006,
    longitudeDelta: 0.006,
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

  expect(region).toEqual({ latitude: 11, longitude: 22, latitudeDelta: 3, longitudeDelta: 6 });
});

test('limits the span to the globe', () => {
  const region = computeRegion(
    [
      { lat: -70, lng: -170 },
      { lat: 70, lng: 170 },
    ],
    TOKYO,
  );

  expect(region).toMatchObject({ latitudeDelta: 180, longitudeDelta: 359 });
});
