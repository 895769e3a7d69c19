import { generatedApi } from './generatedApi';

/** A group's response lists its saved filters and routines, so they have no query. */
export const {
  useDeleteFilterMutation,
  useDeleteRoutineMutation,
  useSaveFilterMutation,
  useSaveRoutineMutation,
  useSetRoutinePausedMutation,
  useSetRoutineSkippedMutation,
} = generatedApi;
