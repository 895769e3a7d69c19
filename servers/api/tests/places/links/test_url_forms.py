import pytest

from forkroll.places.links.model import UnreadableLinkError
from forkroll.places.links.resolver import contains_map_link

FTID = "0x60188c562ab8a18a:0xf8902073fec8df4f"
GOOGLE = "https://www.google.com/maps"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (f"{GOOGLE}/place/?q=place_id:ChIJabc-_1", "ChIJabc-_1"),
        (f"{GOOGLE}/place/data=!4m2!3m1!1s{FTID.replace(':', '%3A')}", FTID),
        (f"{GOOGLE}?cid=12&ftid={FTID}", FTID),
        (f"{GOOGLE}/place/Moss/data=!4m2!16s%2Fg%2F11abc", "/g/11abc"),
        ("HTTPS://MAPS.GOOGLE.CO.KR/?cid=12&utm_source=chat", "12"),
        ("google.com.au/maps?cid=12", "12"),
        ("https://maps.google.com:443/?cid=12", "12"),
        ("https://consent.google.com/m?continue=https://maps.google.com/?cid%3D12&gl=DE", "12"),
        ("https://www.google.com/url?q=https://maps.google.com/?cid%3D12&sa=D", "12"),
        ("https://maps.apple.com/place?auid=595", "595"),
        ("https://uri.amap.com/marker?poiid=B0FFG12345", "B0FFG12345"),
        ("https://ditu.amap.com/place/B0FFG12345好吃", "B0FFG12345"),
        ("https://map.baidu.com/?s=inf%26uid%3D657a68%26c%3D131", "657a68"),
        ("https://map.baidu.com/mobile/webapp/place/detail/qt=inf&uid=657a68/vt=map", "657a68"),
        ("https://m.map.naver.com/appLink.naver?pinId=123&pinType=site", "123"),
        ("https://map.naver.com/v5/entry/place/123여기 어때", "123"),
        ("https://map.naver.com/p/search/국밥/place/123?c=15.00,0,0,0,dh", "123"),
        ("https://place.map.kakao.com/m/123#review", "123"),
        ("https://map.kakao.com/?itemId=123", "123"),
        ("https://map.kakao.com/link/map/123", "123"),
        ("https://osm.org/way/42", "way/42"),
        ("（https://s.tabelog.com/osaka/A2701/A270101/27001234/）", "27001234"),
        ("[menu](https://tabelog.com/zh-cn/osaka/A2701/A270101/27001234)", "27001234"),
        ("https：//m.dianping.com/shopshare/k9Ab", "k9Ab"),
        ("ｈｔｔｐｓ：／／ｏｓｍ．ｏｒｇ／ｗａｙ／４２", "way/42"),
        ("https://restaurant.example/menu and https://osm.org/way/42", "way/42"),
    ],
)
async def test_identifier_is_read(resolve_text, text, expected):
    assert (await resolve_text(text)).external_id == expected


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        (f"{GOOGLE}/search/35.66,+139.7?entry=tts", None),
        (f"{GOOGLE}/search/?api=1&query=35.66%2C139.7", None),
        (f"{GOOGLE}?q=35.66,139.7ここです", None),
        (f"{GOOGLE}?q=loc:35.66,139.7+(Moss)", "Moss"),
        (f"{GOOGLE}?q=35.66,139.7+(月見野)", "月見野"),
        (f"{GOOGLE}?q=月見野@35.66,139.7に集合", "月見野"),
        (f"{GOOGLE}/place/Eat,+Drink/@1,2,99m/data=!3d35.66!4d139.7", "Eat, Drink"),
        (f"{GOOGLE}/place/おい！麺/@1,2,17z/data=!2s渋谷!8m2!3d35.66!4d139.7です", "おい！麺"),
        (f"{GOOGLE}/place/35°39'36.0\"N+139°42'00.0\"E/@1,2,17z/data=!3d35.66!4d139.7", None),
        (f"{GOOGLE}/place/MP62%2B2X+Shibuya/@1,2,17z/data=!3d35.66!4d139.7", None),
        ("https://maps.apple.com/?ll=35.66,139.7&q=Dropped%20Pin", None),
        ("https://maps.apple.com/?ll=35.66,139.7&q=月見野（本店）。どう？", "月見野（本店）"),
        ("https://wb.amap.com/?q=35.66,139.7,地图上的点", None),
        ("https://wb.amap.com/?q=35.66,139.7,月见野", "月见野"),
        ("https://wb.amap.com/?p=B01,35.66,139.7,月见野,道玄坂2", "月见野"),
        ("https://map.qq.com/?type=marker&pointx=139.7&pointy=35.66&name=月见野", "月见野"),
        ("https://apis.map.qq.com/uri/v1/marker?marker=coord:35.66,139.7;title:A;B", "A;B"),
        ("https://map.kakao.com/link/map/국밥,2호점,35.66,139.7여기", "국밥,2호점"),
        ("https://map.yahoo.co.jp/place/?lat=35.66&lon=139.7", None),
        ("GEO:35.66,139.7?q=35.66,139.7(Moss (Annex))&z=17", "Moss (Annex)"),
        ("(geo:0,0?q=35.66,139.7(月見野))", "月見野"),
    ],
)
async def test_pin_and_name_are_read(resolve_text, text, expected_name):
    link = await resolve_text(text)

    assert (link.name, link.lat, link.lng) == (expected_name, 35.66, 139.7)


