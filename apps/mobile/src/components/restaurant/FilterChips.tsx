import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRestaurantFilter } from '../../hooks/restaurant/useRestaurantFilter';
import { countTags, EMPTY_FILTER, type RestaurantFilter } from '../../utils/restaurantFilter';
import { useTagLabel } from '../../utils/tags';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { useChipScroll } from './useChipScroll';
import { useLocateUser } from './useLocateUser';
import { VisitChip } from './VisitChip';

interface FilterChipsProps {
  groupId: string;
  tone?: 'default' | 'onGradient';
  /** Shows on each chip how many restaurants match while it is selected. */
  hasCounts?: boolean;
  /** Shows the list's search text, for a screen without the search field. */
  hasSearchChip?: boolean;
}

export const FilterChips = memo(function FilterChips({
  groupId,
  hasCounts = false,
  hasSearchChip = false,
  ...chipProps
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['restaurants', 'common']);
  const getTagLabel = useTagLabel();
  const { locateUser, isLocating } = useLocateUser();
  const { filter, isActive, previewMatches, updateFilter, clearFilter } =
    useRestaurantFilter(groupId);
  const { rowRef, recordOffset } = useChipScroll(filter.tag);

  const searchText = filter.searchText.trim();
  // Taken from the unfiltered list, so that chips keep their order when the filter changes.
  const tags = [...countTags(previewMatches(EMPTY_FILTER)).keys()];
  const tagCounts = hasCounts ? countTags(previewMatches({ tag: null })) : null;
  const countMatches = (changes: Partial<RestaurantFilter>): number | undefined =>
    hasCounts ? previewMatches(changes).length : undefined;

  async function toggleNearby(): Promise<void> {
    updateFilter({ isNearby: !filter.isNearby && (await locateUser()) });
  }

  return (
    <ChipRow ref={rowRef}>
      <Chip
        {...chipProps}
        label={t('common:all')}
        count={countMatches(EMPTY_FILTER)}
        isSelected={!isActive}
        onPress={clearFilter}
      />
      {hasSearchChip && searchText !== '' && (
        <Chip
          {...chipProps}
          icon={faMagnifyingGlass}
          trailingIcon={faXmark}
          label={searchText}
          accessibilityLabel={t('filter.clearSearch', { searchText })}
          isSelected
          onPress={() => updateFilter({ searchText: '' })}
        />
      )}
      <Chip
        {...chipProps}
        icon={faLocationArrow}
        label={t(isLocating ? 'filter.locating' : 'filter.nearby')}
        count={filter.isNearby ? countMatches({}) : undefined}
        isSelected={filter.isNearby}
        isDisabled={isLocating}
        onPress={toggleNearby}
      />
      <VisitChip
        {...chipProps}
        value={filter.visit}
        countMatches={(visit) => countMatches({ visit })}
        onChange={(visit) => updateFilter({ visit })}
      />
      {tags.map((tag) => (
        <View key={tag} onLayout={({ nativeEvent }) => recordOffset(tag, nativeEvent.layout.x)}>
          <Chip
            {...chipProps}
            label={getTagLabel(tag)}
            count={tagCounts ? (tagCounts.get(tag) ?? 0) : undefined}
            isSelected={filter.tag === tag}
            onPress={() => updateFilter({ tag: filter.tag === tag ? null : tag })}
          />
        </View>
      ))}
    </ChipRow>
  );
});
