"""Reading, changing and deleting one's own account."""

from uuid import UUID

from sqlalchemy import delete, select, union

from forkroll.accounts.models import User
from forkroll.accounts.passwords import verify_password
from forkroll.accounts.schemas import AccountResponse, UpdateAccountRequest
from forkroll.accounts.sessions import revoke_sessions
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.access import lock_group
from forkroll.groups.listing import IS_PENDING
from forkroll.groups.members import end_membership
from forkroll.groups.models import JoinRequest, Membership
from forkroll.realtime.events import AccountChangedEvent, GroupChangedEvent, UserChangedEvent


async def get_account(work: UnitOfWork, user_id: UUID) -> AccountResponse:
    return AccountResponse.model_validate(await work.session.get_one(User, user_id))


async def announce_display_name(work: UnitOfWork, user_id: UUID, display_name: str | None) -> None:
    group_ids = select(Membership.group_id).where(Membership.user_id == user_id)
    recipient_ids = await work.session.scalars(
        select(Membership.user_id).where(Membership.group_id.in_(group_ids)).distinct()
    )
    work.add_event(recipient_ids, UserChangedEvent(user_id=user_id, display_name=display_name))


async def update_account(
    work: UnitOfWork, user_id: UUID, request: UpdateAccountRequest
) -> AccountResponse:
    user = await work.session.get_one(User, user_id)
    for name, value in request.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    if request.display_name is not None:
        await announce_display_name(work, user_id, request.display_name)
    work.add_event([user_id], AccountChangedEvent())
    return AccountResponse.model_validate(user)


async def delete_account(work: UnitOfWork, user_id: UUID, password: str) -> None:
    """Foreign keys delete the user's own rows, and set null on messages and restaurants."""
    password_hash = await work.session.scalar(select(User.password_hash).where(User.id == user_id))
    await work.commit()
    if not await verify_password(password, password_hash):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "The password is incorrect")

    await announce_display_name(work, user_id, None)
    group_ids = await work.session.scalars(
        union(
            select(Membership.group_id).where(Membership.user_id == user_id),
            select(JoinRequest.group_id).where(JoinRequest.user_id == user_id, IS_PENDING),
        )
    )
    # A fixed lock order prevents a deadlock between two deletions that share groups.
    for group_id in sorted(group_ids):
        group = await lock_group(work, group_id)
        if group.owner_id == user_id:
            raise ConflictError(
                ErrorCode.OWNS_GROUPS, f"Transfer or delete group {group_id} before the account"
            )
        if user_id in group.member_ids:
            await end_membership(group, user_id, is_voluntary=True)
        else:
            work.add_event([group.owner_id], GroupChangedEvent(group_id=group_id))
    await revoke_sessions(work, user_id)
    await work.session.execute(delete(User).where(User.id == user_id))
