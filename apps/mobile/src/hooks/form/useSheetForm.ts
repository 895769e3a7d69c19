import { useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

/** Loads `values` only when the sheet opens, so that a refetch does not replace typed text. */
export function useSheetForm<Values extends FieldValues>(
  isVisible: boolean,
  values: Values,
): UseFormReturn<Values> {
  const form = useForm<Values>({ defaultValues: values as DefaultValues<Values> });
  const loadValues = useEffectEvent(() => form.reset(values));
  useEffect(() => {
    if (isVisible) loadValues();
  }, [isVisible]);
  return form;
}
