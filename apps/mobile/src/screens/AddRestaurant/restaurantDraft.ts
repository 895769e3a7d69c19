import type { PlaceValues } from '../../components/restaurant/PlaceFields';
import type { PlaceResponse, SaveRestaurantRequest } from '../../services/api/generatedApi';
import { getCoordinate } from '../../utils/distance';

export interface RestaurantDraft extends PlaceValues {
  note: string;
  tags: string[];
}

/** A search result or a resolved link. It has no properties in manual entry. */
export type DraftPlace = Partial<PlaceResponse>;

export function createDraft(place: DraftPlace = {}): RestaurantDraft {
  return {
    name: '',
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
