"""The one way in which a message is added to a chat."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from forkroll.chat.models import Message, MessageKind, PickDecision, SystemMessageType
from forkroll.chat.queries import (
    SELECT_MESSAGES,
    find_messages,
    select_display_name,
    select_last_sequence_number,
)
from forkroll.chat.schemas import MessagePhoto, MessageResponse, MessageRestaurant
from forkroll.core.schemas import Schema
from forkroll.groups.access import GroupAccess, GroupContext
from forkroll.notifications.queue import queue_message_notification
from forkroll.realtime.events import MessageNewEvent

EARLIER_MESSAGE = aliased(Message)
SELECT_NEXT_CREATED_AT = (
    select(
        func.greatest(
            func.clock_timestamp(), func.max(EARLIER_MESSAGE.created_at) + timedelta(microseconds=1)
        )
    )
    .where(EARLIER_MESSAGE.group_id == bindparam("locked_group_id"))
    .scalar_subquery()
)
INSERT_MESSAGE = (
    insert(Message)
    .values(
        group_id=bindparam("locked_group_id"),
        sequence_number=select_last_sequence_number(bindparam("locked_group_id")) + 1,
        created_at=SELECT_NEXT_CREATED_AT,
    )
    .on_conflict_do_nothing(index_elements=["sender_id", "group_id", "client_message_id"])
    .returning(
        *Message.__table__.columns,
        select_display_name(literal_column("messages.sender_id")).label("sender_name"),
        select_display_name(literal_column("messages.subject_id")).label("subject_name"),
    )
)


class MessageContent(Schema):
    kind: MessageKind
    client_message_id: UUID | None = None
    system_type: SystemMessageType | None = None
    subject_id: UUID | None = None
    text: str | None = None
    has_map_link: bool = False
    photo: MessagePhoto | None = None
    restaurant: MessageRestaurant | None = None
    poll_id: UUID | None = None
    pick_decision: PickDecision | None = None


def match_client_message(
    group_id: UUID, sender_id: UUID | None, client_message_id: UUID | None
) -> ColumnElement[bool]:
    return and_(
        Message.group_id == group_id,
        Message.sender_id == sender_id,
        Message.client_message_id == client_message_id,
    )


async def find_original_message(
    access: GroupAccess, client_message_id: UUID
) -> MessageResponse | None:
    """Lets a request that has other effects detect a retry before it repeats them."""
    condition = match_client_message(access.group_id, access.user.id, client_message_id)
    return next(iter(await find_messages(access.session, condition)), None)


async def post_message(
    group: GroupContext, sender_id: UUID | None, content: MessageContent
) -> MessageResponse:
    """Requires the group's lock. A repeated `client_message_id` returns the original."""
    parameters = {
        **dict(content),
        **content.model_dump(mode="json", include={"photo", "restaurant"}),
        "locked_group_id": group.group_id,
        "sender_id": sender_id,
    }
    connection = await group.session.connection()
    row = (await connection.execute(INSERT_MESSAGE, parameters)).first()
    if row is None:
        condition = match_client_message(group.group_id, sender_id, content.client_message_id)
        original_row = (await connection.execute(SELECT_MESSAGES.where(condition))).one()
        return MessageResponse.model_validate(original_row)

    message = MessageResponse.model_validate(row)
    group.broadcast_event(MessageNewEvent(message=message))
    await queue_message_notification(group.work, message)
    return message


async def post_system_message(
    access: GroupAccess,
    system_type: SystemMessageType,
    *,
    subject_id: UUID | None = None,
    text: str | None = None,
    restaurant: MessageRestaurant | None = None,
) -> MessageResponse:
    content = MessageContent(
        kind=MessageKind.SYSTEM,
        system_type=system_type,
        subject_id=subject_id,
        text=text,
        restaurant=restaurant,
    )
    return await post_message(access, access.user.id, content)
