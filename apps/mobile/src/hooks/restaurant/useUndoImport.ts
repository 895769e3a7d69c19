import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { importsApi } from '../../services/api/importsApi';
import { useAppDispatch } from '../../store/hooks';
import { useErrorToast } from '../request/useErrorToast';

/** Returns a function that reports its outcome in a toast, and outlives its screen. */
export function useUndoImport(): (groupId: string, importId: string) => Promise<void> {
  const { t } = useTranslation('imports');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function undoImport(groupId, importId): Promise<void> {
    const { error } = await dispatch(
      importsApi.endpoints.undoImport.initiate({ groupId, importId }, { track: false }),
    );
    if (error) showErrorToast(error, () => void undoImport(groupId, importId));
    else showToast({ message: t('undo.done') });
  };
}
