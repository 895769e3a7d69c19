"""Searches the catalog around one city."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.cities.table import list_neighbors
from forkroll.core.geo import compute_distance_meters
from forkroll.places.candidates import Candidate, TextFilter, fetch_candidates, has_places
from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.places.query import (
    PlaceQuery,
    allows_typo,
    get_cuisine_term,
    list_prefixes,
    list_typo_prefixes,
    parse_query,
)
from forkroll.places.ranking import MatchRank, rank_match

MAX_RESULT_COUNT = 20


class CatalogMatches(NamedTuple):
    places: list[Candidate]
    has_catalog: bool


def list_searched_city_ids(city: City) -> list[UUID]:
    return [city.id, *(neighbor.id for neighbor in list_neighbors(city.id, city.lat, city.lng))]


def _sort_matches(
    query: PlaceQuery, city: City, candidates: Iterable[Candidate]
) -> list[Candidate]:
    """Drops candidates that do not match. Shorter names, then central places, win ties."""
    matches = {}
    for place in candidates:
        if rank := rank_match(query, place.search_names, place.search_text):
            meters = compute_distance_meters(city.lat, city.lng, place.lat, place.lng)
            name_length = 0 if rank is MatchRank.DETAILS else len(place.search_names[0])
            matches[place.city_id != city.id, rank, name_length, meters, place.place_id] = place
    return [matches[key] for key in sorted(matches)]


def _build_filter(query: PlaceQuery) -> TextFilter:
    # The prefixes already match a single word, and a name joined to its branch would fail.
    if len(query.words) == 1:
        return TextFilter()
    labels = [word for word in query.words if word in KEYS_BY_LABEL]
    return TextFilter(
        query.plain_words, (labels[-1], get_cuisine_term(labels[-1])) if labels else ("", "")
    )


async def search_catalog(session: AsyncSession, text: str, city: City) -> CatalogMatches:
    """Runs at most three statements: the query, its typos, and the test for an empty catalog."""
    query = parse_query(text)
    city_ids = list_searched_city_ids(city)
    candidates = []
    if query.phrase:
        candidates = await fetch_candidates(
            session, city_ids, list_prefixes(query), _build_filter(query)
        )
    matches = _sort_matches(query, city, candidates)
    if allows_typo(query.phrase) and not any(place.city_id == city.id for place in matches):
        typo_filter = TextFilter(query.plain_words, allows_typo=True)
        candidates = await fetch_candidates(
            session, [city.id], list_typo_prefixes(query), typo_filter
        )
        matches += _sort_matches(query, city, candidates)
    has_catalog = bool(matches or candidates) or await has_places(session, city_ids)
    return CatalogMatches(matches[:MAX_RESULT_COUNT], has_catalog)
