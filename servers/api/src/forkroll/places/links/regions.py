"""The regions where map services apply a Chinese datum.

A bounding box is not enough: China's includes Korea and western Japan, and Hong Kong's includes
part of Shenzhen.
"""

from functools import cache
from importlib.resources import files
from typing import Literal

import shapely

from forkroll.places.links.model import Coordinate

Region = Literal["mainland", "hong_kong", "macau", "taiwan"]

SEPARATE_REGIONS: tuple[Region, ...] = ("hong_kong", "macau", "taiwan")


def find_region(coordinate: Coordinate) -> Region | None:
    """Returns the region that contains a WGS-84 `coordinate`, or None if it is in none of them."""
    polygons = load_polygons()
    point = shapely.Point(coordinate.lng, coordinate.lat)
    for region in SEPARATE_REGIONS:
        if polygons[region].contains(point):
            return region
    return "mainland" if polygons["outline"].contains(point) else None


@cache
def load_polygons() -> dict[str, shapely.geometry.base.BaseGeometry]:
    lines = (files(__package__) / "datum_regions.tsv").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    polygons = {name: shapely.from_wkt(wkt) for name, wkt in rows}
    shapely.prepare(list(polygons.values()))
    return polygons
