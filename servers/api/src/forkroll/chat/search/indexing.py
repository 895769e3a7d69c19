"""Writes the search index. A job and each search extend it, so that posting does not have to."""

from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Integer,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    delete,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.chat.models import Message
from forkroll.chat.queries import select_last_sequence_number
from forkroll.chat.search.models import MessageSearchText, MessageTerm
from forkroll.chat.search.tokens import build_search_text, list_index_terms, split_tokens
from forkroll.core.retries import RowQueue, process_due_rows
from forkroll.core.unit_of_work import UnitOfWork, UnitOfWorkFactory
from forkroll.membership.models import Group

BATCH_SIZE = 100
GROUP_ID = bindparam("indexed_group_id", type_=Uuid)


def select_indexed_sequence_number(group_id: SQLColumnExpression[UUID]) -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.max(MessageSearchText.sequence_number), 0))
        .where(MessageSearchText.group_id == group_id)
        .scalar_subquery()
    )


def build_bulk_insert(model: type[MessageSearchText | MessageTerm], text_column: str) -> Insert:
    """A row can exist already, because the job and a search can index the same messages."""
    rows = select(
        GROUP_ID,
        func.unnest(bindparam("numbers", type_=ARRAY(Integer))),
        func.unnest(bindparam("texts", type_=ARRAY(Text))),
    )
    columns = ["group_id", "sequence_number", text_column]
    return insert(model).from_select(columns, rows).on_conflict_do_nothing()


INSERT_TEXTS = build_bulk_insert(MessageSearchText, "text")
INSERT_TERMS = build_bulk_insert(MessageTerm, "term")
# The lock makes a deletion wait, so that it also removes what this transaction writes.
LOCK_UNINDEXED_MESSAGES = (
    select(
        Message.sequence_number,
        func.coalesce(Message.restaurant["name"].astext, Message.text, "").label("text"),
    )
    .where(
        Message.group_id == GROUP_ID,
        Message.sequence_number > select_indexed_sequence_number(GROUP_ID),
    )
    .order_by(Message.sequence_number)
    .limit(BATCH_SIZE)
    .with_for_update(read=True, of=Message)
)
UNINDEXED_GROUPS = RowQueue(
    "message_indexing",
    Group.id,
    select_last_sequence_number(Group.id) > select_indexed_sequence_number(Group.id),
    Group.created_at,
)


async def index_batch(session: AsyncSession, group_id: UUID) -> int:
    """Returns the number of messages that it indexed."""
    connection = await session.connection()
    parameters = {"indexed_group_id": group_id}
    rows = await connection.execute(LOCK_UNINDEXED_MESSAGES, parameters)
    tokens_by_number = {row.sequence_number: split_tokens(row.text) for row in rows}
    texts = [(number, build_search_text(tokens)) for number, tokens in tokens_by_number.items()]
    terms = [
        (number, term)
        for number, tokens in tokens_by_number.items()
        for term in list_index_terms(tokens)
    ]
    for statement, pairs in ((INSERT_TEXTS, texts), (INSERT_TERMS, terms)):
        if pairs:
            numbers, values = map(list, zip(*pairs, strict=True))
            await connection.execute(statement, {**parameters, "numbers": numbers, "texts": values})
    return len(texts)


async def index_group(work: UnitOfWork, group_id: UUID) -> None:
    while await index_batch(work.session, group_id) == BATCH_SIZE:
        await work.commit()


async def index_messages(work_factory: UnitOfWorkFactory) -> None:
    async def process_group(group_id: UUID) -> None:
        async with work_factory.begin() as work:
            await index_group(work, group_id)

    await process_due_rows(work_factory, UNINDEXED_GROUPS, process_group)


async def remove_from_index(session: AsyncSession, message: Message) -> None:
    """Call it after erasing the message's text."""
    # The write waits for a transaction that is indexing the message.
    await session.flush()
    key = {"group_id": message.group_id, "sequence_number": message.sequence_number}
    text = await session.scalar(select(MessageSearchText.text).filter_by(**key))
    if text:
        is_own_term = MessageTerm.term.in_(list_index_terms(text.split()))
        await session.execute(delete(MessageTerm).filter_by(**key).where(is_own_term))
        await session.execute(update(MessageSearchText).filter_by(**key).values(text=""))
