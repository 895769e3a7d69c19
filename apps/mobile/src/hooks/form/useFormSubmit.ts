import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError, type ApiError } from '../../services/api/apiError';
import { useErrorMessage } from '../request/useErrorMessage';

type FieldErrorKey = `fields.${'reservedName' | 'tooLong' | 'tooShort' | 'invalid'}`;

function getFieldErrorKey(code: string): FieldErrorKey {
  if (code === 'reserved_name') return 'fields.reservedName';
  if (code.endsWith('too_long')) return 'fields.tooLong';
  return code.endsWith('too_short') ? 'fields.tooShort' : 'fields.invalid';
}

/**
 * Returns the submit handler of `form`. If `onSubmit` rejects, each error that concerns a field
 * shows under that field, and any other shows in `FormError`. `fieldsByCode` assigns error codes
 * to fields.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldsByCode: Partial<Record<ApiError['code'], Path<Values>>> = {},
): () => void {
  const { t } = useTranslation('errors');
  const getErrorMessage = useErrorMessage();
  // The keyboard's return key can submit again while the button shows its spinner.
  const isSubmitting = useRef(false);

  function showError(thrownValue: unknown): void {
    const error = toApiError(thrownValue);
    const fieldErrors = (error.fields ?? [])
      // A form is flat, so `place.name` is its field `name`, and `tags.0` is `tags`.
      .map(({ field, code }) => ({
        name: field.split('.').find((segment) => segment in form.getValues()),
        message: t(getFieldErrorKey(code)),
      }))
      .filter(({ name }) => name !== undefined);

    for (const { name, message } of fieldErrors) form.setError(name as Path<Values>, { message });
    if (fieldErrors.length === 0) {
      form.setError(fieldsByCode[error.code] ?? 'root', { message: getErrorMessage(error) });
    }
  }

  return () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void form
      .handleSubmit((values) => onSubmit(values).catch(showError))()
      .finally(() => {
        isSubmitting.current = false;
      });
  };
}
