"""Deleting one's own account."""

from uuid import UUID

from sqlalchemy import delete, select, union

from forkroll.accounts.locking import lock_user
from forkroll.accounts.models import User
from forkroll.accounts.passwords import verify_password
from forkroll.accounts.registration import cancel_mail_links
from forkroll.accounts.sessions import revoke_sessions
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.access import GroupContext, load_group
from forkroll.membership.models import IS_PENDING, Group, JoinRequest, Membership
from forkroll.schemas.events import GroupChangedEvent
from forkroll.workflows.departure import end_membership
from forkroll.workflows.profile import broadcast_display_name


async def lock_related_groups(work: UnitOfWork, user_id: UUID) -> list[GroupContext]:
    """Locks the groups that the user is in or asks to join. Omits any deleted meanwhile."""
    related_ids = union(
        select(Membership.group_id).where(Membership.user_id == user_id),
        select(JoinRequest.group_id).where(JoinRequest.user_id == user_id, IS_PENDING),
    )
    # A fixed lock order prevents a deadlock between two deletions that share groups.
    locked_ids = await work.session.scalars(
        select(Group.id)
        .where(Group.id.in_(related_ids))
        .order_by(Group.id)
        .with_for_update(key_share=True)
    )
    return [await load_group(work, group_id) for group_id in locked_ids]


async def delete_account(work: UnitOfWork, user_id: UUID, password: str) -> None:
    """Foreign keys delete the user's own rows, and set null on messages and restaurants."""
    password_hash = await work.session.scalar(select(User.password_hash).where(User.id == user_id))
    await work.commit()
    if not await verify_password(password, password_hash):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "The password is incorrect")

    await lock_user(work.session, user_id)
    groups = await lock_related_groups(work, user_id)
    await broadcast_display_name(work, user_id, None)
    for group in groups:
        if group.owner_id == user_id:
            raise ConflictError(
                ErrorCode.OWNS_GROUPS,
                f"Transfer or delete group {group.group_id} before the account",
            )
        if user_id in group.member_ids:
            await end_membership(group, user_id, is_voluntary=True)
        else:
            work.add_event([group.owner_id], GroupChangedEvent(group_id=group.group_id))
    # The cascade would wait for the mail worker while it holds the row that the worker needs.
    await cancel_mail_links(work, user_id)
    await work.session.execute(delete(User).where(User.id == user_id))
    await revoke_sessions(work, user_id)
