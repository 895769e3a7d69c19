"""Describes places that have no address by what is around them."""

import math
import re
from collections import defaultdict
from dataclasses import replace

from forkroll.cities.table import locate_city
from forkroll.core.geo import compute_distance_meters
from forkroll.places.importing.items import Landmark, LandmarkKind
from forkroll.places.records import PlaceRecord

_RADIUS_METERS = {
    LandmarkKind.ADDRESSED_AREA: 300,
    LandmarkKind.NEIGHBORHOOD: 700,
    LandmarkKind.SUBURB: 1500,
    LandmarkKind.STREET: 300,
    LandmarkKind.BUILDING: 500,
}
_METERS_PER_DEGREE = 111_000
_ADDRESS_PUNCTUATION = re.compile(r"[,，〒#]|\d[-−]\d")
_NEAR_TEMPLATES = {"JP": "{}付近", "CN": "{}附近", "TW": "{}附近"}

_Cell = tuple[LandmarkKind, int, int]


def _get_cell(kind: LandmarkKind, lat: float, lng: float) -> _Cell:
    cell_degrees = _RADIUS_METERS[kind] / _METERS_PER_DEGREE
    return kind, math.floor(lat / cell_degrees), math.floor(lng / cell_degrees)


class LandmarkIndex:
    """A grid per kind of landmark, with cells as high as that kind's radius."""

    def __init__(self) -> None:
        self._cells: dict[_Cell, list[Landmark]] = defaultdict(list)

    def add_landmark(self, landmark: Landmark) -> None:
        # A street tag that holds a whole address would spread that address to its neighbors.
        if not _ADDRESS_PUNCTUATION.search(landmark.name):
            self._cells[_get_cell(landmark.kind, landmark.lat, landmark.lng)].append(landmark)

    def complete_record(self, record: PlaceRecord) -> PlaceRecord:
        """Fills a missing area and address, so that branches of a chain differ."""
        area = (
            record.area
            or self._find_nearest_name(
                record, LandmarkKind.ADDRESSED_AREA, LandmarkKind.NEIGHBORHOOD
            )
            or self._find_nearest_name(record, LandmarkKind.SUBURB)
            or self._find_nearest_name(record, LandmarkKind.STREET)
        )
        address = record.address
        if address is None and (
            name := self._find_nearest_name(record, LandmarkKind.STREET, LandmarkKind.BUILDING)
        ):
            country_code = locate_city(record.lat, record.lng).country_code
            address = _NEAR_TEMPLATES.get(country_code, "Near {}").format(name)
        return replace(record, area=area, address=address)

    def _find_nearest_name(self, record: PlaceRecord, *kinds: LandmarkKind) -> str | None:
        # Cells narrow toward the poles, so the radius spans more columns there.
        column_span = math.ceil(1 / max(math.cos(math.radians(record.lat)), 0.1))
        candidates = []
        for kind in kinds:
            _, row, column = _get_cell(kind, record.lat, record.lng)
            landmarks = (
                landmark
                for row_offset in (-1, 0, 1)
                for column_offset in range(-column_span, column_span + 1)
                for landmark in self._cells.get(
                    (kind, row + row_offset, column + column_offset), []
                )
            )
            for landmark in landmarks:
                meters = compute_distance_meters(record.lat, record.lng, landmark.lat, landmark.lng)
                if meters <= _RADIUS_METERS[kind]:
                    candidates.append((meters, landmark.name))
        return min(candidates)[1] if candidates else None
