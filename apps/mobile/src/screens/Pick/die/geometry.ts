/**
 * Projects a rounded cube to polygons, in orthographic view coordinates: x points right, y down and
 * z at the viewer. The faces lie at distance 1 from the center.
 *
 * The solid is a smaller cube swept by a sphere of `EDGE_RADIUS`. The surface point with a given
 * normal is therefore the nearest corner of that cube plus `EDGE_RADIUS` times the normal, and a
 * loop of normals maps to an outline on the surface. The loop perpendicular to the view gives the
 * silhouette; a loop around the light direction encloses everything above one brightness. Painting
 * these outlines from dark to light shades the faces and edges with no seam and no depth sorting.
 */

export type Vector = readonly [x: number, y: number, z: number];
export type Point = readonly [x: number, y: number];
export type Polygon = Point[];
/** The cube's own x, y and z axes in view coordinates. */
export type Orientation = readonly [Vector, Vector, Vector];

export const EDGE_RADIUS = 0.26;
/** The distance from the center to the farthest point of the surface. */
export const BOUNDING_RADIUS = (1 - EDGE_RADIUS) * Math.sqrt(3) + EDGE_RADIUS;

const LOOP_VERTEX_COUNT = 36;
const PIP_VERTEX_COUNT = 20;
const PIP_RADIUS = 0.175;
const SINGLE_PIP_RADIUS = 0.29;
const PIP_SPACING = 0.47;
/** The light comes from above and slightly from the right. */
const LIGHT_PITCH = 0.85;
const LIGHT_YAW = 0.3;
/** The angles between the light and the normals of the darkest and the brightest outline. */
const MAX_LIGHT_ANGLE = 1.9;
const MIN_LIGHT_ANGLE = 0.55;

/** Each string is a row of a 3 by 3 grid. Opposite faces add up to 7. */
const FACES = (
  [
    { axisIndex: 1, sign: -1, rows: ['...', '.o.', '...'] },
    { axisIndex: 2, sign: -1, rows: ['o..', '...', '..o'] },
    { axisIndex: 0, sign: -1, rows: ['o..', '.o.', '..o'] },
    { axisIndex: 0, sign: 1, rows: ['o.o', '...', 'o.o'] },
    { axisIndex: 2, sign: 1, rows: ['o.o', '.o.', 'o.o'] },
    { axisIndex: 1, sign: 1, rows: ['o.o', 'o.o', 'o.o'] },
  ] as const
).map(({ axisIndex, sign, rows }) => ({
  axisIndex,
  sign,
  centers: rows.flatMap((row, rowIndex) =>
    [...row].flatMap((cell, columnIndex): Point[] =>
      cell === 'o' ? [[(columnIndex - 1) * PIP_SPACING, (rowIndex - 1) * PIP_SPACING]] : [],
    ),
  ),
}));

function createCircle(vertexCount: number): Point[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [Math.cos(angle), Math.sin(angle)];
  });
}

const PIP_CIRCLE = createCircle(PIP_VERTEX_COUNT);

/** Rotates by `yaw` about y, then by `pitch` about x, then by `roll` about z, all in radians. */
export function computeOrientation(yaw: number, pitch: number, roll: number): Orientation {
  'worklet';
  const rotateVector = (x: number, y: number, z: number): Vector => {
    const yawedX = x * Math.cos(yaw) + z * Math.sin(yaw);
    const yawedZ = z * Math.cos(yaw) - x * Math.sin(yaw);
    const pitchedY = y * Math.cos(pitch) - yawedZ * Math.sin(pitch);
    return [
      yawedX * Math.cos(roll) - pitchedY * Math.sin(roll),
      yawedX * Math.sin(roll) + pitchedY * Math.cos(roll),
      y * Math.sin(pitch) + yawedZ * Math.cos(pitch),
    ];
  };
  return [rotateVector(1, 0, 0), rotateVector(0, 1, 0), rotateVector(0, 0, 1)];
}

