import type {
  CityResponse,
  GroupResponse,
  RestaurantResponse,
} from '../../services/api/generatedApi';
import { compareByNewest } from '../../utils/sortRestaurants';

export interface GroupRestaurants {
  group: Pick<GroupResponse, 'id' | 'name' | 'city'>;
  restaurants: readonly RestaurantResponse[];
}

export type SavedEntry = RestaurantResponse & { group: GroupRestaurants['group'] };

/** A place's newest entry, with the ratings, the last visit and the note of all of its entries. */
export type SavedPlace = SavedEntry & { entries: SavedEntry[] };

export interface SavedCity {
  city: CityResponse;
  /** Newest first. */
  places: SavedPlace[];
}

type NonEmptyArray<Item> = [Item, ...Item[]];

function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): NonEmptyArray<Item>[] {
  const itemsByKey = new Map<string, NonEmptyArray<Item>>();
  for (const item of items) {
    const siblings = itemsByKey.get(getKey(item));
    if (siblings) siblings.push(item);
    else itemsByKey.set(getKey(item), [item]);
  }
  return [...itemsByKey.values()];
}

function mergeEntries(entries: NonEmptyArray<SavedEntry>): SavedPlace {
  const ratingCount = entries.reduce((sum, entry) => sum + entry.ratingCount, 0);
  const ratingSum = entries.reduce(
    (sum, entry) => sum + (entry.averageRating ?? 0) * entry.ratingCount,
    0,
  );
  const visitDates = entries.flatMap(({ lastVisitedOn }) => lastVisitedOn ?? []);
  const { lat, lng } = entries.find((entry) => entry.lat !== null) ?? entries[0];
  return {
    ...entries[0],
    entries,
    lat,
    lng,
    ratingCount,
    averageRating: ratingCount === 0 ? null : ratingSum / ratingCount,
    lastVisitedOn: visitDates.sort().at(-1) ?? null,
    note: entries.find(({ note }) => note !== null)?.note ?? null,
  };
}

/**
 * Lists each place once per city. The city with the most places comes first. The server finds
 * `sameRestaurantIds` by its rule for duplicates; until then, only a shared `placeId` merges.
 */
export function groupPlacesByCity(
  lists: readonly GroupRestaurants[],
  sameRestaurantIds: readonly string[][] = [],
): SavedCity[] {
  const keysById = new Map(sameRestaurantIds.flatMap((ids) => ids.map((id) => [id, ids[0]])));
  const getPlaceKey = ({ id, placeId }: SavedEntry): string => keysById.get(id) ?? placeId;
  const entries = lists
    .flatMap(({ group, restaurants }) =>
      restaurants.map((restaurant) => ({ ...restaurant, group })),
    )
    .sort(compareByNewest);
  return groupByKey(entries, ({ group }) => group.city.id)
    .map((cityEntries) => ({
      city: cityEntries[0].group.city,
      places: groupByKey(cityEntries, getPlaceKey).map(mergeEntries),
    }))
    .sort((first, second) => second.places.length - first.places.length);
}
