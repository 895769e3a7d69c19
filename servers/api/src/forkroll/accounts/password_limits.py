"""The limits on guessing a password. A correct password does not count."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select

from forkroll.accounts.models import User
from forkroll.accounts.passwords import verify_password
from forkroll.core import rate_limits
from forkroll.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from forkroll.core.injection import ClientAddress, Limiter
from forkroll.core.rate_limits import FAILED_LOGINS_PER_EMAIL, RateLimiter
from forkroll.core.unit_of_work import UnitOfWork

TRUSTED_CLIENT_SECONDS = 30 * 24 * rate_limits.HOUR_SECONDS


@dataclass(frozen=True)
class LoginLimiter:
    """The limits of one client address.

    An `account_key` is the password hash of a verified account, so that a new password starts every
    count again. For any other email address, it is the address.
    """

    rate_limiter: RateLimiter
    client_address: str

    async def trust_client(self, account_key: str) -> None:
        """Other clients' guesses no longer lock this one out of the account."""
        await self.rate_limiter.add_exemption(
            FAILED_LOGINS_PER_EMAIL, f"{self.client_address} {account_key}", TRUSTED_CLIENT_SECONDS
        )

    @asynccontextmanager
    async def limit_failures(self, account_key: str) -> AsyncIterator[None]:
        """The block checks a password, and raises `UnauthorizedError` if it is wrong."""
        limiter, client_address = self.rate_limiter, self.client_address
        client_key = f"{client_address} {account_key}"
        await limiter.enforce_limit(rate_limits.LOGINS_PER_CLIENT, client_address)
        # This one counts afterwards, because a whole office can be signing in at once.
        await limiter.check_limit(rate_limits.FAILED_LOGINS_PER_CLIENT, client_address)
        async with AsyncExitStack() as stack:
            await stack.enter_async_context(
                limiter.limit_failures(rate_limits.FAILED_LOGINS_PER_CLIENT_AND_EMAIL, client_key)
            )
            if not await limiter.has_exemption(FAILED_LOGINS_PER_EMAIL, client_key):
                await stack.enter_async_context(
                    limiter.limit_failures(FAILED_LOGINS_PER_EMAIL, account_key)
                )
            try:
                yield
            except UnauthorizedError:
                await limiter.enforce_limit(rate_limits.FAILED_LOGINS_PER_CLIENT, client_address)
                raise


async def create_login_limiter(limiter: Limiter, client_address: ClientAddress) -> LoginLimiter:
    return LoginLimiter(limiter, client_address)


ClientLoginLimiter = Annotated[LoginLimiter, Depends(create_login_limiter)]


async def confirm_password(
    work: UnitOfWork, limiter: RateLimiter, user_id: UUID, *candidates: str
) -> None:
    """Raises `ForbiddenError` unless one of `candidates` is the password. Commits `work`."""
    password_hash = await work.session.scalar(select(User.password_hash).where(User.id == user_id))
    await work.commit()
    # As for logins, a new password starts the count again.
    subject = f"{user_id} {password_hash}"
    async with limiter.limit_failures(rate_limits.FAILED_PASSWORD_CHECKS_PER_USER, subject):
        for candidate in candidates:
            if await verify_password(candidate, password_hash):
                return
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "The password is incorrect")
