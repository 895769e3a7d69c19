import pytest
from sqlalchemy import event

from forkroll.places.schemas import SEARCH_PAGE_SIZE

KAWASAKI = {"lat": 35.52, "lng": 139.717}
OSAKA = {"lat": 34.69, "lng": 135.5}
CATALOG = [
    {"name": "麺屋こはる", "name_en": "Menya Koharu", "cuisines": ("ramen",), "area": "恵比寿"},
    {"name": "パスタランタン", "branch": "神南店"},
    {"name": "绿灯茶楼", "cuisines": ("hot_pot",)},
    {"name": "Café Crème & Sucré", "aliases": ("CCS",)},
    {"name": "Miller’s Lantern House", "cuisines": ("steak_house", "sri_lankan")},
    {"name": "등불식당"},
]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("屋", "麺屋こはる", id="one CJK character"),
        pytest.param("灯茶", "绿灯茶楼", id="two CJK characters"),
        pytest.param("식당", "등불식당", id="Hangul"),
        pytest.param("らんたん", "パスタランタン", id="hiragana for katakana"),
        pytest.param("ﾊﾟｽﾀﾗﾝ", "パスタランタン", id="half width"),
        pytest.param("ＭＩＬＬＥＲ", "Miller’s Lantern House", id="full width"),
        pytest.param("綠燈茶樓", "绿灯茶楼", id="traditional for simplified"),
        pytest.param("面屋", "麺屋こはる", id="simplified for Japanese"),
        pytest.param("cafe creme and sucre", "Café Crème & Sucré", id="accents and ampersand"),
        pytest.param("koharu", "麺屋こはる", id="English name"),
        pytest.param("ccs", "Café Crème & Sucré", id="alias"),
        pytest.param("house millers", "Miller’s Lantern House", id="word order"),
        pytest.param("lanternhouse", "Miller’s Lantern House", id="missing space"),
        pytest.param("パスタランタン神南", "パスタランタン", id="name and branch"),
        pytest.param("ramen", "麺屋こはる", id="English cuisine"),
        pytest.param("拉面", "麺屋こはる", id="Chinese cuisine"),
        pytest.param("ラーメン", "麺屋こはる", id="Japanese cuisine"),
        pytest.param("hot pot", "绿灯茶楼", id="cuisine of two words"),
        pytest.param("sri lankan", "Miller’s Lantern House", id="untranslated cuisine"),
        pytest.param("恵比寿ラーメン", "麺屋こはる", id="area and cuisine"),
        pytest.param("恵比寿のラーメン", "麺屋こはる", id="area, particle and cuisine"),
        pytest.param("ramen near 恵比寿", "麺屋こはる", id="cuisine near an area"),
        pytest.param("恵比寿麺屋こはる", "麺屋こはる", id="area before the name"),
        pytest.param("niller's lantern", "Miller’s Lantern House", id="first letter wrong"),
        pytest.param("millers lanetrn", "Miller’s Lantern House", id="late letters swapped"),
        pytest.param("kohru", "麺屋こはる", id="letter missing"),
        pytest.param("パスタレンタン", "パスタランタン", id="kana wrong"),
        pytest.param("绿登茶楼", "绿灯茶楼", id="Han character wrong"),
    ],
)
async def test_query_finds_only_its_place(add_places, search_names, query, expected_name):
    await add_places(*CATALOG)
    assert await search_names(query) == [expected_name]


@pytest.mark.parametrize("query", ["", "%", "_", "\\", "^", "#", "龘龘", "z" * 100])
async def test_unmatched_query_gives_no_places(add_places, search_places, query):
    await add_places(*CATALOG)
    response = await search_places(query)
    assert (response.places, response.has_catalog) == ([], True)


async def test_exact_precedes_prefix_substring_and_cuisine(add_places, search_names):
    await add_places(
        {"name": "Koharu", "cuisines": ("sushi",)},
        {"name": "A Sushi"},
        {"name": "Sushi Lantern"},
        {"name": "Sushi"},
    )
    assert await search_names("sushi") == ["Sushi", "Sushi Lantern", "A Sushi", "Koharu"]


async def test_exact_name_is_found_among_many_matches(add_places, search_names):
    await add_places(*({"name": f"{index} Lantern"} for index in range(99)), {"name": "Lantern"})
    names = await search_names("lantern")
    assert (names[0], len(names)) == ("Lantern", SEARCH_PAGE_SIZE)


async def test_area_selects_one_branch_of_a_large_chain(add_places, search_places):
    await add_places(*({"name": "Lantern", "area": f"Area{index:02}"} for index in range(99)))
    response = await search_places("lantern area98")
    assert [place.area for place in response.places] == ["Area98"]


async def test_neighboring_city_follows_the_group_city(add_places, search_names):
    await add_places({"name": "Lantern", **KAWASAKI}, {"name": "Old Lantern"})
    assert await search_names("lantern") == ["Old Lantern", "Lantern"]


async def test_city_has_no_catalog_if_only_a_distant_city_has_places(add_places, search_places):
    await add_places({"name": "Lantern", **OSAKA})
    response = await search_places("lantern")
    assert (response.places, response.has_catalog) == ([], False)


async def test_results_carry_the_attribution_of_their_source(add_places, search_places):
    await add_places({"name": "Lantern"}, {"name": "Koharu", "place_id": "overture:1"})
    assert (await search_places("lantern")).attributions == ["© OpenStreetMap contributors"]


async def test_renamed_place_is_not_found_by_its_old_name(add_places, search_names):
    await add_places({"name": "Lantern"})
    await add_places({"name": "Koharu"})
    assert (await search_names("lantern"), await search_names("koharu")) == ([], ["Koharu"])


async def test_unmatched_search_runs_four_statements(session, search_places):
    statements = []
    connection = (await session.connection()).sync_connection
    event.listen(connection, "before_cursor_execute", lambda *args: statements.append(args))
    await search_places("nothing like it")
    assert len(statements) == 4


async def test_typo_is_corrected_in_a_name_that_spells_out_and(add_places, search_names):
    await add_places({"name": "Ramyun and Soju"})
    assert await search_names("Ramuyn and So") == ["Ramyun and Soju"]
