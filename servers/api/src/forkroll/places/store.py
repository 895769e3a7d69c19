"""Writes place records and their search terms."""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum, auto
from itertools import islice

from sqlalchemy import Connection, delete, insert, select, text
from sqlalchemy.orm import Session

from forkroll.cities.table import CityRecord, locate_city
from forkroll.places.models import Place
from forkroll.places.records import PlaceRecord
from forkroll.places.schemas import MAX_ADDRESS_LENGTH
from forkroll.places.terms import SearchEntry, build_search_entry, compute_signature

BATCH_SIZE = 2_000

INSERT_TERMS = text("""
    INSERT INTO place_terms (place_row_id, city_id, signature, term)
    SELECT row_id, city_id, signature, unnest(string_to_array(terms, ' '))
    FROM unnest(CAST(:place_ids AS text[]), CAST(:terms AS text[]), CAST(:signatures AS bigint[]))
        AS batch (place_id, terms, signature)
    JOIN places USING (place_id)
""")


class StoreOutcome(StrEnum):
    ADDED = auto()
    UPDATED = auto()
    UNCHANGED = auto()


def _build_row(record: PlaceRecord, city: CityRecord, entry: SearchEntry) -> dict[str, object]:
    return {
        "place_id": record.place_id,
        "city_id": city.id,
        "name": record.name,
        "name_en": record.name_en,
        "name_zh": record.name_zh,
        "name_ja": record.name_ja,
        "branch": record.branch,
        "address": record.address and record.address[:MAX_ADDRESS_LENGTH],
        "area": record.area,
        "landmark": record.landmark,
        "landmark_en": record.landmark_en,
        "cuisine": next(iter(record.cuisines), None),
        "lat": record.lat,
        "lng": record.lng,
        "hours": record.hours,
        "phone": record.phone,
        "website": record.website,
        "diets": list(record.diets) or None,
        "search_names": entry.names,
        "search_readings": entry.readings,
        "search_text": entry.text,
    }


def _store_batch(database: Connection | Session, batch: list[PlaceRecord]) -> list[StoreOutcome]:
    stored = select(Place.__table__).where(Place.place_id.in_(item.place_id for item in batch))
    stored_rows = {row["place_id"]: row for row in database.execute(stored).mappings()}
    outcomes = []
    rows = []
    terms = []
    for record in batch:
        city = locate_city(record.lat, record.lng)
        entry = build_search_entry(record, city)
        row = _build_row(record, city, entry)
        stored_row = stored_rows.get(record.place_id)
        if stored_row and all(stored_row[column] == value for column, value in row.items()):
            outcomes.append(StoreOutcome.UNCHANGED)
            continue
        outcomes.append(StoreOutcome.UPDATED if stored_row else StoreOutcome.ADDED)
        rows.append(row)
        terms.append(" ".join(entry.terms))
    if rows:
        place_ids = [row["place_id"] for row in rows]
        signatures = [compute_signature(*str(row["search_text"]).split()) for row in rows]
        # Deleting a changed place also deletes its terms. Restaurants refer only to `place_id`.
        database.execute(delete(Place).where(Place.place_id.in_(stored_rows.keys() & place_ids)))
        database.execute(insert(Place), rows)
        database.execute(
            INSERT_TERMS, {"place_ids": place_ids, "terms": terms, "signatures": signatures}
        )
    return outcomes


def store_places(
    database: Connection | Session, records: Iterable[PlaceRecord]
) -> Counter[StoreOutcome]:
    """Adds or updates `records`, whose ids must be distinct, in the caller's transaction.

    From asynchronous code: `await session.run_sync(store_places, records)`.
    """
    counts: Counter[StoreOutcome] = Counter()
    remaining_records = iter(records)
    while batch := list(islice(remaining_records, BATCH_SIZE)):
        counts.update(_store_batch(database, batch))
    return counts
