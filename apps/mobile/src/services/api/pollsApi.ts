import { createFeedHook } from '../feed/feedQueries';
import { generatedApi } from './generatedApi';

export const {
  useClosePollMutation,
  useCreatePollMutation,
  useSetVetoMutation,
  useSetVotesMutation,
} = generatedApi;
export const useGetPollQuery = createFeedHook(generatedApi.useGetPollQuery);
