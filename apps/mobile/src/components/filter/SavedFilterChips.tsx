import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import type { ComponentProps, ReactNode } from 'react';

import type { GroupResponse } from '../../services/api/generatedApi';
import { Chip } from '../Chip';
import type { FilterActions } from './useFilterActions';

interface SavedFilterChipsProps extends Pick<ComponentProps<typeof Chip>, 'tone'> {
  group: GroupResponse | undefined;
  actions: FilterActions;
}

export function SavedFilterChips({ group, actions, tone }: SavedFilterChipsProps): ReactNode {
  return group?.savedFilters.map((savedFilter) => (
    <Chip
      key={savedFilter.id}
      tone={tone}
      icon={faBookmark}
      label={savedFilter.name}
      isSelected={savedFilter === actions.appliedFilter}
      onPress={() => actions.toggleSavedFilter(savedFilter)}
    />
  ));
}
