import type { Region } from 'react-native-maps';

import type { Coordinate } from '../types';

const CITY_SPAN_DEGREES = 0.12;
const MIN_SPAN_DEGREES = 0.006;
const MARGIN_FACTOR = 1.5;

function computeAxis(values: number[], maxSpan: number): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** Returns a region around `coordinates`, or the city around `defaultCenter` if there are none. */
export function computeRegion(coordinates: Coordinate[], defaultCenter: Coordinate): Region {
  if (coordinates.length === 0) {
    return {
      latitude: defaultCenter.lat,
      longitude: defaultCenter.lng,
      latitudeDelta: CITY_SPAN_DEGREES,
      longitudeDelta: CITY_SPAN_DEGREES,
    };
  }
  // MapKit raises an exception for a span larger than the globe.
  const latitude = computeAxis(
    coordinates.map(({ lat }) => lat),
    180,
  );
  const longitude = computeAxis(
    coordinates.map(({ lng }) => lng),
    359,
  );
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}
