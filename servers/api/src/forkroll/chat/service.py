"""Sending and deleting text and photo messages."""

from uuid import UUID

from forkroll.chat.deletion import erase_message, erase_photo
from forkroll.chat.models import Message
from forkroll.chat.posting import find_original_message, post_message
from forkroll.chat.schemas import SendPhotoRequest, SendTextRequest
from forkroll.core.errors import ErrorCode, ForbiddenError, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.photos.service import describe_photo, publish_uploads, require_photos, select_by_keys
from forkroll.places.links.resolver import contains_map_link
from forkroll.schemas.messages import (
    MessageKind,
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
    uploads = await publish_uploads(access, request.photo_keys, request.caption)
    photos = select_by_keys(uploads, request.photo_keys)
    content = PhotoContent(photos=list(map(describe_photo, photos)), text=request.caption or None)
    message = await post_message(access, access.user.id, content, request.client_message_id)
    for photo in photos:
        photo.message_id = message.id
    return message


async def delete_message(access: GroupAccess, message_id: UUID) -> None:
    message = await access.session.get(Message, message_id)
    if message is None or message.group_id != access.group_id:
        raise NotFoundError(ErrorCode.MESSAGE_NOT_FOUND, f"Message {message_id} was not found")
    if message.sender_id != access.user.id or message.kind not in DELETABLE_KINDS:
        raise ForbiddenError(
            ErrorCode.SENDER_REQUIRED, "Only the sender can delete a text or photo message"
        )
    await erase_message(access, message)


async def delete_photo(access: GroupAccess, photo_key: UUID) -> None:
    [photo] = await require_photos(access, [photo_key])
    if photo.uploader_id != access.user.id:
        raise ForbiddenError(ErrorCode.SENDER_REQUIRED, "Only its author can delete a photo")
    await erase_photo(access, photo)
