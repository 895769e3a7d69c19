import { restaurantsApi } from '../../services/api/restaurantsApi';

/** Reads the cached list without a request. A list that is being refreshed may predate the save. */
export function useIsRestaurantRemoved(groupId: string, restaurantId: string): boolean {
  return restaurantsApi.endpoints.listRestaurants.useQueryState(
    { groupId },
    {
      selectFromResult: ({ currentData, isFetching }) => ({
        isRemoved: !isFetching && currentData?.every(({ id }) => id !== restaurantId) === true,
      }),
    },
  ).isRemoved;
}
