"""Records that devices must stop showing a notification, because its subject is gone."""

from uuid import UUID

from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import JoinRequest
from forkroll.notification_queue.models import NotificationType, QueuedNotification
from forkroll.schemas.notifications import NotificationChannel


def _queue_withdrawal(
    work: UnitOfWork, group_id: UUID, channel: NotificationChannel, **subject: UUID
) -> None:
    work.session.add(
        QueuedNotification(
            group_id=group_id, channel=channel, type=NotificationType.WITHDRAWAL, **subject
        )
    )
    work.add_job(Job.DELIVER_NOTIFICATIONS)


def withdraw_message_notification(work: UnitOfWork, group_id: UUID, message_id: UUID) -> None:
    _queue_withdrawal(work, group_id, NotificationChannel.MESSAGES, message_id=message_id)


def withdraw_import_notification(work: UnitOfWork, group_id: UUID, message_id: UUID) -> None:
    _queue_withdrawal(work, group_id, NotificationChannel.ACTIVITY, message_id=message_id)


def withdraw_request_notification(work: UnitOfWork, request: JoinRequest) -> None:
    """Withdraws what told the owner about `request`."""
    channel = NotificationChannel.REQUESTS
    _queue_withdrawal(work, request.group_id, channel, join_request_id=request.id)


def withdraw_decision_notification(work: UnitOfWork, request: JoinRequest) -> None:
    """Withdraws what told the requester about the decision on an earlier request."""
    channel = NotificationChannel.REQUESTS
    _queue_withdrawal(work, request.group_id, channel, recipient_id=request.user_id)
