"""The open polls that a group's summary lists."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.polls.models import Poll, PollVote
from forkroll.polls.schemas import PollSummary

MAX_SUMMARY_COUNT = 10


async def list_open_polls(
    session: AsyncSession, user_id: UUID, group_ids: list[UUID]
) -> defaultdict[UUID, list[PollSummary]]:
    """Returns, by group id, the `MAX_SUMMARY_COUNT` polls that close first."""
    summaries_by_group_id: defaultdict[UUID, list[PollSummary]] = defaultdict(list)
    if not group_ids:
        return summaries_by_group_id
    has_own_vote = exists().where(PollVote.poll_id == Poll.id, PollVote.user_id == user_id)
    rank = func.row_number().over(partition_by=Poll.group_id, order_by=(Poll.closes_at, Poll.id))
    polls = (
        select(Poll.id, Poll.group_id, Poll.title, Poll.closes_at)
        .add_columns(has_own_vote.label("has_own_vote"), rank.label("rank"))
        .where(Poll.group_id.in_(group_ids), Poll.closed_at.is_(None))
        .subquery()
    )
    rows = await session.execute(
        select(polls).where(polls.c.rank <= MAX_SUMMARY_COUNT).order_by(polls.c.rank)
    )
    for row in rows:
        summaries_by_group_id[row.group_id].append(PollSummary(**row._asdict()))
    return summaries_by_group_id
