"""The fields of a list, under the names that files give them, and how a CSV cell stays text."""

import re
from enum import StrEnum

from forkroll.core.search_text import compact_search_text


class Column(StrEnum):
    """The value is the header that an export writes."""

    NAME = "Name"
    BRANCH = "Branch"
    ADDRESS = "Address"
    AREA = "Area"
    CUISINE = "Cuisine"
    TAGS = "Tags"
    NOTE = "Private note"
    URL = "Link"
    PRICE_BAND = "Price band"
    HOURS = "Weekly hours"
    PHONE = "Phone"
    WEBSITE = "Website"
    DIETS = "Diets"
    TIP = "Group tip"
    LAT = "Latitude"
    LNG = "Longitude"
    NAME_EN = "English name"
    NAME_ZH = "Chinese name"
    NAME_JA = "Japanese name"
    LINK_ID = "Link ID"
    PLACE_ID = "Forkroll ID"


# Google Takeout calls the name a title.
_TITLE_HEADERS = "title|タイトル|标题"
# Traditional Chinese and other spellings match through `compact_search_text`.
_OTHER_HEADERS = {
    Column.NAME: "restaurant|restaurants|restaurant name|place|places|place name|business name"
    "|shop|shop name|venue|spot|店名|名前|名称|店舗名|店舗|お店|お店の名前|店の名前|レストラン"
    f"|レストラン名|名字|餐厅|餐厅名|餐厅名称|店铺|店铺名称|店家|饭店|商户名称|{_TITLE_HEADERS}",
    Column.BRANCH: "支店|支店名|分店",
    Column.ADDRESS: "addr|street address|full address|location|住所|所在地|場所|地址|位置",
    Column.AREA: "neighborhood|neighbourhood|district|エリア|地域|区域|商圈|地区",
    Column.CUISINE: "genre|food|type of food|ジャンル|菜系",
    Column.TAGS: "tag|labels|category|categories|タグ|カテゴリ|カテゴリー|标签|分类|类别",
    Column.NOTE: "note|notes|tip|tips|memo|comment|comments|description|remarks"
    "|メモ|備考|コメント|説明|备注|笔记|记事|附注|评论|留言|注释",
    Column.URL: "url|links|map|map link|maps link|google maps|google maps link|google maps url"
    "|リンク|地図|链接|连结|网址|地图",
    Column.PRICE_BAND: "price range|価格帯|价位",
    Column.PHONE: "phone number|telephone|tel|電話|電話番号|电话号码",
    Column.WEBSITE: "web|homepage|ウェブサイト|ホームページ|网站|官网",
    Column.LAT: "lat|緯度",
    Column.LNG: "lng|lon|long|経度",
}
_COLUMNS_BY_KEY = {
    compact_search_text(header): column
    for column in Column
    for header in [column.value, *filter(None, _OTHER_HEADERS.get(column, "").split("|"))]
}
_TITLE_KEYS = {compact_search_text(header) for header in _TITLE_HEADERS.split("|")}
_MAX_HEADER_LENGTH = 40
_HEADER_REMARK = re.compile(r"[(（].*")

# What a spreadsheet would run as a formula or convert to a number or date, after any apostrophes.
_NOT_TEXT = re.compile(r"'*(?:[=+\-@＝＋－＠\t\r]|\d[\d\s.,:/%eE-]*$)")


def find_column(header: str) -> Column | None:
    """Ignores a remark in parentheses, as in "Notes (optional)"."""
    key = compact_search_text(_HEADER_REMARK.sub("", header[:_MAX_HEADER_LENGTH]))
    return _COLUMNS_BY_KEY.get(key)


def is_title_header(header: str) -> bool:
    return compact_search_text(header[:_MAX_HEADER_LENGTH]) in _TITLE_KEYS


def escape_cell(text: str) -> str:
    return f"'{text}" if _NOT_TEXT.match(text) else text


def unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and _NOT_TEXT.match(text) else text
