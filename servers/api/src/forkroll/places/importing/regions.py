"""Finds the places that a replacing import deletes."""

from collections import defaultdict
from collections.abc import Container
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

import shapely
from sqlalchemy import Connection, select

from forkroll.cities.table import locate_city
from forkroll.places.models import Place

SCAN_BATCH_SIZE = 10_000


class Region(NamedTuple):
    """Where the catalog becomes the files. The default is the whole world."""

    south: float = -90
    west: float = -180
    north: float = 90
    east: float = 180
    is_limited_to_files: bool = False


class FileArea:
    """The convex hull of each file's places in each city.

    One bounding box would also cover the neighboring ward, and the countries between two cities.
    """

    def __init__(self) -> None:
        self._points: dict[tuple[Path, UUID], list[tuple[float, float]]] = defaultdict(list)

    def add_point(self, path: Path, lat: float, lng: float) -> None:
        self._points[path, locate_city(lat, lng).id].append((lng, lat))

    def build_index(self) -> shapely.STRtree:
        return shapely.STRtree(
            [shapely.MultiPoint(points).convex_hull for points in self._points.values()]
        )


@dataclass
class ObsoletePlaces:
    place_ids: list[str] = field(default_factory=list)
    outside_count: int = 0
    """How many of them are outside the area of the files."""


def find_obsolete_places(
    connection: Connection, region: Region, area: FileArea, current_ids: Container[str]
) -> ObsoletePlaces:
    hulls = area.build_index()
    obsolete = ObsoletePlaces()
    statement = select(Place.place_id, Place.lat, Place.lng).where(
        Place.lat.between(region.south, region.north), Place.lng.between(region.west, region.east)
    )
    for place_id, lat, lng in connection.execute(
        statement.execution_options(yield_per=SCAN_BATCH_SIZE)
    ):
        if place_id in current_ids:
            continue
        is_inside = len(hulls.query(shapely.Point(lng, lat), predicate="intersects")) > 0
        if is_inside or not region.is_limited_to_files:
            obsolete.place_ids.append(place_id)
            obsolete.outside_count += not is_inside
    return obsolete
