import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.urls import LinkUrl

_RESTAURANT_PATH = re.compile(r"(?:/[A-Za-z_-]{2,7})?/[a-z]+/A\d{4}/A\d{6}/(\d{7,8})\b")


def parse_tabelog_url(url: LinkUrl) -> PlaceFields | None:
    match = _RESTAURANT_PATH.match(url.path)
    return PlaceFields(external_id=match[1]) if match else None
