"""The fields that a parser reads from a URL, and their validation."""

import re
from dataclasses import dataclass

from forkroll.places.links.positions import Position, parse_pair

MAX_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 300

# Control characters other than whitespace, surrogates, and invisible formatting characters.
# Joiners are kept between non-ASCII characters, where emoji and some scripts need them.
_INVISIBLE = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069"
    r"\ud800-\udfff\ufeff\ufffc]|(?<![^\x00-\x7f])[\u200c\u200d]+|[\u200c\u200d](?![^\x00-\x7f])"
)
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


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE.sub("", text)


def clean_name(text: str) -> str | None:
    """Return a name that is safe to store, or None for a placeholder or a coordinate."""
    name = _clean_text(text, MAX_NAME_LENGTH)
    return None if not name or _PLACEHOLDER.fullmatch(name) or parse_pair(name) else name


def clean_address(text: str) -> str | None:
    return _clean_text(text, MAX_ADDRESS_LENGTH) or None


def clean_identifier(text: str) -> str | None:
    return text if _IDENTIFIER.fullmatch(text) and text != "0" else None


def _clean_text(text: str, max_length: int) -> str:
    # An ideographic space is part of many Japanese names, so it is not collapsed.
    single_line = re.sub(r"[^\S\u3000]+", " ", remove_invisible_characters(text))
    return single_line.strip()[:max_length].rstrip()
