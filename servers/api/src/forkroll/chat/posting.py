"""The one way in which a message is added to a chat."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, false, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from forkroll.changes.models import EntityType
from forkroll.changes.recording import advance_revisions
from forkroll.chat.models import Message
from forkroll.chat.queries import (
    build_message_response,
    find_messages,
    select_display_name,
    select_last_sequence_number,
)
from forkroll.core.database import fetch_row
from forkroll.core.jobs import Job
from forkroll.core.schemas import Schema
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.notification_queue.service import build_message_notification_insert
from forkroll.schemas.events import MessageNewEvent
from forkroll.schemas.messages import (
    MessageKind,
    MessagePhoto,
    MessageResponse,
    MessageRestaurant,
    PickDecision,
    SystemMessageType,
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


GROUP_ID = bindparam("locked_group_id", type_=Uuid)
EARLIER_MESSAGE = aliased(Message)
NEXT_CREATED_AT = select(
    func.greatest(
        func.clock_timestamp(), func.max(EARLIER_MESSAGE.created_at) + timedelta(microseconds=1)
    )
).where(EARLIER_MESSAGE.group_id == GROUP_ID)
NEW_MESSAGE = (
    insert(Message)
    .values(
        id=func.gen_random_uuid(),
        group_id=GROUP_ID,
        sequence_number=select_last_sequence_number(GROUP_ID) + 1,
        created_at=NEXT_CREATED_AT.scalar_subquery(),
        is_deleted=false(),
        **{name: bindparam(f"new_{name}") for name in ("sender_id", *MessageContent.model_fields)},
    )
    .on_conflict_do_nothing(index_elements=["sender_id", "group_id", "client_message_id"])
    .returning(*Message.__table__.columns)
    .cte("new_message")
)
# One statement writes the message and its notification, to hold the group's lock briefly.
POST_MESSAGE = select(
    NEW_MESSAGE,
    select_display_name(NEW_MESSAGE.c.sender_id).label("sender_name"),
    select_display_name(NEW_MESSAGE.c.subject_id).label("subject_name"),
).add_cte(build_message_notification_insert(NEW_MESSAGE).cte("new_notification"))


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
    values = {
        **dict(content),
        **content.model_dump(mode="json", include={"photo", "restaurant"}),
        "sender_id": sender_id,
    }
    parameters = {f"new_{name}": value for name, value in values.items()}
    row = await fetch_row(group.session, POST_MESSAGE, {GROUP_ID.key: group.group_id, **parameters})
    if row is None:
        condition = match_client_message(group.group_id, sender_id, content.client_message_id)
        [original] = await find_messages(group.session, condition)
        return original

    message = build_message_response(row)
    revisions = await advance_revisions(
        group.session, [group.group_id], EntityType.MESSAGE, [message.id]
    )
    group.broadcast_event(MessageNewEvent(message=message, revision=revisions[group.group_id]))
    group.work.add_job(Job.DELIVER_NOTIFICATIONS)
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
