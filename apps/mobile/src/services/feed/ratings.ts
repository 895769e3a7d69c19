/** Ratings and the user's notes take no revision, so screens compare a digest of them instead. */

import { NIL, v5 as createNameBasedUuid } from 'uuid';

import type { AppThunk } from '../../store/types';
import { fetchJson } from '../api/fetchJson';
import {
  generatedApi,
  type RatingsResponse,
  type RestaurantRatingResponse,
} from '../api/generatedApi';

const NO_RATING = { averageRating: null, ratingCount: 0, note: null };

/** Equals `compute_digest` of the server. See docs/realtime.md. */
export function computeDigest(restaurants: RestaurantRatingResponse[]): string {
  const lines = restaurants
    .filter(({ ratingCount, note }) => ratingCount > 0 || note !== null)
    .map(
      ({ id, averageRating, ratingCount, note }) =>
        `${id} ${ratingCount} ${Math.round((averageRating ?? 0) * ratingCount)} ${note ?? ''}`,
    );
  return createNameBasedUuid(lines.sort().join('\n'), NIL);
}

/** Writes the current ratings and notes into the cached list. Rejects with an `ApiError`. */
export function refreshRatings(groupId: string): AppThunk<Promise<null>> {
  return async (dispatch, getState) => {
    const { endpoints, util } = generatedApi;
    await dispatch(util.getRunningQueryThunk('listRestaurants', { groupId }));
    const { data: knownList } = endpoints.listRestaurants.select({ groupId })(getState());
    if (!knownList) return null;

    const url = `/groups/${groupId}/restaurants/ratings`;
    const params = { digest: computeDigest(knownList) };
    const { restaurants } = await dispatch(fetchJson<RatingsResponse>({ url, params }));
    if (!restaurants) return null;

    const ratingsById = new Map(restaurants.map((rating) => [rating.id, rating]));
    // A restaurant that arrived during the request can be newer than the response.
    const knownIds = new Set(knownList.map(({ id }) => id));
    dispatch(
      util.updateQueryData('listRestaurants', { groupId }, (list) => {
        for (const restaurant of list.filter(({ id }) => knownIds.has(id))) {
          Object.assign(restaurant, ratingsById.get(restaurant.id) ?? NO_RATING);
        }
      }),
    );
    return null;
  };
}
