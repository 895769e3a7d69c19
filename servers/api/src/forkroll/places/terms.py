"""What the search index stores for a place.

A term is the rest of a name, without spaces, from each position where a query can begin: every
word, and every character of a script that is written without spaces. "Blue Door 食堂" gives
`bluedoor食堂`, `door食堂`, `食堂` and `堂`, plus `^bluedoor食堂` to find prefix matches first.
A Latin reading has terms as a name does, and an area or a cuisine is one term.
"""

import re
from collections.abc import Iterable
from itertools import pairwise
from typing import NamedTuple
from zlib import crc32

from forkroll.cities.table import CityRecord
from forkroll.core.search_text import compact_search_text, split_search_words
from forkroll.places.brands import list_brand_names
from forkroll.places.readings import list_area_readings, list_name_readings
from forkroll.places.records import PlaceRecord

MAX_TERM_LENGTH = 16
MIN_READING_LENGTH = 5
NAME_START = "^"
# It sorts after every other character, so `prefix + LAST_CHARACTER` ends the range of a prefix.
LAST_CHARACTER = chr(0x10FFFF)
# The positive range of a bigint.
SIGNATURE_BIT_COUNT = 63

# A Latin, Greek or Cyrillic word, a number, or one character of any other script.
_TOKEN = re.compile(r"[a-z\u00c0-\u052f]+|\d+|\S")


def format_name_term(compact_name: str) -> str:
    return NAME_START + compact_name[:MAX_TERM_LENGTH]


def format_cuisine_term(cuisine: str) -> str:
    return f"#{cuisine.replace('_', '')}#"


def list_suffixes(normalized_name: str) -> list[str]:
    tokens = _TOKEN.findall(normalized_name)
    return ["".join(tokens[index:]) for index in range(len(tokens))]


def compute_signature(*texts: str) -> int:
    """Returns a Bloom filter of the character pairs; a substring's bits are among its text's."""
    signature = 0
    for text in texts:
        for first, second in pairwise(text):
            signature |= 1 << crc32((first + second).encode()) % SIGNATURE_BIT_COUNT
    return signature


class SearchEntry(NamedTuple):
    """A place's search columns and terms."""

    names: list[str]
    readings: str
    text: str
    terms: set[str]


def _normalize_names(names: Iterable[str | None]) -> list[str]:
    normalized_names = (" ".join(split_search_words(name)) for name in names if name)
    return list(dict.fromkeys(filter(None, normalized_names)))


def _build_name_terms(names: list[str], readings: list[str], branch: str) -> set[str]:
    suffixes = [suffix for name in names for suffix in list_suffixes(name)]
    for reading in readings:
        # A final syllable by itself would match a great many unrelated names.
        reading_suffixes = list_suffixes(reading)
        suffixes += [suffix for suffix in reading_suffixes if len(suffix) >= MIN_READING_LENGTH]
    if branch and names:
        suffixes.append(names[0].replace(" ", "") + branch)
    name_terms = {format_name_term(name.replace(" ", "")) for name in [*names, *readings]}
    return name_terms | {suffix[:MAX_TERM_LENGTH] for suffix in suffixes}


def build_search_entry(record: PlaceRecord, city: CityRecord) -> SearchEntry:
    own_names = (record.name, record.name_en, record.name_zh, record.name_ja, *record.aliases)
    names = _normalize_names(own_names)
    names = _normalize_names([*names, *list_brand_names(names)])
    compact_names = [name.replace(" ", "") for name in names]
    readings = list_name_readings(record, names, city)
    compact_readings = [reading.replace(" ", "") for reading in readings]

    branch = compact_search_text(record.branch or "")
    areas = [compact_search_text(area) for area in (record.area, record.landmark) if area]
    areas += list_area_readings(record, city)
    cuisine_terms = list(map(format_cuisine_term, (*record.cuisines, *record.diets)))
    address = compact_search_text(record.address or "")

    texts = [*compact_names, *compact_readings, branch, *areas, address, *cuisine_terms]
    area_terms = {area[:MAX_TERM_LENGTH] for area in (branch, *areas) if area}
    return SearchEntry(
        names=names,
        readings=" ".join(compact_readings),
        text=" ".join(dict.fromkeys(filter(None, texts))),
        terms=_build_name_terms(names, readings, branch) | area_terms | set(cuisine_terms),
    )
