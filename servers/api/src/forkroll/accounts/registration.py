"""Sign-up, verification and password reset.

No function here lets its caller tell whether an email address has an account.
"""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from forkroll.accounts.mail_tokens import find_token, lock_token
from forkroll.accounts.models import MailKind, MailToken, QueuedMail, TokenPurpose, User
from forkroll.accounts.passwords import hash_password
from forkroll.accounts.schemas import MailRequest, SignUpRequest
from forkroll.accounts.sessions import revoke_sessions
from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork


class TokenStatus(StrEnum):
    VALID = auto()
    USED = auto()
    INVALID = auto()


def get_token_status(mail_token: MailToken | None) -> TokenStatus:
    if mail_token is None:
        return TokenStatus.INVALID
    return TokenStatus.USED if mail_token.is_used else TokenStatus.VALID


def queue_mail(work: UnitOfWork, user: User, kind: MailKind, request: MailRequest) -> None:
    language = user.language.resolve_language(request.language)
    work.session.add(QueuedMail(user_id=user.id, kind=kind, language=language))
    work.add_job(Job.DELIVER_MAIL)


async def find_user(work: UnitOfWork, email: str) -> User | None:
    return await work.session.scalar(select(User).where(User.email == email))


async def cancel_mail_links(work: UnitOfWork, user_id: UUID) -> None:
    # Mail goes first: a worker that is issuing a token holds the lock on its queued mail.
    await work.session.execute(delete(QueuedMail).where(QueuedMail.user_id == user_id))
    await work.session.execute(
        delete(MailToken).where(MailToken.user_id == user_id, ~MailToken.is_used)
    )


async def sign_up(work: UnitOfWork, request: SignUpRequest) -> None:
    """Replaces an unverified account, so whoever registered the address first keeps no access."""
    values = {
        "password_hash": await hash_password(request.password),
        "display_name": request.display_name,
    }
    await work.session.execute(
        insert(User)
        .values(email=request.email, **values)
        .on_conflict_do_update(index_elements=[User.email], set_=values, where=~User.is_verified)
    )
    user = (await work.session.scalars(select(User).where(User.email == request.email))).one()
    if user.is_verified:
        queue_mail(work, user, MailKind.ALREADY_REGISTERED, request)
    else:
        await cancel_mail_links(work, user.id)
        queue_mail(work, user, MailKind.VERIFY_EMAIL, request)


async def resend_verification(work: UnitOfWork, request: MailRequest) -> None:
    user = await find_user(work, request.email)
    if user is not None:
        kind = MailKind.ALREADY_REGISTERED if user.is_verified else MailKind.VERIFY_EMAIL
        queue_mail(work, user, kind, request)


async def request_password_reset(work: UnitOfWork, request: MailRequest) -> None:
    user = await find_user(work, request.email)
    if user is not None:
        queue_mail(work, user, MailKind.RESET_PASSWORD, request)


async def check_token(work: UnitOfWork, token: str, purpose: TokenPurpose) -> TokenStatus:
    return get_token_status(await find_token(work.session, token, purpose))


async def verify_email(work: UnitOfWork, token: str) -> TokenStatus:
    """Returns the status that the token had before this call."""
    mail_token = await lock_token(work.session, token, TokenPurpose.VERIFY_EMAIL)
    if mail_token is None or mail_token.is_used:
        return get_token_status(mail_token)
    mail_token.is_used = True
    await work.session.execute(
        update(User).where(User.id == mail_token.user_id).values(is_verified=True)
    )
    return TokenStatus.VALID


async def reset_password(work: UnitOfWork, token: str, password: str) -> TokenStatus:
    """Returns the status that the token had before this call."""
    password_hash = await hash_password(password)
    mail_token = await lock_token(work.session, token, TokenPurpose.RESET_PASSWORD)
    if mail_token is None or mail_token.is_used:
        return get_token_status(mail_token)
    mail_token.is_used = True
    # The link also proves that the user receives mail at the address.
    await work.session.execute(
        update(User)
        .where(User.id == mail_token.user_id)
        .values(password_hash=password_hash, is_verified=True)
    )
    await cancel_mail_links(work, mail_token.user_id)
    await revoke_sessions(work, mail_token.user_id)
    return TokenStatus.VALID
