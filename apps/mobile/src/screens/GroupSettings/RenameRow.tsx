import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/form/FormSheet';
import { GroupNameField } from '../../components/group/GroupNameField';
import { useToast } from '../../components/overlay/ToastProvider';
import { SettingsRow } from '../../components/SettingsRow';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useUpdateGroupMutation } from '../../services/api/groupsApi';

export function RenameRow({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('groups');
  const showToast = useToast();
  const [updateGroup] = useUpdateGroupMutation();
  const [isVisible, setIsVisible] = useState(false);
  const form = useForm({ defaultValues: { name: group.name } });

  const submit = useFormSubmit(form, async (updateGroupRequest) => {
    await updateGroup({ groupId: group.id, updateGroupRequest }).unwrap();
    setIsVisible(false);
    showToast({ message: t('settings.renamed') });
  });

  function openSheet(): void {
    form.reset({ name: group.name });
    setIsVisible(true);
  }

  return (
    <>
      <SettingsRow label={t('settings.rename')} icon={faPen} hue="blue" onPress={openSheet} />
      <FormSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('settings.rename')}
        control={form.control}
        onSubmit={submit}
      >
        <GroupNameField control={form.control} name="name" onSubmitEditing={submit} />
      </FormSheet>
    </>
  );
}
