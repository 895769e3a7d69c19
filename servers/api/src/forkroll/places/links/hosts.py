"""The allow-lists: hosts whose URLs are parsed, and short links that may be requested."""

import re
from collections.abc import Callable

from forkroll.places.links.feature_ids import convert_to_cid, estimate_coordinate
from forkroll.places.links.fields import PlaceFields, clean_address, clean_identifier, clean_name
from forkroll.places.links.model import LinkService, ParsedLink, UnreadableLinkError
from forkroll.places.links.parsers.amap import parse_amap_url
from forkroll.places.links.parsers.apple import parse_apple_url
from forkroll.places.links.parsers.baidu import parse_baidu_url
from forkroll.places.links.parsers.dianping import parse_dianping_url
from forkroll.places.links.parsers.geo import parse_geo_uri
from forkroll.places.links.parsers.google import parse_google_url
from forkroll.places.links.parsers.kakao import parse_kakao_url
from forkroll.places.links.parsers.naver import parse_naver_url
from forkroll.places.links.parsers.osm import parse_osm_url
from forkroll.places.links.parsers.tabelog import parse_tabelog_url
from forkroll.places.links.parsers.tencent import parse_tencent_url
from forkroll.places.links.parsers.yahoo import parse_yahoo_url
from forkroll.places.links.urls import GOOGLE_HOST_PATTERN, LinkUrl

_PARSERS: dict[LinkService, tuple[str, Callable[[LinkUrl], PlaceFields | None]]] = {
    "google": (GOOGLE_HOST_PATTERN, parse_google_url),
    "apple": (r"maps\.apple(?:\.com)?", parse_apple_url),
    "amap": (r"(?:(?:www|uri|wb|ditu|m)\.)?amap\.com", parse_amap_url),
    "baidu": (r"(?:api\.map|map|ditu)\.baidu\.com", parse_baidu_url),
    "tencent": (r"(?:apis\.)?map\.qq\.com", parse_tencent_url),
    "naver": (r"(?:(?:m\.)?map|(?:m\.|pcmap\.)?place)\.naver\.com", parse_naver_url),
    "kakao": (r"(?:(?:place|applink|m)\.)?map\.kakao\.com", parse_kakao_url),
    "yahoo": (r"map\.yahoo\.co\.jp", parse_yahoo_url),
    "osm": (r"(?:www\.)?(?:openstreetmap|osm)\.org", parse_osm_url),
    "geo": ("", parse_geo_uri),
    "tabelog": (r"(?:(?:www|s)\.)?tabelog\.com", parse_tabelog_url),
    "dianping": (r"(?:(?:www|m)\.)?dianping\.com", parse_dianping_url),
}

# The only hosts that receive a request, each with the path prefix of its short links.
_SHORT_LINK_PREFIXES = {
    "maps.app.goo.gl": "/",
    "goo.gl": "/maps/",
    "g.co": "/kgs/",
    "share.google": "/",
    "google.com": "/share.",
    "www.google.com": "/share.",
    "maps.apple": "/p/",
    "maps.apple.com": "/p/",
    "surl.amap.com": "/",
    "j.map.baidu.com": "/",
    "naver.me": "/",
    "kko.to": "/",
    "kko.kakao.com": "/",
    "yahoo.jp": "/",
    "dpurl.cn": "/",
}
_GOOGLE_LIST_PATH = re.compile(r"/maps/(?:placelists/|d/|(?:@[^/]*/)?data=.*!11m\d)|/collections/")


def is_short_link(url: LinkUrl) -> bool:
    prefix = _SHORT_LINK_PREFIXES.get(url.host)
    if prefix is None or "/../" in url.path:
        return False
    return url.path.startswith(prefix) and url.path != prefix


def parse_place_url(url: LinkUrl) -> ParsedLink | None:
    """Returns the place that `url` itself identifies, or None if it identifies none."""
    for service, (host_pattern, parse) in _PARSERS.items():
        if re.fullmatch(host_pattern, url.host):
            try:
                fields = parse(url)
            except UnreadableLinkError:
                return None
            return _build_link(service, url, fields) if fields else None
    return None


def is_google_list(url: LinkUrl) -> bool:
    """Whether `url` is a shared list or one of My Maps, whose places only an export holds."""
    is_google = re.fullmatch(GOOGLE_HOST_PATTERN, url.host) is not None
    return is_google and _GOOGLE_LIST_PATH.match(url.path) is not None


def is_map_host(url: LinkUrl) -> bool:
    """Whether `url` belongs to a service whose links are parsed, whatever it points to."""
    return is_short_link(url) or any(re.fullmatch(host, url.host) for host, _ in _PARSERS.values())


def is_map_link(url: LinkUrl) -> bool:
    return is_short_link(url) or parse_place_url(url) is not None


def _build_link(service: LinkService, url: LinkUrl, fields: PlaceFields) -> ParsedLink | None:
    name, address = clean_name(fields.name), clean_address(fields.address)
    external_id, position = clean_identifier(fields.external_id), fields.position
    has_pin = position is not None and not position.is_approximate
    if not (external_id or has_pin or (name and (address or position))):
        return None
    identifier = external_id or ""
    is_google = service == "google"
    return ParsedLink(
        service=service,
        url=url.text,
        name=name,
        address=address,
        lat=position.coordinate.lat if position else None,
        lng=position.coordinate.lng if position else None,
        external_id=external_id,
        is_approximate=position.is_approximate if position else False,
        alternate_coordinate=position.alternate if position else None,
        estimated_coordinate=estimate_coordinate(identifier) if is_google else None,
        link_id=external_id and f"{service}:{convert_to_cid(identifier)}",
    )
