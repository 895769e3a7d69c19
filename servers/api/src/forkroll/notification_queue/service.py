"""Records, in an action's own transaction, that the action causes a notification."""

from typing import assert_never
from uuid import UUID

from sqlalchemy import insert

from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import JoinRequest
from forkroll.notification_queue.models import NotificationType, QueuedNotification
from forkroll.schemas.messages import (
    GroupRenamedMessage,
    MemberChangeMessage,
    MessageResponse,
    PhotoMessage,
    PickMessage,
    PlacesImportedMessage,
    PlanMessage,
    PollCancelledMessage,
    PollMessage,
    RestaurantSavedMessage,
    RoutineNoticeMessage,
    SystemMessageType,
    TextMessage,
)
from forkroll.schemas.notifications import NotificationChannel

INSERT_NOTIFICATION = insert(QueuedNotification)
NOTIFIED_MEMBER_CHANGES = {SystemMessageType.MEMBER_JOINED, SystemMessageType.OWNER_CHANGED}


def get_message_channel(message: MessageResponse) -> NotificationChannel | None:
    """Returns None for a message that causes no notification."""
    match message:
        case TextMessage() | PhotoMessage():
            return NotificationChannel.MESSAGES
        case PlanMessage(system_type=SystemMessageType.PLAN_VISITED):
            return None  # See `queue_rating_invitations`.
        case PlanMessage() | PickMessage(plan_id=UUID()):
            return NotificationChannel.PLANS
        case PickMessage() | PollMessage() | RestaurantSavedMessage() | PlacesImportedMessage():
            return NotificationChannel.ACTIVITY
        case PollCancelledMessage() | RoutineNoticeMessage():
            return NotificationChannel.ACTIVITY
        case MemberChangeMessage():
            is_notified = message.system_type in NOTIFIED_MEMBER_CHANGES
            return NotificationChannel.ACTIVITY if is_notified else None
        case GroupRenamedMessage():
            return None
        case _:
            assert_never(message)


def get_sole_recipient_id(message: MessageResponse) -> UUID | None:
    """Returns None if every member except the sender is notified."""
    match message:
        case MemberChangeMessage(system_type=SystemMessageType.OWNER_CHANGED):
            return message.subject_id
        case _:
            return None


async def queue_message_notification(work: UnitOfWork, message: MessageResponse) -> None:
    channel = get_message_channel(message)
    if channel is None:
        return
    connection = await work.session.connection()
    await connection.execute(
        INSERT_NOTIFICATION,
        {
            "group_id": message.group_id,
            "channel": channel,
            "type": NotificationType.MESSAGE,
            "message_id": message.id,
            "plan_id": message.plan_id if isinstance(message, PlanMessage | PickMessage) else None,
            "actor_id": message.sender_id,
            "recipient_id": get_sole_recipient_id(message),
        },
    )
    work.add_job(Job.DELIVER_NOTIFICATIONS)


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
