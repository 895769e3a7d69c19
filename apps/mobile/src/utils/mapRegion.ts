import type { Coordinate, MapRegion } from '../device/types';

const CITY_SPAN_DEGREES = 0.12;
const STREET_SPAN_DEGREES = 0.006;
const MARGIN_FACTOR = 1.5;

function computeAxis(
  values: number[],
  minSpan: number,
  maxSpan: number,
): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * MARGIN_FACTOR, minSpan);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** Returns a region around `coordinates`, or the city around `defaultCenter` if there are none. */
export function computeRegion(
  coordinates: Coordinate[],
  defaultCenter: Coordinate,
  minSpan = STREET_SPAN_DEGREES,
): MapRegion {
  if (coordinates.length === 0) {
    const { lat, lng } = defaultCenter;
    return { lat, lng, latSpan: CITY_SPAN_DEGREES, lngSpan: CITY_SPAN_DEGREES };
  }
  // MapKit raises an exception for a span larger than the globe.
  const latitude = computeAxis(
    coordinates.map(({ lat }) => lat),
    minSpan,
    180,
  );
  const longitude = computeAxis(
    coordinates.map(({ lng }) => lng),
    minSpan,
    359,
  );
  return {
    lat: latitude.center,
    lng: longitude.center,
    latSpan: latitude.span,
    lngSpan: longitude.span,
  };
}
