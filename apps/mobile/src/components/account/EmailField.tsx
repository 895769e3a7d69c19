import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { isEmailAddress } from '../../utils/email';
import { FormTextField } from '../form/FormTextField';

interface EmailFieldProps<Values extends { email: string }> extends Pick<
  TextInputProps,
  'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'
> {
  control: Control<Values>;
  label?: string;
}

export function EmailField<Values extends { email: string }>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...props}
      name={'email' as FieldPath<Values>}
      label={props.label ?? t('email')}
      rules={{ validate: (email) => isEmailAddress(email) || t('emailInvalid') }}
      inputMode="email"
      // Password managers pair a password with the `username` field, not with an `email` field.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
