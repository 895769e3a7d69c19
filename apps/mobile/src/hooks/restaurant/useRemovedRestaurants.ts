import type { QueryResult } from '../../components/QueryState';
import type { RemovedRestaurantResponse } from '../../services/api/generatedApi';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { useRefetchOnChange } from '../request/useRefetchOnChange';

interface RemovedRestaurantsQuery extends QueryResult<RemovedRestaurantResponse[]> {
  refetch(): { unwrap(): Promise<unknown> };
}

/** Follows the group's live list, since a restaurant is in one of the two. */
export function useRemovedRestaurants(groupId: string): RemovedRestaurantsQuery {
  const query = restaurantsApi.useListRemovedRestaurantsQuery({ groupId });
  const { data: restaurants } = restaurantsApi.endpoints.listRestaurants.useQueryState({ groupId });
  useRefetchOnChange(query, restaurants);
  return query;
}
