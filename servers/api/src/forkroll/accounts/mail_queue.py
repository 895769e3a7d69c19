"""Queues mail in the transaction that causes it, and cancels its links."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, func, select

from forkroll.accounts.models import MailKind, MailToken, QueuedMail, TokenPurpose, User
from forkroll.core import rate_limits
from forkroll.core.i18n import Language
from forkroll.core.jobs import Job
from forkroll.core.rate_limits import RateLimiter
from forkroll.core.unit_of_work import UnitOfWork

# Any other kind is a notice, whose link has no token.
TOKEN_PURPOSES = {
    MailKind.VERIFY_EMAIL: TokenPurpose.VERIFY_EMAIL,
    MailKind.RESET_PASSWORD: TokenPurpose.RESET_PASSWORD,
    MailKind.ALREADY_REGISTERED: TokenPurpose.RESET_PASSWORD,
    MailKind.CHANGE_EMAIL: TokenPurpose.CHANGE_EMAIL,
    MailKind.DELETE_ACCOUNT: TokenPurpose.DELETE_ACCOUNT,
}


async def enforce_mail_limits(limiter: RateLimiter, client_address: str, email: str) -> None:
    await limiter.enforce_limit(rate_limits.MAILS_PER_CLIENT, client_address)
    await limiter.enforce_limit(rate_limits.MAILS_PER_EMAIL, email)


def queue_mail(
    work: UnitOfWork, user: User, kind: MailKind, language: Language, recipient: str | None = None
) -> None:
    """`language` applies unless the account has a language setting."""
    language = user.language.resolve_language(language)
    work.session.add(QueuedMail(user_id=user.id, kind=kind, language=language, recipient=recipient))
    work.add_job(Job.DELIVER_MAIL)


async def queue_mail_for_address(
    work: UnitOfWork, email: str, kind: MailKind, language: Language
) -> None:
    """Does nothing if `email` has no account, which the caller must not reveal."""
    if user := await work.session.scalar(select(User).where(User.email == email)):
        queue_mail(work, user, kind, language)


async def has_working_link(work: UnitOfWork, user_id: UUID, kind: MailKind) -> bool:
    """Returns whether a mail of `kind` is queued, or a token of its purpose can still be used."""
    is_queued = exists().where(QueuedMail.user_id == user_id, QueuedMail.kind == kind)
    has_token = exists().where(
        MailToken.user_id == user_id,
        MailToken.purpose == TOKEN_PURPOSES[kind],
        MailToken.expires_at > func.now(),
        ~MailToken.is_used,
    )
    return bool(await work.session.scalar(select(is_queued | has_token)))


async def cancel_mail_links(
    work: UnitOfWork, user_id: UUID, purposes: Collection[TokenPurpose] = tuple(TokenPurpose)
) -> None:
    kinds = [kind for kind, purpose in TOKEN_PURPOSES.items() if purpose in purposes]
    # Mail goes first: a worker that is issuing a token holds the lock on its queued mail.
    await work.session.execute(
        delete(QueuedMail).where(QueuedMail.user_id == user_id, QueuedMail.kind.in_(kinds))
    )
    await work.session.execute(
        delete(MailToken).where(
            MailToken.user_id == user_id, MailToken.purpose.in_(purposes), ~MailToken.is_used
        )
    )
