import type { PlaceValues } from '../../components/restaurant/PlaceFields';
import type { UpdateRestaurantRequest } from '../../services/api/generatedApi';

export const TRANSLATION_FIELDS = ['nameEn', 'nameZh', 'nameJa'] as const;
export const DETAIL_FIELDS = ['branch', 'area', ...TRANSLATION_FIELDS] as const;

export type EditValues = PlaceValues & Record<(typeof DETAIL_FIELDS)[number], string>;

/** Returns only the edited fields, so that a save does not overwrite another member's change. */
export function findChanges(initial: EditValues, edited: EditValues): UpdateRestaurantRequest {
  const changes: UpdateRestaurantRequest = {};
  for (const field of ['name', 'address', ...DETAIL_FIELDS] as const) {
    if (edited[field].trim() !== initial[field]) changes[field] = edited[field].trim();
  }
  // On a renaming, the server clears each translation that the request does not set.
  if (changes.name !== undefined) {
    for (const field of TRANSLATION_FIELDS.filter((name) => initial[name] !== '')) {
      changes[field] = edited[field].trim();
    }
  }
  const { coordinate } = edited;
  const isMoved =
    coordinate?.lat !== initial.coordinate?.lat || coordinate?.lng !== initial.coordinate?.lng;
  return isMoved ? { ...changes, coordinate } : changes;
}
