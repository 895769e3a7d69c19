import gcoord from 'gcoord';

import type { Coordinate } from '../device/types';

type Datum = typeof gcoord.WGS84 | typeof gcoord.GCJ02;

// gcoord tests for China with a rectangle that also covers Korea and western Japan, so the country
// code decides whether to convert.
const GCJ02_COUNTRY_CODE = 'CN';

function transformCoordinate({ lat, lng }: Coordinate, source: Datum, target: Datum): Coordinate {
  const [targetLng, targetLat] = gcoord.transform<[number, number]>([lng, lat], source, target);
  return { lat: targetLat, lng: targetLng };
}

/** Converts from WGS-84 to the datum of Apple and Google maps: GCJ-02 in mainland China. */
export function convertToMapDatum(coordinate: Coordinate, countryCode: string): Coordinate {
  return countryCode === GCJ02_COUNTRY_CODE
    ? transformCoordinate(coordinate, gcoord.WGS84, gcoord.GCJ02)
    : coordinate;
}

/** The inverse of `convertToMapDatum`. */
export function convertFromMapDatum(coordinate: Coordinate, countryCode: string): Coordinate {
  return countryCode === GCJ02_COUNTRY_CODE
    ? transformCoordinate(coordinate, gcoord.GCJ02, gcoord.WGS84)
    : coordinate;
}
