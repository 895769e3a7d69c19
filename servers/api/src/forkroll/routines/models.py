from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Date, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.filters.models import SavedFilter
from forkroll.membership.models import Group


class RoutineAction(StrEnum):
    ROLL = auto()
    POLL = auto()


class RoutineStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    # It paused itself, because nobody took part.
    IDLE = auto()


class Routine(Base):
    """Its days, dates and minutes are those of the group's city."""

    __tablename__ = "routines"

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    creator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    action: Mapped[RoutineAction]
    # The check is deferred, so that deleting a group can cascade to both tables in either order.
    filter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(SavedFilter.id, deferrable=True, initially="DEFERRED"), index=True
    )
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    minute_of_day: Mapped[int] = mapped_column(SmallInteger)
    lead_minutes: Mapped[int] = mapped_column(SmallInteger)
    skipped_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    status: Mapped[RoutineStatus]
    # Null unless the status is `ACTIVE`.
    next_run_at: Mapped[datetime | None] = mapped_column(index=True)
    last_run_on: Mapped[date | None]
    # What the last run created, and when to check whether anyone took part in it.
    last_plan_id: Mapped[UUID | None]
    last_poll_id: Mapped[UUID | None]
    turnout_check_at: Mapped[datetime | None] = mapped_column(index=True)
    # The consecutive runs in which nobody took part.
    idle_run_count: Mapped[int] = mapped_column(SmallInteger, default=0)
    created_at: Mapped[CreationTime]
