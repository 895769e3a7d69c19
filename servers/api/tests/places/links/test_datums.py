import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.places.links.datums import (
    convert_bd09_to_gcj02,
    convert_gcj02_to_bd09,
    convert_gcj02_to_wgs84,
    convert_wgs84_to_gcj02,
)
from forkroll.places.links.model import Coordinate
from forkroll.places.links.regions import find_region

COORDINATES = st.builds(Coordinate, st.floats(15, 54), st.floats(73, 135))
BEIJING = Coordinate(39.9, 116.4)
REGION_SAMPLES = {
    "mainland": {
        "Shenzhen Luohu": (22.5345, 114.1125),
        "Shenzhen Shekou": (22.484, 113.915),
        "Zhuhai Gongbei": (22.222, 113.549),
        "Zhuhai Hengqin": (22.135, 113.535),
        "Xiamen Gulangyu": (24.447, 118.066),
        "Sanya": (18.25, 109.51),
        "Zhoushan": (30.0, 122.2),
        "Weizhou Island": (21.04, 109.11),
        "Dandong": (40.124, 124.383),
        "Heihe": (50.245, 127.49),
        "Dongxing": (21.545, 107.97),
        "Kashgar": (39.47, 75.99),
    },
    "hong_kong": {"Sheung Shui": (22.501, 114.128), "Tai O": (22.254, 113.862)},
    "macau": {"Senado Square": (22.1935, 113.5398), "Cotai": (22.146, 113.563)},
    "taiwan": {"Taipei": (25.03, 121.56), "Kinmen": (24.43, 118.32), "Penghu": (23.57, 119.57)},
    None: {
        "Seoul": (37.57, 126.98),
        "Sinuiju": (40.1, 124.4),
        "Blagoveshchensk": (50.27, 127.53),
        "Mong Cai": (21.525, 107.966),
        "Ulaanbaatar": (47.92, 106.92),
        "Ishigaki": (24.34, 124.16),
    },
}


def format_google_url(coordinate):
    return f"https://www.google.com/maps/place/A/data=!3d{coordinate.lat}!4d{coordinate.lng}"


@given(COORDINATES)
def test_gcj02_round_trip(coordinate):
    result = convert_gcj02_to_wgs84(convert_wgs84_to_gcj02(coordinate))

    assert result == pytest.approx(coordinate, abs=1e-6)


@given(COORDINATES)
def test_bd09_round_trip(coordinate):
    result = convert_bd09_to_gcj02(convert_gcj02_to_bd09(coordinate))

    assert result == pytest.approx(coordinate, abs=1e-6)


@pytest.mark.parametrize("region", REGION_SAMPLES)
def test_region_contains_its_samples(region):
    samples = REGION_SAMPLES[region]

    found = {name: find_region(Coordinate(*point)) for name, point in samples.items()}

    assert found == dict.fromkeys(samples, region)


@pytest.mark.parametrize("region", ["hong_kong", "macau", "taiwan", None])
async def test_google_pin_outside_the_mainland_is_not_converted(resolve_text, region):
    for point in REGION_SAMPLES[region].values():
        link = await resolve_text(format_google_url(Coordinate(*point)))

        assert (link.lat, link.lng) == point


async def test_google_pin_in_the_mainland_is_converted(resolve_text):
    for point in REGION_SAMPLES["mainland"].values():
        link = await resolve_text(format_google_url(convert_wgs84_to_gcj02(Coordinate(*point))))

        assert (link.lat, link.lng) == pytest.approx(point, abs=1e-6)


async def test_apple_global_provider_has_the_gcj02_reading_as_alternate(resolve_text):
    link = await resolve_text("https://maps.apple.com/?ll=39.9,116.4&lsp=9902")

    assert link.alternate_coordinate == convert_gcj02_to_wgs84(BEIJING)


async def test_google_query_coordinate_has_the_wgs84_reading_as_alternate(resolve_text):
    link = await resolve_text("https://maps.google.com/?q=39.9,116.4")

    assert link.alternate_coordinate == BEIJING


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("geo:39.9,116.4", BEIJING),
        ("osm.org/?mlat=39.9&mlon=116.4", BEIJING),
        ("api.map.baidu.com/marker?location=39.9,116.4&coord_type=wgs84", BEIJING),
        (
            "api.map.baidu.com/marker?location=39.9,116.4&coord_type=gcj02",
            convert_gcj02_to_wgs84(BEIJING),
        ),
    ],
)
async def test_declared_datum_is_used(resolve_text, text, expected):
    link = await resolve_text(text)

    assert (link.lat, link.lng) == expected
