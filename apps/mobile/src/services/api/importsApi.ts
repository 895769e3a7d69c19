import {
  generatedApi,
  type ImportPreviewResponse,
  type ImportResponse,
  type SaveImportApiArg,
} from './generatedApi';

/** Covers a 20 MB upload on a slow connection, and following the short links in it. */
const IMPORT_TIMEOUT_MS = 120_000;

export const importsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    previewImportFile: build.mutation<ImportPreviewResponse, { groupId: string; body: FormData }>({
      query: ({ groupId, body }) => ({
        url: `/groups/${groupId}/imports/preview`,
        method: 'POST',
        headers: { 'Content-Type': 'multipart/form-data' },
        body,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
    }),
    saveImportRows: build.mutation<ImportResponse, SaveImportApiArg>({
      query: ({ groupId, saveImportRequest }) => ({
        url: `/groups/${groupId}/imports`,
        method: 'POST',
        body: saveImportRequest,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useCopyRestaurantsMutation, useSaveImportRowsMutation } = importsApi;
