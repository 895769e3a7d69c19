from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base


class City(Base):
    __tablename__ = "cities"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name_en: Mapped[str]
    name_zh: Mapped[str]
    name_ja: Mapped[str]
    country_code: Mapped[str]
    region: Mapped[str]
    region_zh: Mapped[str]
    region_ja: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
    time_zone: Mapped[str]
