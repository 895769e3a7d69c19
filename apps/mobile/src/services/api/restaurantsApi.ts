import type { AppThunk } from '../../store/types';
import { generatedApi, type RestaurantResponse } from './generatedApi';

interface MutationLifecycle<Data> {
  dispatch(thunk: AppThunk): void;
  queryFulfilled: Promise<{ data: Data }>;
}

function updateCachedList(groupId: string, recipe: (list: RestaurantResponse[]) => void): AppThunk {
  return (dispatch, getState) => {
    dispatch(generatedApi.util.updateQueryData('listRestaurants', { groupId }, recipe));
    // A running fetch may have read the list before this change, and would overwrite it.
    if (generatedApi.endpoints.listRestaurants.select({ groupId })(getState()).isLoading) {
      dispatch(generatedApi.util.invalidateTags([{ type: 'RestaurantList', id: groupId }]));
    }
  };
}

/** Returns an `onQueryStarted` that applies a successful response to the group's cached list. */
function createListUpdater<Arg extends { groupId: string }, Data>(
  recipe: (list: RestaurantResponse[], data: Data, arg: Arg) => void,
): (arg: Arg, lifecycle: MutationLifecycle<Data>) => Promise<void> {
  return (arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(updateCachedList(arg.groupId, (list) => recipe(list, data, arg))),
      // The caller of the mutation reports the error.
      () => undefined,
    );
}

const storeRestaurant = createListUpdater((list, restaurant: RestaurantResponse) => {
  const index = list.findIndex(({ id }) => id === restaurant.id);
  if (index === -1) list.unshift(restaurant);
  else list[index] = restaurant;
});

const eraseRestaurant = createListUpdater(
  (list, _data, { restaurantId }: { groupId: string; restaurantId: string }) => {
    const index = list.findIndex(({ id }) => id === restaurantId);
    if (index !== -1) list.splice(index, 1);
  },
);

const changesRestaurantCount = { invalidatesTags: ['GroupList' as const] };

const changesReviews = {
  invalidatesTags: (
    _data: unknown,
    _error: unknown,
    arg: { groupId: string; restaurantId: string },
  ) =>
    [
      { type: 'Reviews', id: arg.restaurantId },
      { type: 'RestaurantList', id: arg.groupId },
    ] as const,
};

const changesVisits = {
  onQueryStarted: storeRestaurant,
  invalidatesTags: (_data: unknown, _error: unknown, arg: { restaurantId: string }) =>
    [{ type: 'Visits', id: arg.restaurantId }] as const,
};

export const restaurantsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listRestaurants: {
      providesTags: (_data, _error, { groupId }) => [{ type: 'RestaurantList', id: groupId }],
    },
    saveRestaurant: { onQueryStarted: storeRestaurant, ...changesRestaurantCount },
    restoreRestaurant: { onQueryStarted: storeRestaurant, ...changesRestaurantCount },
    removeRestaurant: { onQueryStarted: eraseRestaurant, ...changesRestaurantCount },
    updateRestaurant: { onQueryStarted: storeRestaurant },
    setNote: { onQueryStarted: storeRestaurant },
    listReviews: {
      providesTags: (_data, _error, { restaurantId }) => [{ type: 'Reviews', id: restaurantId }],
    },
    setReview: changesReviews,
    deleteReview: changesReviews,
    listVisits: {
      providesTags: (_data, _error, { restaurantId }) => [{ type: 'Visits', id: restaurantId }],
    },
    recordVisit: changesVisits,
    deleteVisit: changesVisits,
  },
});

export const {
  useDeleteReviewMutation,
  useDeleteVisitMutation,
  useListRestaurantsQuery,
  useListReviewsQuery,
  useListVisitsQuery,
  useRecordVisitMutation,
  useRemoveRestaurantMutation,
  useSaveRestaurantMutation,
  useSetNoteMutation,
  useSetReviewMutation,
  useUpdateRestaurantMutation,
} = restaurantsApi;
