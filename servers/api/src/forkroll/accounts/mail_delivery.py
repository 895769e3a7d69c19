"""The worker job that sends queued mail."""

import logging
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlencode, urlsplit
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.mail_tokens import issue_token
from forkroll.accounts.models import MailKind, QueuedMail, TokenPurpose, User
from forkroll.config import Settings
from forkroll.core.i18n import translate_text
from forkroll.core.mail import (
    Mailer,
    MailUnavailableError,
    RecipientDeferredError,
    RecipientRejectedError,
)
from forkroll.core.templates import render_template
from forkroll.core.unit_of_work import UnitOfWorkFactory

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=20)
MAX_RETRY_DELAY = timedelta(minutes=10)
PAGE_PATHS = {
    TokenPurpose.VERIFY_EMAIL: "/auth/verify",
    TokenPurpose.RESET_PASSWORD: "/auth/reset-password",
}
TOKEN_PURPOSES = {
    MailKind.VERIFY_EMAIL: TokenPurpose.VERIFY_EMAIL,
    MailKind.RESET_PASSWORD: TokenPurpose.RESET_PASSWORD,
    MailKind.ALREADY_REGISTERED: TokenPurpose.RESET_PASSWORD,
}


def build_message(settings: Settings, mail: QueuedMail, recipient: str, token: str) -> EmailMessage:
    """The mail omits the display name, which anyone can choose for an unverified address."""
    query = urlencode({"token": token, "language": mail.language})
    link_url = f"{settings.public_url}{PAGE_PATHS[TOKEN_PURPOSES[mail.kind]]}?{query}"
    text = {
        name: translate_text(mail.language, f"{mail.kind}_mail.{name}")
        for name in ("subject", "body", "button", "footer")
    }
    message = EmailMessage()
    message["Subject"] = text["subject"]
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(f"{text['body']}\n\n{text['button']}\n{link_url}\n\n{text['footer']}\n")
    html = render_template("mail.html", mail.language, link_url=link_url, **text)
    message.add_alternative(html, subtype="html")
    return message


async def claim_due_mail(
    session: AsyncSession, settings: Settings
) -> tuple[UUID, EmailMessage] | None:
    """Schedules the retry before the attempt, so a worker crash loses no mail."""
    result = await session.execute(
        select(QueuedMail, User.email)
        .join(User)
        .where(QueuedMail.next_attempt_at <= func.now())
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(of=QueuedMail, skip_locked=True)
    )
    row = result.first()
    if row is None:
        return None
    mail, recipient = row
    mail.attempt_count += 1
    retry_delay = min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)
    mail.next_attempt_at = datetime.now(UTC) + retry_delay
    token = issue_token(session, mail.user_id, TOKEN_PURPOSES[mail.kind])
    return mail.id, build_message(settings, mail, recipient, token)


async def deliver_mail(work_factory: UnitOfWorkFactory, settings: Settings, mailer: Mailer) -> None:
    while True:
        async with work_factory.begin() as work:
            claim = await claim_due_mail(work.session, settings)
        if claim is None:
            return
        mail_id, message = claim
        try:
            await mailer.send_mail(message)
        except MailUnavailableError as error:
            logger.warning("Mail %s will be retried: %s", mail_id, error)
            return
        except RecipientDeferredError as error:
            logger.warning("Mail %s is deferred: %s", mail_id, error)
            continue
        except RecipientRejectedError as error:
            logger.warning("Mail %s is dropped: %s", mail_id, error)
        async with work_factory.begin() as work:
            await work.session.execute(delete(QueuedMail).where(QueuedMail.id == mail_id))
