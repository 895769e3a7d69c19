import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from forkroll.cities.borders import list_country_codes
from forkroll.cities.service import SUGGESTED_GEONAME_IDS, search_cities
from forkroll.cities.table import list_cities_in, list_neighbors, locate_city


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("tok", "Tokyo"),
        ("東京", "Tokyo"),
        ("东京", "Tokyo"),
        ("とうきょう", "Tokyo"),
        ("にゅーよーく", "New York"),
        ("紐約", "New York"),
        ("new york city", "New York"),
        ("臺北", "Taipei"),
        ("上海市", "Shanghai"),
        ("São Paulo", "Sao Paulo"),
        ("zurich", "Zürich"),
        ("xian", "Xi'an"),
        ("ＯＳＡＫＡ", "Osaka"),
        ("Saigon", "Ho Chi Minh City"),
        ("Cologne", "Köln"),
        ("München", "Munich"),
        ("Vancouver, BC", "Vancouver"),
    ],
)
def test_search_finds_a_city_however_it_is_typed(query, expected_name):
    assert search_cities(query)[0].name_en == expected_name


def test_prefix_match_precedes_a_larger_city():
    names = [city.name_en for city in search_cities("york")]
    assert names.index("York") < names.index("New York")


def test_cities_of_one_name_are_ordered_by_population_and_differ_in_region():
    regions = [city.region for city in search_cities("Vancouver") if city.name_en == "Vancouver"]
    assert regions == ["British Columbia", "Washington"]


def test_empty_query_gives_the_suggested_cities():
    assert [city.name_en for city in search_cities(" ")] == list(SUGGESTED_GEONAME_IDS)


def test_punctuation_matches_no_city():
    assert search_cities("%") == []


@pytest.mark.parametrize(
    ("lat", "lng", "expected_name"),
    [
        pytest.param(35.6580, 139.7016, "Tokyo", id="Shibuya"),
        pytest.param(40.6782, -73.9442, "New York", id="Brooklyn"),
        pytest.param(35.4658, 139.6223, "Yokohama", id="Yokohama Station"),
        pytest.param(22.3193, 114.1694, "Hong Kong", id="Kowloon"),
    ],
)
def test_point_belongs_to_its_metropolis(lat, lng, expected_name):
    assert locate_city(lat, lng).name_en == expected_name


@settings(max_examples=25)
@given(st.floats(-90, 90), st.floats(-180, 180))
def test_cell_cache_agrees_with_a_full_scan(lat, lng):
    cities = list_cities_in(list_country_codes(lat, lng))
    expected = min(cities, key=lambda city: city.compute_scaled_distance(lat, lng))
    assert locate_city(lat, lng) == expected


def test_kawasaki_is_a_neighbor_of_tokyo():
    tokyo = search_cities("Tokyo")[0]
    assert "Kawasaki" in [city.name_en for city in list_neighbors(tokyo.id, tokyo.lat, tokyo.lng)]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("昆山", "Kunshan"),
        ("江阴", "Jiangyin"),
        ("许昌", "Xuchang"),
        ("新乡", "Xinxiang"),
        ("湖州", "Huzhou"),
        ("襄阳", "Xiangyang"),
        ("淮安", "Huai'an"),
        ("Washington DC", "Washington"),
        ("Washington, D.C.", "Washington"),
        ("Bangalore", "Bengaluru"),
        ("Bombay", "Mumbai"),
        ("Brooklyn", "New York"),
        ("Kowloon", "Hong Kong"),
        ("Valletta", "Valletta"),
    ],
)
def test_search_finds_a_city_by_its_usual_name_or_a_district(query, expected_name):
    assert search_cities(query)[0].name_en == expected_name


def test_city_precedes_a_larger_one_that_has_a_district_of_its_name():
    assert search_cities("Cambridge")[0].name_en == "Cambridge"


@pytest.mark.parametrize(
    ("lat", "lng", "expected_code"),
    [
        pytest.param(22.45, 114.165, "HK", id="Tai Po"),
        pytest.param(1.437, 103.786, "SG", id="Woodlands"),
        pytest.param(22.2167, 113.5430, "CN", id="Gongbei"),
        pytest.param(42.3149, -83.0364, "CA", id="Windsor"),
        pytest.param(32.5556, -117.0470, "US", id="San Ysidro"),
        pytest.param(48.5730, 7.8150, "DE", id="Kehl"),
        pytest.param(43.7384, 7.4246, "MC", id="Monaco"),
        pytest.param(21.0285, 105.8542, "VN", id="Hanoi, in the time zone of Bangkok"),
        pytest.param(42.6629, 21.1655, "XK", id="Pristina, in the time zone of Belgrade"),
    ],
)
def test_city_is_in_the_country_of_the_point(lat, lng, expected_code):
    assert locate_city(lat, lng).country_code == expected_code


def test_point_at_sea_gets_the_nearest_city():
    assert locate_city(33.0, 137.0).country_code == "JP"
