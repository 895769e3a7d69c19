import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { Button } from './Button';
import { FormError } from './FormError';
import type { ModalProps } from './ModalOverlay';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues> extends ModalProps {
  control: Control<Values>;
  onSubmit(): void;
}

/** A sheet with a Save button and the submit error. It asks before closing an edited form. */
export function FormSheet<Values extends FieldValues>({
  control,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={<Button label={t('save')} isLoading={isSubmitting} onPress={onSubmit} />}
    >
      {children}
      <FormError control={control} />
    </Sheet>
  );
}
