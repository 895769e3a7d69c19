from datetime import date
from uuid import UUID

from pydantic import Field

from forkroll.cities.holidays import list_upcoming_holidays
from forkroll.core.schemas import Schema


class CityResponse(Schema):
    id: UUID
    name_en: str
    name_zh: str
    name_ja: str
    country_code: str
    region: str
    """In English."""
    region_zh: str
    region_ja: str
    lat: float
    lng: float
    time_zone: str
    """An IANA name, such as `Asia/Tokyo`."""
    holidays: tuple[date, ...] = Field(
        default_factory=lambda fields: list_upcoming_holidays(fields["country_code"])
    )
    """The country's public holidays in the next three months, for evaluating opening hours."""
