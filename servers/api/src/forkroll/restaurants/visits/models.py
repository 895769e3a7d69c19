from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base
from forkroll.restaurants.models import Restaurant


class Visit(Base):
    """A day on which the group went to a restaurant.

    It names no member, because that would suggest who wrote a review of the same day.
    """

    __tablename__ = "visits"
    __table_args__ = (UniqueConstraint("restaurant_id", "visited_on"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=text("gen_random_uuid()"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey(Restaurant.id, ondelete="CASCADE"))
    visited_on: Mapped[date]
    # A random id for each time that a member recorded the visit. An Undo withdraws only its own.
    recording_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), server_default=text("ARRAY[gen_random_uuid()]")
    )
