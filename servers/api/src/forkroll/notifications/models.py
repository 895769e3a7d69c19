from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User, UserSession
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.groups.models import Group


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class NotificationChannel(StrEnum):
    """Each channel has one toggle in the user's settings."""

    ACTIVITY = auto()
    REQUESTS = auto()
    MESSAGES = auto()


class NotificationType(StrEnum):
    MESSAGE = auto()
    REQUEST_NEW = auto()
    REQUEST_APPROVED = auto()
    REQUEST_REJECTED = auto()


class DeviceToken(Base):
    """An app installation. It is deleted with its session, so sign-out stops its pushes."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserSession.id, ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    locale: Mapped[str]
    updated_at: Mapped[CreationTime]


class NotificationSubject:
    """What a notification is about. Its text is rendered from these rows at delivery."""

    channel: Mapped[NotificationChannel]
    type: Mapped[NotificationType]
    message_id: Mapped[UUID | None]
    join_request_id: Mapped[UUID | None]


class QueuedNotification(NotificationSubject, Base):
    """One action, written in its own transaction. The worker expands it to devices."""

    __tablename__ = "queued_notifications"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    group_id: Mapped[UUID]
    actor_id: Mapped[UUID | None]
    # Null addresses every member except the actor.
    recipient_id: Mapped[UUID | None]


class DeviceNotification(NotificationSubject, Base):
    """A notification that a device has not acknowledged."""

    __tablename__ = "device_notifications"
    __table_args__ = (
        UniqueConstraint("device_token", "group_id", "channel"),
        Index(None, "created_at", postgresql_where=text("NOT is_sent")),
    )

    id: Mapped[UuidPrimaryKey]
    device_token: Mapped[str] = mapped_column(ForeignKey(DeviceToken.token, ondelete="CASCADE"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    is_sent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
