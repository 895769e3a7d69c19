from datetime import date, datetime
from uuid import UUID

from forkroll.core.schemas import Schema
from forkroll.photos.schemas import AlbumRequest
from forkroll.schemas.messages import MessagePhoto


class AddPhotosRequest(AlbumRequest):
    """A key is the caller's upload, or any photo of the group, which keeps its own caption."""

    visited_on: date | None = None
    """Also adds the photos to the visit of that day, if there is one."""


class SetCoverRequest(Schema):
    photo_key: UUID


class GalleryPhotoResponse(MessagePhoto):
    caption: str | None
    author_id: UUID | None
    author_name: str | None
    created_at: datetime
    visited_on: date | None
    is_in_chat: bool
