import { useIsFocused } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { QueryResult } from '../../components/QueryState';
import { useRefetchOnChange } from '../../hooks/request/useRefetchOnChange';
import { groupsApi, useListGroupsQuery } from '../../services/api/groupsApi';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { WITHOUT_REFETCH } from '../../services/feed/feedQueries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { type GroupRestaurants, groupPlacesByCity, type SavedCity } from './savedPlaces';

export interface SavedCitiesQuery extends QueryResult<SavedCity[]> {
  /** Whether the list of some group failed to load and is not cached. */
  isIncomplete: boolean;
  refetch(): { unwrap(): Promise<unknown> };
}

const { listRestaurants, refreshRatings } = restaurantsApi.endpoints;
const selectGroupsQuery = groupsApi.endpoints.listGroups.select();

/** Keeps its result when a message changes a group's unread count, latest message or position. */
const selectGroups = createSelector(
  (state: RootState) => selectGroupsQuery(state).data?.groups,
  (groups = []): GroupRestaurants['group'][] =>
    groups
      .map(({ id, name, city }) => ({ id, name, city }))
      .sort((first, second) => (first.id < second.id ? -1 : 1)),
  {
    memoizeOptions: {
      resultEqualityCheck: (first, second) => JSON.stringify(first) === JSON.stringify(second),
    },
  },
);

/** Combines the cached lists of all groups, so the result is live and available offline. */
export function useSavedCities(): SavedCitiesQuery {
  const dispatch = useAppDispatch();
  const groupsQuery = useListGroupsQuery();
  const groups = useAppSelector(selectGroups);

  useEffect(() => {
    const subscriptions = groups.flatMap(({ id: groupId }) => [
      dispatch(
        listRestaurants.initiate(
          { groupId },
          { forceRefetch: false, subscriptionOptions: WITHOUT_REFETCH },
        ),
      ),
      dispatch(refreshRatings.initiate({ groupId }, { forceRefetch: true })),
    ]);
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, groups]);

  const listSelectors = useMemo(
    () => groups.map(({ id }) => listRestaurants.select({ groupId: id })),
    [groups],
  );
  const lists = useAppSelector(
    (state) => listSelectors.map((selectList) => selectList(state).data),
    shallowEqual,
  );
  const uncachedQueries = useAppSelector(
    (state) => listSelectors.map((selectList) => selectList(state)).filter(({ data }) => !data),
    shallowEqual,
  );
  const placesQuery = restaurantsApi.useListSavedPlacesQuery(undefined, {
    skip: groups.length < 2,
  });
  useRefetchOnChange(placesQuery, lists, !useIsFocused());
  const sameRestaurantIds = placesQuery.data?.sameRestaurantIds;
  const cities = useMemo(
    () =>
      groupPlacesByCity(
        groups.map((group, index) => ({ group, restaurants: lists[index] ?? [] })),
        sameRestaurantIds,
      ),
    [groups, lists, sameRestaurantIds],
  );

  const listError = uncachedQueries.find(({ error }) => error)?.error;
  const isSettled = groupsQuery.data !== undefined && uncachedQueries.every(({ error }) => error);
  // Without the first merge result, a place would show twice and then collapse.
  const isReady = isSettled && !placesQuery.isLoading;
  const data = isReady && (cities.length > 0 || !listError) ? cities : undefined;

  function refetch(): { unwrap(): Promise<unknown> } {
    const requests = [
      groupsQuery.refetch(),
      ...groups.map(({ id }) =>
        dispatch(
          listRestaurants.initiate({ groupId: id }, { forceRefetch: true, subscribe: false }),
        ),
      ),
    ];
    return { unwrap: () => Promise.all(requests.map((request) => request.unwrap())) };
  }

  return {
    data,
    currentData: data,
    error: groupsQuery.data ? isSettled && listError : groupsQuery.error,
    isFetching: groupsQuery.isFetching || uncachedQueries.some(({ isLoading }) => isLoading),
    isIncomplete: listError !== undefined,
    refetch,
  };
}
