from collections.abc import Iterable
from uuid import UUID

from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.notification_queue.models import NotificationType, QueuedNotification
from forkroll.schemas.messages import MessageResponse
from forkroll.schemas.notifications import NotificationChannel


def queue_rating_invitations(
    work: UnitOfWork, message: MessageResponse, plan_id: UUID, recipient_ids: Iterable[UUID]
) -> None:
    """`message` announces the plan's visit, about which only its attendees are notified."""
    work.session.add_all(
        QueuedNotification(
            group_id=message.group_id,
            channel=NotificationChannel.PLANS,
            type=NotificationType.MESSAGE,
            message_id=message.id,
            plan_id=plan_id,
            recipient_id=recipient_id,
        )
        for recipient_id in recipient_ids
    )
    work.add_job(Job.DELIVER_NOTIFICATIONS)
