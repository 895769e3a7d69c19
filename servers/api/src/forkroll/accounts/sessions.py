"""Signing in, and revoking sessions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from forkroll.accounts.authentication import create_access_token
from forkroll.accounts.models import User, UserSession
from forkroll.accounts.passwords import verify_password
from forkroll.accounts.schemas import AccountResponse, LoginRequest, LoginResponse
from forkroll.config import Settings
from forkroll.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from forkroll.core.events import Envelope
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.schemas.events import SessionRevokedEvent

SESSION_LIFETIME = timedelta(days=180)


def build_invalid_credentials_error() -> UnauthorizedError:
    return UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect")


async def log_in(work: UnitOfWork, settings: Settings, request: LoginRequest) -> LoginResponse:
    has_email = User.email == request.email
    password_hash = await work.session.scalar(select(User.password_hash).where(has_email))
    await work.commit()
    if not await verify_password(request.password, password_hash):
        raise build_invalid_credentials_error()

    # A reset or a new sign-up can replace the password while the old one is being verified.
    user = await work.session.scalar(
        select(User)
        .where(has_email, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if user is None:
        raise build_invalid_credentials_error()
    if not user.is_verified:
        raise ForbiddenError(ErrorCode.EMAIL_NOT_VERIFIED, "The email address is not verified")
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
