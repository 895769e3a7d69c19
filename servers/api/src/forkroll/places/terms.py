"""What the search index stores for a place.

A term is the rest of a name, without spaces, from each position where a query can begin: every
word, and every character of a script that is written without spaces. "Blue Door 食堂" gives
`bluedoor食堂`, `door食堂`, `食堂` and `堂`, plus `^bluedoor食堂` to find prefix matches first.
"""

import re
from itertools import pairwise
from zlib import crc32

from forkroll.core.search_text import compact_search_text, split_search_words
from forkroll.places.records import PlaceRecord

MAX_TERM_LENGTH = 16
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


def build_search_names(record: PlaceRecord) -> list[str]:
    names = (record.name, record.name_en, record.name_zh, record.name_ja, *record.aliases)
    normalized_names = (" ".join(split_search_words(name)) for name in names if name)
    return list(dict.fromkeys(filter(None, normalized_names)))


def build_search_text(record: PlaceRecord, search_names: list[str]) -> str:
    details = filter(None, (record.branch, record.area, record.address))
    return " ".join(
        [
            *(name.replace(" ", "") for name in search_names),
            *map(compact_search_text, details),
            *map(format_cuisine_term, record.cuisines),
        ]
    )


def build_terms(record: PlaceRecord, search_names: list[str]) -> set[str]:
    branch = compact_search_text(record.branch or "")
    suffixes = {branch, compact_search_text(record.area or "")}
    terms = set(map(format_cuisine_term, record.cuisines))
    for name in search_names:
        suffixes.update(list_suffixes(name))
        terms.add(format_name_term(name.replace(" ", "")))
    if branch and search_names:
        suffixes.add(search_names[0].replace(" ", "") + branch)
    return terms | {suffix[:MAX_TERM_LENGTH] for suffix in suffixes if suffix}
