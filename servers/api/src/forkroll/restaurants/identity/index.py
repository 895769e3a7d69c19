"""Finds a place's duplicates among thousands without comparing every pair."""

from collections import defaultdict
from collections.abc import Hashable, Iterable
from dataclasses import dataclass
from itertools import product
from typing import Generic, TypeVar

from forkroll.restaurants.identity.comparison import (
    Likelihood,
    PlaceDescription,
    PlaceKeys,
    build_place_keys,
    compare_places,
)
from forkroll.restaurants.identity.match_keys import (
    collect_own_name_keys,
    collect_searched_name_keys,
    list_id_keys,
)

Item = TypeVar("Item")

# About 220 m of latitude, and more than 50 m of longitude in every city.
CELL_DEGREES = 0.002
# Bounds the work for a chain with hundreds of branches. A branch that matches by its id, pin or
# address is also in a small bucket.
MAX_BUCKET_SIZE = 25
# Filling the buckets costs about as much as comparing every entry this many times.
MAX_SCAN_COUNT = 10


@dataclass(frozen=True)
class Match(Generic[Item]):
    item: Item
    likelihood: Likelihood


def _list_cells(keys: PlaceKeys, offsets: tuple[int, ...]) -> list[Hashable]:
    if keys.coordinate is None:
        return []
    row, column = (int(degrees // CELL_DEGREES) for degrees in keys.coordinate)
    return [(row + north, column + east) for north, east in product(offsets, repeat=2)]


def _list_exact_buckets(keys: PlaceKeys) -> list[Hashable]:
    """Two places that match with `Likelihood.CERTAIN` share one of these."""
    return [keys.content, *list_id_keys(keys.place)]


def _list_own_buckets(keys: PlaceKeys) -> list[Hashable]:
    # None stands for any location.
    locations = [None, keys.numbers.street_number, *_list_cells(keys, (0,))]
    return [*_list_exact_buckets(keys), *product(collect_own_name_keys(keys.place), locations)]


def _list_searched_buckets(keys: PlaceKeys) -> list[Hashable]:
    locations = [None, keys.numbers.street_number, *_list_cells(keys, (-1, 0, 1))]
    return [*_list_exact_buckets(keys), *product(collect_searched_name_keys(keys.place), locations)]


class PlaceIndex(Generic[Item]):
    """Holds items, each with the description of its place."""

    def __init__(self) -> None:
        self._entries: list[tuple[Item, PlaceKeys]] = []
        self._buckets: defaultdict[Hashable, list[int]] = defaultdict(list)
        self._bucketed_count = 0
        self._lookup_count = 0

    def add_place(self, item: Item, place: PlaceDescription) -> None:
        self._entries.append((item, build_place_keys(place)))

    def _list_candidates(self, keys: PlaceKeys) -> Iterable[tuple[Item, PlaceKeys]]:
        """A single save never fills the buckets."""
        self._lookup_count += 1
        if self._lookup_count <= MAX_SCAN_COUNT:
            return self._entries
        for index in range(self._bucketed_count, len(self._entries)):
            for bucket in _list_own_buckets(self._entries[index][1]):
                self._buckets[bucket].append(index)
        self._bucketed_count = len(self._entries)
        indexes = {
            index
            for bucket in _list_searched_buckets(keys)
            for index in self._buckets.get(bucket, [])[:MAX_BUCKET_SIZE]
        }
        return (self._entries[index] for index in sorted(indexes))

    def list_matches(self, place: PlaceDescription) -> list[Match[Item]]:
        """Returns the most likely match first, and equally likely ones in the order added."""
        keys = build_place_keys(place)
        matches = [
            Match(item, likelihood)
            for item, other_keys in self._list_candidates(keys)
            if (likelihood := compare_places(keys, other_keys))
        ]
        return sorted(matches, key=lambda match: match.likelihood, reverse=True)

    def find_match(self, place: PlaceDescription) -> Match[Item] | None:
        return next(iter(self.list_matches(place)), None) if self._entries else None


class PlaceSet:
    """Finds only certain matches, in a fraction of the time of a `PlaceIndex`."""

    def __init__(self) -> None:
        self._buckets: defaultdict[Hashable, list[PlaceKeys]] = defaultdict(list)

    def add_place(self, place: PlaceDescription) -> None:
        keys = build_place_keys(place)
        for bucket in _list_exact_buckets(keys):
            self._buckets[bucket].append(keys)

    def has_certain_match(self, place: PlaceDescription) -> bool:
        keys = build_place_keys(place)
        return any(
            compare_places(keys, other_keys) is Likelihood.CERTAIN
            for bucket in _list_exact_buckets(keys)
            for other_keys in self._buckets.get(bucket, [])[:MAX_BUCKET_SIZE]
        )
