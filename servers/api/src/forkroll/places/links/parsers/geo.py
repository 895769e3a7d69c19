import re
from urllib.parse import unquote

from forkroll.places.links.addresses import split_search_query
from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.parsers.labelled_pins import parse_labelled_pin
from forkroll.places.links.positions import NUMBER_PATTERN, parse_position
from forkroll.places.links.urls import LinkUrl

_PATH = re.compile(
    rf"(?P<pair>{NUMBER_PATTERN},{NUMBER_PATTERN})(?:,{NUMBER_PATTERN})?"
    r"(?P<parameters>;[^(]*)?(?:\((?P<name>.*)\))?"
)
_OTHER_CRS = re.compile(r";crs=(?!wgs84\b)", re.IGNORECASE)


def parse_geo_uri(url: LinkUrl) -> PlaceFields | None:
    path = _PATH.fullmatch(unquote(url.path))
    if path is None or _OTHER_CRS.search(path["parameters"] or ""):
        return None
    query = url.get_parameter("q")
    if labelled_pin := parse_labelled_pin(query, "wgs84"):
        return labelled_pin
    name, address = split_search_query(query)
    pin = parse_position(path["pair"])
    if pin and not address:
        name = path["name"] or query
    return PlaceFields(name, address, pin)
