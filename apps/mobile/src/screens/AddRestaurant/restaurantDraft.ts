import type { PlaceValues } from '../../components/restaurant/PlaceFields';
import type { PlaceResponse, SaveRestaurantRequest } from '../../services/api/generatedApi';
import { getCoordinate } from '../../utils/distance';

export interface RestaurantDraft extends PlaceValues {
  note: string;
  tags: string[];
}

/** A search result or a resolved link. Manual entry has at most `suggestedName`. */
export interface DraftPlace extends Partial<PlaceResponse> {
  /** Starts the name field of a place that has no `name`. */
  suggestedName?: string;
}

/** The suggestions for a link or text have its key, and so does another link with the same id. */
export function getPlaceKey({ placeId, linkId, sourceUrl, suggestedName }: DraftPlace): string {
  return linkId ?? sourceUrl ?? suggestedName ?? placeId ?? 'manual';
}

export function createDraft(place: DraftPlace = {}): RestaurantDraft {
  return {
    name: place.suggestedName ?? '',
    address: place.address ?? '',
    coordinate: getCoordinate(place),
    note: '',
    tags: [],
  };
}

/** The draft's name, address and pin apply only to a place without a name, which shows them. */
export function buildSaveRequest(place: DraftPlace, draft: RestaurantDraft): SaveRestaurantRequest {
  const { name, address, coordinate, note, tags } = draft;
  return {
    place: place.name
      ? { ...place, name: place.name }
      : { ...place, ...coordinate, name, address: address.trim() || null },
    note,
    tags,
  };
}
