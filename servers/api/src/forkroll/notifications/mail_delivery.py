"""The worker job that mails the notifications that no device has acknowledged."""

import logging
from contextlib import suppress
from datetime import UTC, datetime
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import case, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.mail_delivery import CLAIM_DURATION
from forkroll.accounts.models import User
from forkroll.config import Settings
from forkroll.core.errors import RateLimitedError
from forkroll.core.i18n import Language, translate_text
from forkroll.core.mail import (
    Mailer,
    RecipientRejectedError,
    add_unsubscribe_headers,
    create_message,
)
from forkroll.core.rate_limits import NOTIFICATION_MAILS_PER_USER_AND_CHANNEL, RateLimiter
from forkroll.core.retries import RowQueue, process_due_rows
from forkroll.core.templates import render_template
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.membership.models import Group
from forkroll.notifications.inbox import TOGGLES
from forkroll.notifications.mail_content import MailContent, describe_mail
from forkroll.notifications.mail_pages import build_unsubscribe_url
from forkroll.notifications.models import DeviceToken, NotificationMail

logger = logging.getLogger(__name__)

DUE_MAILS = RowQueue(
    "notification_mail",
    NotificationMail.id,
    NotificationMail.due_at <= func.now(),
    NotificationMail.due_at,
)
NEWEST_DEVICE_LOCALE = (
    select(DeviceToken.locale)
    .where(DeviceToken.user_id == User.id)
    .order_by(DeviceToken.updated_at.desc())
    .limit(1)
    .scalar_subquery()
)
IS_ENABLED = (
    case(TOGGLES, value=NotificationMail.channel) & User.notify_by_mail & ~User.is_suspended
)


def build_message(
    settings: Settings, user: User, group: Group, content: MailContent, language: Language
) -> EmailMessage:
    subject, button, footer, unsubscribe = (
        translate_text(language, f"notification_mail.{name}")
        for name in (content.subject_key, "button", "footer", "unsubscribe")
    )
    body = f"{group.name}\n{content.text}"
    link_url = f"{settings.public_url}/open?language={language}"
    unsubscribe_url = build_unsubscribe_url(settings, user, language)

    message = create_message(settings, user.email, subject)
    add_unsubscribe_headers(message, unsubscribe_url)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"{body}\n\n{button}\n{link_url}\n\n{footer}\n{unsubscribe}\n{unsubscribe_url}\n"
    )
    html = render_template(
        "mail.html",
        language,
        subject=subject,
        body=body,
        button=button,
        footer=footer,
        link_url=link_url,
        unsubscribe_url=unsubscribe_url,
    )
    message.add_alternative(html, subtype="html")
    if content.calendar is not None:
        message.add_attachment(
            content.calendar, "text", "calendar", filename="plan.ics", params={"charset": "utf-8"}
        )
    return message


async def claim_mail(session: AsyncSession, mail_id: UUID) -> NotificationMail | None:
    """Returns None if another worker has the mail. A claim expires, so a crash loses no mail."""
    mail = await session.scalar(
        select(NotificationMail)
        .where(NotificationMail.id == mail_id, DUE_MAILS.is_due)
        .with_for_update(skip_locked=True)
    )
    if mail is not None:
        mail.due_at = datetime.now(UTC) + CLAIM_DURATION
    return mail


async def prepare_message(
    session: AsyncSession, settings: Settings, mail: NotificationMail
) -> EmailMessage | None:
    """Returns None if the user's settings or later events have made `mail` unnecessary."""
    result = await session.execute(
        select(User, Group, NEWEST_DEVICE_LOCALE)
        .join_from(NotificationMail, User)
        .join(Group, Group.id == NotificationMail.group_id)
        .where(NotificationMail.id == mail.id, IS_ENABLED)
    )
    if (row := result.first()) is None:
        return None
    user, group, device_locale = row
    language = user.language.resolve_language(device_locale or "")
    content = await describe_mail(session, mail, group, language)
    return build_message(settings, user, group, content, language) if content else None


async def deliver_notification_mail(
    work_factory: UnitOfWorkFactory, settings: Settings, mailer: Mailer
) -> None:
    limiter = RateLimiter(work_factory.redis, multiplier=1)

    async def send_within_limit(mail: NotificationMail, message: EmailMessage) -> None:
        # Each channel has its own count, so that strangers' requests cannot displace a plan.
        subject = (mail.user_id, mail.channel)
        with suppress(RateLimitedError):
            await limiter.check_limit(NOTIFICATION_MAILS_PER_USER_AND_CHANNEL, subject)
            await mailer.send_mail(message)
            await limiter.enforce_limit(NOTIFICATION_MAILS_PER_USER_AND_CHANNEL, subject)

    async def send_due_mail(mail_id: UUID) -> None:
        try:
            async with work_factory.begin() as work:
                if (mail := await claim_mail(work.session, mail_id)) is None:
                    return
                message = await prepare_message(work.session, settings, mail)
            if message is not None:
                await send_within_limit(mail, message)
        except RecipientRejectedError as error:
            logger.warning("Notification mail %s is dropped: %s", mail_id, error)
        async with work_factory.begin() as work:
            await work.session.execute(delete(NotificationMail).filter_by(id=mail_id))

    await process_due_rows(work_factory, DUE_MAILS, send_due_mail)
