from forkroll.places.links.addresses import split_search_query
from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import Datum, parse_position
from forkroll.places.links.urls import LinkUrl

_AUTONAVI_PROVIDER = "57879"


def parse_apple_url(url: LinkUrl) -> PlaceFields | None:
    if url.path.rstrip("/") not in ("", "/place", "/maps") or url.get_parameter("saddr", "daddr"):
        return None
    is_autonavi = url.get_parameter("_provider", "lsp") == _AUTONAVI_PROVIDER
    datum: Datum = "mainland_gcj02" if is_autonavi else "mainland_probably_wgs84"
    name, address = url.get_parameter("name", "q"), url.get_parameter("address")
    pin = parse_position(url.get_parameter("coordinate", "ll") or name, datum)
    identifier = url.get_parameter("place-id", "auid")
    if not (pin or identifier or address):
        name, address = split_search_query(name)
    return PlaceFields(name, address, pin, identifier)
