from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, PrimaryKeyConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.cities.models import City
from forkroll.core.database import Base


class Place(Base):
    """An imported place. What users type or paste never enters this table."""

    __tablename__ = "places"

    row_id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    place_id: Mapped[str] = mapped_column(unique=True)
    city_id: Mapped[UUID] = mapped_column(ForeignKey(City.id))
    name: Mapped[str]
    name_en: Mapped[str | None]
    name_zh: Mapped[str | None]
    name_ja: Mapped[str | None]
    branch: Mapped[str | None]
    address: Mapped[str | None]
    area: Mapped[str | None]
    landmark: Mapped[str | None]
    landmark_en: Mapped[str | None]
    cuisine: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    diets: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    # Every name and alias, as normalized words between single spaces.
    search_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The Latin reading of each Japanese or Chinese name; a space separates two readings.
    search_readings: Mapped[str] = mapped_column(server_default="")
    # Everything that a word of a query can match; see `terms.py`.
    search_text: Mapped[str]


class PlaceTerm(Base):
    """A suffix of a place's name. The primary key answers a substring search with a range scan."""

    __tablename__ = "place_terms"
    __table_args__ = (
        PrimaryKeyConstraint("city_id", "term", "place_row_id", postgresql_include=["signature"]),
    )

    city_id: Mapped[UUID]
    term: Mapped[str] = mapped_column(Text(collation="C"))
    place_row_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey(Place.row_id, ondelete="CASCADE"), index=True
    )
    # Of the place's `search_text`. It rules out most places without reading their rows.
    signature: Mapped[int] = mapped_column(BigInteger)
