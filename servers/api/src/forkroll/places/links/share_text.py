"""Reads the name and address that an app writes before its link."""

import re

from forkroll.places.links.addresses import is_address_line, is_street_address, split_at_address
from forkroll.places.links.model import LinkService

_MAX_TEXT_LENGTH = 600
_MAX_BARE_NAME_LENGTH = 60
# These services share "NAME URL", so one line before the link can be a name.
_BARE_NAME_SERVICES = ("google", "yahoo", "amap")

# `buildShareText` in the app writes this layout.
_OWN_LAYOUT = re.compile(r"🍴\ufe0f? ((?:(?!\s📍)[^\n])+)(?:\s+📍\ufe0f? ([^\n]+))?\s*\Z")
_BAIDU_LAYOUT = re.compile(r"这里是([^：:\n]+)(?:[：:]([^\n]*?))?[\s，,]{0,9}(?:查看)?详情")
_SERVICE_TAG = re.compile(
    r"[\[［【](?:네이버 ?지도|카카오 ?맵|NAVER Maps?|Kakao ?Map"
    r"|高德地图|百度地图|大众点评)[\]］】]",
    re.IGNORECASE,
)
_DIANPING_NAME = re.compile(r"【([^【】\n]+)】")
_QUOTED_NAME = re.compile(r"[「『]([^「」『』\n]+)[」』]\s*$")
# A telephone number, rating, price or address label delimits fields even on a collapsed line.
_METADATA = re.compile(
    r"(?<!\S)(?:(?:TEL|Tel|電話|电话)[:：]? ?)?(?=[+(0])(?:[-+() ]{0,2}\d){9,13}(?!\S)"
    r"|[★☆]{3,5}(?: ?\d\.\d)?|(?:人均)?[¥￥] ?[\d.]{1,9}/人(?: ?[·・] ?\S+)?"
    r"|(?<!\S)(?:地址|住所|주소)[:：]"
)
_ADDRESS_HINT = re.compile(r",.*,|[路街道巷].*(?:口|米|[层楼樓]|[东南西北]侧|对面|附近)")
_BRANCH_SUFFIXES = ("店", "店)", "店）")
_LEAD_IN_SUFFIXES = ("?", "？", ":", "：", " at", " is")
_PROSE = re.compile(
    r"[?？!！。，:：~〜…>→↓👇]$|[?？。，]|^[a-z]|\b(?:I|I'm|[Ww]e|[Yy]ou)\b"
    r"|(?i:\b(?:this|here|let['’]?s|check|try|look|how about|what about|meet|see|tonight|tomorrow"
    r"|link|go to|(?:lunch|dinner|brunch) (?:at|on|is))\b)"
    r"|ここ|これ|この|どう|行き|行こ|行っ|おすすめ|オススメ|美味し|おいし|[でま]す|だよ|かな$|ください"
    r"|[这這那][家个個里裡]|推[荐薦]|我们|看看|一起|好吃|怎么样|去吃|[吗嗎吧呢]$"
    r"|여기|어때|가자|추천|[요다]$"
)


def parse_own_share_text(text: str) -> tuple[str, str] | None:
    """Returns the name and address that Forkroll's Share wrote at the end of `text`, if it did."""
    match = _OWN_LAYOUT.search(text)
    return (match[1].strip(), (match[2] or "").strip()) if match else None


def parse_share_text(text: str, service: LinkService, url_name: str | None) -> tuple[str, str]:
    """Returns the name and address in `text`, the part before a link; "" where one is absent.

    `url_name` is the name in the link itself, which shows where it ends on a collapsed line.
    """
    text = text[-_MAX_TEXT_LENGTH:]
    if service == "baidu" and (match := _BAIDU_LAYOUT.search(text)):
        return match[1], match[2] or ""
    if match := _QUOTED_NAME.search(text):
        return match[1], ""

    *before_tag, body = _SERVICE_TAG.split(text)
    if service == "dianping" and (match := _DIANPING_NAME.search(body)):
        return match[1], _find_dianping_address(_split_lines(body[match.end() :]))
    lines = _split_lines(body.replace(f"{url_name} ", f"{url_name}\n", 1) if url_name else body)
    if not lines:
        return "", ""
    if before_tag:
        return (lines[0], lines[1]) if len(lines) > 1 else split_at_address(lines[0])

    name, address = _parse_untagged_lines(lines)
    if address or _METADATA.search(body):
        # These are evidence of an app's layout, so even a name that resembles prose is kept.
        return ("" if name.endswith(_LEAD_IN_SUFFIXES) else name), address
    is_bare_name = service in _BARE_NAME_SERVICES and body[-1].isspace()
    return (name if is_bare_name and not _is_prose(name) else ""), ""


def _split_lines(text: str) -> list[str]:
    lines = (line.strip() for line in _METADATA.sub("\n", text).splitlines())
    return [line for line in lines if any(character.isalnum() for character in line)]


def _parse_untagged_lines(lines: list[str]) -> tuple[str, str]:
    # The layout ends at the link, so any earlier lines are the sender's own words.
    last_line = lines[-1]
    if len(lines) > 1 and not last_line.endswith(_BRANCH_SUFFIXES):
        name = lines[-2]
        if is_address_line(last_line) and not name.endswith(_LEAD_IN_SUFFIXES):
            return name, last_line
        has_address_hint = is_street_address(last_line) or _ADDRESS_HINT.search(last_line)
        if has_address_hint and not _is_prose(name) and not _is_prose(last_line):
            return name, last_line
    name, address = split_at_address(last_line)
    return ("", "") if not address and is_address_line(name) else (name, address)


def _find_dianping_address(lines: list[str]) -> str:
    """The address follows "area category", on its own line or collapsed into the same one."""
    if len(lines) != 1:
        return lines[-1] if lines else ""
    words = lines[0].split(maxsplit=2)
    if is_address_line(words[0]):
        return lines[0]
    return words[2] if len(words) == 3 else split_at_address(lines[0])[1]


def _is_prose(line: str) -> bool:
    return len(line) > _MAX_BARE_NAME_LENGTH or bool(_PROSE.search(line))