/** Returns the normals at `lightAngle` from the light. One that faces away moves to the silhouette. */
function createLightLoop(lightAngle: number): Vector[] {
  const [right, down, light] = computeOrientation(LIGHT_YAW, LIGHT_PITCH, 0);
  return createCircle(LOOP_VERTEX_COUNT).map(([u, v]) => {
    const getComponent = (index: 0 | 1 | 2): number =>
      Math.cos(lightAngle) * light[index] +
      Math.sin(lightAngle) * (u * right[index] + v * down[index]);
    const [x, y, z] = [getComponent(0), getComponent(1), getComponent(2)];
    return z >= 0 ? [x, y, z] : [x / Math.hypot(x, y), y / Math.hypot(x, y), 0];
  });
}

/** Returns `shadeCount` loops of normals for `projectOutline`: the silhouette, then ever brighter. */
export function createNormalLoops(shadeCount: number): Vector[][] {
  const angleStep = (MAX_LIGHT_ANGLE - MIN_LIGHT_ANGLE) / (shadeCount - 2);
  return [
    createCircle(LOOP_VERTEX_COUNT).map(([x, y]) => [x, y, 0]),
    ...Array.from({ length: shadeCount - 1 }, (_, index) =>
      createLightLoop(MAX_LIGHT_ANGLE - index * angleStep),
    ),
  ];
}

function computeDotProduct(a: Vector, b: Vector): number {
  'worklet';
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function interpolateNormal(from: Vector, to: Vector, fraction: number): Vector {
  'worklet';
  const x = from[0] + fraction * (to[0] - from[0]);
  const y = from[1] + fraction * (to[1] - from[1]);
  const z = from[2] + fraction * (to[2] - from[2]);
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

/** Returns the outline through the surface points that have `normals`, a closed loop. */
export function projectOutline(axes: Orientation, normals: readonly Vector[]): Polygon {
  'worklet';
  const outline: Polygon = [];
  let from = normals[normals.length - 1];
  if (!from) return outline;
  const getOffset = (normal: Vector, axis: Vector): number =>
    computeDotProduct(normal, axis) < 0 ? EDGE_RADIUS - 1 : 1 - EDGE_RADIUS;

  // The projected corner of the inner cube that is nearest to the current normal.
  let cornerX = 0;
  let cornerY = 0;
  for (const axis of axes) {
    cornerX += getOffset(from, axis) * axis[0];
    cornerY += getOffset(from, axis) * axis[1];
  }

  for (const to of normals) {
    // Where the normal is perpendicular to an axis, the outline runs along an edge to another corner.
    const crossings: { axis: Vector; fraction: number }[] = [];
    for (const axis of axes) {
      const start = computeDotProduct(from, axis);
      const end = computeDotProduct(to, axis);
      if (start < 0 !== end < 0) crossings.push({ axis, fraction: start / (start - end) });
    }
    if (crossings.length > 1) crossings.sort((a, b) => a.fraction - b.fraction);

    for (const { axis, fraction } of crossings) {
      const normal = interpolateNormal(from, to, fraction);
      const x = EDGE_RADIUS * normal[0];
      const y = EDGE_RADIUS * normal[1];
      outline.push([cornerX + x, cornerY + y]);
      cornerX += 2 * getOffset(to, axis) * axis[0];
      cornerY += 2 * getOffset(to, axis) * axis[1];
      outline.push([cornerX + x, cornerY + y]);
    }
    outline.push([cornerX + EDGE_RADIUS * to[0], cornerY + EDGE_RADIUS * to[1]]);
    from = to;
  }
  return outline;
}

/** Returns the pips of the faces with one of `values`, from 1 to 6, that face the viewer. */
export function projectPips(axes: Orientation, values: readonly number[]): Polygon[] {
  'worklet';
  return FACES.flatMap(({ axisIndex, sign, centers }) => {
    const normal = axes[axisIndex];
    if (!values.includes(centers.length) || sign * normal[2] <= 0) return [];
    const right = axes[axisIndex === 0 ? 2 : 0];
    const down = axes[axisIndex === 1 ? 2 : 1];
    const radius = centers.length === 1 ? SINGLE_PIP_RADIUS : PIP_RADIUS;
    return centers.map((center) =>
      PIP_CIRCLE.map((vertex): Point => {
        const u = center[0] + radius * vertex[0];
        const v = center[1] + radius * vertex[1];
        return [
          sign * normal[0] + u * right[0] + v * down[0],
          sign * normal[1] + u * right[1] + v * down[1],
        ];
      }),
    );
  });
}
