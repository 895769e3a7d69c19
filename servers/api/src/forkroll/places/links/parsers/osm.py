import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import NUMBER_PATTERN, mark_approximate, parse_position
from forkroll.places.links.urls import LinkUrl

_ELEMENT_PATH = re.compile(r"(?:/browse)?/((?:node|way|relation)/\d+)\b")
_VIEWPORT = re.compile(rf"\bmap=[\d.]+/({NUMBER_PATTERN})/({NUMBER_PATTERN})")


def parse_osm_url(url: LinkUrl) -> PlaceFields | None:
    position = parse_position(f"{url.get_parameter('mlat')},{url.get_parameter('mlon')}")
    element = _ELEMENT_PATH.match(url.path)
    if element is None:
        return PlaceFields(position=position) if url.path in ("", "/", "/index.html") else None
    if position is None and (viewport := _VIEWPORT.search(url.fragment)):
        position = mark_approximate(parse_position(f"{viewport[1]},{viewport[2]}"))
    return PlaceFields(position=position, external_id=element[1])
