import type { Coordinate } from '../../device/types';
import { useUserCoordinateRefresh } from '../../hooks/device/useUserCoordinateRefresh';
import { useDebouncedValue } from '../../hooks/form/useDebouncedValue';
import type { GroupResponse, PlaceResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useSearchPlacePagesInfiniteQuery } from '../../services/api/placesApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import { isOutsideCity } from '../../utils/distance';
import { countCharacters } from '../../utils/text';
import { formatCoarsePosition, sortBranches } from './branches';

const SEARCH_DELAY_MS = 200;
export const MAX_QUERY_LENGTH = LIMITS.searchPlaces.query.maxLength;

interface PlaceSearch {
  /** While `isPending`, these can be the results of an earlier query. */
  places: PlaceResponse[];
  attributions: string[];
  /** The user's position, or null if it is unknown or outside the group's city. */
  origin: Coordinate | null;
  hasCatalog: boolean;
  isPartial: boolean;
  isPending: boolean;
  /** Set if the first page failed. */
  error: unknown;
  retry(): void;
  /** Null on the last page. */
  nextPage: { error: unknown; isLoading: boolean; load(): void } | null;
}

export function usePlaceSearch(group: GroupResponse, query: string): PlaceSearch {
  useUserCoordinateRefresh();
  const userCoordinate = useAppSelector(selectUserCoordinate);
  const origin =
    userCoordinate && !isOutsideCity(userCoordinate, group.city) ? userCoordinate : null;
  const sentQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const coarsePosition = origin && sentQuery ? formatCoarsePosition(origin) : undefined;
  // An empty query returns no places, but tells whether the city has a catalog.
  const result = useSearchPlacePagesInfiniteQuery(
    { groupId: group.id, query: sentQuery, coarsePosition },
    {
      skip: countCharacters(sentQuery) > MAX_QUERY_LENGTH,
      // The catalog rarely changes, and a refetch would request every loaded page again.
      refetchOnFocus: false,
      refetchOnMountOrArgChange: false,
    },
  );
  const pages = result.data?.pages ?? [];
  const isPartial = pages.some((page) => page.isPartial);
  const isPending = (result.isFetching && !result.isFetchingNextPage) || sentQuery !== query;
  const hasFirstPage = result.currentData !== undefined;

  return {
    // Partial results are ordered by how much of the query they match.
    places: pages.flatMap(({ places }) =>
      origin && !isPartial ? sortBranches(places, origin) : places,
    ),
    attributions: [...new Set(pages.flatMap((page) => page.attributions))],
    origin,
    hasCatalog: pages.every((page) => page.hasCatalog),
    isPartial,
    isPending,
    error: hasFirstPage ? undefined : result.error,
    retry: () => void result.refetch(),
    nextPage:
      result.hasNextPage && !isPending
        ? {
            error: result.isFetchNextPageError ? result.error : undefined,
            isLoading: result.isFetchingNextPage,
            load: () => void result.fetchNextPage(),
          }
        : null,
  };
}
