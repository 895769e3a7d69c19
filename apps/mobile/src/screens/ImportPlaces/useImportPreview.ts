import { useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/types';
import { type ApiError, toApiError } from '../../services/api/apiError';
import type { ImportPreviewResponse } from '../../services/api/generatedApi';
import { importsApi } from '../../services/api/importsApi';
import { useAppDispatch } from '../../store/hooks';

/** The server's limit. Checking it here spares an upload that would be refused. */
const MAX_FILE_BYTES = 20 * 1024 * 1024;
const TOO_LARGE_ERROR = toApiError({ code: 'import_too_large', status: 413 });

export interface ImportPreview extends ImportPreviewResponse {
  /** Null for pasted lines. */
  fileName: string | null;
}

type Source = 'file' | 'text';

export type PreviewState =
  | { status: 'idle' }
  | { status: 'reading'; source: Source }
  | { status: 'failed'; source: Source; error: ApiError }
  | { status: 'read'; preview: ImportPreview };

export interface ImportPreviewer {
  state: PreviewState;
  previewFile(): Promise<void>;
  previewText(text: string): Promise<void>;
  reset(): void;
}

export function useImportPreview(groupId: string): ImportPreviewer {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const [state, setState] = useState<PreviewState>({ status: 'idle' });

  async function pickFile(): Promise<LocalFile | null> {
    const file = await files.pickFile();
    if ((file?.byteCount ?? 0) > MAX_FILE_BYTES) throw TOO_LARGE_ERROR;
    return file;
  }

  async function loadPreview(
    source: Source,
    getFile: () => Promise<LocalFile | null>,
  ): Promise<void> {
    setState({ status: 'reading', source });
    try {
      const file = await getFile();
      if (!file) return setState({ status: 'idle' });
      const body = await files.createFormData('file', file);
      const response = await dispatch(
        importsApi.endpoints.previewImportFile.initiate({ groupId, body }, { track: false }),
      ).unwrap();
      const fileName = source === 'file' ? file.name : null;
      setState({ status: 'read', preview: { ...response, fileName } });
    } catch (thrownValue) {
      const error = toApiError(thrownValue);
      const isTooLarge = error.code === 'body_too_large';
      setState({ status: 'failed', source, error: isTooLarge ? TOO_LARGE_ERROR : error });
    }
  }

  return {
    state,
    previewFile: () => loadPreview('file', pickFile),
    previewText: (text) =>
      loadPreview('text', () =>
        files.writeTextFile({ name: 'pasted.txt', mimeType: 'text/plain', text }),
      ),
    reset: () => setState({ status: 'idle' }),
  };
}
