import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Omit<
  TextFieldProps,
  'value' | 'defaultValue' | 'ref' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
}

/** A `TextField` bound to react-hook-form. Focus it with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
