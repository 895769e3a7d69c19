"""Matches any number of references to the catalog, in at most three statements."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Text, any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.cities.service import list_mentioned_cities
from forkroll.cities.table import locate_city
from forkroll.places.links.model import Coordinate
from forkroll.places.match_rules import (
    MAX_ESTIMATE_ERROR_METERS,
    VIEWPORT_RADIUS_METERS,
    ListedName,
    PlaceMatch,
    match_in_city,
    match_near_estimate,
    match_near_pin,
)
from forkroll.places.models import Place
from forkroll.places.references import PlaceReference
from forkroll.places.search import list_searched_city_ids
from forkroll.places.terms import LAST_CHARACTER, format_name_term

MAX_PLACES_PER_LOOKUP = 2_000
METERS_PER_DEGREE = 111_000


class NameLookup(NamedTuple):
    """An inclusive range of one city's terms."""

    city_id: UUID
    first_term: str
    last_term: str


SELECT_ROW_IDS = text(f"""
    SELECT lookup.number, terms.place_row_id
    FROM unnest(
        CAST(string_to_array(:city_ids, ' ') AS uuid[]),
        string_to_array(:first_terms, ' '),
        string_to_array(:last_terms, ' ')
    ) WITH ORDINALITY AS lookup (city_id, first_term, last_term, number)
    CROSS JOIN LATERAL (
        SELECT place_row_id FROM place_terms
        WHERE city_id = lookup.city_id AND term BETWEEN first_term AND last_term
        ORDER BY term LIMIT {MAX_PLACES_PER_LOOKUP}
    ) AS terms
""")
SELECT_BY_ROW_IDS = select(Place).where(
    Place.row_id == any_(bindparam("row_ids", type_=ARRAY(BigInteger)))
)
SELECT_BY_PLACE_IDS = select(Place).where(
    Place.place_id == any_(bindparam("place_ids", type_=ARRAY(Text)))
)


def _get_osm_place_id(reference: PlaceReference) -> str | None:
    link = reference.link
    return link.link_id if link and link.service == "osm" else None


def _has_pin_or_map_center(reference: PlaceReference) -> bool:
    return bool(reference.coordinate or (reference.link and reference.link.coordinate))


def _list_city_ids(reference: PlaceReference, city: City) -> set[UUID]:
    """Returns the cities that the place can be in."""
    center = reference.best_coordinate
    if center is None:
        city_ids = set(list_searched_city_ids(city))
        mentioned_ids = {other.id for other in list_mentioned_cities(reference.address or "")}
        return set() if mentioned_ids and mentioned_ids.isdisjoint(city_ids) else city_ids
    is_precise = _has_pin_or_map_center(reference)
    span = (VIEWPORT_RADIUS_METERS if is_precise else MAX_ESTIMATE_ERROR_METERS) / METERS_PER_DEGREE
    offsets = [(0, 0), (span, 0), (-span, 0), (0, span), (0, -span)]
    return {locate_city(center.lat + north, center.lng + east).id for north, east in offsets}


def _list_lookups(reference: PlaceReference, city: City) -> list[NameLookup]:
    """Covers the names that start with the reference's, and those that equal a part of it."""
    name = ListedName(reference.name or "")
    if not name.key or _get_osm_place_id(reference):
        return []
    prefixes = map(format_name_term, {name.key, name.unbranched_key})
    ranges = [(prefix, prefix + LAST_CHARACTER) for prefix in prefixes]
    ranges += [(term, term) for term in map(format_name_term, name.parts)]
    return [
        NameLookup(city_id, *term_range)
        for city_id in _list_city_ids(reference, city)
        for term_range in ranges
    ]


async def _fetch_places(
    session: AsyncSession, lookups: Sequence[NameLookup]
) -> dict[NameLookup, list[Place]]:
    parameters = {
        "city_ids": " ".join(lookup.city_id.hex for lookup in lookups),
        "first_terms": " ".join(lookup.first_term for lookup in lookups),
        "last_terms": " ".join(lookup.last_term for lookup in lookups),
    }
    rows = (await session.execute(SELECT_ROW_IDS, parameters)).all()
    row_ids = list({row_id for _, row_id in rows})
    places = await session.scalars(SELECT_BY_ROW_IDS, {"row_ids": row_ids})
    places_by_row_id = {place.row_id: place for place in places}
    places_by_lookup: dict[NameLookup, list[Place]] = defaultdict(list)
    for number, row_id in rows:
        # An import can replace a place between the two statements.
        if place := places_by_row_id.get(row_id):
            places_by_lookup[lookups[number - 1]].append(place)
    return places_by_lookup


def _apply_rules(reference: PlaceReference, places: list[Place], city: City) -> PlaceMatch:
    name = ListedName(reference.name or "")
    if _has_pin_or_map_center(reference):
        return match_near_pin(reference, name, places)
    if estimate := reference.best_coordinate:
        city_id = locate_city(*estimate).id
        return match_near_estimate(name, reference.address, places, estimate, city_id)
    return match_in_city(name, reference.address, places, Coordinate(city.lat, city.lng), city.id)


async def match_references(
    session: AsyncSession, references: Sequence[PlaceReference], city: City
) -> list[PlaceMatch]:
    """Returns one match for each reference. `city` applies to those without any position."""
    references = [reference.merge_link() for reference in references]
    # Thousands of references take seconds of computation, which would block the event loop.
    lookup_lists = await asyncio.to_thread(
        lambda: [_list_lookups(reference, city) for reference in references]
    )
    distinct_lookups = list({lookup for lookups in lookup_lists for lookup in lookups})
    places_by_lookup = await _fetch_places(session, distinct_lookups)
    osm_ids = list(filter(None, map(_get_osm_place_id, references)))
    osm_places = await session.scalars(SELECT_BY_PLACE_IDS, {"place_ids": osm_ids})
    places_by_osm_id = {place.place_id: place for place in osm_places}

    def match_reference(reference: PlaceReference, lookups: list[NameLookup]) -> PlaceMatch:
        if osm_id := _get_osm_place_id(reference):
            return PlaceMatch(places_by_osm_id.get(osm_id))
        places = dict.fromkeys(place for lookup in lookups for place in places_by_lookup[lookup])
        return _apply_rules(reference, list(places), city)

    return await asyncio.to_thread(lambda: list(map(match_reference, references, lookup_lists)))
