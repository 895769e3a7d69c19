import { type ReactElement, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../hooks/form/useSheetForm';
import { useTextRules } from '../../hooks/form/useTextRules';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import type {
  FilterCriteria,
  GroupResponse,
  SavedFilterResponse,
} from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useDeleteFilterMutation, useSaveFilterMutation } from '../../services/api/routinesApi';
import { Button } from '../Button';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { InlineAlert } from '../InlineAlert';
import { useConfirm } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';

const NAME_LIMITS = LIMITS.SaveFilterRequest.name;

interface SaveFilterSheetProps {
  group: GroupResponse;
  criteria: FilterCriteria;
  /** The filter to rename or delete. Without it, an existing name replaces that filter. */
  savedFilter: SavedFilterResponse | undefined;
  isVisible: boolean;
  onSaved?(filterId: string): void;
  onClose(): void;
}

export function SaveFilterSheet({
  group,
  criteria,
  savedFilter,
  isVisible,
  onSaved,
  onClose,
}: SaveFilterSheetProps): ReactElement {
  const { t } = useTranslation(['filters', 'common']);
  const createRules = useTextRules();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [saveFilter] = useSaveFilterMutation();
  const [deleteFilter, deletion] = useDeleteFilterMutation();
  const form = useSheetForm(isVisible, { name: savedFilter?.name ?? '' });
  // It is kept while the sheet is open, so a retry after a lost response saves no second filter.
  const newFilterId = useRef<string | null>(null);
  useEffect(() => {
    newFilterId.current = null;
  }, [isVisible]);

  const nameKey = useWatch({ control: form.control, name: 'name' }).trim().toLowerCase();
  const replacedFilter = savedFilter
    ? undefined
    : group.savedFilters.find(({ name }) => name.toLowerCase() === nameKey);

  async function submitFilter({ name }: { name: string }): Promise<void> {
    const filterId = (savedFilter ?? replacedFilter)?.id ?? (newFilterId.current ??= createUuid());
    const saveFilterRequest = { name, criteria };
    await saveFilter({ groupId: group.id, filterId, saveFilterRequest }).unwrap();
    onClose();
    onSaved?.(filterId);
    showToast({ message: t('save.done') });
  }
  const submit = useFormSubmit(form, submitFilter, { filter_name_taken: 'name' });

  async function confirmDeletion({ id, name }: SavedFilterResponse): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFilter({ groupId: group.id, filterId: id }).unwrap().then(onClose, showErrorToast);
  }

  const radiusNote = criteria.radius && t(criteria.radius.center ? 'save.point' : 'save.position');
  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(savedFilter ? 'save.editTitle' : 'save.title')}
      message={radiusNote ?? t('save.message')}
      control={form.control}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={createRules(NAME_LIMITS)}
        label={t('save.name')}
        placeholder={t('save.placeholder')}
        characterLimit={NAME_LIMITS.maxLength}
        autoFocus={!savedFilter}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {replacedFilter && (
        <InlineAlert tone="warning" message={t('save.replaces', { name: replacedFilter.name })} />
      )}
      {savedFilter && (
        <Button
          label={t('delete.action')}
          variant="destructiveText"
          isLoading={deletion.isLoading}
          onPress={() => confirmDeletion(savedFilter)}
        />
      )}
    </FormSheet>
  );
}
