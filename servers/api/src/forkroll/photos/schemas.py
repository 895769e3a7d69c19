from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from forkroll.core.schemas import MULTILINE, Schema, Text

MAX_ALBUM_SIZE = 10
MAX_CAPTION_LENGTH = 500


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class AlbumRequest(Schema):
    photo_keys: Annotated[
        list[UUID],
        Field(min_length=1, max_length=MAX_ALBUM_SIZE),
        AfterValidator(lambda keys: list(dict.fromkeys(keys))),
    ]
    caption: Annotated[Text, Field(max_length=MAX_CAPTION_LENGTH), MULTILINE] = ""


class PhotoAccessResponse(Schema):
    """Signs the photo URLs of the caller's session: `/photos/{photoKey}?signature={signature}`."""

    signature: str
    expires_at: datetime
