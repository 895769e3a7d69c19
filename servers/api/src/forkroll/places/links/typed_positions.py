"""Reads a position that is written without a link: degrees or a Plus Code."""

import re

from openlocationcode import openlocationcode

from forkroll.cities.service import list_mentioned_cities
from forkroll.core.text import normalize_width
from forkroll.places.links.model import Coordinate
from forkroll.places.links.positions import Datum, Position, build_position

# A fraction is required, because two integers are more often a name or a time.
_DECIMAL = r"([-+]?\d{1,3}\.\d{1,20})°?"
_DECIMAL_PAIR = re.compile(rf"\(?{_DECIMAL} ?[,;、 ] ?{_DECIMAL}\)?")
_NUMBER = r"(\d{1,3}(?:\.\d{1,20})?)"
# NFKC turns the double prime into two primes.
_ANGLE = rf"""{_NUMBER} ?°? ?(?:{_NUMBER} ?['′’] ?)?(?:{_NUMBER} ?(?:["”]|['′’]{{2}}) ?)?"""
_COMPASS_PAIR = re.compile(rf"(?=.*[°.]){_ANGLE}([NS]),? ?{_ANGLE}([EW])", re.IGNORECASE)
_CODE_DIGIT = "[2-9CFGHJMPQRVWX]"
_PLUS_CODE = re.compile(
    rf"(?P<code>(?:{_CODE_DIGIT}{{2}}){{2,4}}\+{_CODE_DIGIT}{{2,7}})(?:[ ,、](?P<locality>.*))?",
    re.IGNORECASE,
)


def parse_typed_position(text: str, datum: Datum, origin: Coordinate | None) -> Position | None:
    """Returns None unless all of `text` is a position.

    A short Plus Code is resolved near the major city that follows it, or else near `origin`.
    """
    text = " ".join(normalize_width(text).replace("−", "-").split())
    coordinate = _parse_degrees(text) or _parse_plus_code(text, origin)
    return build_position(coordinate, datum) if coordinate else None


def _parse_degrees(text: str) -> Coordinate | None:
    if match := _DECIMAL_PAIR.fullmatch(text):
        return Coordinate(float(match[1]), float(match[2]))
    if match := _COMPASS_PAIR.fullmatch(text):
        parts = match.groups("0")
        return Coordinate(_convert_angle(*parts[:4]), _convert_angle(*parts[4:]))
    return None


def _convert_angle(degrees: str, minutes: str, seconds: str, hemisphere: str) -> float:
    angle = float(degrees) + float(minutes) / 60 + float(seconds) / 3600
    return -angle if hemisphere.upper() in "SW" else angle


def _parse_plus_code(text: str, origin: Coordinate | None) -> Coordinate | None:
    match = _PLUS_CODE.fullmatch(text)
    if match is None:
        return None
    code = match["code"].upper()
    if openlocationcode.isShort(code):
        if match["locality"]:
            # A short code repeats every degree, so an unknown locality gives no position.
            cities = list_mentioned_cities(match["locality"])
            origin = Coordinate(cities[0].lat, cities[0].lng) if cities else None
        if origin is None:
            return None
        code = openlocationcode.recoverNearest(code, *origin)
    if not openlocationcode.isFull(code):
        return None
    return Coordinate(*openlocationcode.decode(code).latlng())
