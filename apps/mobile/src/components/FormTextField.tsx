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
> extends Omit<TextFieldProps, 'value' | 'defaultValue' | 'ref'> {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
}

/** A `TextField` bound to react-hook-form. Focus it with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
