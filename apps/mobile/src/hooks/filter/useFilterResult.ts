import { useMemo } from 'react';

import type {
  GroupResponse,
  PlanSummary,
  RestaurantResponse,
} from '../../services/api/generatedApi';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserCoordinate } from '../../store/restaurantFilterSlice';
import type { RestaurantFilter } from '../../utils/filters/criteria';
import { type FilterContext, filterRestaurants } from '../../utils/filters/matching';
import type { HoursCity } from '../../utils/hours/openingStatus';
import { searchRestaurants } from '../../utils/searchRestaurants';
import { useGroup } from '../group/useGroup';
import { useCurrentMinute } from '../time/useCurrentMinute';

const UNKNOWN_CITY: HoursCity = { timeZone: 'UTC', holidays: [] };

export interface FilterResult {
  filter: RestaurantFilter;
  group: GroupResponse | undefined;
  context: FilterContext;
  upcomingPlans: PlanSummary[];
  /** The upcoming plan that `filter.planId` names. */
  plan: PlanSummary | undefined;
  /** Every saved restaurant. */
  restaurants: RestaurantResponse[];
  /** Those that match the search text, whatever the criteria. */
  searchResults: RestaurantResponse[];
  matches: RestaurantResponse[];
}

export interface FilterControls extends FilterResult {
  updateFilter(changes: Partial<RestaurantFilter>): void;
}

/** Applies `filter` to the cached list, without a request. `mealTime` overrides the filter's. */
export function useFilterResult(
  groupId: string,
  filter: RestaurantFilter,
  mealTime?: number,
): FilterResult {
  const group = useGroup(groupId);
  const now = useCurrentMinute();
  const userCoordinate = useAppSelector(selectUserCoordinate);
  const { currentData } = restaurantsApi.endpoints.listRestaurants.useQueryState(
    { groupId },
    { selectFromResult: ({ currentData }) => ({ currentData }) },
  );

  // Every message changes `group`, but neither of these.
  const city = group?.city ?? UNKNOWN_CITY;
  const plans = group?.plans;

  const result = useMemo(() => {
    const restaurants = currentData ?? [];
    const upcomingPlans = (plans ?? []).filter(({ startsAt }) => Date.parse(startsAt) > now);
    const plan = upcomingPlans.find(({ id }) => id === filter.planId);
    const context = {
      city,
      mealTime: mealTime ?? (plan ? Date.parse(plan.startsAt) : now),
      userCoordinate,
    };
    const searchResults = searchRestaurants(restaurants, filter.searchText);
    const matches = filterRestaurants(searchResults, filter, context);
    return { filter, context, upcomingPlans, plan, restaurants, searchResults, matches };
  }, [city, currentData, filter, mealTime, now, plans, userCoordinate]);
  return { ...result, group };
}
