from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.chat.history import WINDOW_DURATION, find_window_end
from tests.support.clients import fetch_status

INSERT_MESSAGES = """
INSERT INTO messages
    (id, group_id, sequence_number, created_at, kind, text, has_map_link, is_deleted)
SELECT gen_random_uuid(), :id, number, now() - age * interval '1 day', 'text', age, false, false
FROM unnest(CAST(:ages AS float[])) WITH ORDINALITY AS ages (age, number)
"""


@pytest.fixture
async def chat(owner):
    return await owner.create_group()


@pytest.fixture
def insert_messages(server, chat):
    """Takes ages in days, oldest first. Each message's text is its age."""
    return lambda ages: server.execute_sql(INSERT_MESSAGES, id=chat.id, ages=list(map(float, ages)))


async def fetch_windows(chat):
    windows = [await chat.owner.fetch_json(f"{chat.path}/messages")]
    while windows[-1]["hasMore"]:
        before = windows[-1]["nextBefore"]
        windows.append(await chat.owner.fetch_json(f"{chat.path}/messages", before=before))
    return windows


async def fetch_window_texts(chat):
    windows = await fetch_windows(chat)
    return [[message["text"] for message in window["messages"]] for window in windows]


async def test_empty_chat_has_no_more(chat):
    assert await fetch_window_texts(chat) == [[]]


async def test_history_loads_in_3_day_windows(chat, insert_messages):
    await insert_messages([7, 5, 4, 2, 1])

    assert await fetch_window_texts(chat) == [["2", "1"], ["5", "4"], ["7"]]


async def test_inactive_chat_reaches_its_last_message_in_one_step(chat, insert_messages):
    await insert_messages([200])

    assert await fetch_window_texts(chat) == [[], ["200"]]


async def test_empty_window_reports_the_newest_older_message(chat, insert_messages):
    await insert_messages([201, 200])

    assert (await fetch_windows(chat))[0]["previousSequenceNumber"] == 2


async def test_window_of_10000_messages_arrives_in_pages(chat, insert_messages):
    await insert_messages(index / 10_000 for index in range(10_000, 0, -1))

    windows = await fetch_windows(chat)

    numbers = [item["sequenceNumber"] for window in windows[::-1] for item in window["messages"]]
    assert (len(windows), numbers) == (100, list(range(1, 10_001)))


async def test_newer_messages_cover_an_outage_longer_than_a_window(chat, owner, insert_messages):
    await insert_messages([30, 20, 10, 1])

    page = await owner.fetch_json(f"{chat.path}/messages/newer", after=1)

    assert [message["text"] for message in page["messages"]] == ["20", "10", "1"]


async def test_newer_messages_arrive_in_pages(chat, owner, insert_messages):
    await insert_messages(range(150, 0, -1))

    pages = [
        await owner.fetch_json(f"{chat.path}/messages/newer", after=after) for after in (0, 100)
    ]

    assert [(len(page["messages"]), page["hasMore"]) for page in pages] == [
        (100, True),
        (50, False),
    ]


@pytest.mark.parametrize("before", ["yesterday", "2024-05-01T12:00:00", "0001-01-01T00:00:00Z"])
async def test_invalid_before_is_refused(chat, owner, before):
    assert await fetch_status(owner.get(f"{chat.path}/messages", before=before)) == 422


@given(
    age=st.timedeltas(timedelta.resolution, timedelta(days=3650))
    | st.integers(1, 100).map(WINDOW_DURATION.__mul__)
)
def test_next_window_holds_the_older_message(age):
    window_start = datetime(2027, 1, 1, tzinfo=UTC)

    window_end = find_window_end(window_start, window_start - age)

    assert window_end - WINDOW_DURATION <= window_start - age < window_end <= window_start
