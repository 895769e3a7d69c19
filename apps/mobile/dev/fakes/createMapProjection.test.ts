import * as fc from 'fast-check';

import { computeRegion } from '../../src/utils/mapRegion';
import { createMapProjection } from './createMapProjection';

const SIZE = { width: 358, height: 210 };
const coordinateLists = fc.array(
  fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lng: fc.double({ min: -179, max: 179, noNaN: true }),
  }),
  { minLength: 1 },
);

test('projects every framed coordinate inside the map', () => {
  const property = fc.property(coordinateLists, (coordinates) =>
    coordinates
      .map(createMapProjection(computeRegion(coordinates), SIZE).toPoint)
      .every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height),
  );
  fc.assert(property, { seed: 1 });
});

test('converts a projected point back to its coordinate', () => {
  const property = fc.property(coordinateLists, (coordinates) => {
    const { toPoint, toCoordinate } = createMapProjection(computeRegion(coordinates), SIZE);
    for (const { lat, lng } of coordinates) {
      expect(toCoordinate(toPoint({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 6),
        lng: expect.closeTo(lng, 6),
      });
    }
  });
  fc.assert(property, { seed: 1 });
});
