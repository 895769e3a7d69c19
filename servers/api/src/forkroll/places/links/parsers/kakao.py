import re
from urllib.parse import unquote, unquote_plus

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import NUMBER_PATTERN, parse_position
from forkroll.places.links.urls import LinkUrl

_IDENTIFIER_PATH = re.compile(r"(?:/m|/link/map)?/(\d+)(?:/|$)")
_PIN_PATH = re.compile(rf"/link/map/(?:(.*),)?({NUMBER_PATTERN}, ?{NUMBER_PATTERN})/?")


def parse_kakao_url(url: LinkUrl) -> PlaceFields | None:
    # A plus sign stands for a space unless the encoder wrote spaces as %20.
    path = unquote(url.path) if "%20" in url.path else unquote_plus(url.path)
    if match := _PIN_PATH.fullmatch(path):
        return PlaceFields(match[1] or "", position=parse_position(match[2]))
    if match := _IDENTIFIER_PATH.match(path):
        return PlaceFields(external_id=match[1])
    if path.rstrip("/") in ("/place", "/actions/detailMapView"):
        return PlaceFields(external_id=url.get_parameter("id"))
    return None if path.rstrip("/") else PlaceFields(external_id=url.get_parameter("itemId"))
