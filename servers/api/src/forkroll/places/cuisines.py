"""Cuisine keys, and the words for them in English, Chinese and Japanese (`cuisines.csv`)."""

import csv
import re
from collections.abc import Iterable
from importlib.resources import files

from forkroll.core.search_text import compact_search_text

_TABLE = files("forkroll.places").joinpath("cuisines.csv").read_text(encoding="utf-8")
_ROWS = list(csv.DictReader(_TABLE.splitlines()))
_RANKS_BY_KEY = {row["key"]: 0 if row["is_specific"] == "yes" else 1 for row in _ROWS}
_UNLISTED_RANK = 2
_SEPARATOR = re.compile(r"[;,/、，；]")
_VENUE_SUFFIX = re.compile(r"_(restaurant|shop|food|cuisine)$")
_KEY = re.compile(r"[a-z][a-z_]{1,39}")

# Search treats a diet as a cuisine. The table has the vegetarian and vegan ones.
_DIET_ROWS = [
    {"key": "halal", "labels": "清真;ハラール;ハラル"},
    {"key": "kosher", "labels": "犹太洁食;コーシャ"},
    {"key": "gluten_free", "labels": "无麸质;グルテンフリー"},
]

KEYS_BY_LABEL = {
    compact_search_text(label): row["key"]
    for row in [*_ROWS, *_DIET_ROWS]
    for label in [row["key"], *row["labels"].split(";")]
}


def parse_cuisine(value: str) -> str | None:
    """Returns the key for one source value, or None for free text that has no key."""
    key = _VENUE_SUFFIX.sub("", "_".join(value.lower().replace("_", " ").split()))
    return (
        KEYS_BY_LABEL.get(compact_search_text(value))
        or KEYS_BY_LABEL.get(compact_search_text(key))
        or (key if _KEY.fullmatch(key) else None)
    )


def parse_cuisines(values: Iterable[str]) -> tuple[str, ...]:
    """Returns distinct keys, specific ones first: `japanese;ramen` is shown as ramen.

    A key that the table lacks comes last, because the app has no label for it.
    """
    keys = (parse_cuisine(part) for value in values for part in _SEPARATOR.split(value))
    distinct_keys = dict.fromkeys(filter(None, keys))
    return tuple(sorted(distinct_keys, key=lambda key: _RANKS_BY_KEY.get(key, _UNLISTED_RANK)))
