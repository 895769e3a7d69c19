from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, BindParameter, Identity, literal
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


COPIED_COLUMN_NAMES = ("group_id", "channel", "type", "message_id", "join_request_id", "plan_id")


def list_copied_values(queued: QueuedNotification) -> list[BindParameter[Any]]:
    """Returns the values of `COPIED_COLUMN_NAMES`, for an INSERT ... SELECT."""
    columns = QueuedNotification.__table__.columns
    return [literal(getattr(queued, name), columns[name].type) for name in COPIED_COLUMN_NAMES]
