import type { PlaceValues } from '../../components/restaurant/PlaceFields';
import type { UpdateRestaurantRequest } from '../../services/api/generatedApi';

/** Returns only the edited fields, so that a save does not overwrite another member's change. */
export function findChanges(initial: PlaceValues, edited: PlaceValues): UpdateRestaurantRequest {
  const name = edited.name.trim();
  const address = edited.address.trim();
  const { coordinate } = edited;
  const isMoved =
    coordinate?.lat !== initial.coordinate?.lat || coordinate?.lng !== initial.coordinate?.lng;
  return {
    ...(name !== initial.name && { name }),
    ...(address !== initial.address && { address }),
    ...(isMoved && { coordinate }),
  };
}
