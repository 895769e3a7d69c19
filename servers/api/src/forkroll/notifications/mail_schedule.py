"""Schedules the mail for a plan or join request, and cancels it when a device has the news."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.models import User
from forkroll.notification_queue.models import (
    COPIED_COLUMN_NAMES,
    NotificationType,
    QueuedNotification,
    list_copied_values,
)
from forkroll.notifications.models import (
    MAIL_REPLACEMENT_INDEX,
    DeviceNotification,
    DeviceToken,
    NotificationMail,
)
from forkroll.schemas.notifications import NotificationChannel

MAIL_DELAY = timedelta(minutes=5)
MAILED_CHANNELS = {NotificationChannel.PLANS, NotificationChannel.REQUESTS}


async def schedule_mail(
    session: AsyncSession, queued: QueuedNotification, is_recipient: ColumnElement[bool]
) -> None:
    """Replaces the unsent mail about the same plan, or about the same group's requests."""
    if queued.channel not in MAILED_CHANNELS:
        return
    select_rows = (
        select(
            func.gen_random_uuid(), User.id, func.now() + MAIL_DELAY, *list_copied_values(queued)
        )
        .where(is_recipient, User.notify_by_mail)
        # Only a user who is being deleted or changes their address is locked against this.
        .with_for_update(read=True, key_share=True, of=User, skip_locked=True)
    )
    statement = insert(NotificationMail).from_select(
        ["id", "user_id", "due_at", *COPIED_COLUMN_NAMES], select_rows
    )
    await session.execute(
        statement.on_conflict_do_update(
            constraint=MAIL_REPLACEMENT_INDEX, set_=dict(statement.excluded)
        )
    )


async def cancel_mail(session: AsyncSession, notification_id: UUID) -> None:
    """Cancels the mail that is no newer than the device notification `notification_id`."""
    await session.execute(
        delete(NotificationMail).where(
            DeviceNotification.id == notification_id,
            DeviceNotification.type != NotificationType.WITHDRAWAL,
            DeviceToken.token == DeviceNotification.device_token,
            NotificationMail.user_id == DeviceToken.user_id,
            NotificationMail.group_id == DeviceNotification.group_id,
            NotificationMail.channel == DeviceNotification.channel,
            NotificationMail.plan_id.is_not_distinct_from(DeviceNotification.plan_id),
            NotificationMail.created_at <= DeviceNotification.created_at,
        ),
        execution_options={"synchronize_session": False},
    )
