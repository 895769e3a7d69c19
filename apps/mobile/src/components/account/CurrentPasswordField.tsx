import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../form/FormTextField';

interface CurrentPasswordFieldProps<Values extends { password: string }> {
  control: Control<Values>;
  description?: string;
  onSubmitEditing: () => void;
}

export function CurrentPasswordField<Values extends { password: string }>(
  props: CurrentPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  return (
    <FormTextField
      {...props}
      name={'password' as FieldPath<Values>}
      label={t('password')}
      rules={{ required: t('common:required') }}
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
    />
  );
}
