"""What a file reader yields."""

import re
from dataclasses import dataclass
from enum import Enum, StrEnum

from forkroll.core.text import clean_line
from forkroll.places.records import PlaceRecord
from forkroll.places.schemas import MAX_NAME_LENGTH

_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]")


class PlaceFileError(Exception):
    """A data file is unreadable, incomplete or in an unsupported format."""


class SkipReason(StrEnum):
    UNNAMED = "no name"
    NO_LOCATION = "no location"
    CLOSED = "closed"
    DUPLICATE = "duplicate"


class LandmarkKind(Enum):
    ADDRESSED_AREA = "the area in a neighbor's address"
    NEIGHBORHOOD = "a place=neighbourhood or quarter node"
    SUBURB = "a place=suburb, village or town node"
    STREET = "the street in a neighbor's address"
    STATION = "a railway station"
    BUILDING = "a station, mall, hotel or similar"


@dataclass(frozen=True, slots=True)
class Landmark:
    """A named point that describes the places around it."""

    kind: LandmarkKind
    name: str
    lat: float
    lng: float
    name_en: str | None = None


SourceItem = PlaceRecord | Landmark | SkipReason


def clean_text(value: object, max_length: int = MAX_NAME_LENGTH) -> str | None:
    """Returns one line of bounded length, or None if `value` is missing or blank."""
    text = "" if value is None else _CONTROL_CHARACTER.sub(" ", str(value))
    return clean_line(text)[:max_length] or None


def check_overpass_remark(remark: str) -> None:
    """Overpass answers a timeout with status 200, partial data and a remark."""
    if "error" in remark:
        raise PlaceFileError(f"the Overpass response is incomplete: {remark.strip()}")


def check_coordinate(source_id: str, lat: float, lng: float) -> None:
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise PlaceFileError(
            f"{source_id} has latitude {lat} and longitude {lng}, which are not WGS-84 degrees"
        )
