"""Phone numbers, websites and diets, from a data file or from a member."""

import re
from collections.abc import Callable, Iterable
from enum import StrEnum, auto

from pydantic import HttpUrl, ValidationError

from forkroll.core.text import clean_line, normalize_width

MAX_PHONE_LENGTH = 30
MAX_WEBSITE_LENGTH = 300

_PHONE = re.compile(r"\(?\+?(?:[ ()./-]*[0-9]){5,17}\)?")
# Japanese keyboards give the long vowel mark for the hyphen key.
_DASH = re.compile(r"[‐‑–—―−ー]")
_SCHEME = re.compile(r"[a-z][a-z0-9+-]*:(?!\d)", re.IGNORECASE)


class Diet(StrEnum):
    """The values are the suffixes of OpenStreetMap's `diet:*` keys."""

    VEGETARIAN = auto()
    VEGAN = auto()
    HALAL = auto()
    KOSHER = auto()
    GLUTEN_FREE = auto()


def parse_phone(text: str) -> str | None:
    """Returns the number with its grouping, or None if `text` is not one phone number."""
    phone = _DASH.sub("-", clean_line(normalize_width(text))).removeprefix("tel:").strip(" .")
    return phone if len(phone) <= MAX_PHONE_LENGTH and _PHONE.fullmatch(phone) else None


def parse_website(text: str) -> str | None:
    """Returns an http or https URL, or None. Text without a scheme gets https."""
    address = clean_line(normalize_width(text))
    try:
        url = HttpUrl(address if _SCHEME.match(address) else f"https://{address}")
    except ValidationError:
        return None
    is_public = "." in (url.host or "") and not url.username and not url.password
    return str(url) if is_public and len(str(url)) <= MAX_WEBSITE_LENGTH else None


def parse_first(parse: Callable[[str], str | None], values: Iterable[str]) -> str | None:
    return next(filter(None, map(parse, values)), None)


def select_diets(keys: Iterable[str]) -> tuple[Diet, ...]:
    """Returns the diets among `keys`, in a fixed order. Vegan food is also vegetarian."""
    selected = set(keys)
    if Diet.VEGAN in selected:
        selected.add(Diet.VEGETARIAN)
    return tuple(diet for diet in Diet if diet in selected)
