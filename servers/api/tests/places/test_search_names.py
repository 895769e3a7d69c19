"""Queries that do not use the catalog's own spelling."""

import pytest

from forkroll.cities.models import City
from forkroll.cities.service import search_cities

IN_SHANGHAI = {"lat": 31.23, "lng": 121.47}


@pytest.fixture
async def shanghai(session):
    return await session.get_one(City, search_cities("Shanghai")[0].id)


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("天然だしラーメン 月見野 渋谷駅前店", "月見野"),
        ("手打ち月見野", "月見野"),
        ("月見野火鍋城(人民广场店)", "月見野"),
        ("こはる食堂 神宮前店", "元祖こはる食堂"),
        ("Brasserie Lantern Shibuya", "Lantern"),
        ("Old Copper Ladel Tavern", "Old Copper Ladle Tavern"),
        ("The Oak Grill + Bar - Harbour", "The Oak"),
    ],
)
async def test_listed_name_gives_partial_results(add_places, search_places, query, name):
    await add_places({"name": name}, {"name": "ラーメン"}, {"name": "渋谷駅前"})
    response = await search_places(query)
    assert ([place.name for place in response.places], response.is_partial) == ([name], True)


@pytest.mark.parametrize("query", ["月見野", "月見野 渋谷店", "lantren", "nothing like it"])
async def test_result_is_not_partial_unless_words_are_dropped(add_places, search_places, query):
    await add_places({"name": "月見野", "area": "渋谷"}, {"name": "Lantern"})
    assert not (await search_places(query)).is_partial


async def test_longer_shared_name_comes_first(add_places, search_names):
    await add_places({"name": "Blue"}, {"name": "Blue Lantern Roastery"})
    names = await search_names("Blue Lantern Aoyama Annex")
    assert names == ["Blue Lantern Roastery", "Blue"]


@pytest.mark.parametrize("query", ["月見野 恵比寿西口店", "月見野恵比寿西口店"])
async def test_area_of_an_unknown_branch_comes_first(add_places, search_places, query):
    branches = [{"name": "月見野", "lat": 35.68}] * 60
    await add_places(*branches, {"name": "月見野", "area": "恵比寿"})
    assert (await search_places(query)).places[0].area == "恵比寿"


@pytest.mark.parametrize(
    ("query", "fields"),
    [
        ("lantern dogenzaka", {"area": "道玄坂"}),
        ("Dōgenzaka lantern", {"area": "道玄坂"}),
        ("lantern shimbashi", {"area": "新橋"}),
        ("lantern shinagawa", {"branch": "アレア品川店"}),
        ("lantern minato", {"address": "東京都港区芝1-1"}),
        ("lantern ebisu", {"landmark": "恵比寿駅", "landmark_en": "Ebisu Station"}),
    ],
)
async def test_area_in_latin_letters_selects_the_branch(add_places, search_places, query, fields):
    await add_places({"name": "Lantern"}, {"name": "Lantern", **fields})
    response = await search_places(query)
    assert [place.place_id for place in response.places] == ["osm:node/2"]


async def test_japanese_name_is_found_by_its_reading(add_places, search_names):
    await add_places({"name": "青空食堂"})
    assert await search_names("aozora shokudo") == ["青空食堂"]


@pytest.mark.parametrize(
    "query", ["lvdengchalou", "lu deng", "lǜdēng", "chalou", "lvdeng huaihai", "lvdengchalo"]
)
async def test_chinese_name_is_found_by_pinyin(add_places, search_names, shanghai, query):
    await add_places({"name": "綠燈茶樓", "address": "淮海中路1号", **IN_SHANGHAI})
    assert await search_names(query, city=shanghai) == ["綠燈茶樓"]


async def test_cuisine_precedes_a_name_whose_pinyin_spells_it(add_places, search_names, shanghai):
    await add_places(
        {"name": "素食", **IN_SHANGHAI},
        {"name": "绿灯", "cuisines": ("sushi",), **IN_SHANGHAI, "lat": 31.3},
    )
    assert await search_names("sushi", city=shanghai) == ["绿灯", "素食"]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("麦当劳", "マクドナルド 芝店"),
        ("サイゼリヤ", "Saizeriya"),
        ("burger king", "漢堡王"),
        ("スターバックス", "星巴克 Starbucks"),
    ],
)
async def test_brand_is_found_in_another_language(add_places, search_names, query, name):
    await add_places({"name": name})
    assert await search_names(query) == [name]


@pytest.mark.parametrize("query", ["halal", "清真", "ハラール"])
async def test_diet_finds_the_places_that_offer_it(add_places, search_names, query):
    await add_places({"name": "Lantern", "diets": ("halal",)}, {"name": "Food Hall"})
    assert await search_names(query) == ["Lantern"]


@pytest.mark.parametrize(
    ("query", "name"), [("halal", "Food Hall"), ("halal food", "Food Hall"), ("vegan", "Las Vegas")]
)
async def test_known_word_is_not_corrected(add_places, search_places, query, name):
    await add_places({"name": name})
    assert (await search_places(query)).places == []
