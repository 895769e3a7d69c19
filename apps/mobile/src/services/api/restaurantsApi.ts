import type { AppDispatch } from '../../store/types';
import { createFeedHook } from '../feed/feedQueries';
import { refreshRatings } from '../feed/ratings';
import { toQueryResult } from './fetchJson';
import { generatedApi } from './generatedApi';

interface GroupArg {
  groupId: string;
}

export const changesRatings = {
  invalidatesTags: (_data: unknown, _error: unknown, arg: GroupArg & { restaurantId: string }) =>
    [
      { type: 'Reviews', id: arg.restaurantId },
      { type: 'Ratings', id: arg.groupId },
    ] as const,
};

export const restaurantsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      setNote: {
        invalidatesTags: (_data, _error, { groupId }) => [{ type: 'Ratings', id: groupId }],
        async onQueryStarted({ groupId }, { dispatch, queryFulfilled }) {
          // The caller of the mutation reports an error.
          const response = await queryFulfilled.catch(() => null);
          dispatch(
            generatedApi.util.updateQueryData('listRestaurants', { groupId }, (list) => {
              const restaurant = list.find(({ id }) => id === response?.data.id);
              if (restaurant && response) restaurant.note = response.data.note;
            }),
          );
        },
      },
      listReviews: {
        providesTags: (_data, _error, { restaurantId }) => [{ type: 'Reviews', id: restaurantId }],
      },
      setReview: changesRatings,
      deleteReview: changesRatings,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** It has no data of its own: a subscription keeps the ratings of `listRestaurants` fresh. */
      refreshRatings: build.query<null, GroupArg>({
        queryFn: ({ groupId }, { dispatch }) =>
          toQueryResult((dispatch as AppDispatch)(refreshRatings(groupId))),
        providesTags: (_data, _error, { groupId }) => [{ type: 'Ratings', id: groupId }],
      }),
    }),
  });

export const {
  useDeleteReviewMutation,
  useDeleteVisitMutation,
  useListReviewsQuery,
  useRecordVisitMutation,
  useRemoveRestaurantMutation,
  useSaveRestaurantMutation,
  useSetNoteMutation,
  useSetReviewMutation,
  useUpdateFactsMutation,
  useUpdateRestaurantMutation,
} = restaurantsApi;
export const useListVisitsQuery = createFeedHook(restaurantsApi.useListVisitsQuery);

const useFeedRestaurantsQuery = createFeedHook(restaurantsApi.useListRestaurantsQuery);

/** Also refreshes the ratings and notes when its screen opens. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RTK Query infers it.
export function useListRestaurantsQuery(arg: GroupArg) {
  const query = useFeedRestaurantsQuery(arg);
  restaurantsApi.endpoints.refreshRatings.useQuerySubscription(arg);
  return query;
}
