import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextRules } from '../../hooks/form/useTextRules';
import { LIMITS } from '../../services/api/generatedLimits';
import { FormTextField } from '../form/FormTextField';

const PASSWORD_LIMITS = LIMITS.SignUpRequest.password;

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  const createRules = useTextRules();
  return (
    <FormTextField
      {...props}
      description={t('signUp.passwordDescription', { min: PASSWORD_LIMITS.minLength })}
      rules={createRules(PASSWORD_LIMITS)}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${PASSWORD_LIMITS.minLength};`}
      returnKeyType="go"
    />
  );
}
