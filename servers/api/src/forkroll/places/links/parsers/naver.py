import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import parse_position
from forkroll.places.links.urls import LinkUrl

_MAP_PLACE_PATH = re.compile(r"(?:/p|/v5)?/(?:entry|search/[^/]+|smart-around)/place/(\d+)\b")
_CATEGORY_PATH = re.compile(r"/[a-z]+/(\d+)\b")
_PIN_PATHS = ("", "/p", "/v5", "/appLink.naver", "/map.naver", "/share")


def parse_naver_url(url: LinkUrl) -> PlaceFields | None:
    path_pattern = _CATEGORY_PATH if url.host.endswith("place.naver.com") else _MAP_PLACE_PATH
    if match := path_pattern.match(url.path):
        identifier = match[1]
    elif url.path.rstrip("/") in _PIN_PATHS:
        identifier = url.get_parameter("pinId", "id")
    else:
        return None
    name = url.get_parameter("title")
    if not identifier and not name:
        return None
    pin = parse_position(f"{url.get_parameter('lat')},{url.get_parameter('lng')}")
    return PlaceFields(name, "", pin, identifier)
