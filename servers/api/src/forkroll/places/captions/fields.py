"""Finds the name and the address that a caption marks."""

import re

from forkroll.places.links.addresses import is_address_line, is_street_address, split_at_address


def _build_label_pattern(cjk_words: str, latin_words: str) -> str:
    """A colon or a bracket ends a label. So does a space, if a CJK label is a whole word."""
    punctuated = rf"[【\[［]?(?:{cjk_words}|\b(?:{latin_words}))(?:[】\]］][:：]?|\s?[:：])"
    return rf"(?:{punctuated}|(?<![\w#＃])(?:{cjk_words})\s)\s*+"


_SHOP = "(?:店[铺舖鋪舗]|餐[厅廳])"
_NAME_LABEL = _build_label_pattern(
    f"(?:店|{_SHOP})名[称稱]?|店[铺舖鋪]|餐[厅廳]", "Name|Restaurant"
)
_ADDRESS_LABEL = _build_label_pattern(f"{_SHOP}?(?:地址|住所|所在地)", "(?<!mail )Address")
_OTHER_LABEL = _build_label_pattern(
    "人均|予算|电话|電話|营业时间|営業時間|定休日", "Tel|Phone|Hours"
)
_DELIMITER = r"[\U0001f300-\U0001faff⏰☎]|[#＃][^\d\s]|\s[|｜]"
# A value ends with its line, or where a collapsed line continues with another field or a hashtag.
_VALUE = rf"((?:(?!{_NAME_LABEL}|{_ADDRESS_LABEL}|{_OTHER_LABEL}|{_DELIMITER})[^\n])+)"
_FIELD_SEPARATORS = " ,;，；、"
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
    address = address or next((line for line in lines if _is_only_address(line)), "")
    return name.rstrip(_FIELD_SEPARATORS), address.rstrip(_FIELD_SEPARATORS)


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
