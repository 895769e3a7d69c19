from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from pydantic import AwareDatetime, Field

from forkroll.chat import history, reactions, service
from forkroll.chat.schemas import (
    MessageSearchResponse,
    MessageWindowResponse,
    NewerMessagesResponse,
    SendPhotoRequest,
    SendTextRequest,
    SetReactionRequest,
)
from forkroll.chat.search import service as search
from forkroll.core.schemas import SearchQuery
from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.photos.service import PhotoKey
from forkroll.schemas.messages import MessageResponse, SequenceNumber

router = APIRouter(prefix="/groups/{groupId}/messages", tags=["chat"])
photo_deletion_router = APIRouter(prefix="/groups/{groupId}/photos", tags=["photos"])

MessageId = Annotated[UUID, Path(alias="messageId")]
# The bounds keep the window arithmetic inside the range of `datetime`.
WindowEnd = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC))
]


@router.get("")
async def list_messages(
    access: MemberAccess, before: WindowEnd | None = None
) -> MessageWindowResponse:
    """Returns the 3 days that end at `before` (by default, now), up to 100 messages."""
    return await history.list_message_window(access, before)


@router.get("/newer")
async def list_newer_messages(access: MemberAccess, after: SequenceNumber) -> NewerMessagesResponse:
    """Returns up to 100 messages that follow the sequence number `after`."""
    return await history.list_newer_messages(access, after)


@router.get("/search")
async def search_messages(
    access: MemberAccess, query: SearchQuery, before: SequenceNumber | None = None
) -> MessageSearchResponse:
    """Returns up to 30 messages that have every word of `query` and precede `before`."""
    return await search.search_messages(access, query, before)


@router.post("")
async def send_text(access: MemberWriteAccess, body: SendTextRequest) -> MessageResponse:
    return await service.send_text(access, body)


@router.post("/photo")
async def send_photo(access: MemberWriteAccess, body: SendPhotoRequest) -> MessageResponse:
    return await service.send_photo(access, body)


@router.put("/{messageId}/reaction")
async def set_reaction(
    access: MemberWriteAccess, message_id: MessageId, body: SetReactionRequest
) -> MessageResponse:
    return await reactions.set_reaction(access, message_id, body)


@router.delete("/{messageId}", status_code=204)
async def delete_message(access: MemberWriteAccess, message_id: MessageId) -> None:
    await service.delete_message(access, message_id)


@photo_deletion_router.delete("/{photoKey}", status_code=204)
async def delete_photo(access: MemberWriteAccess, photo_key: PhotoKey) -> None:
    """Deletes the photo from its message and its restaurant."""
    await service.delete_photo(access, photo_key)
