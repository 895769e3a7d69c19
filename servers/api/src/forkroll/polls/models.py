from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, UuidPrimaryKey
from forkroll.membership.models import Group
from forkroll.restaurants.models import Restaurant


class Poll(Base):
    __tablename__ = "polls"
    __table_args__ = (Index(None, "closes_at", postgresql_where=text("closed_at IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    title: Mapped[str | None]
    # The options, in display order.
    restaurant_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    closes_at: Mapped[datetime]
    # Set while a countdown has replaced `closes_at`, which a withdrawn vote restores.
    original_closes_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    winner_id: Mapped[UUID | None]
    # The `Tally` at closing, which later changes of accounts and restaurants do not affect.
    final_tally: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    @property
    def is_open(self) -> bool:
        """The deadline holds even while the worker, which posts the result, is down."""
        return self.closed_at is None and self.closes_at > datetime.now(UTC)


class PollVote(Base):
    __tablename__ = "poll_votes"

    poll_id: Mapped[UUID] = mapped_column(ForeignKey(Poll.id, ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey(Restaurant.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class GuestVote(Base):
    """It counts like a member's vote, but not toward the turnout that starts the countdown."""

    __tablename__ = "guest_votes"

    poll_id: Mapped[UUID] = mapped_column(ForeignKey(Poll.id, ondelete="CASCADE"), primary_key=True)
    guest_id: Mapped[UUID] = mapped_column(
        ForeignKey("guests.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey(Restaurant.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class PollVeto(Base):
    """A veto stays when its author leaves, because its disappearance would identify them."""

    __tablename__ = "poll_vetoes"
    __table_args__ = (UniqueConstraint("poll_id", "user_id"),)

    id: Mapped[UuidPrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey(Poll.id, ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey(Restaurant.id, ondelete="CASCADE"), index=True
    )
