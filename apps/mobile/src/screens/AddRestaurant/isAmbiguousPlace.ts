import type { PlaceResponse } from '../../services/api/generatedApi';

/** Whether another of `places` has the same name, branch and area, as a chain's places often do. */
export function isAmbiguousPlace(place: PlaceResponse, places: readonly PlaceResponse[]): boolean {
  return places.some(
    ({ placeId, name, branch, area }) =>
      placeId !== place.placeId &&
      name === place.name &&
      branch === place.branch &&
      area === place.area,
  );
}
