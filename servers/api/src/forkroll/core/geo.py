"""Distances between WGS-84 coordinates."""

import math

EARTH_RADIUS_METERS = 6_371_000


def compute_distance_meters(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Returns the great-circle distance, by the haversine formula."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))