@pytest.mark.parametrize(
    ("name", "address", "layout"),
    [
        ("21 Club", "21 W 52nd St, New York", "{name}, {address}"),
        ("Warung Sari", "Jalan Raya, Ubud, Bali", "{name}, {address}"),
        (None, "57 Drummond St, London NW1 2HL", "{address}"),
        ("鮨 はま 2号店", "〒104-0061 東京都中央区銀座８丁目２−１０ 栄ビル 2F", "{address} {name}"),
        ("月見野", "日本、〒150-0043 東京都渋谷区道玄坂２丁目１８−９", "{address} {name}"),
        ("Soba Tsuki", "Japan, 〒150-0043 Tokyo, Shibuya City, 2 Chome−18−9", "{address} {name}"),
        ("そば処 月見野", "〒150-0043 東京都渋谷区道玄坂２丁目１８−９", "{name} {address}"),
        ("そば処 月見野", "〒150-0043 東京都渋谷区道玄坂２丁目１８−９", "{name}, {address}"),
        ("阿宗 麵線", "108台北市萬華區峨眉街8號", "{address} {name}"),
        ("을지 냉면", "서울특별시 중구 을지로 12", "{address} {name}"),
    ],
)
async def test_google_label_is_split_into_name_and_address(resolve_text, name, address, layout):
    label = layout.format(name=name, address=address).replace(" ", "+")

    link = await resolve_text(f"https://maps.google.com/?q={label}&ftid={FTID}")

    assert (link.name, link.address) == (name, address)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ramen at 7.30/8?",
        f"{GOOGLE}?saddr=A&daddr=35.66,139.7&ftid={FTID}",
        f"{GOOGLE}/@/data=!4m3!11m2!2sabc!3e3",
        f"{GOOGLE}/d/viewer?mid=1abc&ll=35.66,139.7",
        f"{GOOGLE}/search/?api=1&query=pizza,+New+York,+NY+10001",
        f"{GOOGLE}/search/?api=1&query=57+Drummond+St,+London",
        f"{GOOGLE}?q=ramen&ll=35.66,139.7",
        f"{GOOGLE}?q=95.1,139.7",
        "https://www.google.com/?q=35.66,139.7",
        "https://maps.apple.com/?q=pizza&sll=35.66,139.7",
        "https://maps.apple.com/?daddr=35.66,139.7&ll=35.66,139.7",
        "https://maps.apple.com/frame?center=35.66,139.7",
        "https://uri.amap.com/navigation?to=116.4,39.9,A",
        "https://map.baidu.com/dir/A/B/@12958162.41,4825907.72,13z?uid=657a68",
        "https://map.kakao.com/link/to/A,37.56,126.99",
        "https://map.naver.com/?lat=37.56&lng=126.99",
        "https://map.yahoo.co.jp/route/walk?lat=35.66&lon=139.7",
        "geo:0,0",
        "geo:0,0?q=ramen",
        "geo:35.66,139.7;crs=moon-2011",
        "https://maps.google.com:8443/?cid=12",
        "https://user@maps.google.com/?cid=12",
        "ftp://maps.google.com/?cid=12",
        "https://links.example/?next=https://maps.google.com/?cid=12",
        "https://consent.google.com/m?continue=https://links.example/maps?cid%3D12",
        "https://goo.gl/abc",
    ],
)
async def test_text_without_a_place_is_refused_and_not_detected(resolve_text, text):
    assert not contains_map_link(text)
    with pytest.raises(UnreadableLinkError):
        await resolve_text(text)


@pytest.mark.parametrize("text", ["ここ naver.me/abc どう？", "see https://osm.org/way/42!"])
def test_place_link_or_short_link_is_detected(text):
    assert contains_map_link(text)


async def test_map_center_is_marked_approximate(resolve_text):
    assert (await resolve_text("https://osm.org/node/1#map=19/48.2/16.3")).is_approximate


async def test_control_characters_are_removed_from_a_name(resolve_text):
    assert (await resolve_text("geo:0,0?q=1.5,2.5(Mo%00ss%E2%80%AE)")).name == "Moss"
