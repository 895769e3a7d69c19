from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base
from forkroll.restaurants.models import Restaurant


class ChoiceMethod(StrEnum):
    DICE = auto()
    POLL = auto()
    MANUAL = auto()


class Visit(Base):
    """A day on which the group went to a restaurant. It does not name who recorded it."""

    __tablename__ = "visits"
    __table_args__ = (UniqueConstraint("restaurant_id", "visited_on"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=text("gen_random_uuid()"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey(Restaurant.id, ondelete="CASCADE"))
    visited_on: Mapped[date]
    # A random id for each time that a member recorded the visit. An Undo withdraws only its own.
    recording_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), server_default=text("ARRAY[gen_random_uuid()]")
    )
    # Null unless a plan or a pick card recorded the visit.
    choice_method: Mapped[ChoiceMethod | None]
    # The guests and companions who came.
    guest_count: Mapped[int] = mapped_column(default=0, server_default="0")


class VisitAttendee(Base):
    __tablename__ = "visit_attendees"

    visit_id: Mapped[UUID] = mapped_column(
        ForeignKey(Visit.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
