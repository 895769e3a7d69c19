"""SQL that reads messages, shared by chat, groups and notifications."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Row,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from forkroll.accounts.blocks import build_block_condition
from forkroll.accounts.models import User
from forkroll.chat.models import Message, MessageReaction
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupContext
from forkroll.membership.group_rows import find_group_row
from forkroll.membership.models import Membership
from forkroll.schemas.messages import MessageKind, MessageResponse

# Badges show "99+" from here on, so counting further is wasted work.
MAX_UNREAD_COUNT = 100
MAX_QUOTE_LENGTH = 200
BUBBLE_KINDS = {MessageKind.TEXT, MessageKind.PHOTO}
MESSAGE_ADAPTER = TypeAdapter[MessageResponse](MessageResponse)


def select_display_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    named_user = aliased(User)
    return select(named_user.display_name).where(named_user.id == user_id).scalar_subquery()


def build_json_object(**fields: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    pairs = ((literal_column(f"'{name}'", Text), value) for name, value in fields.items())
    return func.json_build_object(*(item for pair in pairs for item in pair))


def select_quote() -> ScalarSelect[Any]:
    original = aliased(Message)
    quote = build_json_object(
        sequence_number=original.sequence_number,
        sender_id=original.sender_id,
        sender_name=select_display_name(original.sender_id),
        kind=original.kind,
        text=func.left(original.text, MAX_QUOTE_LENGTH),
        is_deleted=original.is_deleted,
    )
    return select(quote).where(original.id == Message.reply_to_id).scalar_subquery()


def select_reactions() -> ScalarSelect[Any]:
    reaction = build_json_object(
        emoji=MessageReaction.emoji,
        user_id=MessageReaction.user_id,
        user_name=select_display_name(MessageReaction.user_id),
    )
    return (
        select(func.json_agg(aggregate_order_by(reaction, MessageReaction.created_at)))
        .where(MessageReaction.message_id == Message.id)
        .scalar_subquery()
    )


SELECT_MESSAGES = select(
    Message.__table__,
    select_display_name(Message.sender_id).label("sender_name"),
    select_display_name(Message.subject_id).label("subject_name"),
    select_quote().label("quote"),
    select_reactions().label("reactions"),
)


def select_last_sequence_number(group_id: SQLColumnExpression[UUID]) -> ScalarSelect[int]:
    newest = aliased(Message)
    return (
        select(func.coalesce(func.max(newest.sequence_number), 0))
        .where(newest.group_id == group_id)
        .scalar_subquery()
    )


def select_read_sequence_number() -> ColumnElement[int]:
    """Finds the last message that the enclosing statement's `Membership` row has read."""
    last_read_number = (
        select(Message.sequence_number)
        .where(
            Message.group_id == Membership.group_id, Message.created_at <= Membership.last_read_at
        )
        .order_by(Message.created_at.desc())
        .limit(1)
        .correlate(Membership)
    )
    return func.coalesce(last_read_number.scalar_subquery(), 0)


def select_unread_count() -> ScalarSelect[int]:
    """Counts the unread messages of the enclosing statement's `Membership` row."""
    unread_messages = (
        select(Message.id)
        .where(
            User.id == Membership.user_id,
            Message.group_id == Membership.group_id,
            Message.created_at > Membership.last_read_at,
            Message.sender_id.is_distinct_from(Membership.user_id),
            ~Message.is_deleted,
            ~build_block_condition(Message.sender_id),
        )
        .limit(MAX_UNREAD_COUNT)
        .correlate(Membership)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


def build_message_response(row: Row[*tuple[Any, ...]]) -> MessageResponse:
    # Validating the row itself is ten times slower: each camelCase alias raises AttributeError.
    return MESSAGE_ADAPTER.validate_python(row._asdict())


async def find_messages(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[MessageResponse]:
    rows = await session.execute(SELECT_MESSAGES.where(*conditions))
    return [build_message_response(row) for row in rows]


def build_message_not_found_error(message_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.MESSAGE_NOT_FOUND, f"Message {message_id} was not found")


async def require_bubble(group: GroupContext, message_id: UUID) -> Message:
    """Returns a text or photo message of the group, also a deleted one."""
    message = await find_group_row(group, Message, message_id)
    if message is None or message.kind not in BUBBLE_KINDS:
        raise build_message_not_found_error(message_id)
    return message
