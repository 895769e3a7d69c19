import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '../form/FormTextField';

interface CurrentPasswordFieldProps<Values extends { password: string }> extends Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior'
> {
  control: Control<Values>;
  label?: string;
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
      label={props.label ?? t('password')}
      rules={{ required: t('common:required') }}
      isPassword
      autoComplete="current-password"
      returnKeyType={props.returnKeyType ?? 'go'}
    />
  );
}
