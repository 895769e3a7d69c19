from urllib.parse import quote

import httpx
import pytest

from forkroll.places.catalog import CatalogPlaceProvider
from forkroll.places.links.model import Coordinate, ParsedLink
from forkroll.places.matching import match_references
from forkroll.places.references import PlaceReference

PIN = {"lat": 35.6601, "lng": 139.7001}
NORTH_BRANCH = {"name": "麺屋こはる", "branch": "神南店", "lat": 35.663}
SOUTH_BRANCH = {"name": "麺屋こはる", "name_en": "Menya Koharu", "address": "東京都渋谷区桜丘町1-4"}
GOOGLE_LINK = (
    f"https://www.google.com/maps/place/{quote('麺屋こはる 渋谷店')}/@35.6,139.6,17z"
    "/data=!4m6!3m5!1s0x1:0x2!8m2!3d35.6601!4d139.7001"
)
APPLE_LINK = "https://maps.apple.com/place?name=Menya%20Koharu&coordinate=35.6599,139.6998"


@pytest.fixture
def find_place_id(session, tokyo):
    async def find_place_id(**fields):
        reference = PlaceReference(link=ParsedLink(service="google", url="", **fields))
        [match] = await match_references(session, [reference], tokyo)
        return match.place and match.place.place_id

    return find_place_id


@pytest.fixture
def resolve_link(session, tokyo):
    async def resolve_link(text, handle_request=None):
        provider = CatalogPlaceProvider(httpx.MockTransport(handle_request))
        return await provider.resolve_link(session, text, tokyo)

    return resolve_link


@pytest.mark.parametrize("link", [GOOGLE_LINK, APPLE_LINK, "https://www.openstreetmap.org/node/2"])
async def test_links_of_every_service_give_the_catalog_id(add_places, resolve_link, link):
    await add_places(NORTH_BRANCH, SOUTH_BRANCH)
    place = await resolve_link(link)
    assert (place.place_id, place.name, place.source_url) == ("osm:node/2", "麺屋こはる", link)


async def test_unmatched_link_keeps_its_own_fields_and_gains_an_area(resolve_link):
    place = await resolve_link("Lantern\n東京都港区六本木7-14-1\nhttps://maps.google.com/?cid=12")
    assert (place.place_id, place.name, place.area) == (None, "Lantern", "六本木")
    assert place.link_id == "google:12"


async def test_no_connection_is_held_during_the_outbound_request(session, resolve_link):
    transaction_states = []

    def handle_request(request):
        transaction_states.append(session.in_transaction())
        return httpx.Response(302, headers={"Location": GOOGLE_LINK})

    await session.commit()
    await resolve_link("https://maps.app.goo.gl/Ab1", handle_request)
    assert transaction_states == [False]


@pytest.mark.parametrize(
    ("fields", "expected_id"),
    [
        pytest.param({"lat": 35.6631, "lng": 139.7}, "osm:node/1", id="pin at one branch"),
        pytest.param(PIN, "osm:node/2", id="pin at the other branch"),
        pytest.param({"lat": 35.67, "lng": 139.7}, None, id="pin at a branch not in the catalog"),
        pytest.param({**PIN, "is_approximate": True}, None, id="map center near both"),
        pytest.param({}, None, id="name alone"),
        pytest.param({"name": "麺屋こはる 神南店"}, "osm:node/1", id="branch name"),
        pytest.param({"address": "〒150-0031 渋谷区桜丘町１−４"}, "osm:node/2", id="street number"),
        pytest.param(
            {"name": "麺屋こはる 宇田川店", "lat": 35.663, "lng": 139.7},
            None,
            id="another branch next door",
        ),
    ],
)
async def test_branches_stay_distinct(add_places, find_place_id, fields, expected_id):
    await add_places(NORTH_BRANCH, SOUTH_BRANCH)
    assert await find_place_id(**{"name": "麺屋こはる", **fields}) == expected_id


@pytest.mark.parametrize(
    ("fields", "expected_id"),
    [
        pytest.param({"name": "MENYA KOHARU"}, "osm:node/1", id="same name"),
        pytest.param({"name": "麺屋こはる", "address": "港区芝9-9"}, None, id="another address"),
        pytest.param(
            {"name": "麺屋こはる", "address": "大阪市北区梅田1-4"}, None, id="another city"
        ),
        pytest.param({"name": "麺屋こはる 新宿店"}, None, id="another branch"),
    ],
)
async def test_unique_name_matches_unless_contradicted(
    add_places, find_place_id, fields, expected_id
):
    await add_places(SOUTH_BRANCH)
    assert await find_place_id(**fields) == expected_id


async def test_other_datum_is_tried(add_places, find_place_id):
    await add_places(SOUTH_BRANCH)
    place_id = await find_place_id(
        name="麺屋こはる", lat=35.665, lng=139.705, alternate_coordinate=Coordinate(**PIN)
    )
    assert place_id == "osm:node/1"


async def test_neighbor_with_a_generic_part_of_the_name_is_no_match(add_places, find_place_id):
    await add_places({"name": "Cafe"}, {"name": "Cafe Koharu"})
    assert await find_place_id(name="Cafe Lantern", **PIN) is None
