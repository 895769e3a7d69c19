"""The worker job that deletes expired rows."""

from datetime import timedelta

from sqlalchemy import delete, func

from forkroll.accounts.models import MailToken, QueuedMail, UserSession
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.notifications.inbox import NOTIFICATION_LIFETIME
from forkroll.notifications.models import DeviceNotification

QUEUED_MAIL_LIFETIME = timedelta(days=3)

DELETIONS = (
    delete(MailToken).where(MailToken.expires_at < func.now()),
    delete(UserSession).where(UserSession.expires_at < func.now()),
    delete(QueuedMail).where(QueuedMail.created_at < func.now() - QUEUED_MAIL_LIFETIME),
    delete(DeviceNotification).where(
        DeviceNotification.created_at < func.now() - NOTIFICATION_LIFETIME
    ),
)


async def delete_expired_records(work_factory: UnitOfWorkFactory) -> None:
    for deletion in DELETIONS:
        async with work_factory.begin() as work:
            await work.session.execute(deletion)
