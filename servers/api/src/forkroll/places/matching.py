"""Finds the catalog place that a map link refers to.

A wrong match would save another branch, while a missed one only loses the shared `place_id`, so
every doubtful case is no match.
"""

import math
import re
from enum import Enum, auto

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.cities.service import list_mentioned_cities
from forkroll.core.geo import EARTH_RADIUS_METERS, compute_distance_meters
from forkroll.core.search_text import compact_search_text, split_search_words
from forkroll.core.text import normalize_width
from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.places.links.model import Coordinate, ParsedLink
from forkroll.places.models import Place, PlaceTerm
from forkroll.places.search import list_searched_city_ids
from forkroll.places.terms import MAX_TERM_LENGTH, NAME_START

SAME_NAME_RADIUS_METERS = 100
PARTIAL_NAME_RADIUS_METERS = 60
VIEWPORT_RADIUS_METERS = 400
MAX_SAME_NAME_COUNT = 1_000

_POSTAL_CODE = re.compile(r"〒? ?(?<![\d-])\d{3}-\d{4}|^\d{3,6}(?=[\u4e00-\u9fff])")
_STREET_NUMBER = re.compile(r"\d+(?:(?:[-−]|丁目|番地?)\d+)*(?!\d|st|nd|rd|th)")


class NameMatch(Enum):
    SAME = auto()
    PARTIAL = auto()
    """One name is the other plus more words, usually the branch."""


def _list_leading_parts(words: list[str]) -> list[str]:
    """Returns the name up to each word, except parts as generic as "Cafe"."""
    parts = ("".join(words[:count]) for count in range(1, len(words)))
    return [part for part in parts if len(part.encode()) > 3 and part not in KEYS_BY_LABEL]


def _get_branch_key(text: str) -> str:
    return compact_search_text(text).removesuffix("店")


def _compare_names(link_name: str, place: Place) -> NameMatch | None:
    link_words = split_search_words(link_name)
    link_key = "".join(link_words)
    keys = {name.replace(" ", "") for name in place.search_names}
    branch = _get_branch_key(place.branch or "")
    if link_key in keys or _get_branch_key(link_name) in {key + branch for key in keys}:
        return NameMatch.SAME
    if any(link_key in _list_leading_parts(name.split()) for name in place.search_names):
        return NameMatch.PARTIAL
    if shared_parts := keys.intersection(_list_leading_parts(link_words)):
        suffix = link_key.removeprefix(max(shared_parts, key=len))
        link_branch = _get_branch_key(suffix)
        names_other_branch = (
            suffix.endswith("店") and branch not in link_branch and link_branch not in branch
        )
        return None if names_other_branch else NameMatch.PARTIAL
    return None


def _compare_street_numbers(link_address: str | None, place: Place) -> bool | None:
    """Returns None if either address has no number."""
    place_address = _POSTAL_CODE.sub("", normalize_width(place.address or ""))
    link_numbers = re.findall(r"\d+", _POSTAL_CODE.sub("", normalize_width(link_address or "")))
    street_number = _STREET_NUMBER.search(place_address)
    if street_number is None or not link_numbers:
        return None
    return set(re.findall(r"\d+", street_number[0])) <= set(link_numbers)


def _is_within_box(center: Coordinate, radius_meters: float) -> ColumnElement[bool]:
    lat_span = math.degrees(radius_meters / EARTH_RADIUS_METERS)
    lng_span = lat_span / math.cos(math.radians(center.lat))
    return Place.lat.between(center.lat - lat_span, center.lat + lat_span) & Place.lng.between(
        center.lng - lng_span, center.lng + lng_span
    )


async def _match_by_distance(
    session: AsyncSession, name: str, centers: list[Coordinate], *, is_approximate: bool
) -> Place | None:
    radii = {
        NameMatch.SAME: VIEWPORT_RADIUS_METERS if is_approximate else SAME_NAME_RADIUS_METERS,
        NameMatch.PARTIAL: PARTIAL_NAME_RADIUS_METERS,
    }
    matches = {}
    for center in centers:
        nearby = select(Place).where(_is_within_box(center, radii[NameMatch.SAME]))
        for place in await session.scalars(nearby):
            meters = compute_distance_meters(*center, place.lat, place.lng)
            if (name_match := _compare_names(name, place)) and meters <= radii[name_match]:
                matches[name_match.value, meters, place.place_id] = place
    # A map center does not tell which of several branches is meant.
    if not matches or (is_approximate and len(set(matches.values())) > 1):
        return None
    return matches[min(matches)]


def _is_confirmed(name: str, address: str | None, place: Place) -> bool:
    """Whether the link's street number or branch is this place's."""
    has_same_number = _compare_street_numbers(address, place)
    if has_same_number is not None:
        return has_same_number
    branch = _get_branch_key(place.branch or place.area or "")
    return bool(branch) and _get_branch_key(name).endswith(branch)


async def _match_by_name(
    session: AsyncSession, name: str, address: str | None, city: City
) -> Place | None:
    city_ids = list_searched_city_ids(city)
    mentioned_city_ids = {other.id for other in list_mentioned_cities(address or "")}
    if mentioned_city_ids and mentioned_city_ids.isdisjoint(city_ids):
        return None
    words = split_search_words(name)
    keys = ["".join(words), *_list_leading_parts(words)]
    row_ids = select(PlaceTerm.place_row_id).where(
        PlaceTerm.city_id.in_(city_ids),
        PlaceTerm.term.in_(NAME_START + key[:MAX_TERM_LENGTH] for key in keys),
    )
    places = await session.scalars(
        select(Place).where(Place.row_id.in_(row_ids)).limit(MAX_SAME_NAME_COUNT)
    )
    name_matches = {place: match for place in places if (match := _compare_names(name, place))}
    matches = [place for place in name_matches if _is_confirmed(name, address, place)]
    if not matches and len(name_matches) == 1:
        matches = [
            place
            for place, name_match in name_matches.items()
            if name_match is NameMatch.SAME
            and place.city_id == city.id
            and _compare_street_numbers(address, place) is None
        ]
    return matches[0] if len(matches) == 1 else None


async def match_link(session: AsyncSession, link: ParsedLink, city: City) -> Place | None:
    if link.service == "osm" and link.external_id:
        return await session.scalar(
            select(Place).where(Place.place_id == f"osm:{link.external_id}")
        )
    if link.name is None:
        return None
    if link.lat is None or link.lng is None:
        return await _match_by_name(session, link.name, link.address, city)
    centers = list(filter(None, [Coordinate(link.lat, link.lng), link.alternate_coordinate]))
    return await _match_by_distance(session, link.name, centers, is_approximate=link.is_approximate)
