import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FilterControls } from '../../hooks/filter/useFilterResult';
import { spacing } from '../../theme/tokens';
import {
  countCriteria,
  EMPTY_FILTER,
  getCriteria,
  isFilterActive,
} from '../../utils/filters/criteria';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Sheet } from '../overlay/Sheet';
import { CriteriaFields } from './CriteriaFields';
import { FilterNotice } from './FilterNotice';
import { SavedFilterChips } from './SavedFilterChips';
import { SaveFilterSheet } from './SaveFilterSheet';
import { useFilterActions } from './useFilterActions';

interface FilterSheetProps {
  controls: FilterControls;
  isVisible: boolean;
  onClose(): void;
  /** Makes it the sheet of a routine, whose main button saves the filter for the group. */
  onSaved?(filterId: string): void;
  /** Shown above the criteria. */
  children?: ReactNode;
}

/** Every change applies at once, so closing the sheet discards nothing. */
export function FilterSheet({
  controls,
  isVisible,
  onClose,
  onSaved,
  children,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation('filters');
  const { filter, group, matches, updateFilter } = controls;
  const actions = useFilterActions(controls);
  const { appliedFilter } = actions;
  const [isSaving, setIsSaving] = useState(false);
  const isForRoutine = onSaved !== undefined;
  const hasCriteria = countCriteria(filter) > 0;

  const footer = (
    <>
      <FilterNotice result={controls} />
      <View style={styles.buttons}>
        <Button
          label={t('reset')}
          variant="tinted"
          isDisabled={!isFilterActive(filter)}
          onPress={() => updateFilter(EMPTY_FILTER)}
          style={styles.resetButton}
        />
        <Button
          label={t(isForRoutine ? 'saveWithCount' : 'show', { count: matches.length })}
          isDisabled={isForRoutine && !hasCriteria}
          onPress={isForRoutine ? () => setIsSaving(true) : onClose}
          style={styles.mainButton}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet isVisible={isVisible} onClose={onClose} title={t('title')} footer={footer}>
        <View style={styles.fields}>
          {!isForRoutine && (
            <ChipGroup title={t('savedFilters')}>
              <SavedFilterChips group={group} actions={actions} />
              <Chip
                icon={appliedFilter ? faPen : faPlus}
                label={t(appliedFilter ? 'save.editTitle' : 'save.title')}
                isDisabled={!hasCriteria}
                onPress={() => setIsSaving(true)}
              />
            </ChipGroup>
          )}
          {children}
          <CriteriaFields controls={controls} isForRoutine={isForRoutine} />
        </View>
      </Sheet>
      {group && (
        <SaveFilterSheet
          group={group}
          criteria={getCriteria(filter)}
          savedFilter={appliedFilter}
          isVisible={isSaving}
          onSaved={onSaved}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  resetButton: { flex: 1 },
  mainButton: { flex: 2 },
});
