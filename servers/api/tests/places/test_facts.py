import pytest

from forkroll.places.facts import parse_phone, parse_website
from forkroll.places.importing.osm_tags import convert_element
from forkroll.places.links.model import Coordinate


def convert_tags(tags):
    tags = {"amenity": "restaurant", "name": "Koharu", **tags}
    [record] = convert_element("node/1", tags, Coordinate(35.658, 139.7016))
    return record


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+81 3-1234-5678", "+81 3-1234-5678"),
        ("(303) 444-4642", "(303) 444-4642"),
        ("０３ー１２３４ー５６７８", "03-1234-5678"),
        ("\u202a+1 212‑555‑0100\u202c", "+1 212-555-0100"),
        ("tel:0312345678", "0312345678"),
        ("call us", None),
        ("123", None),
        ("*21*0312345678#", None),
    ],
)
def test_phone_is_read_as_typed_or_pasted(text, expected):
    assert parse_phone(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("www.example.com", "https://www.example.com/"),
        (" HTTP://Example.com/menu ", "http://example.com/menu"),
        ("example.com:8443/menu", "https://example.com:8443/menu"),
        ("javascript:alert(1)", None),
        ("info@example.com", None),
        ("no website", None),
        ("instagram", None),
        ("", None),
    ],
)
def test_website_is_an_http_url(text, expected):
    assert parse_website(text) == expected


def test_first_of_several_phone_numbers_is_imported():
    assert convert_tags({"contact:phone": "03-1234-5678；03-1234-0000"}).phone == "03-1234-5678"


def test_long_website_is_not_cut():
    website = f"https://example.com/{'a' * 220}"
    assert convert_tags({"website": website}).website == website


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"diet:halal": "only", "diet:kosher": "no"}, ("halal",)),
        ({"diet:vegan": "yes"}, ("vegetarian", "vegan")),
        ({"cuisine": "indian;vegetarian"}, ("vegetarian",)),
    ],
)
def test_diets_come_from_diet_tags_and_the_cuisine(tags, expected):
    assert convert_tags(tags).diets == expected
