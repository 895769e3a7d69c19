"""The worker job that sends queued mail."""

import logging
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.mail_queue import TOKEN_PURPOSES
from forkroll.accounts.mail_tokens import issue_token
from forkroll.accounts.models import MailKind, QueuedMail, User
from forkroll.config import Settings
from forkroll.core.i18n import translate_text
from forkroll.core.mail import Mailer, RecipientRejectedError, create_message
from forkroll.core.retries import PROCESSING_TIMEOUT_SECONDS, RowQueue, process_due_rows
from forkroll.core.templates import render_template
from forkroll.core.unit_of_work import UnitOfWorkFactory

logger = logging.getLogger(__name__)

CLAIM_DURATION = timedelta(seconds=PROCESSING_TIMEOUT_SECONDS)
MAIL_QUEUE = RowQueue(
    "mail", QueuedMail.id, QueuedMail.next_attempt_at <= func.now(), QueuedMail.next_attempt_at
)
LINK_PATHS = {
    MailKind.VERIFY_EMAIL: "/auth/verify",
    MailKind.RESET_PASSWORD: "/auth/reset-password",
    MailKind.ALREADY_REGISTERED: "/auth/reset-password",
    MailKind.CHANGE_EMAIL: "/auth/change-email",
    MailKind.DELETE_ACCOUNT: "/auth/delete-account",
    MailKind.EMAIL_CHANGED: "/support",
    MailKind.PASSWORD_CHANGED: "/support",
}


def issue_link(session: AsyncSession, settings: Settings, mail: QueuedMail) -> str:
    parameters: dict[str, str] = {}
    if purpose := TOKEN_PURPOSES.get(mail.kind):
        parameters["token"] = issue_token(session, mail.user_id, purpose)
    parameters["language"] = mail.language
    return f"{settings.public_url}{LINK_PATHS[mail.kind]}?{urlencode(parameters)}"


def build_message(
    settings: Settings, mail: QueuedMail, recipient: str, link_url: str
) -> EmailMessage:
    """The mail omits the display name, which anyone can choose for an unverified address."""
    text = {
        name: translate_text(mail.language, f"{mail.kind}_mail.{name}")
        for name in ("subject", "body", "button", "footer")
    }
    message = create_message(settings, recipient, text["subject"])
    message.set_content(f"{text['body']}\n\n{text['button']}\n{link_url}\n\n{text['footer']}\n")
    html = render_template("mail.html", mail.language, link_url=link_url, **text)
    message.add_alternative(html, subtype="html")
    return message


async def claim_mail(
    session: AsyncSession, settings: Settings, mail_id: UUID
) -> EmailMessage | None:
    """Returns None if another worker has the mail. A claim expires, so a crash loses no mail."""
    result = await session.execute(
        select(QueuedMail, func.coalesce(QueuedMail.recipient, User.email))
        .join_from(QueuedMail, User)
        .where(QueuedMail.id == mail_id, MAIL_QUEUE.is_due)
        .with_for_update(of=QueuedMail, skip_locked=True)
    )
    row = result.first()
    if row is None:
        return None
    mail, recipient = row
    mail.next_attempt_at = datetime.now(UTC) + CLAIM_DURATION
    return build_message(settings, mail, recipient, issue_link(session, settings, mail))


async def deliver_mail(work_factory: UnitOfWorkFactory, settings: Settings, mailer: Mailer) -> None:
    async def send_queued_mail(mail_id: UUID) -> None:
        try:
            async with work_factory.begin() as work:
                message = await claim_mail(work.session, settings, mail_id)
            if message is None:
                return
            await mailer.send_mail(message)
        except RecipientRejectedError as error:
            logger.warning("Mail %s is dropped: %s", mail_id, error)
        async with work_factory.begin() as work:
            await work.session.execute(delete(QueuedMail).where(QueuedMail.id == mail_id))

    await process_due_rows(work_factory, MAIL_QUEUE, send_queued_mail)
