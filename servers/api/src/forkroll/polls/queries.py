"""Reading polls, as one member sees them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, select

from forkroll.membership.access import GroupAccess
from forkroll.polls.models import Poll, PollVeto, PollVote
from forkroll.polls.schemas import PollOptionResponse, PollResponse
from forkroll.polls.tally import Tally, build_tally, select_option_counts
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import MessageRestaurant


def _build_response(
    access: GroupAccess, poll: Poll, rows: Sequence[Row[*tuple[Any, ...]]]
) -> PollResponse:
    tally = Tally.model_validate(poll.final_tally) if poll.final_tally else build_tally(rows)
    options = [
        PollOptionResponse(
            restaurant=MessageRestaurant.model_validate(row.Restaurant),
            vote_count=option.vote_count,
            is_vetoed=option.is_vetoed,
            is_removed=option.is_removed,
            has_own_vote=row.has_own_vote,
            has_own_veto=row.has_own_veto,
        )
        for option, row in zip(tally.options, rows, strict=True)
    ]
    return PollResponse(
        id=poll.id,
        title=poll.title,
        closes_at=poll.closes_at,
        is_closing_early=poll.closed_at is None and poll.original_closes_at is not None,
        is_closed=poll.closed_at is not None,
        winner_id=poll.winner_id,
        options=options,
        voter_count=tally.voter_count,
        guest_count=tally.guest_count,
        can_close=poll.closed_at is None and access.can_manage(poll.creator_id),
    )


async def describe_polls(access: GroupAccess, polls: Sequence[Poll]) -> list[PollResponse]:
    """Skips a deleted poll. A read takes no lock, so its group can be deleted at any time."""
    has_own_vote, has_own_veto = (
        exists().where(
            ballot.poll_id == Poll.id,
            ballot.user_id == access.user.id,
            ballot.restaurant_id == Restaurant.id,
        )
        for ballot in (PollVote, PollVeto)
    )
    result = await access.session.execute(
        select_option_counts(*polls).add_columns(
            Poll.id.label("poll_id"),
            Restaurant,
            has_own_vote.label("has_own_vote"),
            has_own_veto.label("has_own_veto"),
        )
    )
    rows_by_poll_id = defaultdict(list)
    for row in result:
        rows_by_poll_id[row.poll_id].append(row)
    return [
        _build_response(access, poll, rows) for poll in polls if (rows := rows_by_poll_id[poll.id])
    ]


async def find_polls(access: GroupAccess, ids: Iterable[UUID]) -> list[PollResponse]:
    """Skips an id that the group does not have."""
    polls = await access.session.scalars(
        select(Poll).where(Poll.group_id == access.group_id, Poll.id.in_(ids))
    )
    return await describe_polls(access, polls.all())
