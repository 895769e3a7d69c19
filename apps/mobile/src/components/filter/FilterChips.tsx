import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRestaurantFilter } from '../../hooks/restaurant/useRestaurantFilter';
import { DIETS } from '../../utils/diets';
import { type RestaurantFilter, toggleExcludedTag, toggleTag } from '../../utils/filters/criteria';
import { matchesDiet } from '../../utils/filters/matching';
import { countTags } from '../../utils/filters/options';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FilterSheet } from './FilterSheet';
import { SavedFilterChips } from './SavedFilterChips';
import { useChipScroll } from './useChipScroll';
import { useFilterActions } from './useFilterActions';
import { useFilterLabels } from './useFilterLabels';

const MAX_SUGGESTED_TAG_COUNT = 12;

interface FilterChipsProps {
  groupId: string;
  tone?: 'default' | 'onGradient';
  /** For a screen without the list's toolbar: adds chips for its search text and the sheet. */
  isStandalone?: boolean;
}

/** The common criteria, one tap away. A criterion that only the sheet sets shows while it is on. */
export const FilterChips = memo(function FilterChips({
  groupId,
  tone,
  isStandalone = false,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('filters');
  const controls = useRestaurantFilter(groupId);
  const { filter, group, restaurants, updateFilter } = controls;
  const labels = useFilterLabels(controls);
  const actions = useFilterActions(controls);
  const { appliedFilter, toggleNearMe, isLocating } = actions;
  const { rowRef, recordOffset } = useChipScroll(
    appliedFilter ? null : (filter.tags.at(-1) ?? null),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // Taken from the unfiltered list, so that chips keep their order when the filter changes.
  const suggestions = useMemo(
    () => ({
      diets: DIETS.filter((diet) => restaurants.some((row) => matchesDiet(row, diet))),
      tags: [...countTags(restaurants).keys()]
        .filter((tag) => !DIETS.some((diet) => diet === tag))
        .slice(0, MAX_SUGGESTED_TAG_COUNT),
    }),
    [restaurants],
  );
  const searchText = filter.searchText.trim();
  const dayCount = filter.unvisitedDayCount;

  const renderToggle = (
    label: string,
    isSelected: boolean,
    getChanges: () => Partial<RestaurantFilter>,
  ): ReactElement => (
    <Chip
      key={label}
      tone={tone}
      label={label}
      isSelected={isSelected}
      onPress={() => updateFilter(getChanges())}
    />
  );

  return (
    <ChipRow ref={rowRef}>
      {isStandalone && (
        <Chip
          tone={tone}
          icon={faSliders}
          label={t('matchCount', { count: controls.matches.length })}
          accessibilityLabel={t('openWithCount', { count: controls.matches.length })}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {isStandalone && searchText !== '' && (
        <Chip
          tone={tone}
          icon={faMagnifyingGlass}
          trailingIcon={faXmark}
          label={searchText}
          accessibilityLabel={t('clearSearch', { searchText })}
          isSelected
          onPress={() => updateFilter({ searchText: '' })}
        />
      )}
      <SavedFilterChips group={group} actions={actions} tone={tone} />
      {renderToggle(labels.getOpenLabel(controls.plan), filter.isOpen, () => ({
        isOpen: !filter.isOpen,
        planId: null,
      }))}
      <Chip
        tone={tone}
        label={isLocating ? t('locating') : labels.getCenterLabel(filter.radius?.center ?? null)}
        isSelected={filter.radius !== null}
        isDisabled={isLocating}
        onPress={filter.radius ? () => updateFilter({ radius: null }) : toggleNearMe}
      />
      {dayCount === null
        ? renderToggle(t('untried'), filter.isUntried, () => ({ isUntried: !filter.isUntried }))
        : renderToggle(t('unvisited', { dayCount }), true, () => ({ unvisitedDayCount: null }))}
      {filter.priceBands.map((band) =>
        renderToggle(labels.getPriceLabel(band), true, () => ({
          priceBands: toggleItem(filter.priceBands, band),
        })),
      )}
      {filter.areas.map((area) =>
        renderToggle(labels.getAreaLabel(area), true, () => ({
          areas: toggleItem(filter.areas, area),
        })),
      )}
      {filter.excludedTags.map((tag) =>
        renderToggle(t('withoutTag', { tag: labels.getTagLabel(tag) }), true, () =>
          toggleExcludedTag(filter, tag),
        ),
      )}
      {[...new Set([...suggestions.diets, ...filter.diets])].map((diet) =>
        renderToggle(labels.getDietLabel(diet), filter.diets.includes(diet), () => ({
          diets: toggleItem(filter.diets, diet),
        })),
      )}
      {[...new Set([...suggestions.tags, ...filter.tags])].map((tag) => (
        <View key={tag} onLayout={({ nativeEvent }) => recordOffset(tag, nativeEvent.layout.x)}>
          {renderToggle(labels.getTagLabel(tag), filter.tags.includes(tag), () =>
            toggleTag(filter, tag, restaurants),
          )}
        </View>
      ))}
      {isStandalone && (
        <FilterSheet
          controls={controls}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ChipRow>
  );
});
