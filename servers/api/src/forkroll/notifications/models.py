from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User, UserSession
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.membership.models import Group
from forkroll.notification_queue.models import NotificationSubject


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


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


# A notification replaces the one with the same key, so only a plan's own news replaces its last.
REPLACEMENT_INDEX = Index(
    "ix_device_notifications_replacement",
    "device_token",
    "channel",
    text("coalesce(plan_id, group_id)"),
    unique=True,
)


class DeviceNotification(NotificationSubject, Base):
    """A device's latest notification of a group and channel, which it may still be showing."""

    __tablename__ = "device_notifications"
    __table_args__ = (
        REPLACEMENT_INDEX,
        Index(None, "created_at", postgresql_where=text("NOT is_sent")),
    )

    id: Mapped[UuidPrimaryKey]
    device_token: Mapped[str] = mapped_column(ForeignKey(DeviceToken.token, ondelete="CASCADE"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    is_sent: Mapped[bool] = mapped_column(default=False)
    is_acknowledged: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreationTime]


MAIL_REPLACEMENT_INDEX = Index(
    "ix_notification_mails_replacement",
    "user_id",
    "channel",
    text("coalesce(plan_id, group_id)"),
    unique=True,
)


class NotificationMail(NotificationSubject, Base):
    """A notification that is mailed at `due_at`, unless a device acknowledges it before then."""

    __tablename__ = "notification_mails"
    __table_args__ = (MAIL_REPLACEMENT_INDEX,)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    # A worker that is sending the mail moves this forward, so that no other worker sends it.
    due_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
