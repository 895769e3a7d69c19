import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { GroupNameField } from '../../components/group/GroupNameField';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastProvider';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useUpdateGroupMutation } from '../../services/api/groupsApi';

export function RenameRow({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const [updateGroup] = useUpdateGroupMutation();
  const [isVisible, setIsVisible] = useState(false);
  const form = useForm({ defaultValues: { name: group.name } });
  const { isDirty, isSubmitting } = form.formState;

  const submit = useFormSubmit(form, async (updateGroupRequest) => {
    await updateGroup({ groupId: group.id, updateGroupRequest }).unwrap();
    setIsVisible(false);
    showToast({ message: t('settings.renamed') });
  });

  function openSheet(): void {
    form.reset({ name: group.name });
    setIsVisible(true);
  }

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsVisible(false);
  }

  return (
    <>
      <SettingsRow label={t('settings.rename')} icon={faPen} hue="blue" onPress={openSheet} />
      <Sheet
        isVisible={isVisible}
        onClose={closeSheet}
        title={t('settings.rename')}
        footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />}
      >
        <GroupNameField control={form.control} name="name" onSubmitEditing={submit} />
        <FormError control={form.control} />
      </Sheet>
    </>
  );
}
