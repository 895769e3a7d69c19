"""Upgrades a database and photo files that release 0.1.0 wrote through its own API.

`responses.json` holds what that release returned, without the null and false fields. Its sessions
were issued for 200 years, so that the tests do not expire. Never edit these files to pass a test.
"""

import json
import shutil
from pathlib import Path

import psycopg
import pytest

from dev.database import create_scratch_database, delete_redis_keys
from forkroll.core.jobs import Job
from forkroll.dependencies import create_dependencies
from forkroll.migrations import upgrade_database
from tests.support.clients import PASSWORD, GroupClient, UserClient, read_json
from tests.support.server import start_server

RELEASE_DIRECTORY = Path(__file__).with_name("release_0_1_0")
RELEASED = json.loads((RELEASE_DIRECTORY / "responses.json").read_text("utf-8"))
RELEASED_SECRET_KEY = "development-only-secret-key-0123456789"

for_each_user = pytest.mark.parametrize("name", RELEASED["users"])


def select_fields(actual, expected):
    """Returns `actual` without the fields that `expected` lacks, at any depth."""
    if isinstance(expected, dict):
        return {key: select_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list):
        return [select_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def convert_to_album(message):
    """The release had one `photo` in a message."""
    return {
        ("photos" if key == "photo" else key): [value] if key == "photo" else value
        for key, value in message.items()
    }


@pytest.fixture(scope="module")
def upgraded_settings(tmp_path_factory):
    storage_directory = tmp_path_factory.mktemp("upgrade") / "storage"
    shutil.copytree(RELEASE_DIRECTORY / "storage", storage_directory)
    with create_scratch_database(
        revision="0003", secret_key=RELEASED_SECRET_KEY, storage_url=storage_directory.as_uri()
    ) as settings:
        with psycopg.connect(settings.database_url) as connection:
            connection.execute((RELEASE_DIRECTORY / "rows.sql").read_text("utf-8"))
        upgrade_database(settings.database_url)
        yield settings
        delete_redis_keys(settings)


@pytest.fixture(scope="module")
async def server(upgraded_settings):
    async with start_server(upgraded_settings, create_dependencies(upgraded_settings)) as server:
        yield server


@pytest.fixture(scope="module")
def users(server):
    """Clients that hold the released access tokens."""
    return {
        name: UserClient(server, {"accessToken": user["accessToken"], "user": user["account"]})
        for name, user in RELEASED["users"].items()
    }


@pytest.fixture(scope="module")
def group(users):
    return GroupClient(RELEASED["groupId"], owner=users["kenji"])


async def list_all_messages(group, user):
    window = await user.fetch_json(f"{group.path}/messages")
    messages = window["messages"]
    while window["hasMore"]:
        window = await user.fetch_json(f"{group.path}/messages", before=window["nextBefore"])
        messages = window["messages"] + messages
    return messages


@for_each_user
async def test_user_is_still_signed_in(users, name):
    expected = RELEASED["users"][name]["account"]

    assert select_fields(await users[name].fetch_json("/account"), expected) == expected


async def test_password_still_signs_in(server, users):
    login = read_json(await server.log_in(users["mei"].email, PASSWORD))

    assert login["user"]["id"] == users["mei"].id


async def test_every_message_is_kept(group, users):
    expected = list(map(convert_to_album, RELEASED["messages"]))

    messages = await list_all_messages(group, users["mei"])

    assert select_fields(messages[: len(expected)], expected) == expected


@for_each_user
async def test_every_restaurant_keeps_its_note(group, users, name):
    expected = RELEASED["users"][name]["restaurants"]

    assert select_fields(await group.list_restaurants(users[name]), expected) == expected


async def test_every_restaurant_is_found_as_a_duplicate(group, users):
    restaurants = RELEASED["users"]["kenji"]["restaurants"]

    preview = await group.preview_import(
        users["kenji"], "\n".join(restaurant["name"] for restaurant in restaurants)
    )

    assert [row["restaurantId"] for row in preview["rows"]] == [item["id"] for item in restaurants]


@for_each_user
async def test_every_review_is_kept(group, users, name):
    expected = RELEASED["users"][name]["reviews"]

    reviews = {
        restaurant_id: await users[name].fetch_json(
            f"{group.path}/restaurants/{restaurant_id}/reviews"
        )
        for restaurant_id in expected
    }

    assert select_fields(reviews, expected) == expected


async def test_photo_is_downloaded(group, users):
    [path] = (RELEASE_DIRECTORY / "storage" / "photos").iterdir()
    access = await users["mei"].fetch_json("/photo-access")

    response = await users["mei"].get(f"/photos/{path.stem}", signature=access["signature"])

    assert response.content == path.read_bytes()


async def test_job_gives_the_photo_a_placeholder(server, group, users):
    await server.run_job(Job.CREATE_THUMBNAILS)

    messages = await list_all_messages(group, users["mei"])

    [[photo]] = [message["photos"] for message in messages if message.get("photos")]
    assert len(photo["blurhash"]) == 22


async def test_new_message_follows_the_released_ones(group, users):
    message = await group.send_text(users["mei"])

    assert message["sequenceNumber"] == RELEASED["messages"][-1]["sequenceNumber"] + 1
