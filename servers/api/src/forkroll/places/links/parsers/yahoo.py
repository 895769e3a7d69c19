from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import mark_approximate, parse_position
from forkroll.places.links.urls import LinkUrl


def parse_yahoo_url(url: LinkUrl) -> PlaceFields | None:
    if url.path.rstrip("/") != "/place":
        return None
    position = parse_position(f"{url.get_parameter('lat')},{url.get_parameter('lon')}")
    # With a gid, lat and lon are the map center.
    if gid := url.get_parameter("gid"):
        return PlaceFields(position=mark_approximate(position), external_id=gid)
    return PlaceFields(position=position)
