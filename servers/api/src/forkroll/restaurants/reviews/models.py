from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.restaurants.models import Restaurant


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("restaurant_id", "author_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
    )

    id: Mapped[UuidPrimaryKey]
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey(Restaurant.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    rating: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
