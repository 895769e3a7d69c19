"""Deleting one's own account."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete

from forkroll.accounts.locking import lock_user
from forkroll.accounts.mail_queue import cancel_mail_links
from forkroll.accounts.models import User
from forkroll.accounts.sessions import revoke_sessions
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.join_requests import decide_request
from forkroll.membership.access import load_group
from forkroll.membership.models import JoinRequest
from forkroll.schemas.join_requests import JoinRequestStatus
from forkroll.workflows.departure import end_membership
from forkroll.workflows.user_changes import lock_related_groups, record_user_change


async def delete_account(work: UnitOfWork, user_id: UUID) -> None:
    """Foreign keys delete the user's own rows, and set null on messages and restaurants."""
    await lock_user(work.session, user_id)
    group_ids = await lock_related_groups(work, user_id)
    await record_user_change(work, user_id)
    for group_id in group_ids:
        group = await load_group(work, group_id)
        if group.owner_id == user_id:
            raise ConflictError(
                ErrorCode.OWNS_GROUPS,
                f"Transfer or delete group {group.group_id} before the account",
            )
        if user_id in group.member_ids:
            await end_membership(group, user_id, is_voluntary=True)
        else:
            # A former member has no pending request.
            with suppress(NotFoundError):
                await decide_request(
                    group, JoinRequest.user_id == user_id, JoinRequestStatus.CANCELLED
                )
    # The cascade would wait for the mail worker while it holds the row that the worker needs.
    await cancel_mail_links(work, user_id)
    await work.session.execute(delete(User).where(User.id == user_id))
    await revoke_sessions(work, user_id)
