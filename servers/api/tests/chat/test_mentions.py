from uuid import uuid4

import pytest

from forkroll.chat.mentions import parse_mentions
from tests.support.clients import create_id, read_json

NAMES = {uuid4(): name for name in ["Mei", "Mei Lin", "小王", "ケンジ", "José", "O'Neil"]}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("@Mei coming?", [("@Mei", "Mei")]),
        ("ask @mei.", [("@mei", "Mei")]),
        ("@Mei Lin and @Mei", [("@Mei Lin", "Mei Lin"), ("@Mei", "Mei")]),
        ("@Mei Linguine?", [("@Mei", "Mei")]),
        ("今晚＠小王来吗", [("＠小王", "小王")]),
        ("＠Ｍｅｉさん", [("＠Ｍｅｉ", "Mei")]),
        ("@ｹﾝｼﾞも行く", [("@ｹﾝｼﾞ", "ケンジ")]),
        ("🍜 @Jose\u0301!", [("@Jose\u0301", "José")]),
        ("@O’Neil", [("@O’Neil", "O'Neil")]),
        ("@Meiko", []),
        ("tom@mei.example", []),
        ("https://example.com/@mei", []),
        ("meet @ 7", []),
    ],
)
def test_parser_finds_names(text, expected):
    mentions = parse_mentions(text, NAMES)

    assert [(text[item.start : item.end], NAMES[item.user_id]) for item in mentions] == expected


def test_members_with_the_same_name_are_all_mentioned():
    names = {uuid4(): "Mei", uuid4(): "mei"}

    assert [mention.user_id for mention in parse_mentions("@Mei", names)] == list(names)


async def test_message_lists_its_mentions(group, owner, member):
    message = await group.send_text(owner, "Hi @Kenji")

    assert message["mentions"] == [{"userId": member.id, "start": 3, "end": 9}]


async def test_caption_lists_its_mentions(group, owner, member):
    photo = read_json(await group.post_photo(owner))
    body = {"photoKeys": [photo["photoKey"]], "caption": "@Kenji", "clientMessageId": create_id()}

    message = read_json(await owner.post(f"{group.path}/messages/photo", **body))

    assert message["mentions"] == [{"userId": member.id, "start": 0, "end": 6}]


async def test_former_member_is_not_mentioned(group, owner, member):
    await group.remove_member(member)

    assert "mentions" not in await group.send_text(owner, "Hi @Kenji")


async def test_deleted_message_loses_its_mentions(group, owner):
    message = await group.send_text(owner, "Hi @Kenji")

    await owner.delete(f"{group.path}/messages/{message['id']}")

    assert "mentions" not in (await group.list_messages(owner))[-1]
