import * as fc from 'fast-check';

import { computeZoom, createClusterFinder, MAX_MARKER_COUNT } from './mapClusters';

const REGION = { lat: 35.66, lng: 139.7, latSpan: 0.4, lngSpan: 0.4 };
/** A grid of 40 by 50 places, about 200 m apart. */
const PLACES = Array.from({ length: 2000 }, (_, index) => ({
  id: `${index}`,
  lat: 35.61 + Math.floor(index / 40) * 0.002,
  lng: 139.66 + (index % 40) * 0.002,
}));
const findClusters = createClusterFinder(PLACES);
const zooms = fc.double({ min: 0, max: 22, noNaN: true });

test('2,000 places never need more markers than the limit', () => {
  const property = fc.property(
    zooms,
    (zoom) => findClusters(REGION, zoom).length <= MAX_MARKER_COUNT,
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('each place in the region is in exactly one marker', () => {
  const property = fc.property(zooms, (zoom) => {
    const ids = findClusters(REGION, zoom).flatMap(({ places }) => places.map(({ id }) => id));
    return ids.length === PLACES.length && new Set(ids).size === PLACES.length;
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('places separate at street level', () => {
  const region = { ...REGION, latSpan: 0.008, lngSpan: 0.005 };

  const clusters = findClusters(region, computeZoom(region, 390));

  expect(new Set(clusters.map(({ places }) => places.length))).toEqual(new Set([1]));
});

test('places in one building stay a cluster that zooming does not expand', () => {
  const places = ['a', 'b'].map((id) => ({ id, lat: 35.66, lng: 139.7 }));

  expect(createClusterFinder(places)(REGION, 21)).toMatchObject([{ places, isExpandable: false }]);
});

test('a place without a pin has no marker', () => {
  expect(createClusterFinder([{ id: 'a', lat: null, lng: null }])(REGION, 12)).toEqual([]);
});
