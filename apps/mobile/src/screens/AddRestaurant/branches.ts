import type { Coordinate } from '../../device/types';
import type { PlaceResponse } from '../../services/api/generatedApi';
import { computeDistanceMeters } from '../../utils/distance';
import { joinDetails } from '../../utils/text';

/** About one kilometer. The server refuses a more precise position. */
const COARSE_DECIMAL_COUNT = 2;

export function formatCoarsePosition({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(COARSE_DECIMAL_COUNT)},${lng.toFixed(COARSE_DECIMAL_COUNT)}`;
}

function isSameChain(first: PlaceResponse, second: PlaceResponse): boolean {
  return first.name === second.name || (first.nameEn !== null && first.nameEn === second.nameEn);
}

/** Whether another of `places` is a branch of the same chain. */
export function isBranch(place: PlaceResponse, places: readonly PlaceResponse[]): boolean {
  return places.some((other) => other.placeId !== place.placeId && isSameChain(place, other));
}

/** "Shibuya Station · 道玄坂2-3". `landmarkName` is the place's landmark in the app's language. */
export function formatBranchLocation(place: PlaceResponse, landmarkName: string | null): string {
  const { address, landmark } = place;
  if (!address || !landmark || !address.includes(landmark))
    return joinDetails([landmarkName, address]);
  // An address without a number, such as "Near Elm St", only repeats the landmark.
  if (!/\d/.test(address)) return landmarkName ?? address;
  return joinDetails([landmarkName !== landmark && landmarkName, address]);
}

/** Orders adjacent branches by their exact distance, which the server does not know. */
export function sortBranches(
  places: readonly PlaceResponse[],
  origin: Coordinate,
): PlaceResponse[] {
  const chains: PlaceResponse[][] = [];
  for (const place of places) {
    const chain = chains.at(-1);
    if (chain?.some((other) => isSameChain(place, other))) chain.push(place);
    else chains.push([place]);
  }
  const getDistance = (place: PlaceResponse): number => computeDistanceMeters(origin, place) ?? 0;
  return chains.flatMap((chain) =>
    chain.sort((first, second) => getDistance(first) - getDistance(second)),
  );
}
