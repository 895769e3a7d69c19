from zoneinfo import available_timezones

import psycopg

from dev.database import create_scratch_database
from forkroll.cities.service import search_cities
from forkroll.cities.table import list_cities_in, load_cities
from forkroll.core.search_text import contains_cjk
from forkroll.migrations import upgrade_database
from tools.chinese_divisions import find_pinyin_match

# Their English names come from Uyghur, Mongolian, Manchu or Tibetan, or are historical.
NON_PINYIN_NAMES = {
    name.replace("_", " ")
    for name in """
        Aksu Altay Aral Bayan_Hot Bayan_Nur Beidaihehaibin Bin_Xian Dali_Old_Town Deqen Dorbod
        Hailar Harbin Hohhot Hotan Hulan_Ergi Jalai_Nur Karamay Kashgar Korla Kuqa Lhasa Lushar
        Ordos Oroqen_Zizhiqi Qamdo Qaraqash Qiqihar Shangri-La Tumxuk Turpan Ulanhot Ürümqi
        Wacheng_Neighborhood Wanxian Xilin_Hot
    """.split()  # noqa: SIM905
}


def test_every_city_has_an_iana_time_zone():
    assert {city.time_zone for city in load_cities()} <= available_timezones()


def test_chinese_name_of_a_mainland_city_reads_as_its_english_name():
    mismatched_names = {
        city.name_en
        for city in list_cities_in(("CN",))
        if contains_cjk(city.name_zh) and not find_pinyin_match([city.name_zh], city.name_en)
    }
    assert mismatched_names == NON_PINYIN_NAMES


def test_only_ambiguous_townships_lack_a_chinese_name():
    names = [city.name_en for city in list_cities_in(("CN",)) if not contains_cjk(city.name_zh)]
    assert names == ["Guli", "Menghuan", "Yishan"]


def test_region_is_translated():
    city = search_cities("Guangzhou")[0]
    assert (city.region, city.region_zh, city.region_ja) == ("Guangdong", "广东省", "広東省")


def test_upgrade_corrects_and_completes_the_cities_of_a_released_database():
    with (
        create_scratch_database(revision="0003") as settings,
        psycopg.connect(settings.database_url, autocommit=True) as connection,
    ):
        connection.execute("UPDATE cities SET name_zh = '玉山' WHERE name_en = 'Kunshan'")
        connection.execute("DELETE FROM cities WHERE name_en = 'Monaco'")

        upgrade_database(settings.database_url)

        rows = connection.execute(
            "SELECT name_zh, time_zone FROM cities WHERE name_en IN ('Kunshan', 'Monaco') "
            "ORDER BY name_en"
        )
        assert rows.fetchall() == [("昆山", "Asia/Shanghai"), ("摩纳哥", "Europe/Monaco")]
