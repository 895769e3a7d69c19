"""Chooses a reader by a file's first bytes, because downloads often have no useful extension."""

import bz2
import gzip
import re
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import IO, cast

import ijson
from pydantic import ValidationError
from shapely.errors import ShapelyError

from forkroll.places.importing.items import PlaceFileError, SourceItem, check_overpass_remark
from forkroll.places.importing.json_files import StreamOpener, read_json_file
from forkroll.places.importing.osm_elements import read_osm_file
from forkroll.places.importing.osmium_file import OsmiumFile
from forkroll.places.importing.overture_file import read_overture_file

_HEAD_SIZE = 1024
_XML_REMARK = re.compile(rb"<remark>(.*)</remark>")
_UTF8_BOM = b"\xef\xbb\xbf"
_COMPRESSIONS: dict[bytes, tuple[str, Callable[[Path, str], object]]] = {
    b"\x1f\x8b": (".gz", gzip.open),
    b"BZ": (".bz2", bz2.open),
}
# osmium raises RuntimeError; pyarrow's errors derive from ValueError and OSError.
_READ_ERRORS = (OSError, EOFError, RuntimeError, ValueError, ijson.JSONError, ShapelyError)


def _check_xml_remarks(open_stream: StreamOpener) -> None:
    """osmium ignores the element, which Overpass writes on a line of its own."""
    with open_stream() as stream:
        for line in stream:
            if remark := _XML_REMARK.search(line):
                check_overpass_remark(remark[1].decode())


def _read_items(path: Path) -> Iterator[SourceItem]:
    with path.open("rb") as file:
        extension, open_file = _COMPRESSIONS.get(file.read(2), ("", open))

    def open_stream() -> IO[bytes]:
        stream = cast("IO[bytes]", open_file(path, "rb"))
        if stream.read(len(_UTF8_BOM)) != _UTF8_BOM:
            stream.seek(0)
        return stream

    with open_stream() as stream:
        head = stream.read(_HEAD_SIZE).lstrip()
    if head.startswith(b"PAR1"):
        return read_overture_file(path)
    if b"OSMHeader" in head[:16]:
        return read_osm_file(OsmiumFile(path, "pbf"))
    if head.startswith(b"<"):
        if b"Overpass API" in head:
            _check_xml_remarks(open_stream)
        return read_osm_file(OsmiumFile(path, f"osm{extension}"))
    if head.startswith(b"{"):
        return read_json_file(open_stream)
    raise PlaceFileError(
        "expected OSM PBF, Overture GeoParquet, or UTF-8 OSM XML, Overpass JSON or GeoJSON; "
        + (f"the file starts with {head[:16]!r}" if head else "the file is empty")
    )


def read_place_file(path: Path) -> Iterator[SourceItem]:
    """Raises `PlaceFileError`, naming `path` and the cause, for any defect of the file."""
    try:
        yield from _read_items(path)
    except ValidationError as error:
        problem = error.errors()[0]
        field = ".".join(map(str, problem["loc"])) or "record"
        cause = f"invalid {field} {problem['input']!r:.80}: {problem['msg']}"
        raise PlaceFileError(f"{path}: {cause}") from error
    except (PlaceFileError, *_READ_ERRORS) as error:
        raise PlaceFileError(f"{path}: {str(error).strip()}") from error
