from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base, CreationTime
from forkroll.schemas.notifications import NotificationChannel


class NotificationType(StrEnum):
    MESSAGE = auto()
    REQUEST_NEW = auto()
    REQUEST_APPROVED = auto()
    REQUEST_REJECTED = auto()
    WITHDRAWAL = auto()


class NotificationSubject:
    """What a notification is about. Its text is rendered from these rows at delivery."""

    channel: Mapped[NotificationChannel]
    type: Mapped[NotificationType]
    message_id: Mapped[UUID | None]
    join_request_id: Mapped[UUID | None]
    plan_id: Mapped[UUID | None]


class QueuedNotification(NotificationSubject, Base):
    """One action, written in its own transaction. The worker expands it to devices."""

    __tablename__ = "queued_notifications"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    group_id: Mapped[UUID]
    actor_id: Mapped[UUID | None]
    # Null addresses every member except the actor.
    recipient_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
