import pytest

from forkroll.places.links.model import UnreadableLinkError
from forkroll.places.schemas import MAX_LINK_TEXT_LENGTH

GOOGLE = "https://maps.google.com/?cid=12"
AMAP = "https://www.amap.com/place/B0FFG12345"
KAKAO = "https://place.map.kakao.com/123"
TABELOG = "https://tabelog.com/tokyo/A1301/A130103/13725155/"
DIANPING = "https://m.dianping.com/shopinfo/k9Ab"


@pytest.mark.parametrize(
    ("text", "expected_name", "expected_address"),
    [
        (f"The Copper Ladle {GOOGLE}", "The Copper Ladle", None),
        (f"Cafe 21\n{GOOGLE}", "Cafe 21", None),
        (f"Moss\n8 Elm St, Leeds\n+44 113 496 0000\n{GOOGLE}", "Moss", "8 Elm St, Leeds"),
        (f"Moss 8 Elm St, Leeds {GOOGLE}", "Moss", "8 Elm St, Leeds"),
        (f"Hungry?\nMoss 8 Elm St, Leeds {GOOGLE}", "Moss", "8 Elm St, Leeds"),
        (f"Beisl\nNeubaugasse 7, 1070 Wien\n{GOOGLE}", "Beisl", "Neubaugasse 7, 1070 Wien"),
        (f"Beisl Neubaugasse 7, Wien {GOOGLE}&q=Beisl", "Beisl", "Neubaugasse 7, Wien"),
        (f"Warung Sari\nJalan Raya, Ubud, Bali\n{GOOGLE}", "Warung Sari", "Jalan Raya, Ubud, Bali"),
        (f"生煎(静安店)\n愚园路286号1F{AMAP}", "生煎(静安店)", "愚园路286号1F"),
        (f"生煎\n¥42/人·小吃\n愚园路与常德路交叉口\n{AMAP}", "生煎", "愚园路与常德路交叉口"),
        (f"【高德地图】生煎\n地址：愚园路286号\n{AMAP}", "生煎", "愚园路286号"),
        (f"[카카오맵] 한옥마루 비빔밥 {KAKAO}", "한옥마루 비빔밥", None),
        (f"[네이버 지도]\n솔향\n서울 중구 을지로 12\n{KAKAO}", "솔향", "서울 중구 을지로 12"),
        (f"金曜は「割烹 しの風」{TABELOG}", "割烹 しの風", None),
        (f"しの風\n03-0000-0102\n{TABELOG}", "しの風", None),
        (f"【云栖小厨】\n★★★★☆ 4.6\n¥118/人\n徐家汇 本帮菜\n{DIANPING}", "云栖小厨", None),
        (f"【云栖小厨】\n徐家汇 本帮菜\n美罗城B1\n{DIANPING}", "云栖小厨", "美罗城B1"),
    ],
)
async def test_text_supplies_missing_fields(resolve_text, text, expected_name, expected_address):
    link = await resolve_text(text)

    assert (link.name, link.address) == (expected_name, expected_address)


@pytest.mark.parametrize(
    "prose",
    [
        "Check this out ",
        "dinner ",
        "Friday? ",
        "Menu: ",
        "ここ行きたい\n",
        "这家不错 ",
        "여기 어때 ",
    ],
)
async def test_prose_is_not_a_name(resolve_text, prose):
    assert (await resolve_text(prose + GOOGLE)).name is None


async def test_name_in_the_url_takes_precedence(resolve_text):
    assert (await resolve_text(f"Fern {GOOGLE}&q=Moss")).name == "Moss"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("여기NAVER.ME/Ab1?x=1，좋아", "https://naver.me/Ab1?x=1"),
        ("(https://naver.me/Ab1), or not", "https://naver.me/Ab1"),
        ("https://naver.me/Ab1https://naver.me/Ab1", "https://naver.me/Ab1"),
        ("https://maps.apple/p/cbh.gN7kw_jSb.", "https://maps.apple/p/cbh.gN7kw_jSb."),
        ("at geo:1.5,2.5.", "geo:1.5,2.5"),
    ],
)
async def test_url_is_the_shared_link_without_prose(resolve_text, text, expected):
    assert (await resolve_text(text, GOOGLE)).url == expected


async def test_short_and_long_links_to_one_place_are_accepted(resolve_text):
    link = await resolve_text(f"https://maps.app.goo.gl/Ab1 {GOOGLE}", f"{GOOGLE}&q=Moss")

    assert link.name == "Moss"


async def test_two_services_links_to_one_pin_are_accepted(resolve_text):
    link = await resolve_text("geo:0,0?q=1.5,2.5(Moss) maps.apple.com/?ll=1.5001,2.5&q=Moss")

    assert link.name == "Moss"


async def test_links_to_two_branches_are_refused(resolve_text):
    with pytest.raises(UnreadableLinkError, match="different places"):
        await resolve_text("geo:0,0?q=1.5,2.5(Moss) geo:0,0?q=1.6,2.5(Moss)")


async def test_text_over_the_length_limit_is_refused(resolve_text):
    with pytest.raises(UnreadableLinkError, match="limit"):
        await resolve_text(GOOGLE.ljust(MAX_LINK_TEXT_LENGTH + 1))
