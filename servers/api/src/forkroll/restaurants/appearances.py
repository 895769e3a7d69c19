"""The emoji and hue of each known cuisine and tag, which `generate:api` copies to the app."""

import json
from collections.abc import Iterable
from importlib.resources import files
from typing import NamedTuple

# The OpenStreetMap amenity, which stands for an unknown cuisine.
GENERIC_CUISINE = "restaurant"


class Appearance(NamedTuple):
    emoji: str
    hue: str


_TABLE = files("forkroll.restaurants").joinpath("appearances.json").read_text(encoding="utf-8")
APPEARANCES = {key: Appearance(**values) for key, values in json.loads(_TABLE).items()}


def get_appearance(cuisine: str | None, tags: Iterable[str] = ()) -> Appearance:
    """Returns the appearance of `cuisine`, or else of the first known tag."""
    keys = (key for key in [cuisine, *tags] if key in APPEARANCES and key != GENERIC_CUISINE)
    return APPEARANCES[next(keys, None) or GENERIC_CUISINE]
