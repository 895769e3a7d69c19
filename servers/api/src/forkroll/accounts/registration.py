"""Sign-up and verification.

No function here lets its caller tell whether an email address has an account.
"""

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from forkroll.accounts.mail_queue import cancel_mail_links, has_working_link, queue_mail
from forkroll.accounts.mail_tokens import TokenStatus, lock_token
from forkroll.accounts.models import MailKind, TokenPurpose, User
from forkroll.accounts.passwords import hash_password
from forkroll.accounts.schemas import MailRequest, SignUpRequest
from forkroll.core.i18n import Language
from forkroll.core.unit_of_work import UnitOfWork


def get_sign_up_mail_kind(user: User) -> MailKind:
    return MailKind.ALREADY_REGISTERED if user.is_verified else MailKind.VERIFY_EMAIL


async def sign_up(work: UnitOfWork, request: SignUpRequest) -> None:
    """Replaces an unverified account, so whoever registered the address first keeps no access."""
    password_hash = await hash_password(request.password)
    values = {"password_hash": password_hash, "display_name": request.display_name}
    await work.session.execute(
        insert(User)
        .values(email=request.email, **values)
        .on_conflict_do_update(index_elements=[User.email], set_=values, where=~User.is_verified)
    )
    user = (await work.session.scalars(select(User).where(User.email == request.email))).one()
    if user.is_verified:
        user.decoy_password_hash = password_hash
    else:
        await cancel_mail_links(work, user.id)
    queue_mail(work, user, get_sign_up_mail_kind(user), request.language)


async def resend_verification(work: UnitOfWork, request: MailRequest) -> None:
    if user := await work.session.scalar(select(User).where(User.email == request.email)):
        queue_mail(work, user, get_sign_up_mail_kind(user), request.language)


async def renew_expired_link(work: UnitOfWork, user: User, language: Language) -> None:
    """`user` must be locked, so that parallel calls queue one mail."""
    kind = get_sign_up_mail_kind(user)
    if not await has_working_link(work, user.id, kind):
        queue_mail(work, user, kind, language)


async def verify_email(work: UnitOfWork, token: str) -> TokenStatus:
    """A repeated call succeeds again."""
    mail_token = await lock_token(work.session, token, TokenPurpose.VERIFY_EMAIL)
    if mail_token is None:
        return TokenStatus.INVALID
    mail_token.is_used = True
    await work.session.execute(
        update(User).where(User.id == mail_token.user_id).values(is_verified=True)
    )
    return TokenStatus.VALID
