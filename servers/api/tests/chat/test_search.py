from random import Random

import pytest
from sqlalchemy import select

from forkroll.chat.search import indexing, service
from forkroll.chat.search.models import MessageSearchText, MessageTerm
from forkroll.chat.search.tokens import list_index_terms, list_query_terms, split_tokens
from forkroll.core.jobs import Job

TEXTS = [
    "Café Noodles at 7?",
    "明日ラーメン屋に行こう",
    "周五去吃火锅OK吗",
    "東京と京都",
    "100% sure",
]


@pytest.fixture
def search_texts(group, member):
    async def search_texts(query):
        page = await member.fetch_json(f"{group.path}/messages/search", query=query)
        return [message.get("text") for message in page["messages"]]

    return search_texts


async def list_index_rows(server, group):
    async with server.dependencies.engine.begin() as connection:
        return [
            value
            for column in (MessageTerm.term, MessageSearchText.text)
            for value in await connection.scalars(select(column).filter_by(group_id=group.id))
            if value
        ]


@pytest.mark.parametrize(
    ("query", "indexes"),
    [
        ("noodles", [0]),
        ("NOO", [0]),
        ("n", [0]),
        ("ｎｏｏｄｌｅ　cafe", [0]),
        ("oodles", []),
        ("noodlez", []),
        ("らーめん", [1]),
        ("ﾗｰﾒﾝ", [1]),
        ("屋", [1]),
        ("火鍋", [2]),
        ("ok", [2]),
        ("京都", [3]),
        ("東京都", []),
        ("100%", [4]),
        ("%", []),
        ("", []),
    ],
)
async def test_query_matches(group, owner, search_texts, query, indexes):
    for text in TEXTS:
        await group.send_text(owner, text)

    assert await search_texts(query) == [TEXTS[index] for index in indexes]


async def test_pages_list_each_match_once_newest_first(group, owner, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    for text in ["soba 1", "udon", "soba 2", "soba 3", "soba 4"]:
        await group.send_text(owner, text)
    path = f"{group.path}/messages/search"

    first = await owner.fetch_json(path, query="soba")
    second = await owner.fetch_json(path, query="soba", before=first["nextBefore"])

    texts = [message["text"] for message in first["messages"] + second["messages"]]
    assert (texts, second["nextBefore"]) == (["soba 4", "soba 3", "soba 2", "soba 1"], None)


async def test_message_after_an_earlier_search_is_found(group, owner, search_texts):
    await search_texts("soba")
    await group.send_text(owner, "soba")

    assert await search_texts("soba") == ["soba"]


async def test_backlog_of_several_batches_is_found(group, owner, search_texts):
    for _ in range(indexing.BATCH_SIZE):
        await group.send_text(owner, "udon")
    await group.send_text(owner, "soba")

    assert await search_texts("soba") == ["soba"]


async def test_card_is_found_by_its_restaurant(group, owner, search_texts):
    await group.save_restaurant(owner, "麺屋こはる")

    assert len(await search_texts("コハル")) == 1


async def test_other_groups_are_not_searched(member, search_texts):
    await (await member.create_group()).send_text(member, "soba")

    assert await search_texts("soba") == []


async def test_job_indexes_new_messages(server, group, owner):
    await group.send_text(owner, "soba")

    await server.run_job(Job.INDEX_MESSAGES)

    assert sorted(await list_index_rows(server, group)) == [" soba", "so", "soba"]


async def test_deleted_message_leaves_the_index(server, group, owner, search_texts):
    message = await group.send_text(owner, "secret 秘密")
    await search_texts("secret")

    await owner.delete(f"{group.path}/messages/{message['id']}")

    assert await list_index_rows(server, group) == []


def test_index_has_the_terms_of_every_prefix_of_a_text():
    random = Random(17)
    for _ in range(500):
        text = "".join(random.choices("abcé1 ラーメん火锅", k=random.randint(1, 12)))
        query = text[: random.randint(1, len(text))]

        assert list_query_terms(split_tokens(query)) <= list_index_terms(split_tokens(text))
