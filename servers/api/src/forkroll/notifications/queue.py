"""Records, in an action's own transaction, that the action causes a notification."""

from uuid import UUID

from sqlalchemy import insert

from forkroll.chat.models import MessageKind, SystemMessageType
from forkroll.chat.schemas import MessageResponse
from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.models import JoinRequest
from forkroll.notifications.models import NotificationChannel, NotificationType, QueuedNotification

# Keyed by a message's system type if it has one, else by its kind. Other messages are silent.
MESSAGE_CHANNELS = {
    MessageKind.TEXT: NotificationChannel.MESSAGES,
    MessageKind.PHOTO: NotificationChannel.MESSAGES,
    MessageKind.PICK: NotificationChannel.ACTIVITY,
    MessageKind.POLL: NotificationChannel.ACTIVITY,
    SystemMessageType.RESTAURANT_SAVED: NotificationChannel.ACTIVITY,
    SystemMessageType.MEMBER_JOINED: NotificationChannel.ACTIVITY,
}
INSERT_QUEUED_NOTIFICATION = insert(QueuedNotification).inline()


async def queue_notification(work: UnitOfWork, **values: object) -> None:
    connection = await work.session.connection()
    await connection.execute(INSERT_QUEUED_NOTIFICATION, values)
    work.add_job(Job.DELIVER_NOTIFICATIONS)


async def queue_message_notification(work: UnitOfWork, message: MessageResponse) -> None:
    if channel := MESSAGE_CHANNELS.get(message.system_type or message.kind):
        await queue_notification(
            work,
            group_id=message.group_id,
            channel=channel,
            type=NotificationType.MESSAGE,
            message_id=message.id,
            actor_id=message.sender_id,
        )


async def queue_request_notification(
    work: UnitOfWork, request: JoinRequest, notification_type: NotificationType, recipient_id: UUID
) -> None:
    await queue_notification(
        work,
        group_id=request.group_id,
        channel=NotificationChannel.REQUESTS,
        type=notification_type,
        join_request_id=request.id,
        recipient_id=recipient_id,
    )
