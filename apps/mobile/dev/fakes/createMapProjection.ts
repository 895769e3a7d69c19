import type { Coordinate, MapRegion } from '../../src/device/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface MapProjection {
  visibleRegion: MapRegion;
  toPoint(coordinate: Coordinate): Point;
  toCoordinate(point: Point): Coordinate;
}

/** Returns an equirectangular projection that fits `region` into `size`. */
export function createMapProjection(region: MapRegion, { width, height }: Size): MapProjection {
  const longitudeRatio = Math.cos((region.lat * Math.PI) / 180);
  const yScale = Math.min(height / region.latSpan, width / (region.lngSpan * longitudeRatio));
  const xScale = yScale * longitudeRatio;
  return {
    visibleRegion: { ...region, latSpan: height / yScale, lngSpan: width / xScale },
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.lng) * xScale,
      y: height / 2 - (lat - region.lat) * yScale,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: region.lat - (y - height / 2) / yScale,
      lng: region.lng + (x - width / 2) / xScale,
    }),
  };
}
