"""Whatever the real catalog and link parser return can be saved, and is saved once."""

from urllib.parse import quote

import pytest

from forkroll.places.records import PlaceRecord
from forkroll.places.store import store_places
from tests.support.clients import fetch_response, fetch_status, read_error, read_json

pytestmark = pytest.mark.usefixtures("use_real_catalog")

PLACE = PlaceRecord(
    place_id="osm:node/9001", name="麺屋こはる", name_en="Menya Koharu", lat=35.66, lng=139.7
)
LINKS = {
    "Google": (
        f"https://www.google.com/maps/place/{quote('麺屋こはる 渋谷店')}/@35.6,139.6,17z"
        "/data=!4m6!3m5!1s0x1:0x2!8m2!3d35.6601!4d139.7001"
    ),
    "Apple": "https://maps.apple.com/place?name=Menya%20Koharu&coordinate=35.6599,139.6998",
}


@pytest.fixture
async def catalog_place(server):
    async with server.work_factory.begin() as work:
        await work.session.run_sync(store_places, [PLACE])
    yield
    await server.execute_sql("DELETE FROM places WHERE place_id = :id", id=PLACE.place_id)


async def resolve_link(group, user, text):
    return read_json(await group.post_link(user, text))


async def find_place(group, user, source):
    if source in LINKS:
        return await resolve_link(group, user, LINKS[source])
    [place] = (await user.fetch_json(f"{group.path}/places", query="koharu"))["places"]
    return place


@pytest.mark.usefixtures("catalog_place")
@pytest.mark.parametrize("first_source", ["search", *LINKS])
async def test_search_and_links_of_one_place_give_one_entry(group, owner, member, first_source):
    saved = await group.save_restaurant(owner, **await find_place(group, owner, first_source))

    responses = [
        await fetch_response(
            group.post_restaurant(member, **await find_place(group, member, source))
        )
        for source in ["search", *LINKS]
    ]

    assert [response.json()["restaurantId"] for response in responses] == [saved["id"]] * 3


@pytest.mark.parametrize(
    "link",
    [
        f"https://maps.apple.com/?q=Koharu&ll=35.6,139.7&address=1%20Chome%20{'a' * 250},%20Tokyo",
        f"https://www.google.com/url?q={quote('https://maps.apple.com/?q=A&ll=35,139&z=')}"
        + "+" * 2000
        + "1",
        "https://www.google.com/url?q="
        + quote("https://maps.apple.com/?t=地図&q=Koharu&z=東 京&x=<>&ll=35.6,139.7"),
    ],
    ids=["long area", "URL that grows when encoded", "wrapped URL with unencoded characters"],
)
async def test_resolved_link_is_accepted_by_saving(group, member, link):
    place = await resolve_link(group, member, link)

    assert await fetch_status(group.post_restaurant(member, **place)) == 201


async def test_link_with_an_invisible_name_has_no_name(group, member):
    place = await resolve_link(group, member, "https://maps.apple.com/?q=%E3%85%A4&ll=35.6,139.7")

    assert place["name"] is None


@pytest.mark.parametrize(
    "source_url",
    [
        "intent://scan/#Intent;scheme=zxing;end",
        "file:///etc/hosts",
        "https://maps.google.com@example.com/?cid=12",
        "geo:nowhere",
    ],
)
async def test_source_url_of_another_scheme_or_with_a_hidden_host_is_refused(
    group, member, source_url
):
    response = await fetch_response(group.post_restaurant(member, "Koharu", sourceUrl=source_url))

    assert read_error(response) == (422, "invalid_request")
