"""Recognizes a file by its content, and reads the entries of every list in it."""

import re
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO
from itertools import islice
from pathlib import PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

import chardet

from forkroll.core.errors import ErrorCode, UnprocessableError
from forkroll.core.text import clean_line
from forkroll.imports import limits
from forkroll.imports.columns import Column
from forkroll.imports.reading.entries import ListEntry
from forkroll.imports.reading.geojson import read_geojson
from forkroll.imports.reading.kml import read_kml
from forkroll.imports.reading.lines import read_lines
from forkroll.imports.reading.tables import find_table_layout, has_several_columns, read_table
from forkroll.places.links.resolver import contains_map_link

# What spreadsheet programs write in the app's languages and their neighbors.
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp932", "gb18030", "big5hkscs", "cp949", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
# Around a list that was copied from a chat or a document.
CODE_FENCE = re.compile(r"```\w*\n(.*)\n```", re.DOTALL)
TABLE_SUFFIXES = {".csv", ".tsv"}
ARCHIVED_SUFFIXES = {".csv", ".json", ".geojson", ".kml", ".kmz", ".zip"}
WORKBOOK_SUFFIXES = {".xls", ".xlsx", ".numbers", ".ods"}
MAX_LIST_NAME_LENGTH = 100
# `RuntimeError` stands for a password.
ARCHIVE_ERRORS = (BadZipFile, EOFError, OSError, RuntimeError, ValueError, zlib.error)
# Takeout's ZIP also holds files that are not lists.
NOT_A_LIST_CODES = {ErrorCode.IMPORT_UNSUPPORTED, ErrorCode.IMPORT_NO_NAME_COLUMN}


@dataclass
class ArchiveBudget:
    """What an archive and those inside it have used so far."""

    byte_count: int = 0
    entry_count: int = 0


def decode_text(data: bytes) -> str:
    encoding = chardet.detect(
        data, max_bytes=limits.MAX_LIST_BYTES, include_encodings=ENCODINGS, prefer_superset=True
    )["encoding"]
    if encoding is None:
        raise UnprocessableError(ErrorCode.IMPORT_UNSUPPORTED, "The file is not text")
    return data.decode(encoding, errors="replace")


def _read_text(text: str, suffix: str) -> Iterator[ListEntry]:
    text = text.replace("\r\n", "\n").replace("\r", "\n").strip("\n ")
    if fenced := CODE_FENCE.fullmatch(text):
        text = fenced[1]
    text = text.lstrip()
    if text.startswith("<"):
        return read_kml(text)
    if text.startswith("{") or suffix in (".json", ".geojson"):
        return read_geojson(text)
    layout = find_table_layout(text)
    # Among pasted lines, a single known word such as "Restaurants" is only a heading.
    if layout and (suffix in TABLE_SUFFIXES or len(layout.columns) > 1):
        return read_table(text, layout)
    if suffix in TABLE_SUFFIXES and has_several_columns(text):
        raise UnprocessableError(ErrorCode.IMPORT_NO_NAME_COLUMN, "The table has no name column")
    has_heading = layout is not None and layout.header_index == 0
    return read_lines(text.partition("\n")[2] if has_heading else text)


def _collect_entries(entries: Iterator[ListEntry]) -> list[ListEntry]:
    collected_entries = list(islice(entries, limits.MAX_ROW_COUNT + 1))
    limits.enforce_row_limit(len(collected_entries))
    return collected_entries


def _read_list(data: bytes, path: PurePosixPath) -> list[ListEntry]:
    limits.enforce_byte_limit(len(data), limits.MAX_LIST_BYTES)
    return _collect_entries(_read_text(decode_text(data), path.suffix.lower()))


def _name_list(entries: list[ListEntry], path: PurePosixPath) -> list[ListEntry]:
    list_name = clean_line(path.stem[:MAX_LIST_NAME_LENGTH]) or None
    for entry in entries:
        entry.list_name = entry.list_name or list_name
    return entries


def _extract_files(data: bytes, budget: ArchiveBudget) -> Iterator[tuple[PurePosixPath, bytes]]:
    try:
        with ZipFile(BytesIO(data)) as archive:
            budget.entry_count += len(archive.infolist())
            if budget.entry_count > limits.MAX_ARCHIVE_ENTRY_COUNT:
                raise UnprocessableError(
                    ErrorCode.IMPORT_TOO_LARGE,
                    f"The archive has more than {limits.MAX_ARCHIVE_ENTRY_COUNT} files",
                )
            for info in archive.infolist():
                path = PurePosixPath(info.filename)
                if path.suffix.lower() in ARCHIVED_SUFFIXES and not path.name.startswith("."):
                    budget.byte_count += info.file_size
                    limits.enforce_byte_limit(budget.byte_count, limits.MAX_LIST_BYTES)
                    # `zipfile` does not bound what the other methods expand to.
                    if info.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                        raise UnprocessableError(
                            ErrorCode.IMPORT_UNSUPPORTED, "The archive does not use Deflate"
                        )
                    with archive.open(info) as file:
                        # With a size, a false `file_size` cannot make the file expand further.
                        yield path, file.read(info.file_size)
    except ARCHIVE_ERRORS as error:
        raise limits.build_damage_error("ZIP", error) from error


def _read_archived_list(data: bytes, path: PurePosixPath) -> list[ListEntry]:
    try:
        entries = _read_list(data, path)
    except UnprocessableError as error:
        if error.body.code in NOT_A_LIST_CODES:
            return []
        raise
    if path.suffix.lower() == ".kml":
        # Every KMZ calls it `doc.kml`, so the list takes the archive's name.
        return entries if path.stem == "doc" else _name_list(entries, path)
    # Contacts, and the home and work addresses, also have names but no map links.
    has_map_link = any(contains_map_link(entry.get_value(Column.URL)) for entry in entries)
    return _name_list(entries, path) if has_map_link else []


def _read_archive(data: bytes, budget: ArchiveBudget, depth: int) -> Iterator[ListEntry]:
    if depth > limits.MAX_ARCHIVE_DEPTH:
        raise limits.build_depth_error()
    for path, file_data in _extract_files(data, budget):
        if file_data.startswith(ZIP_SIGNATURE):
            yield from _name_list(
                _collect_entries(_read_archive(file_data, budget, depth + 1)), path
            )
        else:
            yield from _read_archived_list(file_data, path)


def read_file(data: bytes, file_name: str) -> list[ListEntry]:
    """Raises an `ApiError` whose code names the cause if the file has no readable entry."""
    path = PurePosixPath(file_name)
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        raise UnprocessableError(ErrorCode.IMPORT_WORKBOOK, "The file is a workbook, not CSV")
    if data.startswith(ZIP_SIGNATURE):
        entries = _collect_entries(_read_archive(data, ArchiveBudget(), depth=1))
    else:
        entries = _read_list(data, path)
    if not entries:
        raise UnprocessableError(ErrorCode.IMPORT_EMPTY, "The file holds no list of places")
    return _name_list(entries, path)
