import type { RestaurantResponse } from '../../services/api/generatedApi';
import { restaurantsApi } from '../../services/api/restaurantsApi';

/** Reads one row of the cached list without a request, and re-renders only when it changes. */
export function useRestaurant(
  groupId: string,
  restaurantId: string | null | undefined,
): RestaurantResponse | undefined {
  return restaurantsApi.endpoints.listRestaurants.useQueryState(
    { groupId },
    {
      selectFromResult: ({ currentData }) => ({
        restaurant: currentData?.find(({ id }) => id === restaurantId),
      }),
    },
  ).restaurant;
}
