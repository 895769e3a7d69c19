import { useAppSelector } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import {
  computeDistanceMeters,
  formatDistance,
  type OptionalCoordinate,
} from '../../utils/distance';

/** A greater distance means that the user is in another city, where it is of no use. */
const MAX_SHOWN_DISTANCE_METERS = 100_000;

/** Returns the distance from the user, such as "350 m", or null if there is none to show. */
export function useDistanceText(place: OptionalCoordinate): string | null {
  const meters = computeDistanceMeters(useAppSelector(selectUserCoordinate), place);
  return meters !== null && meters <= MAX_SHOWN_DISTANCE_METERS ? formatDistance(meters) : null;
}
