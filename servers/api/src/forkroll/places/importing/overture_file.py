"""Reads the `place` type of Overture Maps GeoParquet."""

import re
from collections.abc import Iterator
from pathlib import Path

import shapely
from pyarrow.parquet import ParquetFile
from pydantic import BaseModel

from forkroll.places.areas import parse_area
from forkroll.places.cuisines import parse_cuisines
from forkroll.places.facts import parse_first, parse_phone, parse_website, select_diets
from forkroll.places.importing.items import (
    PlaceFileError,
    SkipReason,
    SourceItem,
    check_coordinate,
    clean_text,
)
from forkroll.places.records import PlaceRecord

_BATCH_SIZE = 5_000
# "Pearl St" in "926 Pearl St Ste 100, Boulder".
_STREET = re.compile(r"\d\S* (.+?)(?: (?:Ste|Suite|Unit|Apt)\b| #|,|$)")
_REQUIRED_COLUMNS = ["id", "geometry", "names", "taxonomy", "addresses"]


class _Names(BaseModel):
    primary: str | None = None
    common: list[tuple[str, str]] | None = None


class _Taxonomy(BaseModel):
    hierarchy: list[str]


class _Address(BaseModel):
    freeform: str | None = None
    locality: str | None = None
    country: str | None = None


class _Row(BaseModel):
    id: str
    geometry: bytes | None
    names: _Names | None
    taxonomy: _Taxonomy
    addresses: list[_Address] | None
    operating_status: str | None = None
    phones: list[str] | None = None
    websites: list[str] | None = None
    version: int | None = None


def _format_address(address: _Address) -> str | None:
    line = clean_text(address.freeform)
    # `locality` varies within one file: "Boulder", "BOULDER", "Boulder, CO, US".
    locality = (clean_text(address.locality) or "").partition(",")[0]
    locality = locality.title() if locality.isupper() else locality
    if line is None or not locality:
        return line
    if address.country in ("JP", "CN", "TW") and not locality.isascii():
        return line if locality in line else locality + line
    return f"{line}, {locality}"


def _convert_row(row: _Row) -> SourceItem:
    names = row.names or _Names()
    if row.operating_status == "permanently_closed":
        return SkipReason.CLOSED
    if not (name := clean_text(names.primary)):
        return SkipReason.UNNAMED
    if row.geometry is None or (point := shapely.from_wkb(row.geometry).centroid).is_empty:
        return SkipReason.NO_LOCATION
    check_coordinate(row.id, point.y, point.x)
    translations = {language[:2]: clean_text(text) for language, text in names.common or []}
    address = _format_address(row.addresses[0]) if row.addresses else None
    street = _STREET.match(address or "")
    # The hierarchy runs from food_and_drink to the most specific category. Like
    # an OpenStreetMap amenity, its second level stands in for an unlisted cuisine.
    cuisines = parse_cuisines(row.taxonomy.hierarchy[:0:-1])
    return PlaceRecord(
        place_id=f"overture:{row.id}",
        name=name,
        lat=round(point.y, 7),
        lng=round(point.x, 7),
        name_en=translations.get("en"),
        name_zh=translations.get("zh"),
        name_ja=translations.get("ja"),
        address=address,
        area=parse_area(address or "") or (street[1] if street else None),
        cuisines=cuisines,
        phone=parse_first(parse_phone, row.phones or []),
        website=parse_first(parse_website, row.websites or []),
        diets=select_diets(cuisines),
        version=row.version,
    )


def read_overture_file(path: Path) -> Iterator[SourceItem]:
    with ParquetFile(path) as file:
        available_columns = file.schema_arrow.names
        if missing := [name for name in _REQUIRED_COLUMNS if name not in available_columns]:
            raise PlaceFileError(
                f"the Parquet file lacks the columns {', '.join(missing)}; expected the `place` "
                "type of an Overture release that has `taxonomy`"
            )
        columns = [name for name in _Row.model_fields if name in available_columns]
        for batch in file.iter_batches(_BATCH_SIZE, columns=columns):
            for row in batch.to_pylist():
                hierarchy = (row["taxonomy"] or {}).get("hierarchy") or []
                if hierarchy[:1] == ["food_and_drink"]:
                    yield _convert_row(_Row.model_validate(row))
