"""The fields that a parser reads from a URL, and their validation."""

import re
from dataclasses import dataclass

from forkroll.core.text import is_blank, remove_invisible_characters, remove_unstorable_characters
from forkroll.places.links.positions import Position, parse_pair
from forkroll.places.schemas import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH

_IDENTIFIER = re.compile(r"[\w/][\w:/.=-]{0,254}", re.ASCII)
_PLACEHOLDER = re.compile(
    r"(?:marked|my|current|shared|pinned) location|dropped pin|unknown location"
    r"|repère(?: placé)?|lieu marqué|markierter (?:standort|ort)|gesetzte markierung|stecknadel"
    r"|ubicación marcada|marcador|posizione contrassegnata"
    r"|地[图圖]上的[点點]|地图选点|(?:我的|当前|目前|已?[标標][记記示]的?)?位置|已?放置的(?:图钉|大[头頭][针針])"
    r"|マーク(?:した|された)(?:場所|位置|地点)|ドロップ(?:された)?ピン|指定した地点|現在地"
    r"|(?:표시된|표시한|현재|내) 위치|(?:고정된|지정된) 핀"
    r"|-?\d{1,3}(?:\.\d+)?°[\d\s.,'\"′″°NSEW+-]*"  # Degrees, minutes and seconds.
    r"|[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}(?:[ ,].*)?",  # A plus code.
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PlaceFields:
    """Decoded but unvalidated values; "" means absent."""

    name: str = ""
    address: str = ""
    position: Position | None = None
    external_id: str = ""


def sanitize_text(text: str) -> str:
    return remove_invisible_characters(remove_unstorable_characters(text))


def clean_name(text: str) -> str | None:
    """Returns a name that is safe to store, or None for a placeholder or a coordinate."""
    name = _clean_text(text, MAX_NAME_LENGTH)
    return None if not name or _PLACEHOLDER.fullmatch(name) or parse_pair(name) else name


def clean_address(text: str) -> str | None:
    return _clean_text(text, MAX_ADDRESS_LENGTH) or None


def clean_identifier(text: str) -> str | None:
    return text if _IDENTIFIER.fullmatch(text) and text != "0" else None


def _clean_text(text: str, max_length: int) -> str:
    # An ideographic space is part of many Japanese names, so it is not collapsed.
    single_line = re.sub(r"[^\S\u3000]+", " ", sanitize_text(text))
    bounded_line = single_line.strip()[:max_length].rstrip()
    return "" if is_blank(bounded_line) else bounded_line
