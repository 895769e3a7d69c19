import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { InlineAlert } from '../InlineAlert';

interface FormErrorProps<Values extends FieldValues> {
  control: Control<Values>;
}

/** Shows the submit error that concerns no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: FormErrorProps<Values>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <InlineAlert message={message} /> : null;
}
