"""Google's feature id, `0xCELL:0xCID`. The format is undocumented; see docs/map-links.md."""

import re

import s2cell

from forkroll.places.links.model import Coordinate

_FEATURE_ID = re.compile(r"0x(?P<cell>[0-9a-f]{1,16}):0x(?P<cid>[0-9a-f]{1,16})", re.IGNORECASE)


def convert_to_cid(identifier: str) -> str:
    """Returns a feature id's decimal `cid`, and any other identifier unchanged."""
    match = _FEATURE_ID.fullmatch(identifier)
    cid = int(match["cid"], 16) if match else 0
    return str(cid) if cid else identifier


def estimate_coordinate(identifier: str) -> Coordinate | None:
    """Returns the center of a feature id's S2 cell, which can be 13 km from the place."""
    match = _FEATURE_ID.fullmatch(identifier)
    cell_id = int(match["cell"], 16) if match else 0
    # The lowest set bit encodes the cell's level. Bit 0 selects a leaf cell.
    if cell_id == 0 or not s2cell.cell_id_is_valid(cell_id | 1):
        return None
    return Coordinate(*s2cell.cell_id_to_lat_lon(cell_id | 1))
