"""The lock on a user row.

A transaction locks the user first, then groups in id order, then any other row. The lock does not
block foreign key checks, so a group write never waits for it.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.authentication import AuthenticatedUser, load_session_user
from forkroll.accounts.models import User
from forkroll.core.errors import ErrorCode, UnauthorizedError


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Raises `UnauthorizedError` if the account was deleted after the request's authentication."""
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError(ErrorCode.SESSION_EXPIRED, f"User {user_id} was deleted")
    return user


async def lock_signed_in_user(session: AsyncSession, caller: AuthenticatedUser) -> User:
    """Also checks the session again, which a reset can revoke while a password is being hashed."""
    user = await lock_user(session, caller.id)
    await load_session_user(session, caller.session_id)
    return user
