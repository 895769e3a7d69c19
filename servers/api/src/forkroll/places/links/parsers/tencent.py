import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import Datum, parse_position
from forkroll.places.links.urls import LinkUrl

_MARKER_PATHS = ("/uri/v1/marker", "/tools/poimarker")
# A semicolon separates fields only before a known key, so a title may contain one.
_FIELD_SEPARATOR = re.compile(r";(?=(?:coord|title|addr|tel|uid):|$)")
_GPS_COORD_TYPE = "1"


def parse_tencent_url(url: LinkUrl) -> PlaceFields | None:
    datum: Datum = "wgs84" if url.get_parameter("coord_type") == _GPS_COORD_TYPE else "gcj02"
    if url.get_parameter("type") == "marker":
        pin = parse_position(f"{url.get_parameter('pointy')},{url.get_parameter('pointx')}", datum)
        return PlaceFields(url.get_parameter("name"), url.get_parameter("addr"), pin)
    marker = url.get_parameter("marker")
    if url.path.rstrip("/") not in _MARKER_PATHS or marker.count("coord:") != 1:
        return None
    entries = (field.partition(":") for field in _FIELD_SEPARATOR.split(marker))
    fields = {key: value for key, _, value in entries}
    pin = parse_position(fields.get("coord", ""), datum)
    return PlaceFields(fields.get("title", ""), fields.get("addr", ""), pin)
