import type { FilterControls } from '../../hooks/filter/useFilterResult';
import type { SavedFilterResponse } from '../../services/api/generatedApi';
import {
  areCriteriaEqual,
  EMPTY_CRITERIA,
  NEARBY_RADIUS,
  needsPosition,
} from '../../utils/filters/criteria';
import { useLocateUser } from '../restaurant/useLocateUser';

export interface FilterActions {
  /** The saved filter that equals the current criteria. */
  appliedFilter: SavedFilterResponse | undefined;
  toggleSavedFilter(savedFilter: SavedFilterResponse): Promise<void>;
  toggleNearMe(): Promise<void>;
  isLocating: boolean;
}

/** The changes that can need the user's position. They have no effect without it. */
export function useFilterActions({ filter, group, updateFilter }: FilterControls): FilterActions {
  const { locateUser, isLocating } = useLocateUser();
  const appliedFilter = group?.savedFilters.find(({ criteria }) =>
    areCriteriaEqual(criteria, filter),
  );

  return {
    appliedFilter,
    isLocating,
    async toggleSavedFilter({ id, criteria }) {
      const newCriteria = id === appliedFilter?.id ? EMPTY_CRITERIA : criteria;
      if (needsPosition(newCriteria) && !(await locateUser())) return;
      updateFilter({ ...newCriteria, planId: null });
    },
    async toggleNearMe() {
      const radius = { ...NEARBY_RADIUS, ...filter.radius, center: null };
      if (needsPosition(filter)) updateFilter({ radius: null });
      else if (await locateUser()) updateFilter({ radius });
    },
  };
}
