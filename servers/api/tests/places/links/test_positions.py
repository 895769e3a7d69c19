import pytest
import s2cell
from hypothesis import given
from hypothesis import strategies as st
from openlocationcode import openlocationcode

from forkroll.places.links.model import Coordinate
from forkroll.places.links.resolver import parse_link

GOOGLE = "https://www.google.com/maps"
FEATURE_ID = "0x60188ca99be93651:0xf3fc1f46ddcd05b2"
CID = 0xF3FC1F46DDCD05B2
TOKYO = Coordinate(35.69, 139.69)
LONDON = Coordinate(51.51, -0.13)
PLUS_CODE_CENTER = (35.65931, 139.69669)


@pytest.mark.parametrize(
    "url",
    [
        f"{GOOGLE}/place/Moss/data=!4m2!3m1!1s{FEATURE_ID}",
        f"{GOOGLE}?ftid={FEATURE_ID}",
        f"{GOOGLE}?ftid=0x0:{CID:#x}",
        f"{GOOGLE}?cid={CID}",
        f"{GOOGLE}?ludocid={CID}",
        f"https://www.google.com/search?q=Moss&ludocid={CID}",
    ],
)
def test_google_identifiers_give_one_link_id(url):
    assert parse_link(url).link_id == f"google:{CID}"


@pytest.mark.parametrize("base_url", [GOOGLE, "https://maps.apple.com/", "geo:0,0"])
def test_search_for_two_integers_is_not_a_position(base_url):
    assert parse_link(f"{base_url}?q=7+11") is None


def test_two_integers_can_be_a_name():
    assert parse_link("https://maps.apple.com/?q=7+11&ll=35.6,139.7").name == "7 11"


def test_two_forms_of_one_link_are_one_place():
    assert parse_link(f"{GOOGLE}?cid={CID} {GOOGLE}?ftid={FEATURE_ID}") is not None


@given(st.floats(-80, 80), st.floats(-179, 179))
def test_feature_id_gives_an_estimate_and_no_pin(lat, lng):
    link = parse_link(f"{GOOGLE}?ftid={s2cell.lat_lon_to_cell_id(lat, lng):#x}:0x1")
    assert (link.estimated_coordinate, link.lat) == (pytest.approx((lat, lng), abs=1e-4), None)


@pytest.mark.parametrize("cell", ["0x0", "0xffffffffffffffff"])
def test_invalid_cell_gives_no_estimate(cell):
    assert parse_link(f"{GOOGLE}?ftid={cell}:0x1").estimated_coordinate is None


@pytest.mark.parametrize(
    ("label", "expected_name"),
    [
        ("Nora's - Wine, Pasta & Jazz", "Nora's - Wine, Pasta & Jazz"),
        ("Nora's - Wine, Pasta & Jazz, 12 Hay St, Perth WA 6000", "Nora's - Wine, Pasta & Jazz"),
        ("Eat, Drink, Love", "Eat, Drink, Love"),
        ("Moss, Inc., Via Roma, 12, 00100 Roma", "Moss, Inc."),
        ("Moss, Corner of King St & Queen St, Auckland 1010", "Moss"),
        ("Nami, Calea Exemplu 202 București, Bucuresti 010098, România", "Nami"),
    ],
)
@pytest.mark.parametrize("data", [f"!4m2!3m1!1s{FEATURE_ID}", "!3d44.4!4d26.1"])
def test_name_ends_only_at_the_comma_before_an_address(label, data, expected_name):
    url = f"{GOOGLE}/place/{label.replace(' ', '+').replace('&', '%26')}/data={data}"
    assert parse_link(url).name == expected_name


@pytest.mark.parametrize(
    "text",
    [
        f"{GOOGLE}/place/8Q7XMM5W%2BPM",
        f"{GOOGLE}/place/8Q7XMM5W+PM",
        f"{GOOGLE}/search/?api=1&query=MM5W%2BPM+Shibuya,+Tokyo",
        "8q7xmm5w+pm",
        "MM5W+PM Shibuya City, Tokyo",
        "MM5W+PM 渋谷区、東京都",
        "35.65931, 139.69669",
        " (35.65931,139.69669)\n",
        "３５．６５９３１，１３９．６９６６９",
        "35.65931° N, 139.69669° E",
        "35°39'33.5\"N 139°41'48.1\"E",
        "35°39′33.5″N 139°41′48.1″E",
    ],
)
def test_position_is_read_wherever_the_group_is(text):
    assert parse_link(text, LONDON).coordinate == pytest.approx(PLUS_CODE_CENTER, abs=1e-4)


def test_short_plus_code_is_completed_from_the_origin():
    assert parse_link("MM5W+PM", TOKYO).coordinate == pytest.approx(PLUS_CODE_CENTER, abs=1e-4)


def test_southern_and_western_hemispheres_are_negative():
    assert parse_link("33.5 S, 70.25 W").coordinate == (-33.5, -70.25)


@given(st.floats(-60, 10), st.floats(-179, 70))
def test_full_plus_code_gives_its_coordinate(lat, lng):
    link = parse_link(openlocationcode.encode(lat, lng))
    assert link.coordinate == pytest.approx((lat, lng), abs=2e-4)


@pytest.mark.parametrize(
    "text",
    ["7 11", "7.30 ramen", "95.1, 139.7", "MM5W+PM Hakone", "XXXXXXXX+XX", "maps.app.goo.gl/Ab1"],
)
def test_text_without_a_readable_position_gives_no_link(text):
    assert parse_link(text, TOKYO) is None
