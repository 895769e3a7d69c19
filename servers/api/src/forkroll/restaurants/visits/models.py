from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base
from forkroll.restaurants.models import Restaurant


class Visit(Base):
    """A day on which the group went to a restaurant.

    It names no member, because that would suggest who wrote a review of the same day.
    """

    __tablename__ = "visits"

    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey(Restaurant.id, ondelete="CASCADE"), primary_key=True
    )
    visited_on: Mapped[date] = mapped_column(primary_key=True)
