"""Reads Overpass JSON and overpass-turbo GeoJSON."""

import re
from collections.abc import Callable, Iterator
from typing import IO, Literal

import ijson
from pydantic import BaseModel, TypeAdapter
from shapely.errors import ShapelyError
from shapely.geometry import shape

from forkroll.places.importing.items import PlaceFileError, SourceItem, check_overpass_remark
from forkroll.places.importing.osm_elements import OsmElement, compute_center, read_osm_file
from forkroll.places.importing.osm_tags import convert_element, is_relevant
from forkroll.places.links.model import Coordinate

StreamOpener = Callable[[], IO[bytes]]

_OSM_ID = re.compile(r"(node|way|relation)/\d+")
_VERSION: TypeAdapter[int | None] = TypeAdapter(int | None)


class _Point(BaseModel):
    lat: float | None = None
    lon: float | None = None


class _Geometry(_Point):
    center: _Point | None = None
    geometry: list[_Point | None] = []

    def list_points(self) -> list[Coordinate]:
        return [
            Coordinate(point.lat, point.lon)
            for point in [self, self.center, *self.geometry]
            if point and point.lat is not None and point.lon is not None
        ]


class _Member(_Geometry):
    type: str
    ref: int


class _Element(_Geometry):
    type: Literal["node", "way", "relation", "area", "count"]
    id: int
    version: int | None = None
    visible: bool = True
    tags: dict[str, object] = {}
    nodes: list[int] = []
    members: list[_Member] = []


class _Feature(BaseModel):
    id: object = None
    properties: dict[str, object] | None = None
    geometry: dict[str, object] | None = None


def _read_values(open_stream: StreamOpener, prefix: str) -> Iterator[object]:
    with open_stream() as stream:
        yield from ijson.items(stream, prefix, use_float=True)


class _OverpassFile:
    def __init__(self, open_stream: StreamOpener) -> None:
        self._open_stream = open_stream

    def _read_elements(self) -> Iterator[_Element]:
        return map(_Element.model_validate, _read_values(self._open_stream, "elements.item"))

    def read_relevant_elements(self) -> Iterator[OsmElement]:
        for remark in _read_values(self._open_stream, "remark"):
            check_overpass_remark(str(remark))
        for element in self._read_elements():
            if element.visible and is_relevant(element.tags):
                members = element.members
                yield OsmElement(
                    f"{element.type}/{element.id}",
                    element.tags,
                    [point for part in [element, *members] for point in part.list_points()],
                    element.nodes + [member.ref for member in members if member.type == "node"],
                    [member.ref for member in members if member.type == "way"],
                    element.version,
                )

    def read_way_nodes(self, way_ids: set[int]) -> dict[int, list[int]]:
        return {
            element.id: element.nodes
            for element in self._read_elements()
            if element.type == "way" and element.id in way_ids
        }

    def read_node_locations(self, node_ids: set[int]) -> dict[int, Coordinate]:
        return {
            element.id: point
            for element in self._read_elements()
            if element.type == "node" and element.id in node_ids
            for point in element.list_points()
        }


def _locate_feature(osm_id: str, feature: _Feature) -> Coordinate | None:
    try:
        geometry = shape(feature.geometry) if feature.geometry else None
    except (ShapelyError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise PlaceFileError(f"{osm_id} has an invalid geometry: {error}") from error
    if geometry is None or geometry.is_empty:
        return None
    west, south, east, north = geometry.bounds
    return compute_center([Coordinate(south, west), Coordinate(north, east)])


def _read_features(open_stream: StreamOpener) -> Iterator[SourceItem]:
    for index, value in enumerate(_read_values(open_stream, "features.item")):
        feature = _Feature.model_validate(value)
        tags = feature.properties or {}
        if not is_relevant(tags):
            continue
        osm_id = str(tags.get("@id") or feature.id)
        if not _OSM_ID.fullmatch(osm_id):
            raise PlaceFileError(
                f"features[{index}] has the id {osm_id!r}; expected an OpenStreetMap id such as "
                "'node/1' in `id` or `properties.@id`, as overpass-turbo exports it"
            )
        version = _VERSION.validate_python(tags.get("@version"))
        yield from convert_element(osm_id, tags, _locate_feature(osm_id, feature), version)


def read_json_file(open_stream: StreamOpener) -> Iterator[SourceItem]:
    with open_stream() as stream:
        arrays = (prefix for prefix, event, _ in ijson.parse(stream) if event == "start_array")
        array_name = next((name for name in arrays if name in ("elements", "features")), None)
    if array_name is None:
        raise PlaceFileError(
            "the JSON has neither an `elements` array (Overpass) nor a `features` array (GeoJSON)"
        )
    if array_name == "features":
        return _read_features(open_stream)
    return read_osm_file(_OverpassFile(open_stream))
