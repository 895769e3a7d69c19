import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FilterControls } from '../../hooks/filter/useFilterResult';
import type { PlanSummary } from '../../services/api/generatedApi';
import { DIETS } from '../../utils/diets';
import { toggleExcludedTag, toggleTag } from '../../utils/filters/criteria';
import { countAreas, countTags } from '../../utils/filters/options';
import { PRICE_BANDS } from '../../utils/price';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { SegmentedControl } from '../form/SegmentedControl';
import { DistanceFields } from './DistanceFields';
import { OptionChips } from './OptionChips';
import { useFilterLabels } from './useFilterLabels';

const UNVISITED_DAY_COUNTS = [3, 7, 14, 30, 90];
const MAX_PLAN_COUNT = 3;

interface CriteriaFieldsProps {
  controls: FilterControls;
  /** A routine has its own meal time, and no member's position. */
  isForRoutine: boolean;
}

export function CriteriaFields({ controls, isForRoutine }: CriteriaFieldsProps): ReactElement {
  const { t } = useTranslation('filters');
  const { filter, restaurants, updateFilter } = controls;
  const labels = useFilterLabels(controls);
  const tags = [...countTags(restaurants).keys()];

  function renderOpenChip(plan?: PlanSummary): ReactElement {
    const isSelected = filter.isOpen && controls.plan === plan;
    return (
      <Chip
        key={plan?.id}
        label={isForRoutine ? t('openAtMeal') : labels.getOpenLabel(plan)}
        isSelected={isSelected}
        onPress={() =>
          updateFilter({ isOpen: !isSelected, planId: isSelected ? null : (plan?.id ?? null) })
        }
      />
    );
  }

  return (
    <>
      <ChipGroup title={t('hours')}>
        {renderOpenChip()}
        {!isForRoutine && controls.upcomingPlans.slice(0, MAX_PLAN_COUNT).map(renderOpenChip)}
      </ChipGroup>
      <DistanceFields controls={controls} canUsePosition={!isForRoutine} />
      <OptionChips
        title={t('price')}
        options={PRICE_BANDS}
        selectedOptions={filter.priceBands}
        getLabel={labels.getPriceLabel}
        onToggle={(band) => updateFilter({ priceBands: toggleItem(filter.priceBands, band) })}
      />
      <OptionChips
        title={t('tags')}
        options={tags}
        selectedOptions={filter.tags}
        collapsedCount={7}
        getLabel={labels.getTagLabel}
        onToggle={(tag) => updateFilter(toggleTag(filter, tag, restaurants))}
      />
      {filter.tags.length > 1 && (
        <SegmentedControl
          options={[
            { value: 'all', label: t('allTags') },
            { value: 'any', label: t('anyTag') },
          ]}
          value={filter.requiresAllTags ? 'all' : 'any'}
          onChange={(mode) => updateFilter({ requiresAllTags: mode === 'all' })}
        />
      )}
      <OptionChips
        title={t('excludedTags')}
        options={tags}
        selectedOptions={filter.excludedTags}
        collapsedCount={3}
        getLabel={labels.getTagLabel}
        onToggle={(tag) => updateFilter(toggleExcludedTag(filter, tag))}
      />
      <OptionChips
        title={t('diets')}
        options={DIETS}
        selectedOptions={filter.diets}
        getLabel={labels.getDietLabel}
        onToggle={(diet) => updateFilter({ diets: toggleItem(filter.diets, diet) })}
      />
      <OptionChips
        title={t('areas')}
        options={[...countAreas(restaurants).keys()]}
        selectedOptions={filter.areas}
        collapsedCount={6}
        getLabel={labels.getAreaLabel}
        onToggle={(area) => updateFilter({ areas: toggleItem(filter.areas, area) })}
      />
      <ChipGroup title={t('visits')}>
        {UNVISITED_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('days', { dayCount })}
            accessibilityLabel={t('unvisited', { dayCount })}
            isSelected={filter.unvisitedDayCount === dayCount}
            onPress={() =>
              updateFilter({
                isUntried: false,
                unvisitedDayCount: filter.unvisitedDayCount === dayCount ? null : dayCount,
              })
            }
          />
        ))}
        <Chip
          label={t('untried')}
          isSelected={filter.isUntried}
          onPress={() => updateFilter({ isUntried: !filter.isUntried, unvisitedDayCount: null })}
        />
      </ChipGroup>
    </>
  );
}
