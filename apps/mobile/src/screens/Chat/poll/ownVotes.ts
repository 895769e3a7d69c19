import type { PollResponse } from '../../../services/api/generatedApi';

export function getOwnVoteIds({ options }: PollResponse): string[] {
  return options.filter(({ hasOwnVote }) => hasOwnVote).map(({ restaurant }) => restaurant.id);
}

/** Returns `poll` with the user's votes replaced by `voteIds`, whichever votes it already counts. */
export function applyOwnVotes(poll: PollResponse, voteIds: readonly string[]): PollResponse {
  const wasVoter = getOwnVoteIds(poll).length > 0;
  return {
    ...poll,
    voterCount: poll.voterCount - Number(wasVoter) + Number(voteIds.length > 0),
    options: poll.options.map((option) => {
      const hasOwnVote = voteIds.includes(option.restaurant.id);
      const voteCount = option.voteCount - Number(option.hasOwnVote) + Number(hasOwnVote);
      return { ...option, hasOwnVote, voteCount };
    }),
  };
}
