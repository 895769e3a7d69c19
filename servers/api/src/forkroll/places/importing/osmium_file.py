"""Reads OpenStreetMap PBF and XML."""

from collections.abc import Iterable, Iterator
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import NODE, WAY, Location, Node, Relation, Way

from forkroll.places.importing.osm_elements import OsmElement
from forkroll.places.importing.osm_tags import RELEVANT_TAGS
from forkroll.places.links.model import Coordinate


def _list_points(locations: Iterable[Location]) -> list[Coordinate]:
    return [Coordinate(location.lat, location.lon) for location in locations if location.valid()]


class OsmiumFile:
    def __init__(self, path: Path, file_format: str) -> None:
        self._file = osmium.io.File(path, file_format)

    def read_relevant_elements(self) -> Iterator[OsmElement]:
        tag_filter = osmium.filter.TagFilter(*RELEVANT_TAGS)
        for entity in osmium.FileProcessor(self._file).with_filter(tag_filter):
            tags = dict(entity.tags)
            if isinstance(entity, Node):
                yield OsmElement(f"node/{entity.id}", tags, _list_points([entity.location]))
            elif isinstance(entity, Way):
                points = _list_points(node.location for node in entity.nodes)
                yield OsmElement(
                    f"way/{entity.id}", tags, points, [node.ref for node in entity.nodes]
                )
            elif isinstance(entity, Relation):
                yield OsmElement(
                    f"relation/{entity.id}",
                    tags,
                    node_ids=[member.ref for member in entity.members if member.type == "n"],
                    way_ids=[member.ref for member in entity.members if member.type == "w"],
                )

    def read_way_nodes(self, way_ids: set[int]) -> dict[int, list[int]]:
        ways = osmium.FileProcessor(self._file, WAY).with_filter(osmium.filter.IdFilter(way_ids))
        return {way.id: [node.ref for node in way.nodes] for way in ways if isinstance(way, Way)}

    def read_node_locations(self, node_ids: set[int]) -> dict[int, Coordinate]:
        # IdFilter is a bitmap over the id range, which takes 1.5 GB for node ids, so every
        # location goes to a disk-backed index instead.
        with TemporaryDirectory() as directory:
            index = osmium.index.create_map(f"sparse_file_array,{directory}/nodes")
            handler = osmium.NodeLocationsForWays(index)
            handler.ignore_errors()
            # The handler sorts the index when a way follows the nodes; Overpass writes ways first.
            for entity_type in (NODE, WAY):
                with osmium.io.Reader(self._file, entity_type) as reader:
                    osmium.apply(reader, handler)
            locations = {}
            for node_id in node_ids:
                with suppress(KeyError):
                    location = index.get(node_id)
                    locations[node_id] = Coordinate(location.lat, location.lon)
            return locations
