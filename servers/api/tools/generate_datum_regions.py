"""Prints the regions in which the app converts a pin to GCJ-02, as GeoJSON geometries.

They derive from the link parser's regions (© OpenStreetMap contributors, ODbL 1.0).
`npm run generate:datum-regions` writes them.
"""

import json

import shapely

from forkroll.places.links.regions import SEPARATE_REGIONS, load_polygons

# About 2 km, so that a phone tests a map's pins quickly. The outline grows by the same distance
# first, so the simplified one still contains every border town.
TOLERANCE_DEGREES = 0.02
PRECISION_DEGREES = 0.0001


def build_regions() -> dict[str, object]:
    polygons = load_polygons()
    outline = polygons["outline"].buffer(TOLERANCE_DEGREES).simplify(TOLERANCE_DEGREES)
    mainland = outline - shapely.union_all([polygons[region] for region in SEPARATE_REGIONS])
    return {
        name: shapely.set_precision(geometry, PRECISION_DEGREES).__geo_interface__
        for name, geometry in {"mainland": mainland, "outline": outline}.items()
    }


if __name__ == "__main__":
    print(json.dumps(build_regions(), separators=(",", ":")))
