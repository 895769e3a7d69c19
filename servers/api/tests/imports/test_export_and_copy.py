import csv
from io import StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.imports.columns import escape_cell, unescape_cell
from tests.support.clients import create_id, fetch_error

ROWS = [
    {
        "place": {
            "placeId": "osm:node/1",
            "name": "一蘭",
            "nameEn": "Ichiran",
            "branch": "渋谷店",
            "address": "1-22-7",
            "area": "神南",
            "cuisine": "ramen",
            "lat": 35.6611,
            "lng": 139.701,
            "sourceUrl": "https://maps.app.goo.gl/Ichiran",
            "linkId": "google:7",
        },
        "tags": ["late_night", "1,000円"],
        "facts": {
            "priceBand": 2,
            "hours": "1130-1400,1800-2600;=;=;=;=;off;?",
            "phone": "+81 3-0000-0102",
            "website": "https://example.com/",
            "diets": ["vegetarian", "halal"],
            "tip": "Sit at the counter",
        },
        "note": '<b>Say</b> "kaedama";\n& go early',
    },
    {"place": {"name": "一蘭", "lat": 35.6612, "lng": 139.701}},
    {"place": {"name": "一蘭", "lat": 35.6613, "lng": 139.701}},
    {"place": {"name": "=1+1", "address": "@home"}, "tags": ["+81"], "note": "'=quoted"},
    {"place": {"name": "007"}},
]
OWN_FIELDS = {"id", "createdAt"}


@pytest.fixture
async def restaurants(group, member):
    await group.import_rows(member, ROWS)
    return await group.list_restaurants(member)


@pytest.fixture
async def target(member):
    return await member.create_group()


def omit_own_fields(restaurants):
    return [{key: entry[key] for key in entry.keys() - OWN_FIELDS} for entry in restaurants]


async def export_list(group, user, export_format):
    return (await user.get(f"{group.path}/export", format=export_format)).content


async def copy_restaurants(source, target, user, restaurants):
    return await user.post(
        f"{target.path}/imports/copy",
        clientMessageId=create_id(),
        sourceGroupId=source.id,
        restaurantIds=[restaurant["id"] for restaurant in restaurants],
    )


@pytest.mark.parametrize("export_format", ["csv", "kml"])
async def test_importing_an_export_gives_the_same_list(
    group, member, restaurants, target, export_format
):
    data = await export_list(group, member, export_format)

    rows = (await target.preview_import(member, data, f"list.{export_format}"))["rows"]
    await target.import_rows(member, [row for row in rows if row["status"] == "ready"])

    assert omit_own_fields(await target.list_restaurants(member)) == omit_own_fields(restaurants)


@pytest.mark.parametrize("export_format", ["csv", "kml"])
async def test_export_omits_other_members_notes(group, owner, restaurants, export_format):
    assert b"kaedama" not in await export_list(group, owner, export_format)


async def test_cells_stay_text_in_a_spreadsheet(group, member, restaurants):
    text = (await export_list(group, member, "csv")).decode("utf-8-sig")

    first, *_, formula, number = csv.DictReader(StringIO(text))

    cells = [first["Address"], formula["Name"], formula["Address"], formula["Tags"], number["Name"]]
    assert cells == ["'1-22-7", "'=1+1", "'@home", "'+81", "'007"]


@given(st.text("'=+-@1a \t"))
def test_unescaping_reverses_escaping(text):
    assert unescape_cell(escape_cell(text)) == text


async def test_copy_gives_the_selected_places(group, member, restaurants, target):
    await copy_restaurants(group, target, member, restaurants[:3])

    copies = await target.list_restaurants(member)
    assert omit_own_fields(copies) == omit_own_fields(restaurants[:3])


async def test_copy_omits_other_members_notes_and_tips(group, owner, restaurants):
    target = await owner.create_group()

    await copy_restaurants(group, target, owner, restaurants[:1])

    [copy] = await target.list_restaurants(owner)
    assert (copy["note"], copy.get("tip")) == (None, None)


async def test_copy_from_a_strangers_group_is_not_found(group, non_member, restaurants):
    target = await non_member.create_group()

    error = await fetch_error(copy_restaurants(group, target, non_member, restaurants))

    assert error == (404, "group_not_found")
