import re
from urllib.parse import unquote

from forkroll.places.links.datums import convert_baidu_mercator_to_bd09
from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import (
    NUMBER_PATTERN,
    Datum,
    build_position,
    mark_approximate,
    parse_position,
)
from forkroll.places.links.urls import LinkUrl

_POI_PATH = re.compile(
    rf"/poi/(?P<name>(?!@)[^/]*)?/?(?:@(?P<x>{NUMBER_PATTERN}),(?P<y>{NUMBER_PATTERN}))?"
)
_DETAIL_STATE = re.compile(r"inf&(?:.*&)?uid=(\w+)")
_MOBILE_DETAIL_PATH = re.compile(r"/mobile/webapp/place/detail/qt=(inf&[^/]*)")
_DATUM_OVERRIDES: dict[str, Datum] = {"gcj02": "gcj02", "wgs84": "wgs84"}


def parse_baidu_url(url: LinkUrl) -> PlaceFields | None:
    identifier = _find_identifier(url)
    if poi := _POI_PATH.match(url.path):
        viewport = None
        if poi["x"]:
            center = convert_baidu_mercator_to_bd09(float(poi["x"]), float(poi["y"]))
            viewport = mark_approximate(build_position(center, "bd09"))
        return PlaceFields(unquote(poi["name"] or ""), "", viewport, identifier)
    is_place_path = url.path.rstrip("/") in ("", "/marker", "/place/detail")
    if not is_place_path and not _MOBILE_DETAIL_PATH.match(url.path):
        return None
    datum = _DATUM_OVERRIDES.get(url.get_parameter("coord_type").lower(), "bd09")
    pin = parse_position(url.get_parameter("location", "latlng"), datum)
    return PlaceFields(url.get_parameter("title"), url.get_parameter("content"), pin, identifier)


def _find_identifier(url: LinkUrl) -> str:
    mobile_detail = _MOBILE_DETAIL_PATH.match(url.path)
    detail = _DETAIL_STATE.match(mobile_detail[1] if mobile_detail else url.get_parameter("s"))
    return detail[1] if detail else url.get_parameter("uid", "poiShareUid", "poiShareId")
