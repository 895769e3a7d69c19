"""Sending and deleting text and photo messages."""

from uuid import UUID

from forkroll.chat.deletion import erase_message, erase_photo
from forkroll.chat.mentions import find_mentions
from forkroll.chat.models import Message
from forkroll.chat.posting import find_original_message, post_message
from forkroll.chat.queries import BUBBLE_KINDS, build_message_not_found_error, require_bubble
from forkroll.chat.schemas import SendPhotoRequest, SendTextRequest
from forkroll.core.errors import ErrorCode, ForbiddenError
from forkroll.membership.access import GroupAccess
from forkroll.membership.group_rows import find_group_row
from forkroll.photos.service import describe_photo, publish_uploads, require_photos, select_by_keys
from forkroll.places.links.resolver import contains_map_link
from forkroll.schemas.messages import (
    MessageResponse,
    PhotoContent,
    TextContent,
)


async def send_text(access: GroupAccess, request: SendTextRequest) -> MessageResponse:
    if request.reply_to_id:
        await require_bubble(access, request.reply_to_id)
    content = TextContent(
        text=request.text,
        has_map_link=contains_map_link(request.text),
        mentions=await find_mentions(access, request.text),
        reply_to_id=request.reply_to_id,
    )
    return await post_message(access, access.user.id, content, request.client_message_id)


async def send_photo(access: GroupAccess, request: SendPhotoRequest) -> MessageResponse:
    if original := await find_original_message(access, request.client_message_id):
        return original
    if request.reply_to_id:
        await require_bubble(access, request.reply_to_id)
    uploads = await publish_uploads(access, request.photo_keys, request.caption)
    photos = select_by_keys(uploads, request.photo_keys)
    content = PhotoContent(
        photos=list(map(describe_photo, photos)),
        text=request.caption or None,
        mentions=await find_mentions(access, request.caption),
        reply_to_id=request.reply_to_id,
    )
    message = await post_message(access, access.user.id, content, request.client_message_id)
    for photo in photos:
        photo.message_id = message.id
    return message


def authorize_deletion(access: GroupAccess, author_id: UUID | None) -> None:
    if not access.is_author_or_owner(author_id):
        raise ForbiddenError(
            ErrorCode.SENDER_REQUIRED, "The caller is neither the author nor the group's owner"
        )


async def delete_message(access: GroupAccess, message_id: UUID) -> None:
    message = await find_group_row(access, Message, message_id)
    if message is None:
        raise build_message_not_found_error(message_id)
    if message.kind not in BUBBLE_KINDS:
        raise ForbiddenError(ErrorCode.SENDER_REQUIRED, f"A {message.kind} message is permanent")
    authorize_deletion(access, message.sender_id)
    await erase_message(access, message)


async def delete_photo(access: GroupAccess, photo_key: UUID) -> None:
    [photo] = await require_photos(access, [photo_key])
    authorize_deletion(access, photo.uploader_id)
    await erase_photo(access, photo)
