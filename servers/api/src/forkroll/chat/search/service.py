"""Searching a chat, newest first."""

from uuid import UUID

from sqlalchemy import ARRAY, ScalarSelect, Select, Text, func, literal, select
from sqlalchemy.orm import aliased

from forkroll.chat.models import Message
from forkroll.chat.queries import SELECT_MESSAGES, build_message_response
from forkroll.chat.schemas import MessageSearchResponse
from forkroll.chat.search.indexing import index_group
from forkroll.chat.search.models import MessageSearchText, MessageTerm
from forkroll.chat.search.tokens import build_search_fragment, list_query_terms, split_tokens
from forkroll.membership.access import GroupAccess

PAGE_SIZE = 30
# Terms with more messages than this count as equally frequent.
MAX_COUNTED_FREQUENCY = 200


def select_rarest_term(group_id: UUID, terms: set[str]) -> ScalarSelect[str]:
    candidate = func.unnest(literal(sorted(terms), ARRAY(Text)), type_=Text).column_valued(
        "candidate"
    )
    counted = aliased(MessageTerm)
    rows = (
        select(counted.sequence_number)
        .where(counted.group_id == group_id, counted.term == candidate)
        .limit(MAX_COUNTED_FREQUENCY)
        .correlate_except(counted)
        .subquery()
    )
    frequency = select(func.count()).select_from(rows).scalar_subquery()
    return select(candidate).order_by(frequency).limit(1).scalar_subquery()


def select_matches(group_id: UUID, tokens: list[str], before: int | None) -> Select[int]:
    """Reads the messages of the query's rarest term, and tests their search texts."""
    is_match = [MessageSearchText.text.contains(build_search_fragment(token)) for token in tokens]
    texts = select(MessageSearchText.sequence_number).where(
        MessageSearchText.group_id == group_id, *is_match
    )
    if terms := list_query_terms(tokens):
        number = MessageTerm.sequence_number
        # A scalar subquery keeps the planner from scanning all texts for a join.
        matching_text = texts.where(MessageSearchText.sequence_number == number).scalar_subquery()
        statement = select(number).where(
            MessageTerm.group_id == group_id,
            MessageTerm.term == select_rarest_term(group_id, terms),
            matching_text.is_not(None),
        )
    else:
        # Single letters have no term.
        number, statement = MessageSearchText.sequence_number, texts
    if before is not None:
        statement = statement.where(number < before)
    return statement.order_by(number.desc()).limit(PAGE_SIZE + 1)


async def search_messages(
    access: GroupAccess, query: str, before: int | None
) -> MessageSearchResponse:
    tokens = split_tokens(query)
    if not tokens:
        return MessageSearchResponse(messages=[], next_before=None)
    await index_group(access.work, access.group_id)
    numbers = func.array(select_matches(access.group_id, tokens, before).scalar_subquery())
    rows = await access.session.execute(
        SELECT_MESSAGES.where(
            Message.group_id == access.group_id, Message.sequence_number == func.any(numbers)
        ).order_by(Message.sequence_number.desc())
    )
    messages = [build_message_response(row) for row in rows]
    page = messages[:PAGE_SIZE]
    next_before = page[-1].sequence_number if len(messages) > PAGE_SIZE else None
    return MessageSearchResponse(messages=page, next_before=next_before)
