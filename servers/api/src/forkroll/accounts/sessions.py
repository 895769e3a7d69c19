"""Signing in, and revoking sessions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from forkroll.accounts.authentication import AuthenticatedUser, create_access_token
from forkroll.accounts.models import User, UserSession
from forkroll.accounts.password_limits import LoginLimiter
from forkroll.accounts.passwords import verify_password
from forkroll.accounts.registration import renew_expired_link
from forkroll.accounts.schemas import AccountResponse, LoginRequest, LoginResponse
from forkroll.config import Settings
from forkroll.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from forkroll.core.events import Envelope
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.schemas.events import SessionRevokedEvent

SESSION_LIFETIME = timedelta(days=180)


def build_invalid_credentials_error() -> UnauthorizedError:
    return UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect")


async def check_password(password: str, user: User | None) -> bool:
    """Returns true for the password of a verified account, and false for that of a sign-up.

    Anything but the first takes two hashes, so that its duration does not reveal an account.
    """
    verified_hash, sign_up_hash = None, None
    if user is not None and user.is_verified:
        verified_hash, sign_up_hash = user.password_hash, user.decoy_password_hash
    elif user is not None:
        sign_up_hash = user.password_hash
    if await verify_password(password, verified_hash):
        return True
    if await verify_password(password, sign_up_hash):
        return False
    raise build_invalid_credentials_error()


async def log_in(
    work: UnitOfWork, settings: Settings, limiter: LoginLimiter, request: LoginRequest
) -> LoginResponse:
    user = await work.session.scalar(select(User).where(User.email == request.email))
    await work.commit()
    account_key = user.password_hash if user and user.is_verified else request.email
    async with limiter.limit_failures(account_key):
        is_verified = await check_password(request.password, user)
    if is_verified:
        await limiter.trust_client(account_key)

    # A reset or a new sign-up can replace the password while the old one is being verified.
    user = user and await work.session.scalar(
        select(User)
        .where(User.email == request.email, User.password_hash == user.password_hash)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise build_invalid_credentials_error()
    if not is_verified:
        await renew_expired_link(work, user, request.language)
        await work.commit()
        raise ForbiddenError(ErrorCode.EMAIL_NOT_VERIFIED, "The email address is not verified")
    if user.is_suspended:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, "An operator has suspended the account")
    return await start_session(work, settings, user)


async def start_session(work: UnitOfWork, settings: Settings, user: User) -> LoginResponse:
    user_session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    work.session.add(user_session)
    await work.session.flush()
    return LoginResponse(
        access_token=create_access_token(settings, user_session),
        user=AccountResponse.model_validate(user),
    )


async def revoke_sessions(work: UnitOfWork, user_id: UUID, session_id: UUID | None = None) -> None:
    """Revokes `session_id`, or all of the user's sessions, and closes their sockets."""
    statement = delete(UserSession).where(UserSession.user_id == user_id)
    if session_id is not None:
        statement = statement.where(UserSession.id == session_id)
    await work.session.execute(statement)
    event_json = SessionRevokedEvent().model_dump_json()
    work.add_envelope(
        Envelope(user_ids=[user_id], session_id=session_id, event_json=event_json, is_final=True)
    )


async def revoke_other_sessions(work: UnitOfWork, user: AuthenticatedUser) -> None:
    session_ids = await work.session.scalars(
        select(UserSession.id)
        .where(UserSession.user_id == user.id, UserSession.id != user.session_id)
        .order_by(UserSession.id)
    )
    for session_id in session_ids.all():
        await revoke_sessions(work, user.id, session_id)
