"""A chain's names in English, Chinese and Japanese.

`tools/generate_brands.py` writes `brands.tsv` from OpenStreetMap's name-suggestion-index.
"""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from importlib.resources import files

from forkroll.core.search_text import compact_search_text, contains_cjk
from forkroll.places.name_parts import split_branch


@cache
def _load_brands() -> dict[str, list[str]]:
    table = files("forkroll.places").joinpath("brands.tsv").read_text(encoding="utf-8")
    brand_names: dict[str, list[str]] = defaultdict(list)
    for names in (line.split("\t") for line in table.splitlines()):
        for name in names:
            # A franchise in another country can be a second brand with the same name.
            brand_names[compact_search_text(name)] += names
    return brand_names


def list_brand_names(search_names: Iterable[str]) -> list[str]:
    """Returns every name of the brand that one of the normalized `search_names` is."""
    for name in search_names:
        words, _ = split_branch(name.split())
        # A sign in two scripts, such as "星巴克 Starbucks", is found by its CJK words.
        for key in ("".join(words), "".join(filter(contains_cjk, words))):
            if brand_names := _load_brands().get(key):
                return brand_names
    return []
