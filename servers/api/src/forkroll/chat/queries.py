"""SQL that reads messages, shared by chat, groups and notifications."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from forkroll.accounts.models import User
from forkroll.chat.models import Message
from forkroll.membership.models import Membership
from forkroll.schemas.messages import MessageResponse

# Badges show "99+" from here on, so counting further is wasted work.
MAX_UNREAD_COUNT = 100
MESSAGE_ADAPTER = TypeAdapter[MessageResponse](MessageResponse)


def select_display_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    named_user = aliased(User)
    return select(named_user.display_name).where(named_user.id == user_id).scalar_subquery()


SELECT_MESSAGES = select(
    Message.__table__,
    select_display_name(Message.sender_id).label("sender_name"),
    select_display_name(Message.subject_id).label("subject_name"),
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
            Message.group_id == Membership.group_id,
            Message.created_at > Membership.last_read_at,
            Message.sender_id.is_distinct_from(Membership.user_id),
            ~Message.is_deleted,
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
