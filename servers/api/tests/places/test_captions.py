"""Text without a map link continues to a draft. The restaurants are fictional."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.cities.models import City
from forkroll.places.captions.drafts import build_draft, parse_caption
from forkroll.places.captions.prices import parse_price_band
from forkroll.places.catalog import CatalogPlaceProvider
from forkroll.places.links.resolver import parse_link
from forkroll.restaurants.schemas import PlaceInput

NEW_YORK = City(name_en="New York", country_code="US")
POST = "https://www.instagram.com/p/C1a2B3c4D5e/"
PIN_LINK = "https://www.google.com/maps/search/?api=1&query=35.660000%2C139.700000"


@pytest.mark.parametrize(
    ("text", "name", "address"),
    [
        ("So good!! 📍 Nora's Pasta #nyc #pasta", "Nora's Pasta", None),
        ("📍Nora's Pasta, 57 Drummond St, Brooklyn", "Nora's Pasta", "57 Drummond St, Brooklyn"),
        ("📍 Nora's\nAddress: 57 Drummond St\n⏰ 5-11", "Nora's", "57 Drummond St"),
        ("【店名】麺屋こはる\n【住所】渋谷区神南1-22-7", "麺屋こはる", "渋谷区神南1-22-7"),
        ("📍麺屋こはる\n東京都渋谷区神南1-22-7\n#ラーメン", "麺屋こはる", "東京都渋谷区神南1-22-7"),
        ("🏠店名：蜀香楼 📍地址：静安区愚园路68号 💰人均120", "蜀香楼", "静安区愚园路68号"),
        ("【蜀香楼(静安店)】★★★★☆ ¥218/人\n愚园路68号", "蜀香楼(静安店)", "愚园路68号"),
    ],
)
def test_caption_gives_its_marked_name_and_address(text, name, address):
    place = parse_caption(f"{text}\n{POST}", NEW_YORK)

    assert (place.name, place.address, place.source_url) == (name, address, POST)


@pytest.mark.parametrize(
    "prose",
    [
        "这家餐厅 真的太好吃了！",
        "#上海餐厅 #美食探店",
        "お店の住所 はこちら",
        "Email address: a@example.com",
    ],
)
def test_label_word_inside_prose_marks_nothing(prose):
    place = parse_caption(f"{prose}\n📍蜀香楼", NEW_YORK)

    assert (place.name, place.address) == ("蜀香楼", None)


@pytest.mark.parametrize("label", ["店名 ", "🏠店名 ", "1. 餐厅 ", "人气餐厅：", "店名：\n"])
def test_label_marks_the_name(label):
    assert parse_caption(f"{label}蜀香楼", NEW_YORK).name == "蜀香楼"


@pytest.mark.parametrize("mark", ["📍 ", "店名："])
def test_hashtag_is_not_a_name(mark):
    assert parse_caption(f"{mark}#nyc #pasta {POST}", NEW_YORK).name is None


@pytest.mark.parametrize(
    "text",
    [
        "店名：蜀香楼，地址：愚园路68号，人均：120",
        "店名：蜀香楼 电话：021-12345678 地址：愚园路68号 营业时间：11:00",
        "📍蜀香楼#川菜#探店\n住所：愚园路68号 定休日：月曜",
    ],
)
def test_value_ends_at_the_next_field_of_its_line(text):
    place = parse_caption(text, NEW_YORK)

    assert (place.name, place.address) == ("蜀香楼", "愚园路68号")


def test_field_that_adjoins_a_url_is_read():
    assert parse_caption("http://xhslink.com/a/a1B2，店名：蜀香楼", NEW_YORK).name == "蜀香楼"


@pytest.mark.parametrize(
    "title", ["上海必吃的十家川菜", "86 小美发布了一篇小红书笔记，快来看吧！ 😆 a1B2 😆"]
)
def test_title_of_a_post_is_not_a_name(title):
    text = f"{title} http://xhslink.com/a/a1B2，复制本条信息，打开【小红书】App查看精彩内容！"

    place = parse_caption(text, NEW_YORK)

    assert (place.name, place.source_url) == (None, "http://xhslink.com/a/a1B2")


@pytest.mark.parametrize(
    "url",
    [
        "https://m.yelp.com/biz/forno-piccolo-new-york-2?osq=pizza",
        "https://www.tripadvisor.co.uk/Restaurant_Review-g1-d2-Reviews-Forno_Piccolo-New_York.html",
        "https://www.opentable.com/r/forno-piccolo-new-york",
        "https://resy.com/cities/new-york-ny/venues/forno-piccolo?seats=2",
        "https://guide.michelin.com/us/en/new-york-state/new-york/restaurant/forno-piccolo-1204",
    ],
)
def test_slug_gives_the_name(url):
    assert parse_caption(url, NEW_YORK).name == "Forno Piccolo"


@pytest.mark.parametrize(
    "text", ["Forno", "javascript:alert(1)", "https://www.google.com/maps/dir/Shibuya/Ebisu"]
)
def test_text_without_a_field_or_a_web_page_has_no_draft(text):
    assert parse_caption(text, NEW_YORK) is None


@pytest.mark.parametrize(
    ("text", "country_code", "expected"),
    [
        ("¥218/人", "CN", 3),
        ("人均：３５元", "CN", 1),
        ("予算 ￥3,000～￥3,999", "JP", 2),
        ("Pizza · $$ · Brooklyn", "FR", 2),
        ("¥218/人", "FR", None),
        ("Ramen ¥900", "JP", None),
    ],
)
def test_price_gives_a_band(text, country_code, expected):
    assert parse_price_band(text, country_code) == expected


@given(
    st.lists(st.text() | st.sampled_from(["📍", "店名：", "Address: ", "🍴 ", "¥", "/人", POST]))
)
def test_every_draft_can_be_saved(parts):
    if place := parse_caption("".join(parts), NEW_YORK):
        assert PlaceInput.model_validate({**dict(place), "name": place.name or "A"}).name


async def test_suggestions_keep_the_link_and_the_price(session, tokyo, add_places):
    await add_places({"name": "麺屋こはる"})
    text = f"📍麺屋こはる\n予算 1,000円\n{POST}"

    draft = await build_draft(session, CatalogPlaceProvider(), text, tokyo)

    [place] = draft.place.suggestions
    assert (place.place_id, place.source_url, place.price_band) == ("osm:node/1", POST, 1)


@pytest.mark.parametrize(
    "url",
    [
        "https://www.google.com/maps/search/ramen+shibuya/@35.66,139.7,15z",
        "https://www.google.com/maps/search/?api=1&query=ramen%20shibuya",
        "https://www.google.co.jp/search?q=ramen+shibuya",
    ],
)
async def test_google_search_link_gives_its_query(session, tokyo, url):
    draft = await build_draft(session, CatalogPlaceProvider(), url, tokyo)

    assert (draft.place, draft.search_query) == (None, "ramen shibuya")


@pytest.mark.parametrize("separator", ["\n", "\r\n", " "])
@pytest.mark.parametrize(
    ("name", "address"),
    [
        ("麺屋こはる", "渋谷区神南"),
        ("ここが美味しい!", None),
        ("57 Drummond St", "Ebisu"),
        ("gram", None),
    ],
)
def test_own_share_text_round_trips(name, address, separator):
    lines = [f"🍴 {name}", *([f"📍 {address}"] if address else []), PIN_LINK]

    link = parse_link(separator.join(lines))

    assert (link.name, link.address, link.coordinate) == (name, address, (35.66, 139.7))
