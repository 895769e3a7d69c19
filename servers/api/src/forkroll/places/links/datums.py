"""Conversions between WGS-84, GCJ-02 and BD-09. They apply the offset at any coordinate."""

from collections.abc import Callable
from math import atan, atan2, cos, degrees, exp, hypot, pi, radians, sin, sqrt

from forkroll.places.links.model import Coordinate

_KRASOVSKY_RADIUS_METERS = 6_378_245.0
_KRASOVSKY_ECCENTRICITY_SQUARED = 0.00669342162296594323
_CLARKE_1866_RADIUS_METERS = 6_378_206.4
_CLARKE_1866_ECCENTRICITY = 0.08227185422300325
_BD09_FREQUENCY = pi * 3000 / 180
# Each iteration reduces the error at least thirtyfold, so five leave less than a millimeter.
_ITERATION_COUNT = 5


def convert_wgs84_to_gcj02(coordinate: Coordinate) -> Coordinate:
    x, y = coordinate.lng - 105, coordinate.lat - 35
    shared = 20 * sin(6 * pi * x) + 20 * sin(2 * pi * x)
    north_waves = 20 * sin(pi * y) + 40 * sin(pi * y / 3)
    north_waves += 160 * sin(pi * y / 12) + 320 * sin(pi * y / 30)
    east_waves = 20 * sin(pi * x) + 40 * sin(pi * x / 3)
    east_waves += 150 * sin(pi * x / 12) + 300 * sin(pi * x / 30)
    north_meters = -100 + 2 * x + 3 * y + 0.2 * y * y + 0.1 * x * y + 0.2 * sqrt(abs(x))
    north_meters += (shared + north_waves) * 2 / 3
    east_meters = 300 + x + 2 * y + 0.1 * x * x + 0.1 * x * y + 0.1 * sqrt(abs(x))
    east_meters += (shared + east_waves) * 2 / 3

    latitude = radians(coordinate.lat)
    flattening_term = 1 - _KRASOVSKY_ECCENTRICITY_SQUARED * sin(latitude) ** 2
    normal_radius = _KRASOVSKY_RADIUS_METERS / sqrt(flattening_term)
    meridian_radius = normal_radius * (1 - _KRASOVSKY_ECCENTRICITY_SQUARED) / flattening_term
    return Coordinate(
        coordinate.lat + degrees(north_meters / meridian_radius),
        coordinate.lng + degrees(east_meters / (normal_radius * cos(latitude))),
    )


def convert_gcj02_to_wgs84(coordinate: Coordinate) -> Coordinate:
    return _invert_offset(convert_wgs84_to_gcj02, coordinate)


def convert_gcj02_to_bd09(coordinate: Coordinate) -> Coordinate:
    lat, lng = coordinate
    radius = hypot(lng, lat) + 0.00002 * sin(lat * _BD09_FREQUENCY)
    angle = atan2(lat, lng) + 0.000003 * cos(lng * _BD09_FREQUENCY)
    return Coordinate(radius * sin(angle) + 0.006, radius * cos(angle) + 0.0065)


def convert_bd09_to_gcj02(coordinate: Coordinate) -> Coordinate:
    return _invert_offset(convert_gcj02_to_bd09, coordinate)


def convert_baidu_mercator_to_bd09(x_meters: float, y_meters: float) -> Coordinate:
    """Inverts the Mercator projection on the Clarke 1866 ellipsoid; a sphere is over 15 km off."""
    isometric_term = exp(-y_meters / _CLARKE_1866_RADIUS_METERS)
    latitude = pi / 2 - 2 * atan(isometric_term)
    for _ in range(_ITERATION_COUNT):
        sine = _CLARKE_1866_ECCENTRICITY * sin(latitude)
        correction = ((1 - sine) / (1 + sine)) ** (_CLARKE_1866_ECCENTRICITY / 2)
        latitude = pi / 2 - 2 * atan(isometric_term * correction)
    return Coordinate(degrees(latitude), degrees(x_meters / _CLARKE_1866_RADIUS_METERS))


def _invert_offset(convert: Callable[[Coordinate], Coordinate], target: Coordinate) -> Coordinate:
    estimate = target
    for _ in range(_ITERATION_COUNT):
        converted = convert(estimate)
        estimate = Coordinate(
            estimate.lat + target.lat - converted.lat, estimate.lng + target.lng - converted.lng
        )
    return estimate
