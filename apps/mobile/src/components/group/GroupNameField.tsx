import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextRules } from '../../hooks/form/useTextRules';
import { LIMITS } from '../../services/api/generatedLimits';
import { FormTextField } from '../form/FormTextField';

const NAME_LIMITS = LIMITS.CreateGroupRequest.name;

interface GroupNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  onSubmitEditing(): void;
}

export function GroupNameField<Values extends FieldValues>(
  props: GroupNameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('groups');
  const createRules = useTextRules();
  return (
    <FormTextField
      {...props}
      label={t('create.name')}
      placeholder={t('create.namePlaceholder')}
      rules={createRules(NAME_LIMITS)}
      characterLimit={NAME_LIMITS.maxLength}
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
