from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, UuidPrimaryKey
from forkroll.membership.models import Group


class Photo(Base):
    """A stored JPEG. The row outlives its group until the worker has deleted the file."""

    __tablename__ = "photos"

    key: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Group.id, ondelete="SET NULL"), index=True
    )
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    width: Mapped[int]
    height: Mapped[int]
    # Null while a message shows the photo.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
