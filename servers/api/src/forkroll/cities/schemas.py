from uuid import UUID

from forkroll.core.schemas import Schema


class CityResponse(Schema):
    id: UUID
    name_en: str
    name_zh: str
    name_ja: str
    country_code: str
    region: str
    lat: float
    lng: float
    time_zone: str
    """An IANA name, such as `Asia/Tokyo`."""
