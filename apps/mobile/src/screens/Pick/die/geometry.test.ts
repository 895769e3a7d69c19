import * as fc from 'fast-check';

import {
  BOUNDING_RADIUS,
  computeOrientation,
  createNormalLoops,
  EDGE_RADIUS,
  projectOutline,
  projectPips,
  type Orientation,
  type Point,
  type Polygon,
} from './geometry';

const PARAMETERS = { seed: 6, numRuns: 200 };
const VALUES = [1, 2, 3, 4, 5, 6];
/** Covers the chords that approximate the rounded corners. It is under 1 point on screen. */
const TOLERANCE = 0.01;
const [SILHOUETTE_LOOP = [], ...LIGHT_LOOPS] = createNormalLoops(14);

// Multiples of 1 degree include the views in which a face is exactly edge-on.
const angleArbitrary = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);
const orientationArbitrary = fc
  .tuple(angleArbitrary, angleArbitrary, angleArbitrary)
  .map((angles) => computeOrientation(...angles));

function checkOrientations(assertProperty: (axes: Orientation) => void) {
  fc.assert(fc.property(orientationArbitrary, assertProperty), PARAMETERS);
}

function getEdges(polygon: Polygon) {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]!] as const);
}

function computeArea(polygon: Polygon) {
  return getEdges(polygon).reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0) / 2;
}

/** Returns how far the farthest of `points` lies outside an edge of the silhouette. */
function computeMaxOutsideDistance(axes: Orientation, points: Point[]) {
  let maxDistance = 0;
  for (const [[ax, ay], [bx, by]] of getEdges(projectOutline(axes, SILHOUETTE_LOOP))) {
    const length = Math.hypot(bx - ax, by - ay);
    if (length < 1e-6) continue;
    for (const [x, y] of points) {
      maxDistance = Math.max(maxDistance, ((by - ay) * (x - ax) - (bx - ax) * (y - ay)) / length);
    }
  }
  return maxDistance;
}

test('the silhouette is convex', () => {
  checkOrientations((axes) => {
    expect(computeMaxOutsideDistance(axes, projectOutline(axes, SILHOUETTE_LOOP))).toBeLessThan(
      TOLERANCE,
    );
  });
});

test('the silhouette has the projected area of a rounded cube', () => {
  checkOrientations((axes) => {
    // Steiner's formula: the inner cube's projection, a band along its perimeter, and a disk.
    const side = 2 * (1 - EDGE_RADIUS);
    const innerArea = axes.reduce((sum, [, , z]) => sum + side ** 2 * Math.abs(z), 0);
    const perimeter = axes.reduce((sum, [x, y]) => sum + 2 * side * Math.hypot(x, y), 0);
    const expectedArea = innerArea + perimeter * EDGE_RADIUS + Math.PI * EDGE_RADIUS ** 2;
    expect(computeArea(projectOutline(axes, SILHOUETTE_LOOP))).toBeCloseTo(expectedArea, 1);
  });
});

test('the silhouette stays within the bounding radius', () => {
  checkOrientations((axes) => {
    const distances = projectOutline(axes, SILHOUETTE_LOOP).map((point) => Math.hypot(...point));
    expect(Math.max(...distances)).toBeLessThanOrEqual(BOUNDING_RADIUS + 1e-9);
  });
});

test('every shade stays inside the silhouette', () => {
  checkOrientations((axes) => {
    const points = LIGHT_LOOPS.flatMap((normals) => projectOutline(axes, normals));
    expect(computeMaxOutsideDistance(axes, points)).toBeLessThan(TOLERANCE);
  });
});

test('a brighter shade covers no more area than the shade under it', () => {
  checkOrientations((axes) => {
    const areas = LIGHT_LOOPS.map((normals) => computeArea(projectOutline(axes, normals)));
    const increases = areas.slice(1).map((area, index) => area - areas[index]!);
    expect(Math.max(...increases)).toBeLessThan(TOLERANCE);
  });
});

test('every pip stays inside the silhouette', () => {
  checkOrientations((axes) => {
    expect(computeMaxOutsideDistance(axes, projectPips(axes, VALUES).flat())).toBeLessThan(
      TOLERANCE,
    );
  });
});

test('opposite faces, which add up to 7, are never both visible', () => {
  checkOrientations((axes) => {
    const visibleValues = VALUES.filter((value) => projectPips(axes, [value]).length > 0);
    expect(visibleValues.filter((value) => visibleValues.includes(7 - value))).toEqual([]);
  });
});

test('a cube without rotation shows only the five', () => {
  const axes = computeOrientation(0, 0, 0);
  expect(VALUES.map((value) => projectPips(axes, [value]).length)).toEqual([0, 0, 0, 0, 5, 0]);
});
