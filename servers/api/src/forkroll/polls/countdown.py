"""Ending a poll early once every member has voted."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from forkroll.membership.access import GroupContext
from forkroll.polls.models import Poll, PollVote

COUNTDOWN_DURATION = timedelta(seconds=30)


async def update_countdown(group: GroupContext, poll: Poll) -> None:
    """Starts or cancels the countdown after a change of the votes or the members.

    Vetoes are not read: a countdown that a veto started or cancelled would identify its author.
    """
    now = datetime.now(UTC)
    if poll.closes_at <= now:
        return
    voter_ids = await group.session.scalars(
        select(PollVote.user_id).where(PollVote.poll_id == poll.id)
    )
    has_full_turnout = set(voter_ids) >= set(group.member_ids)
    if has_full_turnout and poll.original_closes_at is None:
        poll.original_closes_at = poll.closes_at
        poll.closes_at = min(poll.closes_at, now + COUNTDOWN_DURATION)
    elif not has_full_turnout and poll.original_closes_at is not None:
        poll.closes_at, poll.original_closes_at = poll.original_closes_at, None
