"""Sending and deleting text and photo messages."""

from uuid import UUID

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.chat.posting import find_original_message, post_message
from forkroll.chat.schemas import SendPhotoRequest, SendTextRequest
from forkroll.core.errors import ErrorCode, ForbiddenError, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.notification_queue.withdrawals import withdraw_message_notification
from forkroll.photos.models import Photo
from forkroll.photos.service import attach_photo, discard_photos
from forkroll.places.links.resolver import contains_map_link
from forkroll.schemas.messages import (
    MessageKind,
    MessagePhoto,
    MessageResponse,
    PhotoContent,
    TextContent,
)

DELETABLE_KINDS = {MessageKind.TEXT, MessageKind.PHOTO}


async def send_text(access: GroupAccess, request: SendTextRequest) -> MessageResponse:
    content = TextContent(
        text=request.text,
        has_map_link=contains_map_link(request.text),
    )
    return await post_message(access, access.user.id, content, request.client_message_id)


async def send_photo(access: GroupAccess, request: SendPhotoRequest) -> MessageResponse:
    if original := await find_original_message(access, request.client_message_id):
        return original
    photo = await attach_photo(access, request.photo_key)
    content = PhotoContent(
        photo=MessagePhoto(photo_key=photo.key, width=photo.width, height=photo.height),
    )
    return await post_message(access, access.user.id, content, request.client_message_id)


async def delete_message(access: GroupAccess, message_id: UUID) -> None:
    """Erases the content. The row stays, so sequence numbers keep no gap."""
    message = await access.session.get(Message, message_id)
    if message is None or message.group_id != access.group_id:
        raise NotFoundError(ErrorCode.MESSAGE_NOT_FOUND, f"Message {message_id} was not found")
    if message.sender_id != access.user.id or message.kind not in DELETABLE_KINDS:
        raise ForbiddenError(
            ErrorCode.SENDER_REQUIRED, "Only the sender can delete a text or photo message"
        )
    if message.photo is not None:
        photo_key = MessagePhoto.model_validate(message.photo).photo_key
        await discard_photos(access.work, Photo.key == photo_key)
    message.is_deleted = True
    message.text = None
    message.has_map_link = False
    message.photo = None
    await record_change(access, EntityType.MESSAGE, message_id)
    withdraw_message_notification(access.work, access.group_id, message_id)
