"""Counting a poll's votes and choosing its winner."""

from collections.abc import Sequence
from random import Random
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.polls.models import Poll, PollVeto, PollVote
from forkroll.polls.schemas import PollOptionResponse
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import MessageRestaurant, PickDecision


async def tally_poll(
    session: AsyncSession, poll: Poll, viewer_id: UUID | None
) -> tuple[list[PollOptionResponse], int]:
    """Returns the options in display order, and the number of voters."""
    is_vote = (PollVote.poll_id == poll.id) & (PollVote.restaurant_id == Restaurant.id)
    is_veto = (PollVeto.poll_id == poll.id) & (PollVeto.restaurant_id == Restaurant.id)
    result = await session.execute(
        select(
            Restaurant,
            select(func.array_agg(PollVote.user_id)).where(is_vote).label("voter_ids"),
            exists().where(is_veto).label("is_vetoed"),
            exists().where(is_veto, PollVeto.user_id == viewer_id).label("has_own_veto"),
        ).where(Restaurant.id.in_(poll.restaurant_ids))
    )
    options: dict[UUID, PollOptionResponse] = {}
    all_voter_ids: set[UUID] = set()
    for restaurant, option_voter_ids, is_vetoed, has_own_veto in result:
        voter_ids = option_voter_ids or []
        all_voter_ids.update(voter_ids)
        options[restaurant.id] = PollOptionResponse(
            restaurant=MessageRestaurant.model_validate(restaurant),
            vote_count=len(voter_ids),
            is_vetoed=is_vetoed,
            is_removed=restaurant.removed_at is not None,
            has_own_vote=viewer_id in voter_ids,
            has_own_veto=has_own_veto,
        )
    if not options:
        # A read takes no lock, so the group can be deleted after `poll` was loaded.
        raise NotFoundError(ErrorCode.POLL_NOT_FOUND, f"Poll {poll.id} was deleted")
    return [options[restaurant_id] for restaurant_id in poll.restaurant_ids], len(all_voter_ids)


def choose_winner(
    options: Sequence[PollOptionResponse], random: Random
) -> tuple[MessageRestaurant, PickDecision] | None:
    """Returns None if every option was vetoed or removed."""
    remaining = [option for option in options if option.can_win]
    if not remaining:
        return None
    top_vote_count = max(option.vote_count for option in remaining)
    leaders = [option for option in remaining if option.vote_count == top_vote_count]
    if len(remaining) == 1:
        decision = PickDecision.LAST_OPTION
    elif top_vote_count == 0:
        decision = PickDecision.NO_VOTES
    elif len(leaders) > 1:
        decision = PickDecision.TIE_BREAK
    else:
        decision = PickDecision.MOST_VOTES
    return random.choice(leaders).restaurant, decision
