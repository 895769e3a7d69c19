from functools import cache
from operator import itemgetter

from forkroll.cities.table import CityRecord, compute_city_id, load_cities
from forkroll.core.search_text import compact_search_text

MAX_RESULT_COUNT = 20
MAJOR_CITY_POPULATION = 500_000

# Population alone would suggest few cities whose residents read the app's three languages.
SUGGESTED_GEONAME_IDS = {
    "Tokyo": 1850147,
    "Shanghai": 1796236,
    "New York": 5128581,
    "Osaka": 1853909,
    "Beijing": 1816670,
    "London": 2643743,
    "Taipei": 1668341,
    "Hong Kong": 1819729,
    "Singapore": 1880252,
    "Guangzhou": 1809858,
    "Shenzhen": 1795565,
    "Kyoto": 1857910,
    "Seoul": 1835848,
    "Los Angeles": 5368361,
    "San Francisco": 5391959,
    "Vancouver": 6173331,
    "Toronto": 6167865,
    "Sydney": 2147714,
    "Bangkok": 1609350,
    "Paris": 2988507,
}

# Names that people type and the table lacks: kana readings and abbreviations.
ALIASES_BY_GEONAME_ID = {
    1850147: "とうきょう 東京都",
    1848354: "よこはま",
    1853909: "おおさか 大阪府",
    1856057: "なごや",
    2128295: "さっぽろ",
    1863967: "ふくおか",
    1859171: "こうべ",
    1857910: "きょうと 京都府",
    1862415: "ひろしま",
    2111149: "せんだい",
    1796236: "シャンハイ",
    1816670: "ペキン Peking",
    1819729: "ホンコン HK",
    1668341: "タイペイ",
    1835848: "서울",
    5128581: "NYC NewYorkCity",
    5368361: "LA",
    5391959: "SF 三藩市",
}


def _join_names(names: list[str]) -> str:
    """Returns the names between spaces, so that a leading space in a pattern means a prefix."""
    return f" {' '.join(map(compact_search_text, names))} "


@cache
def _index_names() -> list[tuple[str, CityRecord]]:
    aliases = {compute_city_id(key): text.split() for key, text in ALIASES_BY_GEONAME_ID.items()}
    return [
        (_join_names([city.name_en, city.name_zh, city.name_ja, *aliases.get(city.id, [])]), city)
        for city in load_cities()
    ]


@cache
def list_suggested_cities() -> list[CityRecord]:
    cities_by_id = {city.id: city for city in load_cities()}
    return [cities_by_id[compute_city_id(key)] for key in SUGGESTED_GEONAME_IDS.values()]


def search_cities(query: str) -> list[CityRecord]:
    """Returns prefixes of names and whole aliases before other matches, each by population."""
    if not query.strip():
        return list_suggested_cities()
    # "Vancouver, BC" and "上海市" name a city that the table lists without the suffix.
    key = compact_search_text(query.partition(",")[0])
    key = key.removesuffix("市") or key
    if not key:
        return []
    index = _index_names()
    # "Brooklyn" means New York, but "Cambridge" does not mean Boston.
    is_city_name = any(f" {key} " in names for names, _ in index)
    matches = []
    for names, city in index:
        aliases = f" {city.aliases} "
        if f" {key}" in names or (not is_city_name and f" {key} " in aliases):
            matches.append((0, city))
        elif key in names or f" {key}" in aliases:
            matches.append((1, city))
    matches.sort(key=itemgetter(0))
    return [city for _, city in matches[:MAX_RESULT_COUNT]]


@cache
def _list_major_city_names() -> list[tuple[str, CityRecord]]:
    return [
        (name, city)
        for names, city in _index_names()
        if city.population >= MAJOR_CITY_POPULATION
        for name in dict.fromkeys(names.split())
        if len(name.encode()) > 4
    ]


def list_mentioned_cities(address: str) -> list[CityRecord]:
    """Returns the major cities whose name occurs in `address`, the most populous first."""
    key = compact_search_text(address)
    return list(dict.fromkeys(city for name, city in _list_major_city_names() if name in key))
