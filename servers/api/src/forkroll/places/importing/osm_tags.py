"""Turns one tagged OpenStreetMap element into a place and landmarks."""

import re
from collections.abc import Iterator, Mapping

from forkroll.cities.table import locate_city
from forkroll.core.search_text import contains_cjk
from forkroll.places.cuisines import parse_cuisines
from forkroll.places.facts import Diet, parse_first, parse_phone, parse_website, select_diets
from forkroll.places.importing.items import (
    Landmark,
    LandmarkKind,
    SkipReason,
    SourceItem,
    check_coordinate,
    clean_text,
)
from forkroll.places.importing.osm_address import (
    Tags,
    format_address,
    get_address_area,
    strip_chome,
)
from forkroll.places.importing.osm_hours import convert_opening_hours
from forkroll.places.links.model import Coordinate
from forkroll.places.records import PlaceRecord
from forkroll.places.schemas import MAX_NAME_LENGTH

FOOD_AMENITIES = (
    "restaurant",
    "cafe",
    "fast_food",
    "bar",
    "pub",
    "food_court",
    "ice_cream",
    "biergarten",
)
_LANDMARK_KINDS = {
    ("place", "neighbourhood"): LandmarkKind.NEIGHBORHOOD,
    ("place", "quarter"): LandmarkKind.NEIGHBORHOOD,
    ("place", "suburb"): LandmarkKind.SUBURB,
    ("place", "village"): LandmarkKind.SUBURB,
    ("place", "town"): LandmarkKind.SUBURB,
    ("railway", "station"): LandmarkKind.BUILDING,
    ("shop", "mall"): LandmarkKind.BUILDING,
    ("shop", "department_store"): LandmarkKind.BUILDING,
    ("tourism", "hotel"): LandmarkKind.BUILDING,
    ("tourism", "museum"): LandmarkKind.BUILDING,
    ("tourism", "attraction"): LandmarkKind.BUILDING,
    ("amenity", "hospital"): LandmarkKind.BUILDING,
    ("amenity", "university"): LandmarkKind.BUILDING,
    ("leisure", "park"): LandmarkKind.BUILDING,
}
RELEVANT_TAGS = [*(("amenity", amenity) for amenity in FOOD_AMENITIES), *_LANDMARK_KINDS]

_ALIAS_KEY = re.compile(
    r"(name|alt_name|short_name|official_name|int_name|brand)(:(en|zh|ja|ko|yue)([-_].+)?)?"
)
# OpenStreetMap's own limit. Cutting these values to a name's length would change their meaning.
MAX_TAG_LENGTH = 255
_LONG_KEYS = {"opening_hours", "website", "contact:website", "url"}
_PHONE_SEPARATOR = re.compile(r"[;,；，、]| / ")


def is_relevant(tags: Mapping[str, object]) -> bool:
    return any(tags.get(key) == value for key, value in RELEVANT_TAGS)


def _get_first(tags: Tags, *keys: str) -> str | None:
    return next((tags[key] for key in keys if key in tags), None)


def _list_diets(tags: Tags, cuisines: tuple[str, ...]) -> tuple[Diet, ...]:
    offered = [diet for diet in Diet if tags.get(f"diet:{diet}") in ("yes", "only")]
    return select_diets([*offered, *cuisines])


def _build_record(
    osm_id: str, tags: Tags, location: Coordinate, version: int | None
) -> PlaceRecord:
    aliases = (
        alias.strip()
        for key in sorted(filter(_ALIAS_KEY.fullmatch, tags))
        for alias in tags[key].split(";")
    )
    country_code = locate_city(*location).country_code
    cuisines = parse_cuisines([tags.get("cuisine", ""), tags["amenity"]])
    phones = _get_first(tags, "phone", "contact:phone", "contact:mobile") or ""
    websites = _get_first(tags, "website", "contact:website", "url") or ""
    return PlaceRecord(
        place_id=f"osm:{osm_id}",
        name=tags["name"],
        lat=location.lat,
        lng=location.lng,
        name_en=_get_first(tags, "name:en", "brand:en", "name:ja-Latn", "name:ja_rm"),
        name_zh=_get_first(tags, "name:zh-Hans", "name:zh", "name:zh-Hant", "brand:zh"),
        name_ja=_get_first(tags, "name:ja", "brand:ja"),
        aliases=tuple(aliases),
        branch=tags.get("branch"),
        address=format_address(tags, country_code),
        area=get_address_area(tags),
        cuisines=cuisines,
        hours=convert_opening_hours(tags.get("opening_hours", ""), country_code),
        phone=parse_first(parse_phone, _PHONE_SEPARATOR.split(phones)),
        website=parse_first(parse_website, websites.split(";")),
        diets=_list_diets(tags, cuisines),
        version=version,
    )


def _get_shared_area(tags: Tags, location: Coordinate) -> str | None:
    """In Japan, a ward or a romanized town would replace the town name of nearby places."""
    area = get_address_area(tags)
    if area and (area.endswith("区") or not contains_cjk(area)):
        return None if locate_city(*location).country_code == "JP" else area
    return area


def _list_landmarks(tags: Tags, location: Coordinate) -> Iterator[Landmark]:
    names = {
        LandmarkKind.ADDRESSED_AREA: _get_shared_area(tags, location),
        LandmarkKind.STREET: tags.get("addr:street"),
    }
    for (key, value), kind in _LANDMARK_KINDS.items():
        if tags.get(key) == value and (name := tags.get("name")):
            names[kind] = strip_chome(name) if key == "place" and contains_cjk(name) else name
    yield from (Landmark(kind, name, *location) for kind, name in names.items() if name)
    if tags.get("railway") == "station" and "name" in tags:
        yield Landmark(LandmarkKind.STATION, tags["name"], *location, tags.get("name:en"))


def convert_element(
    osm_id: str,
    raw_tags: Mapping[str, object],
    location: Coordinate | None,
    version: int | None = None,
) -> Iterator[SourceItem]:
    """`osm_id` has the form `node/1`."""
    tags = {
        key: text
        for key, value in raw_tags.items()
        if (text := clean_text(value, MAX_TAG_LENGTH if key in _LONG_KEYS else MAX_NAME_LENGTH))
    }
    if location:
        check_coordinate(osm_id, *location)
        yield from _list_landmarks(tags, location)
    if tags.get("amenity") not in FOOD_AMENITIES:
        return
    if "name" not in tags:
        yield SkipReason.UNNAMED
    elif location is None:
        yield SkipReason.NO_LOCATION
    else:
        yield _build_record(osm_id, tags, location, version)
