"""The one way in which a message is added to a chat."""

from datetime import timedelta
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, Uuid, and_, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from forkroll.changes.models import EntityType
from forkroll.changes.recording import select_next_revisions
from forkroll.chat.models import Message
from forkroll.chat.queries import (
    build_message_response,
    find_messages,
    select_display_name,
    select_last_sequence_number,
)
from forkroll.core.database import fetch_row
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.models import Group
from forkroll.notification_queue.service import (
    build_notification_insert,
    prepare_message_notification,
)
from forkroll.schemas.events import MessageNewEvent
from forkroll.schemas.messages import (
    MemberChangeContent,
    MemberChangeType,
    MessageContent,
    MessageResponse,
)

GROUP_ID = bindparam("locked_group_id", type_=Uuid)
EARLIER_MESSAGE = aliased(Message)
# Later than every earlier message, even if the clock has moved backward.
NEXT_CREATED_AT = select(
    func.greatest(
        func.clock_timestamp(), func.max(EARLIER_MESSAGE.created_at) + timedelta(microseconds=1)
    )
).where(EARLIER_MESSAGE.group_id == GROUP_ID)
COMPUTED_VALUES = {
    "group_id": GROUP_ID,
    "sequence_number": select_last_sequence_number(GROUP_ID) + 1,
    "created_at": NEXT_CREATED_AT.scalar_subquery(),
    "is_deleted": False,
}
# Every other column has a parameter, which is null unless an execution passes it.
POSTED_VALUES = {
    column.name: bindparam(f"posted_{column.name}", None, column.type)
    for column in Message.__table__.columns
    if column.name not in COMPUTED_VALUES
}
NEW_MESSAGE = (
    insert(Message)
    .values(**COMPUTED_VALUES, **POSTED_VALUES)
    .on_conflict_do_nothing(index_elements=["sender_id", "group_id", "client_message_id"])
    .returning(Message.__table__)
    .cte("new_message")
)
NEXT_REVISION = select_next_revisions(
    Group.id == NEW_MESSAGE.c.group_id, literal(EntityType.MESSAGE.value), POSTED_VALUES["id"]
).subquery()
# Writes the message, its change and its notification in one round trip. For a retry, it writes
# and returns nothing.
POST_MESSAGE = (
    select(
        NEW_MESSAGE,
        NEXT_REVISION.c.revision,
        select_display_name(NEW_MESSAGE.c.sender_id).label("sender_name"),
        select_display_name(NEW_MESSAGE.c.subject_id).label("subject_name"),
    )
    .join(NEXT_REVISION, NEXT_REVISION.c.id == NEW_MESSAGE.c.group_id)
    .add_cte(build_notification_insert(NEW_MESSAGE).cte("new_notification"))
)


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
    group: GroupContext,
    sender_id: UUID | None,
    content: MessageContent,
    client_message_id: UUID | None = None,
) -> MessageResponse:
    """Requires the group's lock. A repeated `client_message_id` returns the original."""
    posted_values = {
        "id": uuid4(),
        "sender_id": sender_id,
        "client_message_id": client_message_id,
        "has_map_link": False,
        **{name: to_jsonable_python(value) for name, value in content},
    }
    parameters = {
        "locked_group_id": group.group_id,
        **{POSTED_VALUES[name].key: value for name, value in posted_values.items()},
        **prepare_message_notification(group.work, content),
    }
    row = await fetch_row(group.session, POST_MESSAGE, parameters)
    if row is None:
        condition = match_client_message(group.group_id, sender_id, client_message_id)
        [original] = await find_messages(group.session, condition)
        return original

    if row.reply_to_id is None:
        message = build_message_response(row)
    else:
        [message] = await find_messages(group.session, Message.id == row.id)
    group.broadcast_event(MessageNewEvent(message=message, revision=row.revision))
    return message


async def post_member_change(
    access: GroupAccess, system_type: MemberChangeType, subject_id: UUID
) -> MessageResponse:
    content = MemberChangeContent(system_type=system_type, subject_id=subject_id)
    return await post_message(access, access.user.id, content)
