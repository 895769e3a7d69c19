"""Fetches places by their terms. The limits bound the work, whatever the size of the catalog."""

import math
from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, TextualSelect, bindparam, column, text
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.database import execute_prebuilt, fetch_row
from forkroll.places.links.model import Coordinate
from forkroll.places.terms import LAST_CHARACTER, compute_signature, format_name_term

MAX_BRANCH_COUNT = 2_000
# Swapping two characters changes three character pairs; other edits change fewer.
MAX_PAIRS_PER_TYPO = 3


class Candidate(NamedTuple):
    """Columns of `Place`."""

    place_id: str
    city_id: UUID
    name: str
    name_en: str | None
    name_zh: str | None
    name_ja: str | None
    branch: str | None
    address: str | None
    area: str | None
    landmark: str | None
    landmark_en: str | None
    cuisine: str | None
    lat: float
    lng: float
    search_names: list[str]
    search_readings: str
    search_text: str


class Limits(NamedTuple):
    """A probe is one term or prefix in one city."""

    terms_per_probe: int
    places_per_probe: int
    places: int


class Lookup(NamedTuple):
    """The places to fetch. Strings are normalized, so they contain no space."""

    city_ids: Sequence[UUID]
    terms: Sequence[str] = ()
    prefixes: Sequence[str] = ()
    required_words: Sequence[str] = ()
    """Substrings of `search_text`."""
    allows_typo: bool = False
    """Admits places whose signature is one typo away from `required_words`."""
    cuisine_word: str = ""
    cuisine_term: str = ""
    """`search_text` contains either this or `cuisine_word`."""


# Lists are bound as space-separated text, which the driver encodes several times faster than an
# array. A subquery hides each list's length from the planner, so one cached plan serves all.
def _format_list(parameter: str, item_type: str = "text") -> str:
    return f"CAST((SELECT string_to_array(:{parameter}, ' ')) AS {item_type}[])"


def _declare_candidates(sql: str, *big_integers: str) -> TextualSelect:
    """Declared columns let SQLAlchemy cache the result's metadata."""
    parameters = [bindparam(name, type_=BigInteger) for name in big_integers]
    return text(sql).bindparams(*parameters).columns(*map(column, Candidate._fields))


@cache
def _build_lookup_statement(limits: Limits) -> TextualSelect:
    """Each LIMIT also fixes the join order, so cities and probes are tried in the given order."""
    probes = f"""
        SELECT term AS first_term, term AS last_term FROM unnest({_format_list("terms")}) AS term
        UNION ALL
        SELECT prefix, prefix || '{LAST_CHARACTER}'
        FROM unnest({_format_list("prefixes")}) AS prefix
    """
    probed_terms = f"""
        SELECT place_row_id, signature FROM place_terms
        WHERE city_id = searched_city_id AND term BETWEEN first_term AND last_term
        ORDER BY term LIMIT {limits.terms_per_probe}
    """
    # The signature rules out most places before their rows are read.
    probed_places = f"""
        SELECT place.* FROM ({probed_terms}) AS terms
        CROSS JOIN LATERAL (SELECT * FROM places WHERE row_id = place_row_id LIMIT 1) AS place
        WHERE bit_count(CAST(:word_signature & ~signature AS bit(64))) <= :max_missing_bits
            AND (:label_signature & ~signature = 0 OR :cuisine_signature & ~signature = 0)
            AND search_text LIKE ALL ({_format_list("word_patterns")})
            AND (search_text LIKE :label_pattern OR search_text LIKE :cuisine_pattern)
        LIMIT {limits.places_per_probe}
    """
    city_places = f"""
        SELECT probed_places.* FROM ({probes}) AS probes
        CROSS JOIN LATERAL ({probed_places}) AS probed_places LIMIT {limits.places}
    """
    places = f"""
        SELECT city_places.* FROM unnest({_format_list("city_ids", "uuid")}) AS searched_city_id
        CROSS JOIN LATERAL ({city_places}) AS city_places LIMIT {limits.places}
    """
    return _declare_candidates(
        f"SELECT DISTINCT ON (row_id) {', '.join(Candidate._fields)} FROM ({places}) AS places",
        *("word_signature", "label_signature", "cuisine_signature"),
    )


