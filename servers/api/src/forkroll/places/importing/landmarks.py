"""Describes places that have no address by what is around them."""

import math
import re
from collections import defaultdict
from dataclasses import replace

from forkroll.cities.table import CityRecord, locate_city
from forkroll.core.geo import compute_distance_meters
from forkroll.core.search_text import contains_cjk
from forkroll.places.importing.items import Landmark, LandmarkKind
from forkroll.places.records import PlaceRecord
from forkroll.places.romanization import romanize_area

_RADIUS_METERS = {
    LandmarkKind.ADDRESSED_AREA: 300,
    LandmarkKind.NEIGHBORHOOD: 700,
    LandmarkKind.SUBURB: 1500,
    LandmarkKind.STREET: 300,
    LandmarkKind.STATION: 600,
    LandmarkKind.BUILDING: 500,
}
_METERS_PER_DEGREE = 111_000
_ADDRESS_PUNCTUATION = re.compile(r"[,，〒#]|\d[-−]\d")
_NEAR_TEMPLATES = {"JP": "{}付近", "CN": "{}附近", "TW": "{}附近"}
_STATION_SUFFIXES = {"JP": "駅", "CN": "站", "TW": "站"}
_STATION_WORD = re.compile(r"[駅站역]|station|asema|bahnhof|gare", re.IGNORECASE)

_Cell = tuple[LandmarkKind, int, int]


def _get_cell(kind: LandmarkKind, lat: float, lng: float) -> _Cell:
    cell_degrees = _RADIUS_METERS[kind] / _METERS_PER_DEGREE
    return kind, math.floor(lat / cell_degrees), math.floor(lng / cell_degrees)


def _add_station_suffix(name: str, country_code: str) -> str:
    if _STATION_WORD.search(name):
        return name
    return name + (_STATION_SUFFIXES.get(country_code, "") if contains_cjk(name) else " Station")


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
        city = locate_city(record.lat, record.lng)
        address = record.address
        if address is None and (
            name := self._find_nearest_name(record, LandmarkKind.STREET, LandmarkKind.BUILDING)
        ):
            address = _NEAR_TEMPLATES.get(city.country_code, "Near {}").format(name)
        landmark, landmark_en = self._describe_landmark(record, city)
        return replace(
            record, area=area, address=address, landmark=landmark, landmark_en=landmark_en
        )

    def _describe_landmark(
        self, record: PlaceRecord, city: CityRecord
    ) -> tuple[str | None, str | None]:
        """Returns the nearest station or else street, as it is written and in Latin letters."""
        station = self._find_nearest(record, LandmarkKind.STATION)
        if station is None:
            street = self._find_nearest_name(record, LandmarkKind.STREET)
            return street, romanize_area(street, city.id)
        name = _add_station_suffix(station.name, city.country_code)
        if station.name_en and contains_cjk(name):
            return name, _add_station_suffix(station.name_en, city.country_code)
        return name, romanize_area(name, city.id)

    def _find_nearest_name(self, record: PlaceRecord, *kinds: LandmarkKind) -> str | None:
        landmark = self._find_nearest(record, *kinds)
        return landmark.name if landmark else None

    def _find_nearest(self, record: PlaceRecord, *kinds: LandmarkKind) -> Landmark | None:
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
                    candidates.append((meters, landmark))
        return min(candidates, key=lambda item: (item[0], item[1].name))[1] if candidates else None
