"""Locates OpenStreetMap ways and relations, which refer to their nodes by id."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol

from forkroll.places.importing.items import SourceItem
from forkroll.places.importing.osm_tags import convert_element
from forkroll.places.links.model import Coordinate


@dataclass(frozen=True, slots=True)
class OsmElement:
    osm_id: str
    tags: Mapping[str, object]
    points: Sequence[Coordinate] = ()
    """The geometry that the element itself carries, if any."""
    node_ids: Sequence[int] = ()
    way_ids: Sequence[int] = ()
    version: int | None = None


class OsmFile(Protocol):
    """Each method is one streaming pass over the file."""

    def read_relevant_elements(self) -> Iterator[OsmElement]: ...

    def read_way_nodes(self, way_ids: set[int]) -> dict[int, list[int]]: ...

    def read_node_locations(self, node_ids: set[int]) -> dict[int, Coordinate]: ...


def compute_center(points: Sequence[Coordinate]) -> Coordinate | None:
    """Returns the center of the bounding box, as Overpass's `out center` does."""
    if not points:
        return None
    lats, lngs = zip(*points, strict=True)
    return Coordinate(round((min(lats) + max(lats)) / 2, 7), round((min(lngs) + max(lngs)) / 2, 7))


def _convert_located(element: OsmElement, points: Sequence[Coordinate]) -> Iterator[SourceItem]:
    center = compute_center(points)
    osm_id = element.osm_id
    # An editor numbers the elements that it has not uploaded from -1, in every file.
    if center and "/-" in osm_id:
        osm_id += f"@{center.lat},{center.lng}"
    return convert_element(osm_id, element.tags, center, element.version)


def read_osm_file(file: OsmFile) -> Iterator[SourceItem]:
    """Holds only the relevant ways and relations in memory, in whatever order the file has them."""
    unlocated = []
    for element in file.read_relevant_elements():
        if element.points:
            yield from _convert_located(element, element.points)
        else:
            unlocated.append(element)

    way_ids = {way_id for element in unlocated for way_id in element.way_ids}
    way_nodes = file.read_way_nodes(way_ids) if way_ids else {}

    def list_node_ids(element: OsmElement) -> Iterator[int]:
        yield from element.node_ids
        for way_id in element.way_ids:
            yield from way_nodes.get(way_id, [])

    node_ids = {node_id for element in unlocated for node_id in list_node_ids(element)}
    locations = file.read_node_locations(node_ids) if node_ids else {}
    for element in unlocated:
        # An extract lacks the nodes outside its boundary; the remaining ones locate the way.
        points = [locations[node_id] for node_id in list_node_ids(element) if node_id in locations]
        yield from _convert_located(element, points)
