"""The subject of a guest link: a plan with its open poll, or a poll without a plan."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.guests.models import Guest
from forkroll.plans.models import Plan, PlanStatus
from forkroll.polls.models import GuestVote, Poll

LIFETIME_AFTER_PLAN_START = timedelta(hours=6)
# A poll without a plan does not state when its meal is.
LIFETIME_AFTER_POLL_END = timedelta(days=3)


@dataclass(frozen=True)
class Meal:
    id: UUID
    """The id of `plan`, or of `poll` if there is no plan."""
    organizer_id: UUID | None
    restaurant_id: UUID | None
    expires_at: datetime
    plan: Plan | None
    poll: Poll | None

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= datetime.now(UTC)

    @property
    def open_poll(self) -> Poll | None:
        return self.poll if self.poll and self.poll.is_open else None

    @property
    def accepts_answers(self) -> bool:
        if self.plan:
            return self.plan.status is PlanStatus.SCHEDULED
        return self.open_poll is not None


async def require_meal(session: AsyncSession, group_id: UUID, meal_id: UUID) -> Meal:
    """`meal_id` is a plan's or a poll's id. A plan's poll yields that plan."""
    # A plan forgets its poll when that closes. The votes of its guests still connect the two.
    select_voter_meal_ids = (
        select(Guest.meal_id).join(GuestVote).where(GuestVote.poll_id == meal_id)
    )
    plan = await session.scalar(
        select(Plan).where(
            Plan.group_id == group_id,
            (Plan.id == meal_id) | (Plan.poll_id == meal_id) | Plan.id.in_(select_voter_meal_ids),
        )
    )
    poll_id = plan.poll_id if plan else meal_id
    poll = await session.get(Poll, poll_id) if poll_id else None
    if plan:
        expires_at = plan.starts_at + LIFETIME_AFTER_PLAN_START
        return Meal(plan.id, plan.organizer_id, plan.restaurant_id, expires_at, plan, poll)
    if poll is None or poll.group_id != group_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No plan or poll has the id {meal_id}")
    expires_at = (poll.closed_at or poll.closes_at) + LIFETIME_AFTER_POLL_END
    return Meal(poll.id, poll.creator_id, poll.winner_id, expires_at, None, poll)
