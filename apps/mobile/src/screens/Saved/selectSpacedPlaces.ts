import {
  computeDistanceMeters,
  getCoordinate,
  type OptionalCoordinate,
} from '../../utils/distance';

/** The least distance between two markers, relative to the extent of all places. */
const MIN_SPACING_RATIO = 0.4;

/** Returns pinned places whose markers do not pile up on a small map. Earlier places win. */
export function selectSpacedPlaces<Place extends OptionalCoordinate>(
  places: readonly Place[],
): Place[] {
  const measureDistance = (first: Place, second: Place): number =>
    computeDistanceMeters(getCoordinate(first), second) ?? 0;

  const [firstPlace, ...otherPlaces] = places.filter(getCoordinate);
  if (!firstPlace) return [];

  const extent = Math.max(0, ...otherPlaces.map((place) => measureDistance(firstPlace, place)));
  const selectedPlaces = [firstPlace];
  for (const place of otherPlaces) {
    const isSpaced = selectedPlaces.every(
      (selectedPlace) => measureDistance(selectedPlace, place) > extent * MIN_SPACING_RATIO,
    );
    if (isSpaced) selectedPlaces.push(place);
  }
  return selectedPlaces;
}
