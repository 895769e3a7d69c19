"""Records, in an action's own transaction, that the action causes a notification."""

from typing import assert_never
from uuid import UUID

from sqlalchemy import CTE, Insert, Text, Uuid, bindparam, insert, literal, select

from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import JoinRequest
from forkroll.notification_queue.models import NotificationType, QueuedNotification
from forkroll.schemas.messages import (
    GroupRenamedContent,
    MemberChangeContent,
    MessageContent,
    PhotoContent,
    PickContent,
    PlacesImportedContent,
    PlanContent,
    PollCancelledContent,
    PollContent,
    RestaurantSavedContent,
    RoutineNoticeContent,
    SystemMessageType,
    TextContent,
)
from forkroll.schemas.notifications import NotificationChannel

NOTIFIED_MEMBER_CHANGES = {SystemMessageType.MEMBER_JOINED, SystemMessageType.OWNER_CHANGED}


def get_message_channel(content: MessageContent) -> NotificationChannel | None:
    """Returns None for a message that causes no notification."""
    match content:
        case TextContent() | PhotoContent():
            return NotificationChannel.MESSAGES
        case PlanContent(system_type=SystemMessageType.PLAN_VISITED):
            return None  # See `queue_rating_invitations`.
        case PlanContent() | PickContent(plan_id=UUID()):
            return NotificationChannel.PLANS
        case PickContent() | PollContent() | RestaurantSavedContent() | PlacesImportedContent():
            return NotificationChannel.ACTIVITY
        case PollCancelledContent() | RoutineNoticeContent():
            return NotificationChannel.ACTIVITY
        case MemberChangeContent():
            is_notified = content.system_type in NOTIFIED_MEMBER_CHANGES
            return NotificationChannel.ACTIVITY if is_notified else None
        case GroupRenamedContent():
            return None
        case _:
            assert_never(content)


def get_sole_recipient_id(content: MessageContent) -> UUID | None:
    """Returns None if every member except the sender is notified."""
    match content:
        case MemberChangeContent(system_type=SystemMessageType.OWNER_CHANGED):
            return content.subject_id
        case _:
            return None


def build_notification_insert(new_message: CTE) -> Insert:
    """Its parameters come from `prepare_message_notification`."""
    channel = bindparam("notification_channel", type_=Text)
    values = {
        "group_id": new_message.c.group_id,
        "channel": channel,
        "type": literal(NotificationType.MESSAGE.value),
        "message_id": new_message.c.id,
        "plan_id": new_message.c.plan_id,
        "actor_id": new_message.c.sender_id,
        "recipient_id": bindparam("notification_recipient_id", type_=Uuid),
    }
    return insert(QueuedNotification).from_select(
        list(values), select(*values.values()).where(channel.is_not(None))
    )


def prepare_message_notification(work: UnitOfWork, content: MessageContent) -> dict[str, object]:
    """Requests the delivery job, and returns the parameters of `build_notification_insert`."""
    channel = get_message_channel(content)
    if channel is not None:
        work.add_job(Job.DELIVER_NOTIFICATIONS)
    return {
        "notification_channel": channel and channel.value,
        "notification_recipient_id": get_sole_recipient_id(content),
    }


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
