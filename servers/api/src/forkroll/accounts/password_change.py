"""Replacing a password, by a mail link or with the current password."""

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.accounts.locking import lock_signed_in_user
from forkroll.accounts.mail_queue import cancel_mail_links, queue_mail
from forkroll.accounts.mail_tokens import TokenStatus, find_token, get_token_status, lock_token
from forkroll.accounts.models import MailKind, TokenPurpose, User
from forkroll.accounts.password_limits import LoginLimiter, confirm_password
from forkroll.accounts.passwords import hash_password
from forkroll.accounts.schemas import ChangePasswordRequest
from forkroll.accounts.sessions import revoke_other_sessions, revoke_sessions
from forkroll.core.errors import ForbiddenError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.schemas.events import AccountChangedEvent


async def set_password(
    work: UnitOfWork, limiter: LoginLimiter, user: User, password_hash: str
) -> None:
    """Also undoes what someone who knew the old password can have started."""
    user.password_hash = password_hash
    user.decoy_password_hash = None
    user.pending_email = None
    await cancel_mail_links(work, user.id)
    await limiter.trust_client(password_hash)


async def use_reset_token(
    work: UnitOfWork, limiter: LoginLimiter, token: str, password: str
) -> bool:
    """Returns false if `token` is invalid or used."""
    status = get_token_status(await find_token(work.session, token, TokenPurpose.RESET_PASSWORD))
    if status is not TokenStatus.VALID:
        return False
    await work.commit()
    password_hash = await hash_password(password)
    mail_token = await lock_token(work.session, token, TokenPurpose.RESET_PASSWORD)
    if mail_token is None or mail_token.is_used:
        return False
    mail_token.is_used = True
    user = await work.session.get_one(User, mail_token.user_id)
    # The link also proves that the user receives mail at the address.
    user.is_verified = True
    await set_password(work, limiter, user, password_hash)
    await revoke_sessions(work, user.id)
    return True


async def reset_password(
    work: UnitOfWork, limiter: LoginLimiter, token: str, password: str
) -> TokenStatus:
    """A repeated call with the same `password` succeeds again."""
    if await use_reset_token(work, limiter, token, password):
        return TokenStatus.VALID
    mail_token = await find_token(work.session, token, TokenPurpose.RESET_PASSWORD)
    if mail_token is None:
        return TokenStatus.INVALID
    try:
        await confirm_password(work, limiter.rate_limiter, mail_token.user_id, password)
    except ForbiddenError:
        return TokenStatus.USED
    return TokenStatus.VALID


async def change_password(
    work: UnitOfWork,
    limiter: LoginLimiter,
    caller: AuthenticatedUser,
    request: ChangePasswordRequest,
) -> None:
    # After a lost response, the repeated request finds the new password in place.
    await confirm_password(
        work, limiter.rate_limiter, caller.id, request.password, request.new_password
    )
    password_hash = await hash_password(request.new_password)
    user = await lock_signed_in_user(work.session, caller)
    await set_password(work, limiter, user, password_hash)
    await revoke_other_sessions(work, caller)
    queue_mail(work, user, MailKind.PASSWORD_CHANGED, request.language, user.email)
    work.add_event([user.id], AccountChangedEvent())
