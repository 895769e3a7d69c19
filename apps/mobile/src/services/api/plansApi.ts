import { createFeedHook } from '../feed/feedQueries';
import { generatedApi } from './generatedApi';

export const {
  useCancelPlanMutation,
  useCreatePlanMutation,
  useRecordOutcomeMutation,
  useSetRsvpMutation,
  useUpdatePlanMutation,
} = generatedApi;
export const useGetPlanQuery = createFeedHook(generatedApi.useGetPlanQuery);
