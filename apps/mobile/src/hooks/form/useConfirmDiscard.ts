import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/DialogProvider';

/** Returns a function that resolves to true if the user agrees to lose the typed text. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        icon: faTrash,
        cancelLabel: t('keepEditing'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
