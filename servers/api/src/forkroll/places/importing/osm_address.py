"""Builds an address and an area from OpenStreetMap's `addr:*` tags."""

import re
from collections.abc import Mapping

from forkroll.core.search_text import contains_cjk
from forkroll.places.areas import parse_area

Tags = Mapping[str, str]

_CHOME_SUFFIX = re.compile(r" ?[\d一二三四五六七八九十]+ ?丁目.*$")
# Area tags sometimes hold a whole address or the city. One Han character can be a town: 芝.
_AREA_NAME = re.compile(r"([^\d,]{2,40}|[一-鿿])(?<!市)")
_AREA_KEYS = ("quarter", "neighbourhood", "suburb", "district", "subdistrict")
_JAPANESE_KEYS = ("province", "city", "suburb", "quarter", "neighbourhood", "street")
_CHINESE_KEYS = ("province", "city", "district", "subdistrict", "place", "street")
_NUMBER_FIRST_COUNTRIES = {"AU", "CA", "FR", "GB", "IE", "IN", "MY", "NZ", "PH", "SG", "TH", "US"}


def _list_parts(tags: Tags, *keys: str) -> list[str]:
    return list(dict.fromkeys(tags[f"addr:{key}"] for key in keys if f"addr:{key}" in tags))


def _add_unit(number: str, unit: str) -> str:
    return f"{number}{unit}" if number.isdigit() else number


def _format_japanese_address(tags: Tags) -> str:
    locality = "".join(_add_unit(part, "丁目") for part in _list_parts(tags, *_JAPANESE_KEYS))
    numbers = (tags.get("addr:block_number"), tags.get("addr:housenumber"))
    return locality + "-".join(filter(None, numbers))


def _format_chinese_address(tags: Tags, country_code: str) -> str:
    unit = "号" if country_code == "CN" else "號"
    number = _add_unit(tags.get("addr:housenumber", ""), unit)
    return "".join(_list_parts(tags, *_CHINESE_KEYS)) + number


def _format_western_address(tags: Tags, country_code: str) -> str:
    street = _list_parts(tags, "street", "place")[:1]
    number = _list_parts(tags, "housenumber") if street else []
    is_number_first = country_code in _NUMBER_FIRST_COUNTRIES
    line = " ".join(number + street if is_number_first else street + number)
    return ", ".join(filter(None, [line, *_list_parts(tags, "suburb", "city")]))


def format_address(tags: Tags, country_code: str) -> str | None:
    """Returns None if the tags name nothing smaller than the city."""
    if "addr:full" in tags:
        address = tags["addr:full"]
    elif not (localities := _list_parts(tags, "street", "place", *_AREA_KEYS)):
        return None
    elif not contains_cjk(localities[0]):
        address = _format_western_address(tags, country_code)
    elif country_code == "JP":
        address = _format_japanese_address(tags)
    else:
        address = _format_chinese_address(tags, country_code)
    building = tags.get("addr:housename", "")
    return (address if building in address else f"{address} {building}").strip() or None


def strip_chome(name: str) -> str:
    """Returns the town of a Japanese block name: 道玄坂 for 道玄坂二丁目, and "" for 2丁目."""
    return "" if name.isdigit() else _CHOME_SUFFIX.sub("", name)


def get_address_area(tags: Tags) -> str | None:
    names = map(strip_chome, _list_parts(tags, *_AREA_KEYS))
    return next(filter(_AREA_NAME.fullmatch, names), None) or parse_area(
        tags.get("addr:full") or "".join(_list_parts(tags, "city", "street"))
    )
