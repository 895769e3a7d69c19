"""Decides which catalog place a reference means.

A wrong match would save another branch, so every doubtful place is only a suggestion.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from enum import IntEnum, auto
from typing import NamedTuple
from uuid import UUID

from forkroll.core.geo import compute_distance_meters
from forkroll.core.search_text import compact_search_text, split_search_words
from forkroll.places.brands import list_brand_names
from forkroll.places.links.model import Coordinate
from forkroll.places.models import Place
from forkroll.places.name_parts import (
    BRANCH_SUFFIX,
    is_distinctive,
    list_name_parts,
    split_branch,
)
from forkroll.places.references import PlaceReference
from forkroll.places.street_numbers import compare_street_numbers, parse_address_numbers

SAME_NAME_RADIUS_METERS = 100
SIMILAR_NAME_RADIUS_METERS = 60
VIEWPORT_RADIUS_METERS = 400
ESTIMATE_RADIUS_METERS = 100
# A wrong estimate can fall near another of a chain's many branches by chance.
CHAIN_ESTIMATE_RADIUS_METERS = 40
# The largest error measured for a feature id is 13 km.
MAX_ESTIMATE_ERROR_METERS = 15_000
MAX_SUGGESTION_COUNT = 3


@dataclass(frozen=True)
class PlaceMatch:
    place: Place | None = None
    suggestions: list[Place] = field(default_factory=list)
    """Empty if `place` is set."""


class NameMatch(IntEnum):
    SAME = auto()
    SIMILAR = auto()
    """One name is the other plus more words, such as a description or the branch."""


class ListedName:
    """A reference's name, in the forms that are compared with the catalog's."""

    def __init__(self, name: str) -> None:
        words = split_search_words(name)
        name_words, self.branch = split_branch(words)
        self.key = "".join(words)
        self.unbranched_key = "".join(name_words)
        self.parts = list_name_parts(name_words)


class Namesake(NamedTuple):
    """A catalog place whose name resembles the reference's."""

    place: Place
    name_match: NameMatch
    distance_meters: float


def _get_branch(place: Place) -> str:
    """Returns the `branch` tag, or the branch within a name, without its suffix."""
    branches = (split_branch(name.split())[1] for name in place.search_names)
    tag = compact_search_text(place.branch or "").removesuffix(BRANCH_SUFFIX)
    return tag or next(filter(None, branches), "")


def _starts_with_words(name: str, key: str) -> bool:
    words = name.split()
    return any("".join(words[:count]) == key for count in range(1, len(words)))


def _compare_names(name: ListedName, place: Place) -> NameMatch | None:
    keys = {search_name.replace(" ", "") for search_name in place.search_names}
    if name.key in keys:
        return NameMatch.SAME
    branch = _get_branch(place)
    if name.key.removesuffix(BRANCH_SUFFIX) in {key + branch for key in keys}:
        return NameMatch.SAME
    if name.branch and branch not in name.branch and name.branch not in branch:
        return None
    keys |= {"".join(split_branch(other.split())[0]) for other in place.search_names}
    # A listed name often includes the area, and a neighbor may be named after that area.
    keys.discard(compact_search_text(place.area or ""))
    extends_name = is_distinctive(name.key) and any(
        _starts_with_words(search_name, name.key) for search_name in place.search_names
    )
    contains_name = name.unbranched_key in keys or not keys.isdisjoint(name.parts)
    return NameMatch.SIMILAR if extends_name or contains_name else None


def _list_namesakes(
    name: ListedName, places: Iterable[Place], centers: Sequence[Coordinate], radius_meters: float
) -> list[Namesake]:
    """Returns the namesakes around any of `centers`: same names first, then by distance."""
    namesakes = []
    for place in places:
        meters = min(compute_distance_meters(*center, place.lat, place.lng) for center in centers)
        if meters <= radius_meters and (name_match := _compare_names(name, place)):
            namesakes.append(Namesake(place, name_match, meters))
    return sorted(namesakes, key=lambda item: (item.name_match, item.distance_meters))