@cache
def _build_branches_statement(branch_count: int) -> TextualSelect:
    """A constant LIMIT, and a subquery that hides the name, let one cached plan serve all."""
    return _declare_candidates(f"""
        SELECT {", ".join(f"place.{name}" for name in Candidate._fields)}
        FROM unnest({_format_list("city_ids", "uuid")}) AS searched_city_id
        CROSS JOIN LATERAL (
            SELECT place_row_id FROM place_terms
            WHERE city_id = searched_city_id AND term = (SELECT CAST(:name_term AS text))
            LIMIT {MAX_BRANCH_COUNT}
        ) AS terms
        CROSS JOIN LATERAL (SELECT * FROM places WHERE row_id = place_row_id LIMIT 1) AS place
        ORDER BY
            search_text LIKE ALL ({_format_list("word_patterns")}) DESC,
            point(lat, lng * :lng_scale) <-> point(:lat, :scaled_lng)
        LIMIT {branch_count}
    """)


SELECT_HAS_PLACES = text(f"""
    SELECT EXISTS (
        SELECT FROM unnest({_format_list("city_ids", "uuid")}) AS searched_city_id
        CROSS JOIN LATERAL (
            SELECT FROM place_terms WHERE city_id = searched_city_id ORDER BY term LIMIT 1
        ) AS first_term
    )
""").columns(column("has_places"))


def _join_ids(city_ids: Sequence[UUID]) -> str:
    return " ".join(city_id.hex for city_id in city_ids)


def _join_patterns(substrings: Sequence[str]) -> str:
    return " ".join(f"%{substring}%" for substring in substrings)


async def _fetch_rows(
    session: AsyncSession, statement: TextualSelect, parameters: dict[str, Any]
) -> list[Candidate]:
    rows = await execute_prebuilt(session, statement, parameters)
    return list(map(Candidate._make, rows.all()))


async def fetch_candidates(
    session: AsyncSession, lookup: Lookup, limits: Limits
) -> list[Candidate]:
    """Returns distinct places, which can include some that do not match the query."""
    parameters = {
        "city_ids": _join_ids(lookup.city_ids),
        "terms": " ".join(lookup.terms),
        "prefixes": " ".join(lookup.prefixes),
        "word_signature": compute_signature(*lookup.required_words),
        "word_patterns": "" if lookup.allows_typo else _join_patterns(lookup.required_words),
        "max_missing_bits": MAX_PAIRS_PER_TYPO if lookup.allows_typo else 0,
        "label_signature": compute_signature(lookup.cuisine_word),
        "label_pattern": f"%{lookup.cuisine_word}%",
        "cuisine_signature": compute_signature(lookup.cuisine_term),
        "cuisine_pattern": f"%{lookup.cuisine_term}%",
    }
    return await _fetch_rows(session, _build_lookup_statement(limits), parameters)


async def fetch_nearest_branches(
    session: AsyncSession,
    compact_name: str,
    *,
    city_ids: Sequence[UUID],
    origin: Coordinate,
    preferred_words: Sequence[str],
    branch_count: int,
) -> list[Candidate]:
    """Returns places named `compact_name`: those with all `preferred_words`, then the nearest."""
    lng_scale = math.cos(math.radians(origin.lat))
    parameters = {
        "city_ids": _join_ids(city_ids),
        "name_term": format_name_term(compact_name),
        "word_patterns": _join_patterns(preferred_words),
        "lat": origin.lat,
        "scaled_lng": origin.lng * lng_scale,
        "lng_scale": lng_scale,
    }
    return await _fetch_rows(session, _build_branches_statement(branch_count), parameters)


async def has_places(session: AsyncSession, city_ids: Sequence[UUID]) -> bool:
    row = await fetch_row(session, SELECT_HAS_PLACES, {"city_ids": _join_ids(city_ids)})
    return row is not None and row.has_places
