"""Reads OpenStreetMap PBF and XML."""

from collections.abc import Container, Iterable, Iterator
from contextlib import suppress
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import NODE, NOTHING, WAY, Location, Node, Relation, Way

from forkroll.places.importing.osm_elements import OsmElement
from forkroll.places.importing.osm_tags import RELEVANT_TAGS
from forkroll.places.links.model import Coordinate


def _list_points(locations: Iterable[Location]) -> list[Coordinate]:
    return [Coordinate(location.lat, location.lon) for location in locations if location.valid()]


def _convert_entity(entity: Node | Way | Relation) -> OsmElement:
    # osmium reports a missing version as 0.
    create_element = partial(OsmElement, tags=dict(entity.tags), version=entity.version or None)
    if isinstance(entity, Node):
        return create_element(f"node/{entity.id}", points=_list_points([entity.location]))
    if isinstance(entity, Way):
        return create_element(
            f"way/{entity.id}",
            points=_list_points(node.location for node in entity.nodes),
            node_ids=[node.ref for node in entity.nodes],
        )
    return create_element(
        f"relation/{entity.id}",
        node_ids=[member.ref for member in entity.members if member.type == "n"],
        way_ids=[member.ref for member in entity.members if member.type == "w"],
    )


class OsmiumFile:
    """osmium's id filter and location index reject the negative ids of an editor's new elements."""

    def __init__(self, path: Path, file_format: str, deleted_ids: Container[str] = ()) -> None:
        self._file = osmium.io.File(path, file_format)
        self._deleted_ids = deleted_ids

    def read_timestamp(self) -> str | None:
        with osmium.io.Reader(self._file, NOTHING) as reader:
            return reader.header().get("osmosis_replication_timestamp") or None

    def read_relevant_elements(self) -> Iterator[OsmElement]:
        tag_filter = osmium.filter.TagFilter(*RELEVANT_TAGS)
        for entity in osmium.FileProcessor(self._file).with_filter(tag_filter):
            if isinstance(entity, Node | Way | Relation) and entity.visible:
                element = _convert_entity(entity)
                if element.osm_id not in self._deleted_ids:
                    yield element

    def read_way_nodes(self, way_ids: set[int]) -> dict[int, list[int]]:
        ways = osmium.FileProcessor(self._file, WAY)
        if min(way_ids) >= 0:
            ways = ways.with_filter(osmium.filter.IdFilter(way_ids))
        return {
            way.id: [node.ref for node in way.nodes]
            for way in ways
            if isinstance(way, Way) and way.id in way_ids
        }

    def read_node_locations(self, node_ids: set[int]) -> dict[int, Coordinate]:
        if min(node_ids) < 0:
            return {
                node.id: point
                for node in osmium.FileProcessor(self._file, NODE)
                if isinstance(node, Node) and node.id in node_ids
                for point in _list_points([node.location])
            }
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
