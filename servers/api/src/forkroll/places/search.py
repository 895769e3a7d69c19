"""Searches the catalog around one city.

The strategies in `strategies.py` run in order until one finds a place. The first page comes from
narrow lookups, which keep every keystroke fast; later pages repeat them with wide limits.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.cities.table import list_neighbors, locate_city
from forkroll.core.geo import compute_distance_meters
from forkroll.places.candidates import (
    Candidate,
    Limits,
    fetch_candidates,
    fetch_nearest_branches,
    has_places,
)
from forkroll.places.links.model import Coordinate
from forkroll.places.query import PlaceQuery, parse_query
from forkroll.places.schemas import MAX_SEARCH_OFFSET, SEARCH_PAGE_SIZE
from forkroll.places.strategies import (
    Strategy,
    build_exact_strategy,
    build_partial_strategy,
    build_typo_strategy,
)

WIDE_LIMITS = Limits(
    terms_per_probe=MAX_SEARCH_OFFSET, places_per_probe=MAX_SEARCH_OFFSET, places=MAX_SEARCH_OFFSET
)
# A name that this many results share is treated as a chain.
MIN_CHAIN_SIZE = 5


class SearchPage(NamedTuple):
    places: list[Candidate]
    has_catalog: bool
    is_partial: bool
    has_more: bool


class SearchArea(NamedTuple):
    origin: Coordinate
    """Distances are measured from here."""
    local_city_ids: list[UUID]
    """The user's city, if it is searched, and the group's. Their places come first."""
    city_ids: list[UUID]


def list_searched_city_ids(city: City) -> list[UUID]:
    return [city.id, *(neighbor.id for neighbor in list_neighbors(city.id, city.lat, city.lng))]


def _build_area(city: City, position: Coordinate | None) -> SearchArea:
    city_ids = list_searched_city_ids(city)
    user_city_id = locate_city(*position).id if position else None
    if position is None or user_city_id is None or user_city_id not in city_ids:
        return SearchArea(Coordinate(city.lat, city.lng), [city.id], city_ids)
    local_ids = list(dict.fromkeys([user_city_id, city.id]))
    return SearchArea(position, local_ids, list(dict.fromkeys([*local_ids, *city_ids])))


def _sort_matches(
    strategy: Strategy, area: SearchArea, candidates: Iterable[Candidate]
) -> list[Candidate]:
    """Drops the candidates that do not match."""
    ranked = [(place, rank) for place in candidates if (rank := strategy.rank_place(place))]

    def get_sort_key(item: tuple[Candidate, tuple[int, ...]]) -> tuple[object, ...]:
        place, rank = item
        is_in_other_city = place.city_id not in area.local_city_ids
        distance = compute_distance_meters(*area.origin, place.lat, place.lng)
        return is_in_other_city, rank, distance, place.place_id

    return [place for place, _ in sorted(ranked, key=get_sort_key)]


def _find_chain_name(query: PlaceQuery, matches: Sequence[Candidate]) -> str | None:
    """Returns the most frequent name without spaces, in the query's language if there is a tie."""
    counts = Counter(name.replace(" ", "") for place in matches for name in place.search_names)
    names = [name for name, count in counts.items() if count >= MIN_CHAIN_SIZE]
    return max(names, key=lambda name: (counts[name], name in query.phrase), default=None)


def _remove_repeats(places: Iterable[Candidate]) -> list[Candidate]:
    return list({place.place_id: place for place in places}.values())


async def _find_first_matches(
    session: AsyncSession, query: PlaceQuery, strategy: Strategy, area: SearchArea
) -> list[Candidate]:
    """A narrow lookup returns arbitrary branches of a large chain, so the nearest are added."""
    candidates = await fetch_candidates(session, strategy.lookup, strategy.limits)
    matches = _sort_matches(strategy, area, candidates)
    chain_name = _find_chain_name(query, matches[:SEARCH_PAGE_SIZE])
    if chain_name is None or len(candidates) < strategy.limits.places_per_probe:
        return matches
    branches = await fetch_nearest_branches(
        session,
        chain_name,
        city_ids=area.local_city_ids,
        origin=area.origin,
        preferred_words=query.list_hints(chain_name)[-1:],
        branch_count=SEARCH_PAGE_SIZE + 1,
    )
    return _sort_matches(strategy, area, _remove_repeats([*matches, *branches]))


async def search_catalog(
    session: AsyncSession, text: str, city: City, position: Coordinate | None, offset: int
) -> SearchPage:
    """`offset` is the number of places on the earlier pages."""
    query = parse_query(text)
    area = _build_area(city, position)
    matches: list[Candidate] = []
    used_strategies: list[Strategy] = []

    async def apply_strategy(strategy: Strategy | None) -> None:
        if strategy and (found := await _find_first_matches(session, query, strategy, area)):
            matches.extend(found)
            used_strategies.append(strategy)

    await apply_strategy(build_exact_strategy(query, area.city_ids))
    if not any(place.city_id in area.local_city_ids for place in matches):
        await apply_strategy(build_typo_strategy(query, area.local_city_ids))
    has_complete_match = bool(matches)
    if not has_complete_match:
        await apply_strategy(build_partial_strategy(query, area.local_city_ids))

    if offset > 0:
        del matches[SEARCH_PAGE_SIZE:]
        for strategy in used_strategies:
            candidates = await fetch_candidates(session, strategy.lookup, WIDE_LIMITS)
            matches += _sort_matches(strategy, area, candidates)
    matches = _remove_repeats(matches)
    end = offset + SEARCH_PAGE_SIZE
    return SearchPage(
        places=matches[offset:end],
        has_catalog=bool(matches) or await has_places(session, area.city_ids),
        is_partial=bool(matches) and not has_complete_match,
        has_more=end < min(len(matches), MAX_SEARCH_OFFSET),
    )
