"""Finds the members whom a text mentions, whether the name was chosen from a list or typed."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from itertools import islice
from uuid import UUID

from sqlalchemy import select

from forkroll.accounts.models import User
from forkroll.core.search_text import contains_cjk
from forkroll.core.text import normalize_width
from forkroll.membership.access import GroupContext
from forkroll.schemas.messages import Mention

# An at sign inside an email address or a URL starts no mention.
MENTION_SIGN = re.compile(r"(?<![A-Za-z0-9_/=])[@＠]")
# Bounds the work for a text that consists of at signs.
MAX_SIGN_COUNT = 100


def _fold_text(text: str) -> str:
    return normalize_width(text).casefold().replace("’", "'")


def _is_inside_word(text: str, offset: int) -> bool:
    """Chinese and Japanese have no spaces, so any offset beside their characters is a boundary."""
    pair = text[offset - 1 : offset + 1]
    return len(pair) == 2 and pair.isalnum() and not contains_cjk(pair)


def _iterate_name_ends(text: str, start: int, name: str) -> Iterator[int]:
    """Yields each `end` at which `text[start:end]` folds to `name`."""
    # A half-width voiced kana or a decomposed accent has two code points, and folds to one.
    last_end = min(start + 2 * len(name), len(text))
    if _fold_text(text[start:last_end]).startswith(name):
        for end in range(start + 1, last_end + 1):
            if _fold_text(text[start:end]) == name and not _is_inside_word(text, end):
                yield end


def parse_mentions(text: str, names_by_user_id: Mapping[UUID, str]) -> list[Mention]:
    """The longest name after a sign wins. Members who have the same name are all mentioned."""
    user_ids_by_name = defaultdict(list)
    for user_id, name in names_by_user_id.items():
        user_ids_by_name[_fold_text(name)].append(user_id)

    mentions: list[Mention] = []
    for sign in islice(MENTION_SIGN.finditer(text), MAX_SIGN_COUNT):
        if mentions and sign.start() < mentions[-1].end:
            continue
        matches = [
            (end, name)
            for name in user_ids_by_name
            for end in _iterate_name_ends(text, sign.end(), name)
        ]
        if matches:
            end, name = max(matches)
            mentions += [
                Mention(user_id=user_id, start=sign.start(), end=end)
                for user_id in user_ids_by_name[name]
            ]
    return mentions


async def find_mentions(group: GroupContext, text: str) -> list[Mention] | None:
    """Runs no statement for a text without an at sign."""
    if not MENTION_SIGN.search(text):
        return None
    rows = await group.session.execute(
        select(User.id, User.display_name).where(User.id.in_(group.member_ids)).order_by(User.id)
    )
    return parse_mentions(text, {row.id: row.display_name for row in rows}) or None