def _suggest_places(namesakes: Sequence[Namesake]) -> PlaceMatch:
    return PlaceMatch(suggestions=[item.place for item in namesakes[:MAX_SUGGESTION_COUNT]])


def _compare_street_numbers(address: str | None, place: Place) -> bool | None:
    """Returns None if either address has no number."""
    numbers = parse_address_numbers(address or ""), parse_address_numbers(place.address or "")
    return compare_street_numbers(*numbers)


def _is_confirmed(name: ListedName, address: str | None, place: Place) -> bool:
    """Whether the reference's street number or branch is this place's."""
    has_same_number = _compare_street_numbers(address, place)
    if has_same_number is not None:
        return has_same_number
    branch = _get_branch(place) or compact_search_text(place.area or "")
    return bool(branch) and name.key.removesuffix(BRANCH_SUFFIX).endswith(branch)


def _match_by_name(
    name: ListedName, address: str | None, namesakes: Sequence[Namesake], city_id: UUID
) -> PlaceMatch:
    confirmed = [item for item in namesakes if _is_confirmed(name, address, item.place)]
    if len(confirmed) == 1:
        return PlaceMatch(confirmed[0].place)
    uncontradicted = [
        item for item in namesakes if _compare_street_numbers(address, item.place) is not False
    ]
    if len(namesakes) == len(uncontradicted) == 1:
        place, name_match, _ = namesakes[0]
        # The catalog may lack a chain's other branches.
        is_chain = bool(list_brand_names(place.search_names))
        if name_match is NameMatch.SAME and place.city_id == city_id and not is_chain:
            return PlaceMatch(place)
    return _suggest_places(confirmed or uncontradicted)


def match_near_pin(reference: PlaceReference, name: ListedName, places: list[Place]) -> PlaceMatch:
    """For a reference with a pin or a map center."""
    alternate = reference.link.alternate_coordinate if reference.link else None
    centers = list(filter(None, [reference.best_coordinate, alternate]))
    has_pin = reference.coordinate is not None
    radii = {
        NameMatch.SAME: SAME_NAME_RADIUS_METERS if has_pin else VIEWPORT_RADIUS_METERS,
        NameMatch.SIMILAR: SIMILAR_NAME_RADIUS_METERS,
    }
    namesakes = _list_namesakes(name, places, centers, VIEWPORT_RADIUS_METERS)
    matches = [item for item in namesakes if item.distance_meters <= radii[item.name_match]]
    # A map center does not tell which of several branches is meant.
    if len(matches) == 1 or (matches and has_pin):
        return PlaceMatch(matches[0].place)
    return _suggest_places(namesakes)


def match_near_estimate(
    name: ListedName, address: str | None, places: list[Place], estimate: Coordinate, city_id: UUID
) -> PlaceMatch:
    """For a reference with a feature id. `city_id` is the city of `estimate`."""
    namesakes = _list_namesakes(name, places, [estimate], MAX_ESTIMATE_ERROR_METERS)
    nearby = [item for item in namesakes if item.distance_meters <= ESTIMATE_RADIUS_METERS]
    if len(nearby) == 1:
        place, _, meters = nearby[0]
        is_near_enough = len(namesakes) == 1 or meters <= CHAIN_ESTIMATE_RADIUS_METERS
        if is_near_enough and _compare_street_numbers(address, place) is not False:
            return PlaceMatch(place)
    return _match_by_name(name, address, namesakes, city_id)


def match_in_city(
    name: ListedName, address: str | None, places: list[Place], center: Coordinate, city_id: UUID
) -> PlaceMatch:
    """For a reference with no position. `center` orders the suggestions."""
    namesakes = _list_namesakes(name, places, [center], float("inf"))
    return _match_by_name(name, address, namesakes, city_id)
