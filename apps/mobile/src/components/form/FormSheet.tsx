import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../hooks/form/useConfirmDiscard';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { Button } from '../Button';
import type { ModalProps } from '../overlay/ModalOverlay';
import { Sheet } from '../overlay/Sheet';
import { FormError } from './FormError';

interface FormSheetProps<Values extends FieldValues> extends ModalProps {
  control: Control<Values>;
  /** Replaces "Save". */
  submitLabel?: string;
  onSubmit(): void;
}

/** A sheet with a Save button and the submit error. It asks before closing an edited form. */
export function FormSheet<Values extends FieldValues>({
  control,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control });
  // A notification or a deep link can close the sheet's screen.
  useDiscardGuard(sheetProps.isVisible && isDirty);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          <FormError control={control} />
          <Button label={submitLabel ?? t('save')} isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
