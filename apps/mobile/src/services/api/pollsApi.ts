import type { AppThunk } from '../../store/types';
import { refetchRequested } from '../realtime/refetch';
import { generatedApi, type GetPollApiArg, type PollResponse } from './generatedApi';

export const pollsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getPoll: {
      providesTags: (poll, _error, { groupId, pollId }) => [
        { type: 'Poll', id: pollId },
        poll?.isClosed ? null : { type: 'OpenPolls', id: groupId },
      ],
    },
  },
});

export const {
  useClosePollMutation,
  useCreatePollMutation,
  useGetPollQuery,
  useSetVetoMutation,
  useSetVotesMutation,
} = pollsApi;

/** Resolves once the poll that a mutation returns is in the cache, and rejects if `response` does. */
export function storePollResponse(
  arg: GetPollApiArg,
  response: Promise<PollResponse>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const poll = await response;
      // A running fetch may have read the poll before this change, and would overwrite it.
      await dispatch(pollsApi.util.getRunningQueryThunk('getPoll', arg));
      dispatch(pollsApi.util.updateQueryData('getPoll', arg, () => poll));
    } finally {
      // That fetch may also have been newer, and a failed request may have been applied.
      dispatch(refetchRequested([{ type: 'Poll', id: arg.pollId }]));
    }
  };
}
