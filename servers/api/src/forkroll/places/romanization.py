"""Writes Japanese in Hepburn and Chinese in pinyin, without macrons or tones."""

import re
import threading
from functools import cache, lru_cache
from importlib.resources import files
from uuid import UUID

import jaconv
from sudachipy import Dictionary, Tokenizer

from forkroll.cities.table import CityRecord, load_cities, locate_city
from forkroll.core.search_text import contains_cjk, normalize_search_text, split_search_words
from forkroll.core.text import normalize_width

# Hong Kong and Macau spell their places from Cantonese, so pinyin would mislead there.
_PINYIN_COUNTRY_CODES = {"CN", "TW", "SG"}
# Places in one cell of this grid share a cached city.
_CELLS_PER_DEGREE = 20
_HAN_RUN = re.compile(r"[\u3400-\u9fff]+")
_LATIN_PART = re.compile(r"(?<!\S)[A-Z][A-Za-z' .-]{2,}$")
# These characters start a new syllable with a vowel: 丸の内 is Marunouchi, not Marunochi.
_VOWEL_SYLLABLES = {"内": "uchi", "上": "ue", "浦": "ura", "海": "umi", "尾": "o$", "岡": "oka"}
_JAPANESE_SUFFIXES = {"駅": " Station", "通り": "-dori", "通": "-dori"}
_CHINESE_SUFFIXES = {
    "街道": "",
    "新区": "",
    "区": "",
    "镇": "",
    "站": " Station",
    "大道": " Avenue",
    "大街": " Street",
    "街": " Street",
    "路": " Road",
}
_DIRECTIONS = {"东": "East", "西": "West", "南": "South", "北": "North", "中": "Middle"}
_BLOCK_NUMBER = re.compile(r"(?<=.)(?:[\d一二三四五六七八九十]+丁目|\d+)$")
_CHINESE_ROAD = re.compile(r"(?P<name>.{2,}?)(?P<direction>[东西南北中])?路(?:.段)?")

# A tokenizer cannot be used by two threads at once.
_tokenizer_lock = threading.Lock()


@cache
def _load_tokenizer() -> Tokenizer:
    return Dictionary(dict="small").tokenizer()


@cache
def _load_town_readings() -> dict[str, str]:
    """The keys are a prefecture and a name, separated by a tab."""
    table = files("forkroll.places").joinpath("town_readings.tsv").read_text(encoding="utf-8")
    rows = (line.rpartition("\t") for line in table.splitlines())
    return {key: reading for key, _, reading in rows}


@cache
def _index_cities() -> dict[UUID, CityRecord]:
    return {city.id: city for city in load_cities()}


def convert_kana(katakana: str, spelling: str) -> str:
    """Returns the Hepburn form of the word `spelling`, whose reading is `katakana`."""
    letters = jaconv.kata2alphabet(katakana).replace("-", "").replace("cch", "tch")
    syllables = [syllable for han, syllable in _VOWEL_SYLLABLES.items() if han in spelling[1:]]
    exceptions = "".join(f"(?!{syllable})" for syllable in syllables)
    return re.sub(rf"{exceptions}(?:(?<=[ou])u|(?<=o)o)", "", letters)


def read_japanese_words(text: str) -> list[str]:
    """Returns each word of `text` in lower-case Latin letters, where the dictionary has it."""
    with _tokenizer_lock:
        morphemes = _load_tokenizer().tokenize(normalize_width(text))
        words = [(morpheme.surface(), morpheme.reading_form()) for morpheme in morphemes]
    spellings = (
        convert_kana(reading or jaconv.hira2kata(word), word) if contains_cjk(word) else word
        for word, reading in words
    )
    return [word for word in split_search_words(" ".join(spellings)) if word.isascii()]


def read_chinese_syllables(text: str) -> list[str]:
    """Returns the pinyin of the Han characters in `text`, with `v` for ü as keyboards have it."""
    # Its dictionaries take about 50 MB, which most server processes never need.
    from pypinyin import lazy_pinyin

    runs = _HAN_RUN.findall(normalize_search_text(text))
    syllables = [syllable for run in runs for syllable in lazy_pinyin(run, errors="ignore")]
    # The dictionary's default is zhang, but at the start of a name 长 is chang.
    return ["chang", *syllables[1:]] if runs and runs[0].startswith("长") else syllables


def _split_suffix(name: str, suffixes: dict[str, str]) -> tuple[str, str]:
    for suffix, translation in suffixes.items():
        if name.endswith(suffix) and name != suffix:
            return name.removesuffix(suffix), translation
    return name, ""


def _romanize_japanese_area(area: str, region: str) -> str:
    name, suffix = _split_suffix(_BLOCK_NUMBER.sub("", area), _JAPANESE_SUFFIXES)
    prefecture = "".join(split_search_words(region)[:1])
    reading = _load_town_readings().get(f"{prefecture}\t{name}")
    reading = reading or "".join(read_japanese_words(name))
    if name.endswith("区"):
        reading = reading.removesuffix("ku")
    return reading and reading.capitalize() + suffix


def _romanize_chinese_area(area: str) -> str:
    area, direction = normalize_search_text(area), ""
    if road := _CHINESE_ROAD.fullmatch(area):
        area, direction = f"{road['name']}路", _DIRECTIONS.get(road["direction"], "")
    name, suffix = _split_suffix(area, _CHINESE_SUFFIXES)
    reading = "".join(read_chinese_syllables(name)).replace("v", "ü")
    return reading and f"{direction} {reading.capitalize()}{suffix}".strip()


@lru_cache(maxsize=8192)
def romanize_area(area: str | None, city_id: UUID) -> str | None:
    """Returns a district, street or station near the city in Latin letters.

    Returns None if `area` is already in them, or if no dictionary applies.
    """
    if area is None or not contains_cjk(area):
        return None
    if latin_part := _LATIN_PART.search(area):
        return latin_part[0]
    city = _index_cities()[city_id]
    if city.country_code == "JP":
        return _romanize_japanese_area(area, city.region) or None
    if city.country_code in _PINYIN_COUNTRY_CODES:
        return _romanize_chinese_area(area) or None
    return None


@lru_cache(maxsize=4096)
def _locate_cell(row: int, column: int) -> UUID:
    return locate_city(row / _CELLS_PER_DEGREE, column / _CELLS_PER_DEGREE).id


def romanize_area_at(
    area: str | None, lat: float | None, lng: float | None, default_city_id: UUID
) -> str | None:
    """Like `romanize_area`, for a place that can be in another country than its group."""
    if area is None or area.isascii():
        return None
    if lat is None or lng is None:
        return romanize_area(area, default_city_id)
    cell = round(lat * _CELLS_PER_DEGREE), round(lng * _CELLS_PER_DEGREE)
    return romanize_area(area, _locate_cell(*cell))
