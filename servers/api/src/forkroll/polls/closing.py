"""Closing a poll, by its creator, at its deadline or with its plan."""

from contextlib import suppress
from datetime import UTC, datetime
from random import SystemRandom
from uuid import UUID

from sqlalchemy import func, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_message
from forkroll.core.errors import NotFoundError
from forkroll.core.retries import RowQueue, process_due_rows
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.membership.access import GroupContext, lock_group
from forkroll.plans.picks import apply_poll_result
from forkroll.polls.models import Poll
from forkroll.polls.tally import Tally, choose_winner, count_ballots
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import (
    MessageRestaurant,
    PickContent,
    PollCancelledContent,
)

DUE_POLLS = RowQueue(
    "poll_closing",
    Poll.id,
    Poll.closed_at.is_(None) & (Poll.closes_at <= func.now()),
    Poll.closes_at,
)


async def record_closing(group: GroupContext, poll: Poll, tally: Tally) -> None:
    poll.closed_at = datetime.now(UTC)
    poll.final_tally = tally.model_dump(mode="json")
    await record_change(group, EntityType.POLL, poll.id)


async def close_without_result(group: GroupContext, poll_id: UUID) -> None:
    """Closes an open poll with no winner and no message. Requires the group's lock."""
    poll = await group.session.get_one(Poll, poll_id)
    await record_closing(group, poll, await count_ballots(group.session, poll))


async def post_poll_result(group: GroupContext, poll: Poll, closer_id: UUID | None) -> None:
    """Does nothing if the poll is closed. `poll` must have been read under the group's lock."""
    if poll.closed_at is not None:
        return
    tally = await count_ballots(group.session, poll)
    content: PickContent | PollCancelledContent
    winner = choose_winner(tally, SystemRandom())
    plan_id = await apply_poll_result(group, poll.id, winner[0] if winner else None)
    if winner:
        poll.winner_id, decision = winner
        restaurant = await group.session.get_one(Restaurant, poll.winner_id)
        content = PickContent(
            restaurant=MessageRestaurant.model_validate(restaurant),
            pick_decision=decision,
            poll_id=poll.id,
            text=poll.title,
            plan_id=plan_id,
        )
    else:
        content = PollCancelledContent(poll_id=poll.id, text=poll.title)
    await record_closing(group, poll, tally)
    await post_message(group, closer_id, content)


async def close_due_polls(work_factory: UnitOfWorkFactory) -> None:
    async def close_poll(poll_id: UUID) -> None:
        # The group can have been deleted since the poll was selected.
        with suppress(NotFoundError):
            async with work_factory.begin() as work:
                group_id = await work.session.scalar(select(Poll.group_id).filter_by(id=poll_id))
                if group_id is None:
                    return
                group = await lock_group(work, group_id)
                # A vote that was withdrawn meanwhile has cancelled the countdown.
                select_poll = select(Poll).where(Poll.id == poll_id, DUE_POLLS.is_due)
                if poll := await work.session.scalar(select_poll):
                    await post_poll_result(group, poll, closer_id=None)

    await process_due_rows(work_factory, DUE_POLLS, close_poll)
