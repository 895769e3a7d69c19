import { createFeedHook } from '../feed/feedQueries';
import { generatedApi, type MessagePhoto } from './generatedApi';

const UPLOAD_TIMEOUT_MS = 90_000;

interface UploadArg {
  groupId: string;
  formData: FormData;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress(progress: number): void;
}

export const photosApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhotoFile: build.mutation<MessagePhoto, UploadArg>({
      query: ({ groupId, formData, onProgress }) => ({
        url: `/groups/${groupId}/photos`,
        method: 'POST',
        body: formData,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    }),
  }),
});

export const {
  useAddPhotosMutation,
  useDeletePhotoMutation,
  useDetachPhotoMutation,
  useSetCoverMutation,
} = photosApi;
export const useListPhotosQuery = createFeedHook(photosApi.useListPhotosQuery);
