import { useState } from 'react';

import { useDevice } from '../../../device/DeviceContext';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import type { ExportFormat, GroupResponse } from '../../../services/api/generatedApi';
import { importsApi } from '../../../services/api/importsApi';
import { useAppDispatch } from '../../../store/hooks';

const MIME_TYPES = { csv: 'text/csv', kml: 'application/vnd.google-earth.kml+xml' };
const FORBIDDEN_IN_FILE_NAME = /[/\\:*?"<>|#%]|^\.+/g;

interface ListExporter {
  /** Opens the share sheet with the file. */
  exportList(format: ExportFormat): Promise<void>;
  isExporting: boolean;
}

export function useExportList(group: GroupResponse): ListExporter {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const showErrorToast = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportList(format: ExportFormat): Promise<void> {
    setIsExporting(true);
    try {
      const text = await dispatch(
        importsApi.endpoints.exportRestaurants.initiate(
          { groupId: group.id, format },
          { forceRefetch: true, subscribe: false },
        ),
      ).unwrap();
      await files.shareTextFile({
        name: `${group.name.replace(FORBIDDEN_IN_FILE_NAME, '_')}.${format}`,
        mimeType: MIME_TYPES[format],
        // Decoding the response can drop the byte order mark, which Excel needs to read UTF-8.
        text: format === 'csv' ? text.replace(/^\uFEFF?/, '\uFEFF') : text,
      });
    } catch (error) {
      showErrorToast(error, () => void exportList(format));
    }
    setIsExporting(false);
  }

  return { exportList, isExporting };
}
