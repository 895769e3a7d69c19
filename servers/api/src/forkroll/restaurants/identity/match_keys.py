"""The keys that select a place's candidates, before `compare_places` decides.

If two places match, a searched key of either is an own key of the other. `Restaurant.match_keys`
stores the own keys, so a change to them needs a migration that computes them again.
"""

from collections.abc import Iterable

from forkroll.restaurants.identity.comparison import PlaceDescription, list_name_keys


def list_id_keys(place: PlaceDescription) -> list[str]:
    return [f"id:{identifier}" for identifier in (place.place_id, place.link_id) if identifier]


def collect_own_name_keys(place: PlaceDescription) -> set[str]:
    names = list_name_keys(place)
    return {
        *(f"name:{name.key}" for name in names),
        *(f"stem:{stem}" for name in names for stem in name.remainders_by_stem),
    }


def collect_searched_name_keys(place: PlaceDescription) -> set[str]:
    """A stem does not search for stems, because a shared stem alone is no match."""
    names = list_name_keys(place)
    return {
        *(f"name:{text}" for name in names for text in (name.key, *name.remainders_by_stem)),
        *(f"stem:{name.key}" for name in names),
    }


def list_own_keys(place: PlaceDescription) -> list[str]:
    return sorted({*list_id_keys(place), *collect_own_name_keys(place)})


def collect_searched_keys(places: Iterable[object]) -> set[str]:
    """Each of `places` has the attributes of a `PlaceDescription`."""
    keys: set[str] = set()
    for place in map(PlaceDescription.from_attributes, places):
        keys.update(list_id_keys(place), collect_searched_name_keys(place))
    return keys
