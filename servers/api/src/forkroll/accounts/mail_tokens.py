"""The single-use tokens in mail links. Only their hashes are stored."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.models import MailToken, TokenPurpose, User

TOKEN_LIFETIMES = {
    TokenPurpose.VERIFY_EMAIL: timedelta(hours=24),
    TokenPurpose.RESET_PASSWORD: timedelta(hours=1),
    TokenPurpose.CHANGE_EMAIL: timedelta(hours=24),
    TokenPurpose.DELETE_ACCOUNT: timedelta(hours=1),
}


class TokenStatus(StrEnum):
    VALID = auto()
    USED = auto()
    INVALID = auto()


def get_token_status(mail_token: MailToken | None) -> TokenStatus:
    if mail_token is None:
        return TokenStatus.INVALID
    return TokenStatus.USED if mail_token.is_used else TokenStatus.VALID


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(session: AsyncSession, user_id: UUID, purpose: TokenPurpose) -> str:
    token = secrets.token_urlsafe()
    expires_at = datetime.now(UTC) + TOKEN_LIFETIMES[purpose]
    session.add(
        MailToken(
            token_hash=hash_token(token), user_id=user_id, purpose=purpose, expires_at=expires_at
        )
    )
    return token


async def find_token(session: AsyncSession, token: str, purpose: TokenPurpose) -> MailToken | None:
    """Returns the unexpired token, used or not."""
    return await session.scalar(
        select(MailToken)
        .where(
            MailToken.token_hash == hash_token(token),
            MailToken.purpose == purpose,
            MailToken.expires_at > func.now(),
        )
        .execution_options(populate_existing=True)
    )


async def lock_token(session: AsyncSession, token: str, purpose: TokenPurpose) -> MailToken | None:
    """Like `find_token`, but first locks the token's user, whose lock guards all their tokens."""
    await session.execute(
        select(User.id)
        .join(MailToken)
        .where(MailToken.token_hash == hash_token(token))
        .with_for_update(key_share=True, of=User)
    )
    return await find_token(session, token, purpose)
