"""The bundled city table: GeoNames (https://www.geonames.org), licensed CC BY 4.0.

`tools/generate_cities.py` writes `cities.csv`. A migration copies it into the database, where
other rows refer to it; lookups use this copy in memory.
"""

import csv
import math
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files
from uuid import NAMESPACE_URL, UUID, uuid5

from forkroll.cities.borders import list_country_codes
from forkroll.core.geo import compute_distance_meters

NEIGHBOR_RADIUS_METERS = 40_000
MAX_NEIGHBOR_COUNT = 6

_CELLS_PER_DEGREE = 4
# No point of a cell is farther than this from the cell's center.
_CELL_RADIUS_METERS = 20_000


@dataclass(frozen=True, slots=True)
class CityRecord:
    id: UUID
    name_en: str
    name_zh: str
    name_ja: str
    country_code: str
    region: str
    region_zh: str
    region_ja: str
    lat: float
    lng: float
    population: int
    time_zone: str
    aliases: str
    """Other names and the names of districts, as search keys between spaces."""

    def compute_scaled_distance(self, lat: float, lng: float, offset_meters: float = 0) -> float:
        """Returns the distance relative to the city's radius, which grows as √population."""
        meters = compute_distance_meters(lat, lng, self.lat, self.lng)
        return (meters + offset_meters) / math.sqrt(self.population)


def compute_city_id(geoname_id: int) -> UUID:
    """Returns the same id in every database."""
    return uuid5(NAMESPACE_URL, f"https://sws.geonames.org/{geoname_id}/")


@cache
def load_cities() -> tuple[CityRecord, ...]:
    """Returns every city, the most populous first."""
    table = files("forkroll.cities").joinpath("cities.csv").read_text(encoding="utf-8")
    cities = (
        CityRecord(
            id=compute_city_id(int(row["geoname_id"])),
            name_en=row["name_en"],
            name_zh=row["name_zh"],
            name_ja=row["name_ja"],
            country_code=row["country_code"],
            region=row["region"],
            region_zh=row["region_zh"],
            region_ja=row["region_ja"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            population=int(row["population"]),
            time_zone=row["time_zone"],
            aliases=row["aliases"],
        )
        for row in csv.DictReader(table.splitlines())
    )
    return tuple(sorted(cities, key=lambda city: -city.population))


@cache
def list_cities_in(country_codes: tuple[str, ...]) -> tuple[CityRecord, ...]:
    """Returns every city if those countries have none."""
    cities = load_cities()
    return tuple(city for city in cities if city.country_code in country_codes) or cities


@lru_cache(maxsize=4096)
def _list_cell_candidates(
    row: int, column: int, country_codes: tuple[str, ...]
) -> tuple[CityRecord, ...]:
    """Returns the cities that `locate_city` can return for some point of the cell."""
    lat, lng = row / _CELLS_PER_DEGREE, column / _CELLS_PER_DEGREE
    upper_bound = math.inf
    candidates = []
    for city in list_cities_in(country_codes):
        if city.compute_scaled_distance(lat, lng, -_CELL_RADIUS_METERS) <= upper_bound:
            candidates.append(city)
            upper_bound = min(
                upper_bound, city.compute_scaled_distance(lat, lng, _CELL_RADIUS_METERS)
            )
    return tuple(candidates)


def locate_city(lat: float, lng: float) -> CityRecord:
    """Returns the city that a point belongs to, within its own country or territory.

    Plain distance would often give a suburb.
    """
    candidates = _list_cell_candidates(
        round(lat * _CELLS_PER_DEGREE), round(lng * _CELLS_PER_DEGREE), list_country_codes(lat, lng)
    )
    return min(candidates, key=lambda city: city.compute_scaled_distance(lat, lng))


@lru_cache(maxsize=1024)
def list_neighbors(city_id: UUID, lat: float, lng: float) -> tuple[CityRecord, ...]:
    """Returns the other cities around a city's center, by scaled distance."""
    neighbors = [
        city
        for city in load_cities()
        if city.id != city_id
        and compute_distance_meters(lat, lng, city.lat, city.lng) <= NEIGHBOR_RADIUS_METERS
    ]
    neighbors.sort(key=lambda city: city.compute_scaled_distance(lat, lng))
    return tuple(neighbors[:MAX_NEIGHBOR_COUNT])
