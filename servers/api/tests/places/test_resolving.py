import pytest
import s2cell
from sqlalchemy import event

from forkroll.places.links.model import Coordinate
from forkroll.places.links.resolver import parse_link
from forkroll.places.references import PlaceReference
from forkroll.places.resolving import resolve_references

SAME_SPOT = Coordinate(35.6601, 139.7)
THREE_KM_AWAY = Coordinate(35.687, 139.7)
PERTH = Coordinate(-31.95, 115.86)


def build_reference(name, estimate, **fields):
    feature_id = f"{s2cell.lat_lon_to_cell_id(*estimate):#x}:0x2a"
    link = parse_link(f"https://www.google.com/maps/place//data=!4m2!3m1!1s{feature_id}")
    return PlaceReference(name=name, link=link, **fields)


@pytest.fixture
def resolve_reference(session, tokyo):
    async def resolve_reference(reference):
        [place] = await resolve_references(session, [reference], tokyo)
        return place

    return resolve_reference


async def test_distant_namesake_gives_no_pin_or_suggestion(add_places, resolve_reference):
    await add_places({"name": "Lantern"})
    place = await resolve_reference(build_reference("Lantern", PERTH))
    assert (place.place_id, place.lat, place.suggestions) == (None, None, [])


async def test_place_in_a_distant_city_has_that_city_as_its_area(resolve_reference):
    assert (await resolve_reference(build_reference("Lantern", PERTH))).area == "Perth"


def test_feature_id_identifies_the_city():
    assert build_reference("Lantern", PERTH).locate_city().name_en == "Perth"


@pytest.mark.parametrize(
    ("listed_name", "catalog_name"),
    [
        ("ベトナム料理 こはる 渋谷店", "こはる"),
        ("手打ちそば月見野", "月見野"),
        ("Brasserie Lantern Shibuya", "Lantern"),
        ("KFC 渋谷店", "KFC"),
        ("Lantern", "Lantern Wine Bar"),
        ("月見野 渋谷店", "月見野 渋谷駅前店"),
    ],
)
async def test_similar_name_at_the_estimate_matches(
    add_places, resolve_reference, listed_name, catalog_name
):
    await add_places({"name": catalog_name})
    place = await resolve_reference(build_reference(listed_name, SAME_SPOT))
    assert place.place_id == "osm:node/1"


async def test_similar_name_far_from_the_estimate_is_a_suggestion(add_places, resolve_reference):
    await add_places({"name": "Lantern"})
    place = await resolve_reference(build_reference("Brasserie Lantern", THREE_KM_AWAY))
    assert (place.place_id, [other.place_id for other in place.suggestions]) == (
        None,
        ["osm:node/1"],
    )


async def test_suggestion_keeps_the_link_id(add_places, resolve_reference):
    await add_places({"name": "Lantern"})
    place = await resolve_reference(build_reference("Brasserie Lantern", THREE_KM_AWAY))
    assert place.suggestions[0].link_id == "google:42"


async def test_branches_far_from_the_estimate_are_suggested_by_distance(
    add_places, resolve_reference
):
    await add_places({"name": "Lantern"}, {"name": "Lantern", "lat": 35.68})
    place = await resolve_reference(build_reference("Lantern", THREE_KM_AWAY))
    assert [other.place_id for other in place.suggestions] == ["osm:node/2", "osm:node/1"]


async def test_branch_80_meters_from_the_estimate_is_a_suggestion(add_places, resolve_reference):
    await add_places({"name": "Lantern", "lat": 35.6608}, {"name": "Lantern", "lat": 35.68})
    assert (await resolve_reference(build_reference("Lantern", SAME_SPOT))).place_id is None


async def test_only_known_branch_of_a_brand_is_a_suggestion(add_places, resolve_reference):
    await add_places({"name": "Starbucks"})
    place = await resolve_reference(build_reference("Starbucks", THREE_KM_AWAY))
    assert (place.place_id, len(place.suggestions)) == (None, 1)


async def test_only_place_with_the_same_name_matches(add_places, resolve_reference):
    await add_places({"name": "Lantern"})
    place = await resolve_reference(build_reference("Lantern", THREE_KM_AWAY))
    assert place.place_id == "osm:node/1"


@pytest.mark.parametrize(
    "neighbor",
    [{"name": "ラーメン"}, {"name": "恵比寿", "area": "恵比寿"}, {"name": "こはる 神南店"}],
)
async def test_neighbor_that_shares_other_words_is_no_match(
    add_places, resolve_reference, neighbor
):
    await add_places(neighbor)
    place = await resolve_reference(build_reference("ラーメン こはる 恵比寿 東口店", SAME_SPOT))
    assert place.place_id is None


async def test_row_with_a_coordinate_and_no_link_matches(add_places, resolve_reference):
    await add_places({"name": "Lantern"})
    place = await resolve_reference(PlaceReference(name="Lantern", coordinate=SAME_SPOT))
    assert place.place_id == "osm:node/1"


async def test_title_is_not_split_into_name_and_address(resolve_reference):
    link = parse_link("https://www.google.com/maps/place/Moss,+Bar+21/data=!1s0x0:0x2a")
    place = await resolve_reference(PlaceReference(name="Moss, Bar 21", link=link))
    assert (place.name, place.address) == ("Moss, Bar 21", None)


async def test_many_references_take_three_statements(session, tokyo, add_places):
    await add_places({"name": "Lantern"})
    statements = []
    connection = (await session.connection()).sync_connection
    event.listen(connection, "before_cursor_execute", lambda *args: statements.append(args))
    references = [build_reference(f"Lantern {index}", SAME_SPOT) for index in range(100)]
    await resolve_references(session, references, tokyo)
    assert len(statements) == 3
