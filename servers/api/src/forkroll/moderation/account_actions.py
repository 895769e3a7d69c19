"""What an operator does with accounts."""

from sqlalchemy import select

from forkroll.accounts.models import User
from forkroll.accounts.sessions import revoke_sessions
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.members import transfer_ownership
from forkroll.workflows.account_deletion import delete_account
from forkroll.workflows.deletion_pages import list_owned_groups
from forkroll.workflows.group_deletion import delete_group
from forkroll.workflows.user_changes import lock_related_groups


async def lock_account(work: UnitOfWork, email: str) -> User:
    user = await work.session.scalar(
        select(User).where(User.email == email.strip().lower()).with_for_update(key_share=True)
    )
    if user is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No account has the address {email}")
    return user


async def set_suspension(work: UnitOfWork, email: str, *, is_suspended: bool) -> None:
    """Members see no change, which could otherwise reveal the author of a reported review."""
    user = await lock_account(work, email)
    user.is_suspended = is_suspended
    if is_suspended:
        await revoke_sessions(work, user.id)


async def force_account_deletion(work: UnitOfWork, email: str) -> None:
    """Each owned group passes to its longest-standing member, or is deleted if it has none."""
    user = await lock_account(work, email)
    await lock_related_groups(work, user.id)
    for group in await list_owned_groups(work, user.id):
        if group.other_members:
            await transfer_ownership(group.access, group.other_members[0].user_id)
        else:
            await delete_group(group.access)
    await delete_account(work, user.id)
