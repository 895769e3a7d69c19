from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, SmallInteger, Text, UniqueConstraint
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.cities.models import City
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.membership.models import Group
from forkroll.places.romanization import romanize_area_at
from forkroll.restaurants.identity.comparison import PlaceDescription
from forkroll.restaurants.identity.match_keys import list_own_keys


class Restaurant(Base):
    """A place saved in one group."""

    __tablename__ = "restaurants"
    __table_args__ = (
        UniqueConstraint("group_id", "place_id"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="whole_coordinate"),
    )

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"))
    city_id: Mapped[UUID] = mapped_column(ForeignKey(City.id))
    place_id: Mapped[str]
    link_id: Mapped[str | None]
    name: Mapped[str]
    name_en: Mapped[str | None]
    name_zh: Mapped[str | None]
    name_ja: Mapped[str | None]
    # Follows the ids and the names, through `update_match_keys`.
    match_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    branch: Mapped[str | None]
    address: Mapped[str | None]
    area: Mapped[str | None]
    # Follows `area`, through `update_area_en`.
    area_en: Mapped[str | None]
    cuisine: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    source_url: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    price_band: Mapped[int | None] = mapped_column(SmallInteger)
    hours: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    diets: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    tip: Mapped[str | None]
    # The names of the columns that a member has set or cleared. The catalog leaves them alone.
    edited_facts: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    added_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
    # Removal keeps the row, because other members' notes and reviews depend on it.
    removed_at: Mapped[datetime | None]

    @property
    def full_name(self) -> str:
        return f"{self.name} {self.branch}" if self.branch else self.name


@listens_for(Restaurant, "before_insert")
@listens_for(Restaurant, "before_update")
def update_area_en(_mapper: object, _connection: object, restaurant: Restaurant) -> None:
    restaurant.area_en = romanize_area_at(
        restaurant.area, restaurant.lat, restaurant.lng, restaurant.city_id
    )


@listens_for(Restaurant, "before_insert")
@listens_for(Restaurant, "before_update")
def update_match_keys(_mapper: object, _connection: object, restaurant: Restaurant) -> None:
    restaurant.match_keys = list_own_keys(PlaceDescription.from_attributes(restaurant))


IS_SAVED = Restaurant.removed_at.is_(None)


class PersonalNote(Base):
    __tablename__ = "personal_notes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey(Restaurant.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    text: Mapped[str]
    updated_at: Mapped[CreationTime]
