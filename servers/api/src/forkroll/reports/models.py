from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey


class ReportTargetType(StrEnum):
    MESSAGE = auto()
    PHOTO = auto()
    REVIEW = auto()
    TIP = auto()
    MEMBER = auto()
    GUEST = auto()
    GROUP = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    SEXUAL_OR_VIOLENT = auto()
    CHILD_SAFETY = auto()
    OTHER = auto()


class Report(Base):
    """Only operators read it. It outlives its target, so that deleting the target hides nothing."""

    __tablename__ = "reports"

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    details: Mapped[str | None]
    group_id: Mapped[UUID]
    target_type: Mapped[ReportTargetType]
    # The target's row. For a tip that is its restaurant, and for a member the user.
    target_id: Mapped[UUID] = mapped_column(index=True)
    # Who answers for the target. Null for a guest, and after the account's deletion.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    # The target's text, and the storage path of each photo, at the time of the report.
    content: Mapped[str]
    created_at: Mapped[CreationTime]
    # Null once the operator is mailed. A worker that is sending the mail moves this forward.
    mail_due_at: Mapped[datetime | None] = mapped_column(server_default=func.now(), index=True)
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]


IS_OPEN = Report.resolved_at.is_(None)
