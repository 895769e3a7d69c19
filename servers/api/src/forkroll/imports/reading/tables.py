"""Reads a Takeout list or a spreadsheet that was saved as CSV or copied as tab-separated text."""

import csv
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from forkroll.imports.columns import Column, find_column, is_title_header, unescape_cell
from forkroll.imports.limits import build_damage_error
from forkroll.imports.reading.entries import ListEntry

DELIMITERS = ",;\t"
# The header can follow a title, a description or export details.
SAMPLE_ROW_COUNT = 30
SAMPLE_LENGTH = 50_000
MAX_COLUMN_COUNT = 100
TAKEOUT_URL_INDEX = 2
TAKEOUT_COLUMNS_BY_WIDTH: dict[int, list[Column | None]] = {
    4: [Column.NAME, Column.NOTE, Column.URL, Column.NOTE],
    5: [Column.NAME, Column.NOTE, Column.URL, Column.TAGS, Column.NOTE],
}


@dataclass(frozen=True)
class TableLayout:
    delimiter: str
    header_index: int
    columns: list[Column | None]
    is_takeout: bool

    def count_known_columns(self) -> int:
        return len(set(self.columns) - {None})


def _read_rows(text: str, delimiter: str, *, strict: bool = False) -> Iterator[list[str]]:
    rows = csv.reader(StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=strict)
    return (row[:MAX_COLUMN_COUNT] for row in rows)


def _has_url(row: list[str], index: int) -> bool:
    return index < len(row) and row[index].startswith(("http://", "https://"))


def _find_named_layouts(rows: list[list[str]], delimiter: str) -> Iterator[TableLayout]:
    for header_index, header in enumerate(rows):
        columns = [find_column(cell) for cell in header]
        if Column.NAME not in columns:
            continue
        if Column.URL not in columns:
            for index, column in enumerate(columns):
                if column is None and any(_has_url(row, index) for row in rows[header_index:]):
                    columns[index] = Column.URL
        is_takeout = is_title_header(header[columns.index(Column.NAME)])
        yield TableLayout(delimiter, header_index, columns, is_takeout)


def _find_takeout_layouts(rows: list[list[str]], delimiter: str) -> Iterator[TableLayout]:
    """Takeout's column names follow the account's language, but their order does not."""
    header_index = None
    for index, row in enumerate(rows):
        if _has_url(row, TAKEOUT_URL_INDEX):
            if header_index is not None:
                columns = TAKEOUT_COLUMNS_BY_WIDTH[len(rows[header_index])]
                yield TableLayout(delimiter, header_index, columns, is_takeout=True)
            return
        if len(row) in TAKEOUT_COLUMNS_BY_WIDTH and all(row):
            header_index = index


def find_table_layout(text: str) -> TableLayout | None:
    """Returns the delimiter and header that give the most known columns, including the name.

    `csv.Sniffer` cannot do this, because rows above the header mislead it.
    """
    samples = {}
    for delimiter in DELIMITERS:
        with suppress(csv.Error):
            rows = _read_rows(text[:SAMPLE_LENGTH], delimiter)
            samples[delimiter] = list(islice(rows, SAMPLE_ROW_COUNT))
    for find_layouts in (_find_named_layouts, _find_takeout_layouts):
        layouts = [
            layout
            for delimiter, rows in samples.items()
            for layout in find_layouts(rows, delimiter)
        ]
        if layouts:
            return max(
                layouts, key=lambda layout: (layout.count_known_columns(), len(layout.columns))
            )
    return None


def has_several_columns(text: str) -> bool:
    """Whether most rows have several cells. A one-column CSV is the same as plain lines."""
    for delimiter in DELIMITERS:
        rows = [row for row in _read_rows(text[:SAMPLE_LENGTH], delimiter) if row]
        if sum(len(row) > 1 for row in rows) * 2 > len(rows):
            return True
    return False


def read_table(text: str, layout: TableLayout) -> Iterator[ListEntry]:
    # Without `strict`, an unclosed quote would silently swallow every later row.
    rows = _read_rows(text, layout.delimiter, strict=True)
    try:
        for row in islice(rows, layout.header_index + 1, None):
            if any(row):
                entry = ListEntry(is_takeout=layout.is_takeout)
                entry.add_values(zip(layout.columns, map(unescape_cell, row), strict=False))
                if entry.values:
                    yield entry
    except csv.Error as error:
        raise build_damage_error("CSV", error) from error
