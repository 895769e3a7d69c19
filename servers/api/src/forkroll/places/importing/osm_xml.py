"""Reads the parts of OpenStreetMap XML that osmium ignores."""

from typing import IO, NamedTuple
from xml.parsers.expat import ExpatError, ParserCreate

from forkroll.places.importing.items import PlaceFileError, check_overpass_remark


class Deletion(NamedTuple):
    """An element that a history file or an editor marks as deleted."""

    place_id: str
    version: int | None


def scan_osm_xml(stream: IO[bytes]) -> dict[str, Deletion]:
    """Returns the deletions by ids such as `node/1`, and checks an Overpass remark."""
    parser = ParserCreate()
    parser.buffer_text = True
    deletions = {}

    def handle_start(name: str, attributes: dict[str, str]) -> None:
        parser.CharacterDataHandler = check_overpass_remark if name == "remark" else None
        if name not in ("node", "way", "relation"):
            return
        osm_id = f"{name}/{attributes.get('id')}"
        if attributes.get("action") == "delete" or attributes.get("visible") == "false":
            deletions[osm_id] = Deletion(f"osm:{osm_id}", int(attributes.get("version", 0)) or None)
        else:
            # A history file lists a restored element after its deletion.
            deletions.pop(osm_id, None)

    parser.StartElementHandler = handle_start
    try:
        parser.ParseFile(stream)
    except ExpatError as error:
        raise PlaceFileError(f"XML parsing error: {error}") from error
    return deletions
