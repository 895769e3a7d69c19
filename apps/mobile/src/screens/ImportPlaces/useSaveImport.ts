import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useToast } from '../../components/overlay/ToastProvider';
import { useUndoImport } from '../../hooks/restaurant/useUndoImport';
import { useSaveImportRowsMutation } from '../../services/api/importsApi';
import { buildSaveRows, type ReviewRow } from './review';

interface ImportSaver {
  saveImport(): Promise<void>;
  isSaving: boolean;
  error: unknown;
}

export function useSaveImport(
  groupId: string,
  rows: ReviewRow[],
  onSaved: () => void,
): ImportSaver {
  const { t } = useTranslation(['imports', 'common']);
  const showToast = useToast();
  const undoImport = useUndoImport();
  const [saveImportRows, { isLoading, error }] = useSaveImportRowsMutation();
  // A retry has the same id, and gets the first result. Another selection is another import, of
  // which the server saves the rows that the group lacks.
  const attempt = useMemo(() => ({ rows, clientMessageId: createUuid() }), [rows]);

  async function saveImport(): Promise<void> {
    const saveImportRequest = { ...attempt, rows: buildSaveRows(attempt.rows) };
    const { data } = await saveImportRows({ groupId, saveImportRequest });
    if (!data) return;
    const { importId, savedCount: count } = data;
    onSaved();
    if (importId === null) return showToast({ message: t('saved.none'), tone: 'info' });
    const skippedCount = rows.length - count;
    showToast({
      message: t(skippedCount > 0 ? 'saved.partial' : 'saved.all', { count, skippedCount }),
      action: { label: t('common:undo'), onPress: () => void undoImport(groupId, importId) },
    });
  }

  return { saveImport, isSaving: isLoading, error };
}
