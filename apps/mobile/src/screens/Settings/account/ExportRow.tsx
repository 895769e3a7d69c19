import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components/SettingsRow';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { baseQuery } from '../../../services/api/baseApi';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';

const EXPORT_TIMEOUT_MS = 60_000;

/** Bypasses the query cache, which would keep a response of many megabytes. */
function shareExport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const request = { url: '/account/export', timeoutMs: EXPORT_TIMEOUT_MS };
    const result = await baseQuery(request, { dispatch, getState, extra });
    if (result.error) throw result.error;
    await extra.device.files.shareTextFile({
      name: 'forkroll-data.json',
      mimeType: 'application/json',
      text: JSON.stringify(result.data, null, 2),
    });
  };
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    await dispatch(shareExport()).catch(showErrorToast);
    setIsExporting(false);
  }

  return (
    <SettingsRow
      label={t('export.title')}
      description={t('export.description')}
      icon={faFileExport}
      hue="green"
      isLoading={isExporting}
      onPress={exportData}
    />
  );
}
