"""Finds the name and the address that a caption marks."""

import re

from forkroll.places.links.addresses import is_address_line, is_street_address, split_at_address

_LABEL_END = r"(?:[】\]］][:：]?|\s?[:：]|(?<=[^\x00-\x7f])\s)\s*"
_NAME_LABEL = (
    rf"[【\[［]?(?:店[铺舖鋪舗]?名[称稱]?|店[铺舖鋪]|餐[厅廳]|\bName|\bRestaurant){_LABEL_END}"
)
_ADDRESS_LABEL = rf"[【\[［]?(?:地址|住所|所在地|\bAddress){_LABEL_END}"
# A value ends with its line, or where a collapsed line continues with another field or a hashtag.
_VALUE = (
    rf"((?:(?!{_NAME_LABEL}|{_ADDRESS_LABEL}|[\U0001f300-\U0001faff⏰☎]|\s[#＃]\D|\s[|｜])[^\n])+)"
)
_NAME = re.compile(_NAME_LABEL + _VALUE, re.IGNORECASE)
_ADDRESS = re.compile(_ADDRESS_LABEL + _VALUE, re.IGNORECASE)
_PIN = re.compile(rf"📍\ufe0f?\s*[:：]?{_VALUE}")
# Dianping's bracketed name precedes a rating or a price. Other apps bracket a post's title.
_RATED_NAME = re.compile(r"【([^【】\n]+)】\s*(?:[★☆]|(?:人均)?[¥￥]\s?\d)")


def find_marked_fields(text: str) -> tuple[str, str]:
    """Returns the name and the address in `text`, which has no URL; "" where one is absent."""
    name_match = _NAME.search(text) or _RATED_NAME.search(text)
    address_match = _ADDRESS.search(text)
    name = name_match[1] if name_match else ""
    address = address_match[1] if address_match else ""
    # A pin marks a name, an address or both.
    for match in _PIN.finditer(text):
        pinned_name, pinned_address = _split_pinned_text(match[1].strip(), has_name=bool(name))
        name, address = name or pinned_name, address or pinned_address
    lines = (line.strip() for line in text.splitlines())
    return name, address or next((line for line in lines if _is_only_address(line)), "")


def _split_pinned_text(text: str, *, has_name: bool) -> tuple[str, str]:
    name, address = split_at_address(text)
    if address:
        return name, address
    return (
        ("", text)
        if is_address_line(text) or (has_name and is_street_address(text))
        else (text, "")
    )


def _is_only_address(line: str) -> bool:
    name, address = split_at_address(line)
    return bool(address) and not name
