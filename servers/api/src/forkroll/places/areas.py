"""Reads the neighborhood or district out of a postal address."""

import re
import unicodedata

_JAPANESE_ADDRESS = re.compile(
    r"〒|丁目|東京都|北海道|[都阪]府|県|[区市]\D{1,8}\d+[-−]\d+(?![号號\d])"
)
# The town between the last ward or city and the block number: 六本木 in 港区六本木7-14-1.
_JAPANESE_TOWN = re.compile(
    r"[区市] ?(市?(?!東京都)[^\W\d区市]{1,8}?) ?(?:\d|[一二三四五六七八九十]+丁目)"
)
_CHINESE_DISTRICT = re.compile(
    r"(?:^(?!東京)|東京都|[市\d ])([^\W\d省市区區]{1,3}(?<![小社园園校])[区區])"
)
_KOREAN_DISTRICT = re.compile(r" ([가-힣]{1,4}구) ")
# Google's romanized form: "1 Chome-22-7 Jinnan, Shibuya City, Tokyo".
_ROMANIZED_TOWN = re.compile(r"\d Chome[-−\d]* ([^\W\d]{1,40}),")


def parse_area(address: str) -> str | None:
    """Returns None unless the address format marks its area; Western formats do not."""
    address = unicodedata.normalize("NFKC", address)
    patterns = [_ROMANIZED_TOWN, _CHINESE_DISTRICT, _KOREAN_DISTRICT]
    if _JAPANESE_ADDRESS.search(address):
        patterns.insert(0, _JAPANESE_TOWN)
    matches = (pattern.search(address) for pattern in patterns)
    return next((match[1] for match in matches if match), None)
