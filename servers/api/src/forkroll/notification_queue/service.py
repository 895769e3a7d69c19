"""Records, in an action's own transaction, that the action causes a notification."""

from uuid import UUID

from sqlalchemy import CTE, Insert, case, func, insert, literal, select

from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import JoinRequest
from forkroll.notification_queue.models import NotificationType, QueuedNotification
from forkroll.schemas.messages import MessageKind, SystemMessageType
from forkroll.schemas.notifications import NotificationChannel

# Keyed by a message's system type if it has one, else by its kind. Other messages are silent.
MESSAGE_CHANNELS = {
    MessageKind.TEXT: NotificationChannel.MESSAGES,
    MessageKind.PHOTO: NotificationChannel.MESSAGES,
    MessageKind.PICK: NotificationChannel.ACTIVITY,
    MessageKind.POLL: NotificationChannel.ACTIVITY,
    SystemMessageType.RESTAURANT_SAVED: NotificationChannel.ACTIVITY,
    SystemMessageType.MEMBER_JOINED: NotificationChannel.ACTIVITY,
}


def build_message_notification_insert(messages: CTE) -> Insert:
    """Returns a statement that queues a notification for each of `messages` that is not silent."""
    channel = case(MESSAGE_CHANNELS, value=func.coalesce(messages.c.system_type, messages.c.kind))
    values = {
        "group_id": messages.c.group_id,
        "channel": channel,
        "type": literal(NotificationType.MESSAGE),
        "message_id": messages.c.id,
        "actor_id": messages.c.sender_id,
    }
    select_rows = select(*values.values()).where(channel.is_not(None))
    return insert(QueuedNotification).from_select(list(values), select_rows)


async def queue_request_notification(
    work: UnitOfWork, request: JoinRequest, notification_type: NotificationType, recipient_id: UUID
) -> None:
    await work.session.execute(
        insert(QueuedNotification).values(
            group_id=request.group_id,
            channel=NotificationChannel.REQUESTS,
            type=notification_type,
            join_request_id=request.id,
            recipient_id=recipient_id,
        )
    )
    work.add_job(Job.DELIVER_NOTIFICATIONS)
