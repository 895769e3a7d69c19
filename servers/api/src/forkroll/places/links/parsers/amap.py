import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.model import Coordinate
from forkroll.places.links.positions import Datum, build_position, parse_pair, parse_position
from forkroll.places.links.urls import LinkUrl

_PLACE_PATH = re.compile(r"/(?:place/|detail/(?:index/poiid=)?)([A-Z0-9]+)\b")


def parse_amap_url(url: LinkUrl) -> PlaceFields | None:
    if match := _PLACE_PATH.match(url.path):
        return PlaceFields(external_id=match[1])
    path = url.path.rstrip("/")
    if path in ("/marker", "/poidetail"):
        return _parse_marker(url)
    if path:
        return None
    if place := url.get_parameter("p"):
        identifier, lat, lng, name, address = _split_fields(place, 5)
        return PlaceFields(name, address, parse_position(f"{lat},{lng}", "gcj02"), identifier)
    lat, lng, label = _split_fields(url.get_parameter("q"), 3)
    return PlaceFields(label, position=parse_position(f"{lat},{lng}", "gcj02"))


def _parse_marker(url: LinkUrl) -> PlaceFields:
    datum: Datum = "wgs84" if url.get_parameter("coordinate").lower() == "wgs84" else "gcj02"
    pair = parse_pair(url.get_parameter("position"))
    pin = build_position(Coordinate(lng=pair[0], lat=pair[1]), datum) if pair else None
    return PlaceFields(url.get_parameter("name"), "", pin, url.get_parameter("poiid"))


def _split_fields(value: str, field_count: int) -> list[str]:
    """Splits at commas, leaving any extra commas in the last field and padding with ""."""
    fields = value.split(",", field_count - 1)
    return fields + [""] * (field_count - len(fields))
