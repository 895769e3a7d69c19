"""Searches the catalog around one city."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.cities.table import list_neighbors
from forkroll.core.geo import compute_distance_meters
from forkroll.places.candidates import Candidate, fetch_candidates
from forkroll.places.query import (
    PlaceQuery,
    allows_typo,
    get_cuisine_term,
    list_prefixes,
    list_typo_prefixes,
    parse_query,
)
from forkroll.places.ranking import rank_match

MAX_RESULT_COUNT = 20


def list_searched_city_ids(city: City) -> list[UUID]:
    return [city.id, *(neighbor.id for neighbor in list_neighbors(city.id, city.lat, city.lng))]


def _sort_matches(
    query: PlaceQuery, city: City, candidates: Iterable[Candidate]
) -> list[Candidate]:
    """Drops candidates that do not match. Distance from the center breaks ties."""
    matches = {}
    for place in candidates:
        if rank := rank_match(query, place.search_names, place.search_text):
            meters = compute_distance_meters(city.lat, city.lng, place.lat, place.lng)
            matches[place.city_id != city.id, rank, meters, place.place_id] = place
    return [matches[key] for key in sorted(matches)]


async def _fetch_correct_spellings(
    session: AsyncSession, query: PlaceQuery, city: City
) -> list[Candidate]:
    cuisine_terms = {word: term for word in query.words if (term := get_cuisine_term(word))}
    # A single word needs no filter, and one that joins a name and its branch would fail it.
    filter_words = query.words if len(query.words) > 1 else ()
    return await fetch_candidates(
        session,
        list_searched_city_ids(city),
        list_prefixes(query),
        containing_all=[word for word in filter_words if word not in cuisine_terms],
        containing_any=[*cuisine_terms, *cuisine_terms.values()],
    )


async def search_catalog(session: AsyncSession, text: str, city: City) -> list[Candidate]:
    """Runs one statement, and a second one for typos if the city itself has no match."""
    query = parse_query(text)
    if not query.phrase:
        return []
    matches = _sort_matches(query, city, await _fetch_correct_spellings(session, query, city))
    if allows_typo(query.phrase) and not any(place.city_id == city.id for place in matches):
        candidates = await fetch_candidates(session, [city.id], list_typo_prefixes(query))
        matches += _sort_matches(query, city, candidates)
    return matches[:MAX_RESULT_COUNT]
