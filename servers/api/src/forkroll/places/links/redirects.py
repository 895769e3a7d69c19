"""Follows a short link's redirects: the only outbound requests of the link reader."""

from urllib.parse import urljoin

import httpx

from forkroll.places.links.hosts import is_short_link
from forkroll.places.links.model import LinkUnavailableError
from forkroll.places.links.urls import LinkUrl, parse_url

MAX_REDIRECT_COUNT = 5
MAX_LOCATION_LENGTH = 8192

# A browser's User-Agent gets a JavaScript page from some services instead of a redirect.
_HEADERS = {"User-Agent": "Forkroll (link preview)", "Accept": "*/*"}
_RETRYABLE_STATUSES = (httpx.codes.REQUEST_TIMEOUT, httpx.codes.TOO_MANY_REQUESTS)


async def expand_short_link(url: LinkUrl, client: httpx.AsyncClient) -> LinkUrl | None:
    """Returns the first URL in the chain that is not a short link, without requesting it.

    Returns None if the chain ends first, is invalid or exceeds MAX_REDIRECT_COUNT.
    """
    current: LinkUrl | None = url
    request_count = 0
    while current and is_short_link(current):
        if request_count == MAX_REDIRECT_COUNT:
            return None
        current = await _fetch_redirect_target(current, client)
        request_count += 1
    return current


async def _fetch_redirect_target(url: LinkUrl, client: httpx.AsyncClient) -> LinkUrl | None:
    try:
        # Unlike client.build_request, this adds none of the cookies that the shared client holds.
        request = httpx.Request("GET", url.text, headers=_HEADERS)
        response = await client.send(request, stream=True, follow_redirects=False)
        await response.aclose()
        if response.is_server_error or response.status_code in _RETRYABLE_STATUSES:
            raise LinkUnavailableError(f"{url.host} returned status {response.status_code}")
        location = response.headers.get("Location", "")
        if not response.has_redirect_location or len(location) > MAX_LOCATION_LENGTH:
            return None
        return parse_url(urljoin(url.text, location))
    except httpx.RequestError as error:
        raise LinkUnavailableError(f"request to {url.host} failed: {error!r}") from error
    except (httpx.InvalidURL, ValueError):
        return None
