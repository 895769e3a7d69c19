"""Keeps the photos that a message lists equal to their rows."""

from collections.abc import Sequence

from sqlalchemy import select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.membership.access import GroupContext
from forkroll.photos.models import Photo
from forkroll.photos.service import describe_photo


async def refresh_albums(group: GroupContext, photos: Sequence[Photo]) -> None:
    """Call it under the group's lock, after changing a field of `photos` that a message shows."""
    message_ids = {photo.message_id for photo in photos if photo.message_id}
    if not message_ids:
        return
    items = {str(photo.key): describe_photo(photo).model_dump(mode="json") for photo in photos}
    for message in await group.session.scalars(select(Message).where(Message.id.in_(message_ids))):
        message.photos = [items.get(item["photoKey"], item) for item in message.photos or []]
    await record_change(group, EntityType.MESSAGE, *message_ids)
