from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.core.i18n import Language
from forkroll.membership.models import Group, Membership


class GuestLink(Base):
    """One member's link to one meal. It is deleted with the membership, and by revocation."""

    __tablename__ = "guest_links"
    __table_args__ = (
        UniqueConstraint("meal_id", "sharer_id"),
        ForeignKeyConstraint(
            ["group_id", "sharer_id"],
            [Membership.group_id, Membership.user_id],
            ondelete="CASCADE",
        ),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    group_id: Mapped[UUID]
    meal_id: Mapped[UUID]
    sharer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The sharer's language, for link preview crawlers, which state none.
    language: Mapped[Language]
    created_at: Mapped[CreationTime]


class Guest(Base):
    """A visitor who answered one meal. Their `Rsvp`, if the meal has a plan, has the same id."""

    __tablename__ = "guests"
    __table_args__ = (UniqueConstraint("meal_id", "key_hash"),)

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    meal_id: Mapped[UUID]
    name: Mapped[str]
    # Hashes the browser key together with `meal_id`, so it links no two meals.
    key_hash: Mapped[str]
    created_at: Mapped[CreationTime]
    # Removal keeps the row with an empty name, so that the same browser cannot answer again.
    removed_at: Mapped[datetime | None]


IS_PRESENT = Guest.removed_at.is_(None)
