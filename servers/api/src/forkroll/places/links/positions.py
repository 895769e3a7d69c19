"""Reads a link's coordinates and decides which datum they are in."""

import re
from dataclasses import dataclass, replace
from typing import Literal

from forkroll.places.links.datums import convert_bd09_to_gcj02, convert_gcj02_to_wgs84
from forkroll.places.links.model import Coordinate, UnreadableLinkError
from forkroll.places.links.regions import find_region

Datum = Literal[
    "wgs84",
    "gcj02",  # In the mainland, Hong Kong, Macau and Taiwan; WGS-84 elsewhere.
    "bd09",  # In the same regions as "gcj02".
    "mainland_gcj02",  # WGS-84 outside the mainland.
    "mainland_probably_gcj02",
    "mainland_probably_wgs84",
]

NUMBER_PATTERN = r"[-+]?[0-9]{1,9}(?:\.[0-9]{1,20})?"
_DECIMAL_PATTERN = r"[-+]?[0-9]{1,9}\.[0-9]{1,20}"
# Two integers without a comma are a name, such as "7 11".
PAIR_PATTERN = (
    rf"(?:{NUMBER_PATTERN} ?[,，] {{0,3}}{NUMBER_PATTERN}"
    rf"|{_DECIMAL_PATTERN} {{1,4}}{_DECIMAL_PATTERN})"
)
# The GCJ-02 formula divides by cos(latitude), and no region is near a pole.
_MAX_OFFSET_LATITUDE = 60


@dataclass(frozen=True)
class Position:
    """A WGS-84 coordinate, with the other reading if the source datum is uncertain."""

    coordinate: Coordinate
    alternate: Coordinate | None = None
    is_approximate: bool = False


def parse_pair(text: str) -> tuple[float, float] | None:
    if not re.fullmatch(PAIR_PATTERN, " ".join(text.split())):
        return None
    first, second = re.findall(NUMBER_PATTERN, text)
    return float(first), float(second)


def parse_position(text: str, datum: Datum = "wgs84") -> Position | None:
    """Parses "lat,lng" in `datum`; returns None if `text` is not a pair of numbers."""
    pair = parse_pair(text)
    return build_position(Coordinate(*pair), datum) if pair else None


def mark_approximate(position: Position | None) -> Position | None:
    return replace(position, is_approximate=True) if position else None


def build_position(source: Coordinate, datum: Datum) -> Position | None:
    """Converts `source` to WGS-84; returns None for the 0,0 placeholder."""
    if abs(source.lat) > 90 or abs(source.lng) > 180:
        raise UnreadableLinkError(f"lat={source.lat}, lng={source.lng} is out of range")
    if source == (0, 0):
        return None
    if datum == "wgs84" or abs(source.lat) > _MAX_OFFSET_LATITUDE:
        return Position(source)

    converted = convert_gcj02_to_wgs84(convert_bd09_to_gcj02(source) if datum == "bd09" else source)
    region = find_region(converted)
    if datum in ("gcj02", "bd09"):
        return Position(converted if region else source)
    if region != "mainland":
        return Position(source)
    return _choose_mainland_reading(source, converted, datum)


def _choose_mainland_reading(source: Coordinate, converted: Coordinate, datum: Datum) -> Position:
    # Within the offset (about 500 m) of a boundary, both readings are consistent. Hong Kong's side
    # is mostly a closed area opposite central Shenzhen, so the converted one is likelier there.
    source_region = find_region(source)
    if datum == "mainland_probably_wgs84" or source_region not in ("mainland", "hong_kong"):
        return Position(source, alternate=converted)
    if datum == "mainland_probably_gcj02" or source_region == "hong_kong":
        return Position(converted, alternate=source)
    return Position(converted)
