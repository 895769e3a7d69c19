"""Changing the email address. It changes only when a link sent to the new address is used."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.accounts.locking import lock_signed_in_user, lock_user
from forkroll.accounts.mail_queue import cancel_mail_links, queue_mail
from forkroll.accounts.mail_tokens import lock_token
from forkroll.accounts.models import MailKind, TokenPurpose, User
from forkroll.accounts.schemas import AccountResponse, ChangeEmailRequest
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.core.i18n import Language
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.schemas.events import AccountChangedEvent


class EmailChangeResult(StrEnum):
    VALID = auto()
    INVALID = auto()
    TAKEN = auto()


async def set_pending_email(work: UnitOfWork, user: User, email: str | None) -> AccountResponse:
    if email != user.pending_email:
        await cancel_mail_links(work, user.id, [TokenPurpose.CHANGE_EMAIL])
    user.pending_email = email
    work.add_event([user.id], AccountChangedEvent())
    return AccountResponse.model_validate(user)


async def request_email_change(
    work: UnitOfWork, caller: AuthenticatedUser, request: ChangeEmailRequest
) -> AccountResponse:
    """An address that has an account gets the link too, so only its holder learns of that."""
    user = await lock_signed_in_user(work.session, caller)
    if request.email == user.email:
        raise ConflictError(ErrorCode.EMAIL_UNCHANGED, "The account already has this address")
    account = await set_pending_email(work, user, request.email)
    queue_mail(work, user, MailKind.CHANGE_EMAIL, request.language, request.email)
    return account


async def cancel_email_change(work: UnitOfWork, user_id: UUID) -> AccountResponse:
    return await set_pending_email(work, await lock_user(work.session, user_id), None)


async def confirm_email_change(
    work: UnitOfWork, token: str, language: Language
) -> EmailChangeResult:
    """A repeated call succeeds again."""
    mail_token = await lock_token(work.session, token, TokenPurpose.CHANGE_EMAIL)
    if mail_token is None:
        return EmailChangeResult.INVALID
    if mail_token.is_used:
        return EmailChangeResult.VALID
    user = await work.session.get_one(User, mail_token.user_id)
    if user.pending_email is None:
        return EmailChangeResult.INVALID

    holder = await work.session.scalar(
        select(User).where(User.email == user.pending_email).with_for_update(key_share=True)
    )
    if holder is not None:
        if holder.is_verified:
            return EmailChangeResult.TAKEN
        # Anyone can start a sign-up, so it does not reserve the address.
        await cancel_mail_links(work, holder.id)
        await work.session.delete(holder)
        await work.session.flush()

    mail_token.is_used = True
    await cancel_mail_links(work, user.id)
    queue_mail(work, user, MailKind.EMAIL_CHANGED, language, user.email)
    user.email, user.pending_email, user.decoy_password_hash = user.pending_email, None, None
    work.add_event([user.id], AccountChangedEvent())
    return EmailChangeResult.VALID
