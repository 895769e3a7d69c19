import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.urls import LinkUrl

_SHOP_PATH = re.compile(r"(?:/appshare)?/(?:shop|shopinfo|shopshare)/([A-Za-z0-9]+)")


def parse_dianping_url(url: LinkUrl) -> PlaceFields | None:
    match = _SHOP_PATH.match(url.path)
    return PlaceFields(external_id=match[1]) if match else None
