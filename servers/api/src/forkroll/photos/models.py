from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.membership.models import Group


class Photo(Base):
    """A stored JPEG and its thumbnail. The row outlives its group until the files are deleted."""

    __tablename__ = "photos"
    __table_args__ = (
        Index(
            "ix_photos_without_thumbnail", "created_at", postgresql_where=text("blurhash IS NULL")
        ),
    )

    key: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Group.id, ondelete="SET NULL"), index=True
    )
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    width: Mapped[int]
    height: Mapped[int]
    # Null until the thumbnail exists.
    blurhash: Mapped[str | None]
    caption: Mapped[str | None]
    created_at: Mapped[CreationTime]
    # Null while a message or a restaurant shows the photo.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    restaurant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("restaurants.id", ondelete="SET NULL"), index=True
    )
    visit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("visits.id", ondelete="SET NULL"), index=True
    )
    # Whether a member chose the photo as its restaurant's cover.
    is_cover: Mapped[bool] = mapped_column(default=False, server_default="false")


IS_PUBLISHED = Photo.expires_at.is_(None)
