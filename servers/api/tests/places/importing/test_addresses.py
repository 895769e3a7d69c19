import pytest

from forkroll.places.importing.items import Landmark, LandmarkKind
from forkroll.places.importing.landmarks import LandmarkIndex
from forkroll.places.importing.osm_address import format_address, get_address_area
from forkroll.places.importing.osm_tags import convert_element
from forkroll.places.links.model import Coordinate
from forkroll.places.records import PlaceRecord

LAT, LNG = 35.66, 139.70
JAPANESE_PARTS = {
    "province": "東京都",
    "city": "港区",
    "quarter": "赤坂",
    "neighbourhood": "2",
    "block_number": "11",
    "housenumber": "7",
}


def build_tags(parts):
    return {f"addr:{key}": value for key, value in parts.items()}


def complete_record(*landmarks, **fields):
    index = LandmarkIndex()
    for kind, name, meters_north in landmarks:
        index.add_landmark(Landmark(kind, name, LAT + meters_north / 111_000, LNG))
    record = PlaceRecord(place_id="test:1", name="Lantern", lat=LAT, lng=LNG, **fields)
    return index.complete_record(record)


@pytest.mark.parametrize(
    ("country_code", "parts", "expected_address"),
    [
        ("JP", JAPANESE_PARTS, "東京都港区赤坂2丁目11-7"),
        ("JP", {"full": "東京都港区芝1-2", "housename": "灯ビル"}, "東京都港区芝1-2 灯ビル"),
        ("CN", {"district": "静安区", "street": "灯笼路", "housenumber": "8"}, "静安区灯笼路8号"),
        ("TW", {"street": "燈籠街", "housenumber": "8"}, "燈籠街8號"),
        ("US", {"street": "Elm St", "housenumber": "9", "city": "Boulder"}, "9 Elm St, Boulder"),
        ("FI", {"street": "Lyhtykatu", "housenumber": "9"}, "Lyhtykatu 9"),
        ("US", {"housenumber": "9", "city": "Boulder"}, None),
    ],
)
def test_address_follows_the_order_of_its_country(country_code, parts, expected_address):
    assert format_address(build_tags(parts), country_code) == expected_address


@pytest.mark.parametrize(
    ("parts", "expected_area"),
    [
        (JAPANESE_PARTS, "赤坂"),
        ({"neighbourhood": "道玄坂二丁目"}, "道玄坂"),
        ({"full": "東京都港区芝1-2"}, "芝"),
        ({"city": "港区", "neighbourhood": "芝五丁目"}, "芝"),
        ({"quarter": "B1F, 1-17-9 Dogenzaka"}, None),
    ],
)
def test_area_comes_from_the_address(parts, expected_area):
    assert get_address_area(build_tags(parts)) == expected_area


@pytest.mark.parametrize(
    ("area", "expected_names"), [("新橋", ["新橋"]), ("港区", []), ("Shimbashi", [])]
)
def test_only_a_town_in_japanese_script_is_a_landmark_in_japan(area, expected_names):
    landmarks = convert_element("node/1", build_tags({"quarter": area}), Coordinate(LAT, LNG))
    assert [landmark.name for landmark in landmarks] == expected_names


def test_missing_area_is_the_nearest_neighborhood():
    landmarks = [
        (LandmarkKind.NEIGHBORHOOD, "遠町", 600),
        (LandmarkKind.NEIGHBORHOOD, "近町", -400),
    ]
    assert complete_record(*landmarks).area == "近町"


def test_distant_neighborhood_is_ignored():
    assert complete_record((LandmarkKind.NEIGHBORHOOD, "遠町", 800)).area is None


def test_missing_address_names_a_nearby_building():
    assert complete_record((LandmarkKind.BUILDING, "灯駅", 100)).address == "灯駅付近"


def test_own_address_is_kept():
    assert complete_record((LandmarkKind.BUILDING, "灯駅", 100), address="芝1-2").address == "芝1-2"


def test_landmark_is_the_station_rather_than_a_nearer_street():
    record = complete_record(
        (LandmarkKind.STATION, "品川", 400), (LandmarkKind.STREET, "灯通り", 9)
    )
    assert (record.landmark, record.landmark_en) == ("品川駅", "Shinagawa Station")


def test_landmark_is_the_street_if_no_station_is_near():
    record = complete_record(
        (LandmarkKind.STATION, "品川", 900), (LandmarkKind.STREET, "Elm St", 9)
    )
    assert (record.landmark, record.landmark_en) == ("Elm St", None)


def test_station_keeps_its_own_english_name():
    index = LandmarkIndex()
    tags = {"railway": "station", "name": "新橋", "name:en": "Shimbashi"}
    for landmark in convert_element("node/1", tags, Coordinate(LAT, LNG)):
        index.add_landmark(landmark)
    record = PlaceRecord(place_id="test:1", name="Lantern", lat=LAT, lng=LNG)
    assert index.complete_record(record).landmark_en == "Shimbashi Station"


@pytest.mark.parametrize(
    ("parts", "expected"),
    [({"quarter": "Jinnan"}, None), ({"quarter": "Jinnan", "housename": "Parco"}, "Parco")],
)
def test_address_without_a_street_line_has_no_blank_part(parts, expected):
    assert format_address(build_tags(parts), "JP") == expected
