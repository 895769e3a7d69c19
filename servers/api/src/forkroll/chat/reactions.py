"""Reacting to a message. A reaction changes its message, so it is never unread or notified."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message, MessageReaction
from forkroll.chat.queries import build_message_not_found_error, find_messages, require_bubble
from forkroll.chat.schemas import SetReactionRequest
from forkroll.membership.access import GroupAccess
from forkroll.schemas.messages import MessageResponse


async def set_reaction(
    access: GroupAccess, message_id: UUID, request: SetReactionRequest
) -> MessageResponse:
    if (await require_bubble(access, message_id)).is_deleted:
        raise build_message_not_found_error(message_id)
    key = {"message_id": message_id, "user_id": access.user.id, "emoji": request.emoji.value}
    statement = (
        insert(MessageReaction).values(key).on_conflict_do_nothing()
        if request.is_selected
        else delete(MessageReaction).filter_by(**key)
    )
    if await access.session.scalar(statement.returning(MessageReaction.message_id)):
        await record_change(access, EntityType.MESSAGE, message_id)
    [message] = await find_messages(access.session, Message.id == message_id)
    return message
