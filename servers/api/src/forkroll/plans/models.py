from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.membership.models import Group
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.visits.models import ChoiceMethod, Visit

# How long after its start a plan without an outcome stays in its group's summary.
OUTCOME_PERIOD = timedelta(days=3)


class PlanStatus(StrEnum):
    """A plan stays `SCHEDULED` after its start, until a member records the outcome."""

    SCHEDULED = auto()
    CANCELLED = auto()
    VISITED = auto()
    SKIPPED = auto()


class RsvpStatus(StrEnum):
    GOING = auto()
    MAYBE = auto()
    DECLINED = auto()


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (Index(None, "group_id", "starts_at"),)

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"))
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.SCHEDULED)
    starts_at: Mapped[datetime]
    # Both are null until a restaurant is chosen.
    restaurant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Restaurant.id, ondelete="SET NULL"), index=True
    )
    choice_method: Mapped[ChoiceMethod | None]
    # The open poll that chooses the restaurant.
    poll_id: Mapped[UUID | None]
    note: Mapped[str | None]
    # Counts the changes of time or restaurant, each of which resets the RSVPs.
    move_count: Mapped[int] = mapped_column(default=0)
    # The calendar event's SEQUENCE and DTSTAMP.
    sequence_number: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[CreationTime]
    visit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Visit.id, ondelete="SET NULL"), index=True
    )

    @property
    def effective_status(self) -> PlanStatus:
        """Deleting the visit leaves `status` alone, and makes the plan count as skipped."""
        has_lost_visit = self.status is PlanStatus.VISITED and self.visit_id is None
        return PlanStatus.SKIPPED if has_lost_visit else self.status


IS_ACTIVE = (Plan.status == PlanStatus.SCHEDULED) & (Plan.starts_at > func.now() - OUTCOME_PERIOD)


class Rsvp(Base):
    """The answer of a member, who has `user_id`, or of a guest, who has `guest_name`."""

    __tablename__ = "rsvps"
    __table_args__ = (
        UniqueConstraint("plan_id", "user_id"),
        CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="member_or_guest"),
    )

    id: Mapped[UuidPrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey(Plan.id, ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    guest_name: Mapped[str | None]
    # Null after a move, until its author answers again.
    status: Mapped[RsvpStatus | None]
    companion_count: Mapped[int] = mapped_column(SmallInteger, default=0)
    created_at: Mapped[CreationTime]
