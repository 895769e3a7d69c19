"""Access tokens, and the dependency that identifies the caller."""

from contextlib import suppress
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jose import JWTError, jwt
from pydantic import SecretStr
from redis import RedisError
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.models import UserSession
from forkroll.config import Settings
from forkroll.core.database import fetch_row
from forkroll.core.errors import ErrorCode, UnauthorizedError
from forkroll.core.injection import Work, get_rate_limiter, get_settings
from forkroll.core.rate_limits import REQUESTS_PER_USER

JWT_ALGORITHM = "HS256"
JWT_AUDIENCE = "forkroll-api"

SELECT_SESSION_USER = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now()
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID


def create_access_token(settings: Settings, user_session: UserSession) -> str:
    claims = {"sub": str(user_session.id), "aud": JWT_AUDIENCE, "exp": user_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(secret_key: SecretStr, access_token: str) -> UUID:
    """A cached token can expire, but its session, which is read next, expires with it."""
    try:
        claims = jwt.decode(
            access_token,
            secret_key.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            audience=JWT_AUDIENCE,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError(
            ErrorCode.SESSION_EXPIRED, "The bearer token is missing, invalid or expired"
        ) from error
    return UUID(claims["sub"])


async def load_session_user(session: AsyncSession, session_id: UUID) -> AuthenticatedUser:
    row = await fetch_row(session, SELECT_SESSION_USER, {"session_id": session_id})
    if row is None:
        raise UnauthorizedError(ErrorCode.SESSION_EXPIRED, "The session is revoked or expired")
    return AuthenticatedUser(row.user_id, session_id)


async def require_user(
    request: Request,
    work: Work,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AuthenticatedUser:
    settings = await get_settings(request)
    session_id = decode_session_id(settings.secret_key, bearer.credentials if bearer else "")
    user = await load_session_user(work.session, session_id)
    limiter = await get_rate_limiter(request)
    # This limit only sheds load, so signed-in users keep working while Redis is down.
    with suppress(RedisError):
        await limiter.enforce_limit(REQUESTS_PER_USER, user.id)
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]
