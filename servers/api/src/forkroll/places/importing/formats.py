"""Chooses a reader by a file's first bytes, because downloads often have no useful extension."""

import bz2
import gzip
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from itertools import chain
from pathlib import Path
from typing import IO, cast

import ijson
from pydantic import ValidationError
from shapely.errors import ShapelyError

from forkroll.places.importing.items import PlaceFileError, SourceItem
from forkroll.places.importing.json_files import StreamOpener, read_json_file
from forkroll.places.importing.osm_elements import read_osm_file
from forkroll.places.importing.osm_xml import Deletion, scan_osm_xml
from forkroll.places.importing.osmium_file import OsmiumFile
from forkroll.places.importing.overture_file import read_overture_file

_HEAD_SIZE = 1024
# As Overpass writes it in JSON and XML, and overpass-turbo in GeoJSON.
_HEADER_TIMESTAMP = re.compile(rb'(?:osm_base"?|"timestamp")[=:] ?"(\d{4}-[\dT:-]+Z)"')
_UTF8_BOM = b"\xef\xbb\xbf"
_COMPRESSIONS: dict[bytes, tuple[str, Callable[[Path, str], object]]] = {
    b"\x1f\x8b": (".gz", gzip.open),
    b"BZ": (".bz2", bz2.open),
}
# osmium raises RuntimeError; pyarrow's errors derive from ValueError and OSError.
_READ_ERRORS = (
    OSError,
    EOFError,
    RuntimeError,
    ValueError,
    ijson.JSONError,
    ShapelyError,
)


def _open_file(path: Path) -> tuple[str, StreamOpener]:
    """Returns the extension of the file's compression, and a function that decompresses it."""
    with path.open("rb") as file:
        extension, open_file = _COMPRESSIONS.get(file.read(2), ("", open))

    def open_stream() -> IO[bytes]:
        stream = cast("IO[bytes]", open_file(path, "rb"))
        if stream.read(len(_UTF8_BOM)) != _UTF8_BOM:
            stream.seek(0)
        return stream

    return extension, open_stream


def _read_head(open_stream: StreamOpener) -> bytes:
    with open_stream() as stream:
        return stream.read(_HEAD_SIZE).lstrip()


def _is_pbf(head: bytes) -> bool:
    return b"OSMHeader" in head[:16]


def _read_items(path: Path) -> Iterator[SourceItem | Deletion]:
    extension, open_stream = _open_file(path)
    head = _read_head(open_stream)
    if head.startswith(b"PAR1"):
        return read_overture_file(path)
    if _is_pbf(head):
        return read_osm_file(OsmiumFile(path, "pbf"))
    if head.startswith(b"<"):
        with open_stream() as stream:
            deletions = scan_osm_xml(stream)
        file = OsmiumFile(path, f"osm{extension}", deletions)
        return chain(read_osm_file(file), deletions.values())
    if head.startswith(b"{"):
        return read_json_file(open_stream)
    raise PlaceFileError(
        "expected OSM PBF, Overture GeoParquet, or UTF-8 OSM XML, Overpass JSON or GeoJSON; "
        + (f"the file starts with {head[:16]!r}" if head else "the file is empty")
    )


@contextmanager
def _report_defects(path: Path) -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        problem = error.errors()[0]
        field = ".".join(map(str, problem["loc"])) or "record"
        cause = f"invalid {field} {problem['input']!r:.80}: {problem['msg']}"
        raise PlaceFileError(f"{path}: {cause}") from error
    except (PlaceFileError, *_READ_ERRORS) as error:
        raise PlaceFileError(f"{path}: {str(error).strip()}") from error


def read_file_timestamp(path: Path) -> str | None:
    """Returns the ISO 8601 time of the data, if the file's header states it."""
    with _report_defects(path):
        head = _read_head(_open_file(path)[1])
        if _is_pbf(head):
            return OsmiumFile(path, "pbf").read_timestamp()
    return match[1].decode() if (match := _HEADER_TIMESTAMP.search(head)) else None


def read_place_file(path: Path) -> Iterator[SourceItem | Deletion]:
    """Raises `PlaceFileError`, naming `path` and the cause, for any defect of the file."""
    with _report_defects(path):
        yield from _read_items(path)
