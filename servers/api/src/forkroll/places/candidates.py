"""Fetches places by term prefix. The limits bound the work, whatever the size of the catalog."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, column, text
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.database import fetch_row
from forkroll.places.terms import compute_signature

MAX_SCANNED_PER_PREFIX = 500
MAX_MATCHES_PER_PREFIX = 20
MAX_CANDIDATE_COUNT = 45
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
    cuisine: str | None
    lat: float
    lng: float
    search_names: list[str]
    search_text: str


# Each LIMIT also stops the planner from reordering the loops, so cities and prefixes are tried in
# the given order. The scalar subqueries hide the array lengths, so one cached plan serves every
# query. Lists are passed as text, which the driver encodes several times faster.
# chr(1114111) is the last code point.
CANDIDATES_SQL = text(f"""
    SELECT DISTINCT ON (row_id) {", ".join(Candidate._fields)}
    FROM (
        SELECT city_matches.*
        FROM unnest((SELECT string_to_array(:city_ids, ' ')::uuid[])) AS city (id)
        CROSS JOIN LATERAL (
            SELECT prefix_matches.*
            FROM unnest((SELECT string_to_array(:prefixes, ' '))) AS probe (prefix)
            CROSS JOIN LATERAL (
                SELECT place.*
                FROM (
                    SELECT place_row_id, signature FROM place_terms
                    WHERE city_id = city.id AND term >= prefix AND term < prefix || chr(1114111)
                    ORDER BY term LIMIT {MAX_SCANNED_PER_PREFIX}
                ) AS terms
                CROSS JOIN LATERAL (
                    SELECT * FROM places WHERE row_id = place_row_id LIMIT 1
                ) AS place
                WHERE (
                        bit_count((:signature & ~signature)::bit(64)) <= :max_missing_bits
                        OR :other_signature & ~signature = 0
                    )
                    AND search_text LIKE ALL ((SELECT string_to_array(:all_patterns, ' '))::text[])
                    AND search_text LIKE ANY ((SELECT string_to_array(:any_patterns, ' '))::text[])
                LIMIT {MAX_MATCHES_PER_PREFIX}
            ) AS prefix_matches
            LIMIT {MAX_CANDIDATE_COUNT}
        ) AS city_matches
        LIMIT {MAX_CANDIDATE_COUNT}
    ) AS matches
""")
# Declared columns let SQLAlchemy cache the result's metadata.
SELECT_CANDIDATES = CANDIDATES_SQL.bindparams(
    bindparam("signature", type_=BigInteger), bindparam("other_signature", type_=BigInteger)
).columns(*map(column, Candidate._fields))

SELECT_HAS_PLACES = text("""
    SELECT EXISTS (
        SELECT FROM unnest(string_to_array(:city_ids, ' ')::uuid[]) AS city (id)
        CROSS JOIN LATERAL (
            SELECT FROM place_terms WHERE city_id = city.id ORDER BY term LIMIT 1
        ) AS first_term
    )
""").columns(column("has_places"))


class TextFilter(NamedTuple):
    """What a candidate's `search_text` must contain. It can admit places that do not match."""

    words: Sequence[str] = ()
    alternatives: tuple[str, str] = ("", "")
    allows_typo: bool = False


def _format_patterns(substrings: Sequence[str]) -> str:
    return " ".join(f"%{substring}%" for substring in substrings) or "%"


async def fetch_candidates(
    session: AsyncSession, city_ids: Sequence[UUID], prefixes: Sequence[str], required: TextFilter
) -> list[Candidate]:
    """Returns distinct places. Every string must be normalized, so that it has no space or `%`."""
    connection = await session.connection()
    rows = await connection.execute(
        SELECT_CANDIDATES,
        {
            "city_ids": " ".join(map(str, city_ids)),
            "prefixes": " ".join(prefixes),
            "signature": compute_signature(*required.words, required.alternatives[0]),
            "other_signature": compute_signature(*required.words, required.alternatives[1]),
            "max_missing_bits": MAX_PAIRS_PER_TYPO if required.allows_typo else 0,
            "all_patterns": _format_patterns(() if required.allows_typo else required.words),
            "any_patterns": _format_patterns(required.alternatives),
        },
    )
    return list(map(Candidate._make, rows.all()))


async def has_places(session: AsyncSession, city_ids: Sequence[UUID]) -> bool:
    row = await fetch_row(session, SELECT_HAS_PLACES, {"city_ids": " ".join(map(str, city_ids))})
    return row is not None and row.has_places
