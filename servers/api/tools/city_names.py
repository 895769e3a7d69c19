"""The names of a settlement and of its region, in English, Chinese and Japanese."""

import gettext
import re
from dataclasses import dataclass
from pathlib import Path

from opencc import OpenCC

from forkroll.core.search_text import normalize_search_text
from tools.chinese_divisions import ChineseDivisions

HAN_NAME = re.compile(r"[\u4e00-\u9fff々]{2,}")
KATAKANA_NAME = re.compile(r"[\u30a0-\u30ff]+")
CJK_CHARACTER = re.compile(r"[\u3040-\u30ff\u4e00-\u9fff]")
CITY_SUFFIX = re.compile(r"(?<=..)(特別市|特别市|広域市|广域市|市)$")
CHINESE_SPEAKING_CODES = {"CN", "TW"}

TO_SIMPLIFIED, TO_TRADITIONAL, TO_JAPANESE = OpenCC("t2s"), OpenCC("s2t"), OpenCC("t2jp")
FROM_JAPANESE = OpenCC("jp2t")


@dataclass(frozen=True)
class Settlement:
    geoname_id: int
    english_name: str
    alternate_names: list[str]
    lat: float
    lng: float
    feature_code: str
    country_code: str
    admin1_code: str
    admin2_code: str
    population: int
    time_zone: str


def convert_to_japanese(chinese_name: str) -> str:
    return str(TO_JAPANESE.convert(TO_TRADITIONAL.convert(chinese_name)))


def convert_to_chinese(japanese_name: str) -> str:
    return str(TO_SIMPLIFIED.convert(FROM_JAPANESE.convert(japanese_name)))


def list_han_names(city: Settlement) -> list[str]:
    return sorted(filter(HAN_NAME.fullmatch, city.alternate_names), key=len)


def strip_suffix(name: str) -> str:
    return CITY_SUFFIX.sub("", name).replace("東京都", "東京")


class CityNames:
    def __init__(self, locale_directory: Path, divisions: ChineseDivisions) -> None:
        self._divisions = divisions
        self._catalogs = {
            locale: gettext.translation("geonames", locale_directory, [locale])
            for locale in ("en", "zh", "zh_CN", "zh_TW", "ja")
        }

    def list_chinese_names(self, city: Settlement) -> list[str]:
        names = self._list_translations(str(city.geoname_id), "zh", "zh_CN", "zh_TW")
        return [strip_suffix(TO_SIMPLIFIED.convert(name)) for name in names + list_han_names(city)]

    def get_chinese_name(self, city: Settlement) -> str:
        names = self.list_chinese_names(city)
        if city.country_code == "CN":
            official_name = self._divisions.find_name(
                city.english_name, city.admin1_code, city.admin2_code, names
            )
            names = [official_name] if official_name else names
        return next(iter(names), city.english_name)

    def get_japanese_name(self, city: Settlement, chinese_name: str) -> str:
        names = self._list_translations(str(city.geoname_id), "ja")
        if city.country_code == "JP":
            names += list_han_names(city)
        else:
            names += filter(KATAKANA_NAME.fullmatch, city.alternate_names)
        name = strip_suffix(names[0]) if names else city.english_name
        is_consistent = KATAKANA_NAME.fullmatch(name) or (
            normalize_search_text(name) == normalize_search_text(chinese_name)
        )
        if city.country_code in CHINESE_SPEAKING_CODES and not is_consistent:
            return convert_to_japanese(chinese_name)
        return name

    def get_region_names(self, city: Settlement) -> dict[str, str]:
        """A region that has no translation keeps its English name."""
        key = f"{city.country_code}.{city.admin1_code}"
        english = self._catalogs["en"].gettext(key).replace(key, "")
        chinese = next(iter(self._list_translations(key, "zh", "zh_CN", "zh_TW")), "")
        japanese = next(iter(self._list_translations(key, "ja")), "")
        if city.country_code == "CN":
            chinese = self._divisions.get_province_name(city.admin1_code)
        if city.country_code in CHINESE_SPEAKING_CODES:
            japanese = japanese or convert_to_japanese(chinese)
        if city.country_code == "JP":
            chinese = chinese or convert_to_chinese(japanese)
        return {
            "region": english,
            "region_zh": TO_SIMPLIFIED.convert(chinese) or english,
            "region_ja": japanese or english,
        }

    def _list_translations(self, key: str, *locales: str) -> list[str]:
        names = (self._catalogs[locale].gettext(key) for locale in locales)
        # A few entries list alternatives, as "A or B".
        return [name.partition(" or ")[0] for name in names if CJK_CHARACTER.search(name)]
