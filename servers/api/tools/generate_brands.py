"""Prints `places/brands.tsv`: one food brand a line, in English, Chinese and Japanese.

The input is `dist/json/nsi.json` of the npm package `name-suggestion-index` 9.0.20261121
(BSD-3-Clause).
"""

import json
import re
import unicodedata
from collections import defaultdict
from pathlib import Path

import typer

from forkroll.core.search_text import compact_search_text, contains_cjk
from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.places.importing.osm_tags import FOOD_AMENITIES

NAME_KEY = re.compile(r"(name|brand|alt_name|short_name|official_name)(:(en|ja|zh(-Han[st])?))?")


def is_in_one_script(name: str) -> bool:
    """Whether `name` is all Latin, or all Chinese or Japanese."""
    scripts = {unicodedata.name(letter).split()[0] for letter in name if letter.isalpha()}
    cjk_scripts = {"CJK", "IDEOGRAPHIC", "HIRAGANA", "KATAKANA", "KATAKANA-HIRAGANA"}
    return scripts == {"LATIN"} or (bool(scripts) and scripts <= cjk_scripts)


def list_names(item: dict) -> list[str]:
    values = [value for key, value in item["tags"].items() if NAME_KEY.fullmatch(key)]
    # These include nicknames; the Latin ones are mostly misspellings.
    values += filter(contains_cjk, item.get("matchNames", []))
    return [name for value in values for name in value.split(";") if is_in_one_script(name)]


def print_brands(index_path: Path) -> None:
    categories = json.loads(index_path.read_text("utf-8"))["nsi"]
    brands: dict[str, dict[str, str]] = defaultdict(dict)
    for amenity in FOOD_AMENITIES:
        for item in categories.get(f"brands/amenity/{amenity}", {}).get("items", []):
            names_by_key = brands[item["tags"].get("brand:wikidata", item["id"])]
            for name in list_names(item):
                names_by_key.setdefault(compact_search_text(name), name)
    lines = []
    for names_by_key in brands.values():
        names = [name for key, name in names_by_key.items() if key not in KEYS_BY_LABEL]
        if len(names) > 1 and any(map(contains_cjk, names)):
            lines.append("\t".join(names))
    print("\n".join(sorted(lines)))


if __name__ == "__main__":
    typer.run(print_brands)
