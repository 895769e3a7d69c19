import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import gcoord from 'gcoord';
import type { MultiPolygon } from 'geojson';

import type { Coordinate } from '../device/types';
import datumRegions from './datumRegions.json';

type Datum = typeof gcoord.WGS84 | typeof gcoord.GCJ02;

// gcoord tests for China with a rectangle that also covers Korea and western Japan, so these
// regions decide whether to convert. `outline` adds Hong Kong, Macau and Taiwan to the mainland.
const { mainland, outline } = datumRegions as Record<keyof typeof datumRegions, MultiPolygon>;

function isInRegion({ lat, lng }: Coordinate, region: MultiPolygon): boolean {
  return booleanPointInPolygon([lng, lat], region);
}

function transformCoordinate({ lat, lng }: Coordinate, source: Datum, target: Datum): Coordinate {
  const [targetLng, targetLat] = gcoord.transform<[number, number]>([lng, lat], source, target);
  return { lat: targetLat, lng: targetLng };
}

function convertInRegion(coordinate: Coordinate, region: MultiPolygon): Coordinate {
  return isInRegion(coordinate, region)
    ? transformCoordinate(coordinate, gcoord.WGS84, gcoord.GCJ02)
    : coordinate;
}

/** Converts from WGS-84 to the datum of Apple and Google maps: GCJ-02 in mainland China. */
export function convertToMapDatum(coordinate: Coordinate): Coordinate {
  return convertInRegion(coordinate, mainland);
}

/**
 * The inverse of `convertToMapDatum`. The shift draws a strip of the mainland over Hong Kong and
 * Macau, where a point has two readings. `cityCenter` selects the side.
 */
export function convertFromMapDatum(coordinate: Coordinate, cityCenter: Coordinate): Coordinate {
  const converted = transformCoordinate(coordinate, gcoord.GCJ02, gcoord.WGS84);
  const isShifted =
    isInRegion(converted, mainland) &&
    (isInRegion(coordinate, mainland) || isInRegion(cityCenter, mainland));
  return isShifted ? converted : coordinate;
}

/** Unlike Apple and Google, Amap uses GCJ-02 in Hong Kong, Macau and Taiwan too. */
export function convertToAmapDatum(coordinate: Coordinate): Coordinate {
  return convertInRegion(coordinate, outline);
}
