"""One user's block of another. The blocked user is never told."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.accounts.locking import lock_user
from forkroll.accounts.models import User
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.access import lock_group, require_membership
from forkroll.membership.models import Group
from forkroll.moderation.barring import SELECT_EXCLUDED_USERS, reject_pending_request
from forkroll.moderation.schemas import ExcludedUserResponse
from forkroll.schemas.events import AccountChangedEvent

MAX_BLOCK_COUNT = 500


async def list_blocked_users(session: AsyncSession, user_id: UUID) -> list[ExcludedUserResponse]:
    user = await session.get_one(User, user_id)
    rows = await session.execute(SELECT_EXCLUDED_USERS.where(User.id.in_(user.blocked_user_ids)))
    return [ExcludedUserResponse.model_validate(row) for row in rows]


async def block_user(work: UnitOfWork, caller: AuthenticatedUser, user_id: UUID) -> None:
    """Also rejects the user's pending requests to the groups that `caller` owns."""
    blocker = await lock_user(work.session, caller.id)
    # This drops the ids of deleted accounts, which the user cannot see or unblock.
    select_ids = select(User.id).where(User.id.in_([*blocker.blocked_user_ids, user_id]))
    blocked_ids = list(await work.session.scalars(select_ids.where(User.id != caller.id)))
    if user_id not in blocked_ids:
        raise NotFoundError(ErrorCode.MEMBER_NOT_FOUND, f"{user_id} is not another user's id")
    if len(blocked_ids) > MAX_BLOCK_COUNT:
        raise ConflictError(
            ErrorCode.BLOCK_LIMIT_REACHED, f"A user can block at most {MAX_BLOCK_COUNT} users"
        )
    blocker.blocked_user_ids = blocked_ids
    work.add_event([caller.id], AccountChangedEvent())

    # Every owned group is locked, so that no request in progress escapes both checks.
    owned_ids = await work.session.scalars(
        select(Group.id)
        .where(Group.owner_id == caller.id)
        .order_by(Group.id)
        .with_for_update(key_share=True)
    )
    for group_id in owned_ids.all():
        access = require_membership(await lock_group(work, group_id), caller)
        await reject_pending_request(access, user_id)


async def unblock_user(work: UnitOfWork, caller: AuthenticatedUser, user_id: UUID) -> None:
    blocker = await lock_user(work.session, caller.id)
    blocker.blocked_user_ids = [item for item in blocker.blocked_user_ids if item != user_id]
    work.add_event([caller.id], AccountChangedEvent())
