"""The files in `samples/` reproduce real export layouts, with fictional restaurants."""

import json
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import pytest

SAMPLES = Path(__file__).parent / "samples"
CASES = list(map(json.loads, (SAMPLES / "expected.jsonl").read_text("utf-8").splitlines()))


def summarize_row(row):
    values = {
        **{field: row["place"][field] for field in ("address", "lat", "lng")},
        "note": row["note"],
        "tags": row["tags"],
        "city": row["city"] and row["city"]["nameEn"],
    }
    return {"name": row["place"]["name"], **{key: value for key, value in values.items() if value}}


async def preview_sample(group, user, file_name):
    return (await group.preview_import(user, (SAMPLES / file_name).read_bytes(), file_name))["rows"]


def build_archive(files):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, data in files.items():
            archive.writestr(name, data)
    return output.getvalue()


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["file"])
async def test_sample_gives_its_expected_places(group, member, case):
    rows = await preview_sample(group, member, case["file"])

    places = [summarize_row(row) for row in rows if row["status"] != "skipped"]
    assert (places, len(rows) - len(places)) == (case["places"], case["skipped_count"])


async def test_rows_have_a_status_and_a_reason(group, member):
    await group.save_restaurant(member, "Forno Piccolo")

    rows = await preview_sample(group, member, "takeout_en.csv")

    assert [(row["status"], row["reason"]) for row in rows[2:]] == [
        ("ready", None),
        ("needs_name", None),
        ("already_saved", "likely_saved"),
        ("other_city", None),
        ("skipped", "not_a_place"),
        ("skipped", "repeat"),
    ]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["file"])
async def test_second_import_finds_every_place_saved(group, member, case):
    rows = await preview_sample(group, member, case["file"])
    ready_rows = [row for row in rows if row["status"] == "ready"]
    await group.import_rows(member, ready_rows)

    rows = await preview_sample(group, member, case["file"])

    assert len({row["restaurantId"] for row in rows if row["reason"] == "saved"}) == len(ready_rows)


async def test_preview_saves_nothing(group, member):
    await preview_sample(group, member, "takeout_en.csv")

    assert await group.list_restaurants(member) == []


async def test_takeout_archive_gives_only_its_lists_of_places(group, member):
    home = {"geometry": {"coordinates": [139.7, 35.6]}, "properties": {"name": "Home"}}
    kmz = build_archive({"doc.kml": (SAMPLES / "my_maps.kml").read_bytes()})
    archive = build_archive(
        {
            "Takeout/archive_browser.html": "<html></html>",
            "Takeout/保存済み/行ってみたい.csv": (SAMPLES / "takeout_ja.csv").read_bytes(),
            "Takeout/Saved/Empty.csv": "Titel,Notiz,URL,Kommentar\n",
            "Takeout/Maps/Saved Places.json": (SAMPLES / "saved_places_2024.json").read_bytes(),
            "Takeout/Maps/Labeled places.json": json.dumps({"features": [home]}),
            "Takeout/Maps/Settings.json": "{}",
            "Takeout/My Maps/Tokyo food.kmz": kmz,
            "Takeout/Contacts/All.csv": "Name,Phone\nKenji,0300000000\n",
            "__MACOSX/Takeout/._Saved.csv": b"\x00\x05\x16\x07",
        }
    )

    rows = (await group.preview_import(member, archive, "takeout.zip"))["rows"]

    assert [row["listNames"][0] for row in rows[::2]] == [
        "行ってみたい",
        "Saved Places",
        "Tokyo food",
    ]


async def test_starred_place_is_merged_with_its_row_in_a_list(group, member):
    files = ["saved_places_2019.json", "takeout_en.csv"]
    archive = build_archive({name: (SAMPLES / name).read_bytes() for name in files})

    rows = (await group.preview_import(member, archive, "takeout.zip"))["rows"]

    assert (rows[0]["note"], rows[0]["listNames"]) == (
        "Yuzu ramen, go before noon",
        ["saved_places_2019", "takeout_en"],
    )
