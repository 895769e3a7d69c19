"""Splits a URL into the parts that the parsers read."""

import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit

GOOGLE_HOST_PATTERN = r"(?:(?:www|maps|ditu|m)\.)?google\.(?:com|cat|(?:com?\.)?[a-z]{2})"

_DEFAULT_PORT_SUFFIXES = {"http": ":80", "https": ":443"}
_HOSTNAME = re.compile(r"[a-z0-9.-]{1,253}")
# Pages that only forward to the URL in a parameter, which is therefore read without a request.
_WRAPPERS = (
    (re.compile(r"consent\.google\.(?:com|(?:com?\.)?[a-z]{2})/ml?"), "continue"),
    (re.compile(rf"{GOOGLE_HOST_PATTERN}/sorry/index"), "continue"),
    (re.compile(rf"{GOOGLE_HOST_PATTERN}/url"), "url"),
    (re.compile(rf"{GOOGLE_HOST_PATTERN}/url"), "q"),
    (re.compile(r"maps\.app\.goo\.gl/?"), "link"),
)


@dataclass(frozen=True)
class LinkUrl:
    text: str
    """The whole URL, with its scheme and host in lower case."""
    host: str
    """Empty for a geo URI."""
    path: str
    """Still percent-encoded, because a name may contain an encoded slash."""
    parameters: dict[str, str]
    fragment: str

    def get_parameter(self, *names: str) -> str:
        """Returns the decoded value of the first of `names` that is present, or ""."""
        return next((self.parameters[name] for name in names if name in self.parameters), "")


def parse_url(text: str) -> LinkUrl | None:
    """Parses an http, https or geo URL, or the URL that it wraps.

    Returns None for any other scheme, for userinfo and for a non-default port.
    """
    url = _split_url(text)
    if url is None:
        return None
    for pattern, parameter in _WRAPPERS:
        if parameter in url.parameters and pattern.fullmatch(url.host + url.path):
            return _split_url(url.parameters[parameter])
    return url


def _split_url(text: str) -> LinkUrl | None:
    try:
        parts = urlsplit(re.sub(r"[\x00-\x1f\x7f]", "", text).strip().replace(" ", "%20"))
    except ValueError:
        return None
    host = parts.netloc.lower().removesuffix(_DEFAULT_PORT_SUFFIXES.get(parts.scheme, ""))
    is_web_url = parts.scheme in _DEFAULT_PORT_SUFFIXES and _HOSTNAME.fullmatch(host)
    if not is_web_url and not (parts.scheme == "geo" and not host):
        return None
    return LinkUrl(
        text=parts._replace(netloc=host).geturl(),
        host=host,
        path=parts.path,
        parameters=dict(reversed(parse_qsl(parts.query))),
        fragment=parts.fragment,
    )
