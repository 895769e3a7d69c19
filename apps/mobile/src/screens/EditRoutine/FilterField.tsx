import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FilterSheet } from '../../components/filter/FilterSheet';
import { Text } from '../../components/Text';
import { useFilterResult } from '../../hooks/filter/useFilterResult';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useListRestaurantsQuery } from '../../services/api/restaurantsApi';
import { EMPTY_FILTER, needsPosition } from '../../utils/filters/criteria';

interface FilterFieldProps {
  group: GroupResponse;
  filterId: string | null;
  /** Of the next run, in epoch milliseconds. */
  mealTime: number | undefined;
  onChange(filterId: string | null): void;
}

export function FilterField({
  group,
  filterId,
  mealTime,
  onChange,
}: FilterFieldProps): ReactElement {
  const { t } = useTranslation('routines');
  const isListLoaded = useListRestaurantsQuery({ groupId: group.id }).currentData !== undefined;
  const [draft, setDraft] = useState(EMPTY_FILTER);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const criteria = group.savedFilters.find(({ id }) => id === filterId)?.criteria;
  // A run excludes closed restaurants, whatever its filter.
  const filter = useMemo(() => ({ ...EMPTY_FILTER, ...criteria, isOpen: true }), [criteria]);
  const matchCount = useFilterResult(group.id, filter, mealTime).matches.length;
  const draftResult = useFilterResult(group.id, draft, mealTime);
  const usableFilters = group.savedFilters.filter((saved) => !needsPosition(saved.criteria));

  return (
    <View>
      <ChipGroup title={t('form.filter')}>
        <Chip label={t('allPlaces')} isSelected={!filterId} onPress={() => onChange(null)} />
        {usableFilters.map(({ id, name }) => (
          <Chip
            key={id}
            icon={faBookmark}
            label={name}
            isSelected={id === filterId}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip icon={faPlus} label={t('form.newFilter')} onPress={() => setIsSheetVisible(true)} />
      </ChipGroup>
      {isListLoaded && (
        <Text variant="caption" color={matchCount > 0 ? 'textSecondary' : 'error'}>
          {matchCount > 0 ? t('form.matchCount', { count: matchCount }) : t('form.noMatch')}
        </Text>
      )}
      {usableFilters.length < group.savedFilters.length && (
        <Text variant="caption" color="textSecondary">
          {t('form.positionHint')}
        </Text>
      )}
      <FilterSheet
        controls={{ ...draftResult, updateFilter: (changes) => setDraft({ ...draft, ...changes }) }}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSaved={(savedId) => {
          setIsSheetVisible(false);
          setDraft(EMPTY_FILTER);
          onChange(savedId);
        }}
      />
    </View>
  );
}
