import type { Coordinate } from '../device/types';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** It exceeds the radius of the largest metropolitan areas. */
const CITY_RADIUS_METERS = 60_000;

/** `lat` and `lng` are null for a place without a pin. */
export interface OptionalCoordinate {
  lat?: number | null;
  lng?: number | null;
}

export function getCoordinate({ lat = null, lng = null }: OptionalCoordinate): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Skips the places without a pin. */
export function listCoordinates(places: readonly OptionalCoordinate[]): Coordinate[] {
  return places.flatMap((place) => getCoordinate(place) ?? []);
}

/** Returns the great-circle distance, or null if `origin` is null or `place` has no pin. */
export function computeDistanceMeters(
  origin: Coordinate | null,
  place: OptionalCoordinate,
): number | null {
  const target = getCoordinate(place);
  if (origin === null || target === null) return null;

  const haversine =
    Math.sin(((target.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(target.lat * RADIANS_PER_DEGREE) *
      Math.sin(((target.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** False for a place without a pin. */
export function isOutsideCity(place: OptionalCoordinate, cityCenter: Coordinate): boolean {
  return (computeDistanceMeters(cityCenter, place) ?? 0) > CITY_RADIUS_METERS;
}

/** "350 m", "1.2 km" or "15 km". All of the app's languages use these symbols. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  const kilometers = roundedMeters / 1000;
  return `${Number(kilometers.toFixed(kilometers < 10 ? 1 : 0))} km`;
}
