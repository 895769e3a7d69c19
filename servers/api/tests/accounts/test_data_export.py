import httpx
import pytest

from forkroll.models import METADATA
from forkroll.workflows.data_export import EXEMPT_COLUMNS, SECTIONS


async def fetch_records(user):
    return (await user.fetch_json("/account/export"))["records"]


@pytest.fixture
async def restaurant_path(group, restaurant):
    return group.build_restaurant_path(restaurant)


def test_every_user_column_is_exported_or_exempt():
    """Add a new column to `SECTIONS` or `EXEMPT_COLUMNS` in workflows/data_export.py."""
    user_columns = {
        f"{table.name}.{key.parent.name}"
        for table in METADATA.tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "users"
    }

    listed_columns = [*(section.user_column for section in SECTIONS.values()), *EXEMPT_COLUMNS]

    assert user_columns == {f"{column.table.name}.{column.name}" for column in listed_columns}


async def test_export_holds_the_account(owner):
    export = await owner.fetch_json("/account/export")

    assert export["account"] == await owner.fetch_json("/account")


async def test_note_is_exported_with_its_restaurant(member, restaurant_path):
    await member.put(f"{restaurant_path}/note", text="窓側の席")

    [note] = (await fetch_records(member))["notes"]

    assert (note["restaurantName"], note["text"]) == ("Forno Piccolo", "窓側の席")


async def test_export_holds_nothing_that_another_member_wrote(
    group, owner, member, restaurant_path
):
    await owner.put(f"{restaurant_path}/note", text="Private text")
    await owner.put(f"{restaurant_path}/review", rating=2, comment="Private text")
    await group.send_text(owner, "Private text")

    assert "Private text" not in (await member.get("/account/export")).text


async def test_export_holds_no_credential(member):
    device_token = await member.register_device()

    text = (await member.get("/account/export")).text

    assert [
        value for value in (device_token, str(member.session_id), "bcrypt") if value in text
    ] == []


async def test_messages_in_a_former_group_are_exported(group, member):
    await group.send_text(member, "Goodbye")
    await group.remove_member(member)

    assert "Goodbye" in [message["text"] for message in (await fetch_records(member))["messages"]]


async def test_photo_can_be_downloaded(server, group, member):
    await group.send_photo(member)
    [photo] = (await fetch_records(member))["photos"]

    response = await server.http.get(httpx.URL(photo["url"]).raw_path.decode())

    assert response.headers["Content-Type"] == "image/jpeg"
