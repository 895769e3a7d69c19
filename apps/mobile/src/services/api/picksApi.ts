import { generatedApi } from './generatedApi';

export const { usePickRestaurantMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    pickRestaurant: {
      // The app sends no request without candidates, so this error means that its list is stale.
      invalidatesTags: (_data, error, { groupId }) =>
        error?.code === 'no_candidates' ? [{ type: 'RestaurantList', id: groupId }] : [],
    },
  },
});
