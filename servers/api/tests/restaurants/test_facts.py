import asyncio
import json
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from forkroll.cli import app
from tests.support.clients import fetch_error, fetch_status, read_json

EVERY_DAY = "1100-2300;=;=;=;=;=;="


def build_facts_path(group, restaurant):
    return f"{group.path}/restaurants/{restaurant['id']}/facts"


@pytest.fixture
async def path(group, member):
    """Of a restaurant that `member` saved."""
    return build_facts_path(group, await group.save_restaurant(member, "Koharu"))


async def fetch_restaurant(group):
    [restaurant] = await group.owner.fetch_json(f"{group.path}/restaurants")
    return restaurant


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("priceBand", 2, 2),
        ("hours", "off;off;?;?;?;?;?", "off;=;?;=;=;=;="),
        ("phone", "０３ー１２３４ー５６７８", "03-1234-5678"),
        ("website", "koharu.example", "https://koharu.example/"),
        ("diets", ["vegan"], ["vegetarian", "vegan"]),
    ],
)
async def test_any_member_sets_a_fact(group, owner, path, name, value, expected):
    await owner.patch(path, **{name: value})
    assert (await fetch_restaurant(group))[name] == expected


@pytest.mark.parametrize(
    "body",
    [{"priceBand": 5}, {"hours": "24/7"}, {"phone": "ask"}, {"website": "javascript:alert(1)"}],
)
async def test_invalid_fact_is_refused(owner, path, body):
    assert await fetch_status(owner.patch(path, **body)) == 422


async def test_two_members_edit_different_facts(group, owner, member, path):
    await asyncio.gather(owner.patch(path, priceBand=3), member.patch(path, hours=EVERY_DAY))
    assert (await fetch_restaurant(group)).items() >= {"priceBand": 3, "hours": EVERY_DAY}.items()


async def test_cleared_fact_is_omitted(group, owner, path):
    await owner.patch(path, phone="03-1234-5678")
    await owner.patch(path, phone="")
    assert (await fetch_restaurant(group))["phone"] is None


async def test_group_sees_the_tip_of_the_saver(group, member, path):
    await member.patch(path, tip="Sit at the counter")
    assert (await fetch_restaurant(group))["tip"] == "Sit at the counter"


@pytest.mark.parametrize("tip", ["Mine", None])
async def test_only_the_saver_changes_the_tip(owner, path, tip):
    assert await fetch_error(owner.patch(path, tip=tip)) == (403, "saver_required")


async def test_owner_cannot_write_under_the_name_of_a_former_member(group, owner, member, path):
    await group.remove_member(member)
    assert await fetch_error(owner.patch(path, tip="Mine")) == (403, "saver_required")


async def test_owner_deletes_the_tip_of_a_former_member(group, owner, member, path):
    await member.patch(path, tip="Outdated")
    await group.remove_member(member)
    assert read_json(await owner.patch(path, tip=None))["tip"] is None


@pytest.fixture
async def import_place(server, tmp_path):
    """Imports one place with `tags`, and returns its id."""
    node_id = uuid4().int % 10**12
    place_id = f"osm:node/{node_id}"

    async def import_place(**tags):
        tags = {"amenity": "restaurant", "name": "Koharu", **tags}
        node = {"type": "node", "id": node_id, "lat": 35.66, "lon": 139.7, "tags": tags}
        (tmp_path / "places").write_text(json.dumps({"elements": [node]}))
        await asyncio.to_thread(
            CliRunner().invoke,
            app,
            ["import-places", str(tmp_path / "places")],
            env={"DATABASE_URL": server.settings.database_url},
            catch_exceptions=False,
        )
        return place_id

    yield import_place
    await server.execute_sql("DELETE FROM places WHERE place_id = :place_id", place_id=place_id)


async def test_saved_place_gets_the_facts_of_the_catalog(group, owner, import_place):
    place_id = await import_place(opening_hours="11:00-23:00", **{"diet:halal": "yes"})
    restaurant = await group.save_restaurant(owner, "Koharu", placeId=place_id)
    assert (restaurant["hours"], restaurant["diets"]) == (EVERY_DAY, ["halal"])


async def test_refresh_reaches_the_change_feed(group, owner, import_place):
    await group.save_restaurant(owner, "Koharu", placeId=await import_place())
    revision = (await group.find_card(owner))["revision"]

    await import_place(opening_hours="11:00-23:00")

    changes = await owner.fetch_json(f"{group.path}/changes", after=revision)
    assert changes["entities"]["restaurants"]["updated"][0]["hours"] == EVERY_DAY


@pytest.mark.parametrize("phone", ["03-0000-0000", None])
async def test_refresh_keeps_only_the_edited_fact(group, owner, import_place, phone):
    place_id = await import_place(phone="03-1111-1111", website="old.example")
    restaurant = await group.save_restaurant(owner, "Koharu", placeId=place_id)
    await owner.patch(build_facts_path(group, restaurant), phone=phone)

    await import_place(phone="03-2222-2222", website="new.example")

    restaurant = await fetch_restaurant(group)
    assert (restaurant.get("phone"), restaurant["website"]) == (phone, "https://new.example/")


@pytest.mark.parametrize(
    ("imported_phone", "expected_phone"),
    [("03-1111-1111", "03-2222-2222"), ("03-0000-0000", "03-0000-0000")],
)
async def test_imported_fact_follows_the_catalog_unless_it_differed(
    group, owner, import_place, imported_phone, expected_phone
):
    place = {"name": "Koharu", "placeId": await import_place(phone="03-1111-1111")}
    await group.import_rows(owner, [{"place": place, "facts": {"phone": imported_phone}}])

    await import_place(phone="03-2222-2222")

    assert (await fetch_restaurant(group))["phone"] == expected_phone
