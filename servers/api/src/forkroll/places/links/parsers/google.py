import re
from dataclasses import replace
from urllib.parse import unquote, unquote_plus

from forkroll.places.links.addresses import has_address_number, split_label, split_search_query
from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.parsers.labelled_pins import parse_labelled_pin
from forkroll.places.links.positions import NUMBER_PATTERN, mark_approximate, parse_position
from forkroll.places.links.typed_positions import parse_typed_position
from forkroll.places.links.urls import GOOGLE_HOST_PATTERN, LinkUrl

_MAPS_PATH = re.compile(
    r"/maps(?:/u/\d+)?(?:/preview)?"
    r"(?:/?|/(?P<kind>place|search)(?:/(?P<label>(?!@|data=)[^/]*))?(?P<rest>/.*)?)"
)
_VIEWPORT = re.compile(rf"/@({NUMBER_PATTERN},{NUMBER_PATTERN})")
_PIN = re.compile(rf"!3d({NUMBER_PATTERN})!4d({NUMBER_PATTERN})")
_FTID = re.compile(r"!1s(0x[0-9a-fA-F]+:0x(?!0\b)[0-9a-fA-F]+)")
_PLACE_ID = re.compile(r"!(?:1|19)s(ChIJ[\w-]+)")
_UNENCODED_PLUS = re.compile(r"(?<=^[2-9A-X]{8}) (?=[2-9A-X]{2,3}$)")
_KGMID = re.compile(r"!16s(/[gm]/\w+)")


def parse_google_url(url: LinkUrl) -> PlaceFields | None:
    if url.path == "/search":
        identifier = url.get_parameter("ludocid", "kgmid")
        return PlaceFields(url.get_parameter("q"), external_id=identifier) if identifier else None

    path = _match_maps_path(url)
    if path is None:
        return None

    is_place_page = path["kind"] == "place"
    # The data of a search describes its results or an earlier selection.
    rest = unquote(path["rest"] or "") + url.get_parameter("data") if is_place_page else ""
    label, _, label_place_id = _get_label(url, path).partition("place_id:")
    identifier = _find_identifier(url, rest, label_place_id)

    # The data may list earlier search results first; the last pin is the selected place.
    pins = _PIN.findall(rest)
    pin = parse_position(",".join(pins[-1]), "mainland_gcj02") if pins else None
    # A coordinate in the label may be hand-written, and so in either datum.
    if labelled_pin := parse_labelled_pin(label, "mainland_probably_gcj02"):
        return replace(labelled_pin, position=pin or labelled_pin.position, external_id=identifier)

    # A Plus Code's unencoded "+" was decoded as a space.
    typed_text = _UNENCODED_PLUS.sub("+", label)
    if not pin and (typed := parse_typed_position(typed_text, "mainland_probably_gcj02", None)):
        return PlaceFields(position=typed, external_id=identifier)

    position = pin
    if not pin and (label or identifier) and (viewport := _VIEWPORT.search(rest)):
        position = mark_approximate(parse_position(viewport[1], "mainland_gcj02"))
    name, address = split_label(label) if identifier or position else split_search_query(label)
    if position and not has_address_number(address):
        # A desktop link has the name alone, which may contain a comma.
        name, address = label, ""
    return PlaceFields(name, address, position, identifier)


def parse_google_query(url: LinkUrl) -> str:
    """Returns what a Google Maps or Google Search link searches for, or ""."""
    if not re.fullmatch(GOOGLE_HOST_PATTERN, url.host):
        return ""
    if url.path == "/search":
        return url.get_parameter("q")
    path = _match_maps_path(url)
    return _get_label(url, path) if path else ""


def _match_maps_path(url: LinkUrl) -> re.Match[str] | None:
    """Returns None for a route and for a page outside Maps."""
    if url.get_parameter("saddr", "daddr"):
        return None
    is_maps_root = url.host.startswith(("maps.", "ditu.")) and url.path in ("", "/")
    return _MAPS_PATH.fullmatch("/maps" if is_maps_root else url.path)


def _get_label(url: LinkUrl, path: re.Match[str]) -> str:
    return unquote_plus(path["label"] or "") or url.get_parameter("q", "query")


def _find_identifier(url: LinkUrl, data: str, label_place_id: str) -> str:
    return (
        _find_last(_FTID, data)
        or url.get_parameter("ftid", "query_place_id", "place_id")
        or label_place_id
        or _find_last(_PLACE_ID, data)
        or url.get_parameter("cid", "ludocid", "kgmid")
        or _find_last(_KGMID, data)
    )


def _find_last(pattern: re.Pattern[str], data: str) -> str:
    matches: list[str] = pattern.findall(data)
    return matches[-1] if matches else ""
