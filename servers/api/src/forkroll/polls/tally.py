"""Counting a poll's ballots and choosing its winner."""

from collections.abc import Sequence
from random import Random
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Row, Select, any_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.polls.models import GuestVote, Poll, PollVeto, PollVote
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import PickDecision


class OptionTally(BaseModel):
    restaurant_id: UUID
    vote_count: int
    is_vetoed: bool
    is_removed: bool

    @property
    def can_win(self) -> bool:
        return not self.is_vetoed and not self.is_removed


class Tally(BaseModel):
    """It names no voter, so `Poll.final_tally` can keep it after an account is deleted."""

    options: list[OptionTally]
    voter_count: int
    guest_count: int = 0


def select_option_counts(*polls: Poll) -> Select[UUID, int, bool, bool, int, int]:
    """Selects one row of current counts per option of each poll, in display order."""
    is_vote = (PollVote.poll_id == Poll.id) & (PollVote.restaurant_id == Restaurant.id)
    is_guest_vote = (GuestVote.poll_id == Poll.id) & (GuestVote.restaurant_id == Restaurant.id)
    is_veto = (PollVeto.poll_id == Poll.id) & (PollVeto.restaurant_id == Restaurant.id)
    count_voters = select(func.count(PollVote.user_id.distinct())).where(
        PollVote.poll_id == Poll.id
    )
    count_guests = select(func.count(GuestVote.guest_id.distinct())).where(
        GuestVote.poll_id == Poll.id
    )
    vote_count = (
        select(func.count()).where(is_vote).scalar_subquery()
        + select(func.count()).where(is_guest_vote).scalar_subquery()
    )
    return (
        select(
            Restaurant.id.label("restaurant_id"),
            vote_count.label("vote_count"),
            exists().where(is_veto).label("is_vetoed"),
            Restaurant.removed_at.is_not(None).label("is_removed"),
            count_voters.label("voter_count"),
            count_guests.label("guest_count"),
        )
        .join_from(Poll, Restaurant, Restaurant.id == any_(Poll.restaurant_ids))
        .where(Poll.id.in_([poll.id for poll in polls]))
        .order_by(func.array_position(Poll.restaurant_ids, Restaurant.id))
    )


def build_tally(rows: Sequence[Row[*tuple[Any, ...]]]) -> Tally:
    """`rows` are one poll's rows of `select_option_counts`."""
    options = [OptionTally.model_validate(row, from_attributes=True) for row in rows]
    return Tally(options=options, voter_count=rows[0].voter_count, guest_count=rows[0].guest_count)


async def count_ballots(session: AsyncSession, poll: Poll) -> Tally:
    return build_tally((await session.execute(select_option_counts(poll))).all())


def choose_winner(tally: Tally, random: Random) -> tuple[UUID, PickDecision] | None:
    """Returns the restaurant's id and the reason, or None if no option can win."""
    remaining = [option for option in tally.options if option.can_win]
    if not remaining:
        return None
    top_vote_count = max(option.vote_count for option in remaining)
    leaders = [option for option in remaining if option.vote_count == top_vote_count]
    if len(remaining) == 1:
        decision = PickDecision.LAST_OPTION
    elif tally.voter_count + tally.guest_count == 0:
        decision = PickDecision.NO_VOTES
    elif top_vote_count == 0:
        decision = PickDecision.FAVORITES_EXCLUDED
    elif len(leaders) > 1:
        decision = PickDecision.TIE_BREAK
    else:
        decision = PickDecision.MOST_VOTES
    return random.choice(leaders).restaurant_id, decision
