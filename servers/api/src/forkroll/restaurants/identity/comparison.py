"""The one rule for whether two descriptions are the same place.

Saving, importing and the Saved tab all use it, through `index.py`.
"""

from dataclasses import dataclass
from enum import IntEnum
from functools import lru_cache
from operator import attrgetter
from typing import NamedTuple, Self

from forkroll.core.geo import compute_distance_meters
from forkroll.core.search_text import contains_cjk
from forkroll.places.street_numbers import (
    AddressNumbers,
    compare_street_numbers,
    parse_address_numbers,
)
from forkroll.restaurants.identity.names import NameKeys, build_name_keys, build_text_key

SAME_PLACE_METERS = 50
# A pin that a member placed by hand can be this far from the catalog's pin of the same address.
SAME_ADDRESS_METERS = 300


class PlaceDescription(NamedTuple):
    """The fields that identify a place. `Restaurant` and `PlaceInput` have the same names."""

    place_id: str | None
    link_id: str | None
    name: str | None
    name_en: str | None
    name_zh: str | None
    name_ja: str | None
    branch: str | None
    address: str | None
    lat: float | None
    lng: float | None

    @classmethod
    def from_attributes(cls, place: object) -> Self:
        return cls._make(_get_description_values(place))


_get_description_values = attrgetter(*PlaceDescription._fields)


class Likelihood(IntEnum):
    POSSIBLE = 1
    """One name extends the other, or the two have different ids or branches but are adjacent."""
    LIKELY = 2
    """They share a name, and nothing contradicts it."""
    CERTAIN = 3
    """They share an id, or nothing at all distinguishes them."""


@dataclass(frozen=True, slots=True)
class PlaceKeys:
    """A `PlaceDescription` in the normalized form that is compared."""

    place: PlaceDescription
    names: frozenset[str]
    remainders_by_stem: dict[str, str]
    branch: str
    address: str
    numbers: AddressNumbers
    coordinate: tuple[float, float] | None
    content: tuple[object, ...]
    """Equal for two places that nothing but a `place_id` distinguishes."""


def list_name_keys(place: PlaceDescription) -> list[NameKeys]:
    texts = (place.name, place.name_en, place.name_zh, place.name_ja)
    return [build_name_keys(text) for text in texts if text]


@lru_cache(maxsize=20_000)
def build_place_keys(place: PlaceDescription) -> PlaceKeys:
    """Cached, because an import compares each row in several indexes."""
    names = list_name_keys(place)
    branch, address = build_text_key(place.branch or ""), build_text_key(place.address or "")
    coordinate = None if place.lat is None or place.lng is None else (place.lat, place.lng)
    return PlaceKeys(
        place=place,
        names=frozenset(name.key for name in names),
        remainders_by_stem=dict(item for name in names for item in name.remainders_by_stem.items()),
        branch=branch,
        address=address,
        numbers=parse_address_numbers(place.address or ""),
        coordinate=coordinate,
        content=(names[0].key if names else "", branch, address, coordinate, place.link_id),
    )


def _are_different_labels(first: str, second: str) -> bool:
    """Labels in different scripts, such as 渋谷 and Shibuya, may be translations."""
    is_comparable = contains_cjk(first) == contains_cjk(second)
    return is_comparable and first not in second and second not in first


def _have_different_place_ids(first: PlaceDescription, second: PlaceDescription) -> bool:
    """Only ids of one source count, because two sources can describe one place."""
    if first.place_id is None or second.place_id is None or first.place_id == second.place_id:
        return False
    return first.place_id.partition(":")[0] == second.place_id.partition(":")[0]


def _are_different_listings(first: PlaceDescription, second: PlaceDescription) -> bool:
    """Only numeric ids count, because a service can also know one place by other kinds of id."""
    first_service, _, first_id = (first.link_id or "").partition(":")
    second_service, _, second_id = (second.link_id or "").partition(":")
    is_comparable = first_service == second_service and first_id.isdigit() and second_id.isdigit()
    return is_comparable and first_id != second_id


def _find_branches(first: PlaceKeys, second: PlaceKeys) -> tuple[str, str] | None:
    """Returns what each place adds to a name that both have, or None if they share no name."""
    if first.names & second.names:
        return first.branch, second.branch
    if stems := first.names & second.remainders_by_stem.keys():
        return first.branch, second.remainders_by_stem[max(stems, key=len)]
    if stems := second.names & first.remainders_by_stem.keys():
        return first.remainders_by_stem[max(stems, key=len)], second.branch
    return None


def _compare_locations(first: PlaceKeys, second: PlaceKeys) -> bool | None:
    """Returns whether the pins or addresses agree, or None if they cannot be compared."""
    has_same_number = compare_street_numbers(first.numbers, second.numbers)
    if first.coordinate and second.coordinate:
        max_meters = SAME_ADDRESS_METERS if has_same_number else SAME_PLACE_METERS
        return compute_distance_meters(*first.coordinate, *second.coordinate) <= max_meters
    has_no_number = not first.numbers.street_number and not second.numbers.street_number
    if has_no_number and _are_different_labels(first.address, second.address):
        return False
    return has_same_number


def compare_places(first: PlaceKeys, second: PlaceKeys) -> Likelihood | None:
    """Returns None for different places. The order of the arguments does not matter.

    Only places that share an id or a name may match, because `match_keys.py` finds no others.
    """
    if first.place.place_id and first.place.place_id == second.place.place_id:
        return Likelihood.CERTAIN
    if first.place.link_id and first.place.link_id == second.place.link_id:
        return Likelihood.CERTAIN
    has_other_id = _have_different_place_ids(first.place, second.place)
    if first.content == second.content and not has_other_id:
        return Likelihood.CERTAIN

    branches = _find_branches(first, second)
    if branches is None:
        return None
    is_same_location = _compare_locations(first, second)
    if is_same_location is False:
        return None
    if _are_different_labels(*branches) or _are_different_listings(first.place, second.place):
        return Likelihood.POSSIBLE if is_same_location else None
    is_likely = bool(first.names & second.names) and not has_other_id
    return Likelihood.LIKELY if is_likely else Likelihood.POSSIBLE
