"""Separates a name from an address where a service joins them in one string."""

import re

from forkroll.places.schemas import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH

_MAX_LABEL_LENGTH = MAX_NAME_LENGTH + MAX_ADDRESS_LENGTH
_HAN = r"[\u4e00-\u9fff]"
_STREET_TYPES = (
    r"St|Street|Rd|Road|Ave|Avenue|Blvd|Boulevard|Ln|Lane|Dr|Drive|Way|Pl|Place|Sq|Square"
    r"|Hwy|Highway|Pkwy|Parkway|Ct|Court|Broadway"
)
_ENGLISH_STREET = rf"\d{{1,5}}[A-Za-z]?(?:-\d{{1,5}})? (?:[\w.'’]+ ){{0,4}}(?:{_STREET_TYPES})\b\.?"
_KOREAN_PROVINCES = (
    "서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|충북|충남|전북|전남|경북|경남|제주"
    "|충청[남북]|전라[남북]|경상[남북]"
)
# The first token of an address that runs from the largest unit to the smallest.
_EAST_ASIAN_START = (
    r"(?:(?:日本|Japan)[、,]?\s?)?〒\s?\d{3}"
    rf"|(?:日本、?)?(?:東京都|北海道|京都府|大阪府|{_HAN}{{2,3}}県)\S{{1,8}}[市区町村郡]"
    rf"|\d{{0,6}}{_HAN}{{2,10}}[省市]{_HAN}{{1,8}}[市区區县縣]"
    rf"|(?:대한민국 )?(?:{_KOREAN_PROVINCES})(?:특별|광역)?(?:자치)?[시도]?"
    r" \S{1,8}[시군구읍면로]\s"
)
_CHINESE_STREET = rf"{_HAN}{{1,20}}[路街道巷弄段同]\d{{1,5}}[号號弄巷]"
_ADDRESS_FIRST = re.compile(_EAST_ASIAN_START)
_ADDRESS_START = re.compile(
    rf"(?<!\S)(?:{_EAST_ASIAN_START}|{_CHINESE_STREET}|{_ENGLISH_STREET}(?=,|$| [NSEW]{{1,2}}\b))"
)
_STREET_TYPE = re.compile(rf"\b(?:{_STREET_TYPES})\b")
_STREET_ONLY = re.compile(_ENGLISH_STREET)
_EAST_ASIAN_STREET = re.compile(
    rf"{_CHINESE_STREET}|\d(?:丁目|番地)|[市区町村]\S{{0,12}}\d[-−－‐ー]\d"
    r"|[가-힣\d][로길동가리] ?\d"
)
# One comma-separated part: "57 Drummond St", "Lindengracht 88", or the "12" of "Via Roma, 12".
_NUMBERED_PART = re.compile(
    r"^(?:No\.? ?|#)?\d{1,4}(?:[-/]\d{1,4}){0,3}[A-Za-z]?(?:$| [^\W_])"
    rf"|[^\W\d]{{3}}\.? \d{{1,4}}[A-Za-z]?(?:[-/]\d{{1,4}})?$|{_ENGLISH_STREET}"
)
# A part that ends a name with commas: "Wine, Pasta & Jazz" or "Moss, Inc.".
_NAME_ENDING = re.compile(r"[^\d]* (?:&|and|et|und) [^\d]*|(?:Inc|LLC|Ltd)\.?", re.IGNORECASE)
_MIN_UNNUMBERED_PART_COUNT = 3
_HOUSE_NUMBER_TOKEN = re.compile(r"(?:\d|[号號]|番地?|丁目),?$")
_BUILDING_TOKEN = re.compile(
    r"(?:ビル(?:ディング)?|タワー|プラザ|ハイツ|マンション|号室|号館"
    r"|\d[FＦ階层楼樓층호]|^[BＢ]\d|^Chome\S*),?$"
)


def is_street_address(text: str) -> bool:
    """Whether `text` has a house number, unlike a city or a postal code alone."""
    text = text[:MAX_ADDRESS_LENGTH]
    return bool(_EAST_ASIAN_STREET.search(text)) or any(
        _NUMBERED_PART.search(part.strip()) for part in text.split(",")
    )


def is_address_line(line: str) -> bool:
    """Whether a line of share text is an address, and not a name such as "Cafe 21"."""
    if _ADDRESS_START.match(line) or _EAST_ASIAN_STREET.search(line):
        return True
    return "," in line and is_street_address(line)


def split_at_address(line: str) -> tuple[str, str]:
    """Splits "NAME ADDRESS"; either part is "" if it is absent."""
    match = _ADDRESS_START.search(line)
    if match is None:
        return line, ""
    return line[: match.start()].rstrip(" ,、，\u3000"), line[match.start() :]


def split_label(label: str) -> tuple[str, str]:
    """Splits "NAME, ADDRESS" or the East Asian "ADDRESS NAME" into name and address."""
    label = label.strip()[:_MAX_LABEL_LENGTH]
    if _ADDRESS_FIRST.match(label):
        return _split_address_first(label)
    name, separator, address = label.partition(",")
    if not separator or "〒" in name:
        return split_at_address(label)
    if _STREET_ONLY.fullmatch(name) and not is_street_address(address):
        return "", label
    return _split_at_comma(label)


def has_address_number(text: str) -> bool:
    """Whether `text` has a house number, or several parts and a number such as a postal code."""
    return is_street_address(text) or ("," in text and any(map(str.isdecimal, text)))


def _split_at_comma(label: str) -> tuple[str, str]:
    parts = label.split(",")
    address_start = 1
    for index, part in enumerate(parts[1:], start=1):
        if any(map(str.isdecimal, part)):
            break
        if _NAME_ENDING.fullmatch(part.strip()) and not _STREET_TYPE.search(part):
            address_start = index + 1
            break
    address_parts = parts[address_start:]
    address = ",".join(address_parts).strip()
    if has_address_number(address) or len(address_parts) >= _MIN_UNNUMBERED_PART_COUNT:
        return ",".join(parts[:address_start]), address
    return label, ""


def split_search_query(query: str) -> tuple[str, str]:
    """Splits a query that has no identifier or pin; ("", "") unless it has a street address."""
    name, address = split_label(query)
    return (name, address) if is_street_address(address) else ("", "")


def _split_address_first(label: str) -> tuple[str, str]:
    tokens = [token for token in re.finditer(r"\S+", label) if "〒" not in token[0]]
    numbered_tokens = [token for token in tokens if _HOUSE_NUMBER_TOKEN.search(token[0])]
    building_tokens = [token for token in tokens if _BUILDING_TOKEN.search(token[0])]
    # The address ends at its house number, or at a building or floor after that.
    address_tokens = (numbered_tokens or tokens)[:1] + building_tokens
    end = max((token.end() for token in address_tokens), default=len(label))
    return label[end:].strip(), label[:end].rstrip(",")
