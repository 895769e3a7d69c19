"""Upper bounds, far above real use, that keep every unpaged list small."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupContext
from forkroll.membership.models import IS_PENDING, JoinRequest, Membership

MAX_GROUPS_PER_USER = 100
MAX_MEMBERS_PER_GROUP = 200
MAX_PENDING_REQUESTS_PER_GROUP = 200


async def enforce_group_limit(session: AsyncSession, user_id: UUID) -> None:
    """Requires the user's lock. A pending request counts, so approval cannot exceed the limit."""
    membership_count = select(func.count()).where(Membership.user_id == user_id)
    request_count = select(func.count()).where(JoinRequest.user_id == user_id, IS_PENDING)
    result = await session.execute(
        select(membership_count.scalar_subquery() + request_count.scalar_subquery())
    )
    if result.scalar_one() >= MAX_GROUPS_PER_USER:
        raise ConflictError(
            ErrorCode.GROUP_LIMIT_REACHED, f"A user has at most {MAX_GROUPS_PER_USER} groups"
        )


def enforce_member_limit(group: GroupContext) -> None:
    if len(group.member_ids) >= MAX_MEMBERS_PER_GROUP:
        raise ConflictError(
            ErrorCode.MEMBER_LIMIT_REACHED, f"A group has at most {MAX_MEMBERS_PER_GROUP} members"
        )


def enforce_request_limit(pending_request_count: int) -> None:
    if pending_request_count >= MAX_PENDING_REQUESTS_PER_GROUP:
        raise ConflictError(
            ErrorCode.REQUEST_LIMIT_REACHED,
            f"A group has at most {MAX_PENDING_REQUESTS_PER_GROUP} pending requests",
        )
