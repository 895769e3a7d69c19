import asyncio

import httpx
import pytest

from forkroll.places.links import resolver
from forkroll.places.links.model import LinkUnavailableError, UnreadableLinkError
from forkroll.places.links.redirects import MAX_LOCATION_LENGTH, MAX_REDIRECT_COUNT
from forkroll.places.links.resolver import MAX_LINK_COUNT, resolve_link

SHORT_URL = "https://maps.app.goo.gl/Ab1"
PLACE_URL = "https://maps.google.com/?cid=12"


def create_client(handle_request):
    return httpx.AsyncClient(transport=httpx.MockTransport(handle_request), follow_redirects=True)


def create_recording_client(location, **headers):
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(302, headers={"Location": location, **headers})

    return create_client(handle_request), requests


@pytest.mark.parametrize(
    "location",
    [
        "https://links.example/Ab1",
        "//links.example/Ab1",
        "https://naver.me.links.example/Ab1",
        "https://naver.me@links.example/Ab1",
        "https://user@naver.me/Ab1",
        "https://naver.me:8443/Ab1",
        "ftp://naver.me/Ab1",
        "app:open",
        PLACE_URL + "&x=" + "a" * MAX_LOCATION_LENGTH,
    ],
    ids=lambda location: location[:40],
)
async def test_disallowed_location_is_refused_without_a_request(location):
    client, requests = create_recording_client(location)

    with pytest.raises(UnreadableLinkError):
        await resolve_link(SHORT_URL, client)
    assert [request.url for request in requests] == [SHORT_URL]


async def test_long_url_makes_no_request():
    client, requests = create_recording_client(PLACE_URL)

    await resolve_link(PLACE_URL, client)

    assert requests == []


async def test_too_many_links_are_refused_without_a_request():
    client, requests = create_recording_client(PLACE_URL)
    text = " ".join(f"{SHORT_URL}{index}" for index in range(MAX_LINK_COUNT + 1))

    with pytest.raises(UnreadableLinkError):
        await resolve_link(text, client)
    assert requests == []


async def test_redirect_loop_stops_at_the_limit():
    client, requests = create_recording_client(SHORT_URL)

    with pytest.raises(UnreadableLinkError):
        await resolve_link(SHORT_URL, client)
    assert len(requests) == MAX_REDIRECT_COUNT


async def test_relative_location_is_followed(resolve_text):
    assert (await resolve_text(SHORT_URL, "/Cd2", PLACE_URL)).external_id == "12"


async def test_cookie_is_not_sent_with_a_later_request():
    client, requests = create_recording_client(PLACE_URL, **{"Set-Cookie": "visitor=1"})

    await resolve_link(SHORT_URL, client)
    await resolve_link(SHORT_URL, client)

    assert "Cookie" not in requests[1].headers


async def test_response_is_closed_without_reading_its_body():
    class UnreadStream(httpx.AsyncByteStream):
        async def __aiter__(self):
            pytest.fail("the response body was read")
            yield b""

    response = httpx.Response(302, headers={"Location": PLACE_URL}, stream=UnreadStream())

    await resolve_link(SHORT_URL, create_client(lambda _: response))

    assert response.is_closed


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (200, UnreadableLinkError),
        (302, UnreadableLinkError),
        (404, UnreadableLinkError),
        (429, LinkUnavailableError),
        (503, LinkUnavailableError),
    ],
)
async def test_response_without_a_location_raises_by_status(status, expected_error):
    with pytest.raises(expected_error):
        await resolve_link(SHORT_URL, create_client(lambda _: httpx.Response(status)))


async def test_connection_failure_is_retryable():
    def handle_request(request):
        raise httpx.ConnectError("connection refused")

    with pytest.raises(LinkUnavailableError):
        await resolve_link(SHORT_URL, create_client(handle_request))


async def test_total_timeout_is_retryable(monkeypatch):
    monkeypatch.setattr(resolver, "TIMEOUT_SECONDS", 0)

    with pytest.raises(LinkUnavailableError):
        await resolve_link(SHORT_URL, create_client(lambda _: asyncio.Event().wait()))
