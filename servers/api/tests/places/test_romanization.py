import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.cities.service import search_cities
from forkroll.places.romanization import romanize_area, romanize_area_at
from harness.cities import TOKYO_ID


@pytest.mark.parametrize(
    ("city_name", "area", "expected"),
    [
        ("Tokyo", "六本木", "Roppongi"),
        ("Tokyo", "円山町", "Maruyamacho"),
        ("Tokyo", "丸の内", "Marunouchi"),
        ("Tokyo", "高輪二丁目", "Takanawa"),
        ("Tokyo", "港区", "Minato"),
        ("Tokyo", "品川駅", "Shinagawa Station"),
        ("Tokyo", "日本橋", "Nihonbashi"),
        ("Osaka", "日本橋", "Nipponbashi"),
        ("Shanghai", "长宁区", "Changning"),
        ("Shanghai", "南京西路", "West Nanjing Road"),
        ("Taipei", "萬華區", "Wanhua"),
        ("Hong Kong", "旺角 Mong Kok", "Mong Kok"),
        ("Hong Kong", "旺角", None),
        ("Tokyo", "Ebisu", None),
    ],
)
def test_area_is_written_in_latin_letters(city_name, area, expected):
    assert romanize_area(area, search_cities(city_name)[0].id) == expected


def test_area_is_read_in_the_language_of_its_own_country():
    assert romanize_area_at("天河区", 23.13, 113.33, TOKYO_ID) == "Tianhe"


@given(st.text(st.characters(codec="utf-8") | st.sampled_from("区路駅通りーっ町"), max_size=20))
def test_any_text_gives_latin_letters_or_none(area):
    for city_name in ("Tokyo", "Shanghai"):
        spelling = romanize_area(area, search_cities(city_name)[0].id)
        assert spelling is None or spelling.replace("ü", "u").isascii()
