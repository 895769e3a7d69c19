import type { Coordinate } from '../../src/device/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface MapProjection {
  toPoint(coordinate: Coordinate): Point;
  toCoordinate(point: Point): Coordinate;
}

const EDGE_PADDING = 40;
const MIN_SPAN_DEGREES = 0.005;

/** Returns an equirectangular projection that fits `coordinates` (at least one) into `size`. */
export function createMapProjection(coordinates: Coordinate[], size: Size): MapProjection {
  const latitudes = getRange(coordinates.map(({ lat }) => lat));
  const longitudes = getRange(coordinates.map(({ lng }) => lng));
  const longitudeRatio = Math.cos((latitudes.center * Math.PI) / 180);
  const yScale = Math.min(
    Math.max(size.height - 2 * EDGE_PADDING, 1) / latitudes.span,
    Math.max(size.width - 2 * EDGE_PADDING, 1) / (longitudes.span * longitudeRatio),
  );
  const xScale = yScale * longitudeRatio;
  return {
    toPoint: ({ lat, lng }) => ({
      x: size.width / 2 + (lng - longitudes.center) * xScale,
      y: size.height / 2 - (lat - latitudes.center) * yScale,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: latitudes.center - (y - size.height / 2) / yScale,
      lng: longitudes.center + (x - size.width / 2) / xScale,
    }),
  };
}

function getRange(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}
