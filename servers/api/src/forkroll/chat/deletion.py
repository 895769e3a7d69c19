"""Erasing a message or a photo, wherever it is shown. The caller has checked the permission."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message, MessageReaction
from forkroll.chat.search.indexing import remove_from_index
from forkroll.membership.access import GroupContext
from forkroll.notification_queue.withdrawals import withdraw_message_notification
from forkroll.photos.models import Photo
from forkroll.photos.service import discard_photos


async def discard_group_photos(group: GroupContext, photos: Sequence[Photo]) -> None:
    photo_keys = [photo.key for photo in photos]
    if restaurant_ids := [photo.restaurant_id for photo in photos if photo.restaurant_id]:
        await record_change(group, EntityType.RESTAURANT, *restaurant_ids)
    await record_change(group, EntityType.PHOTO, *photo_keys)
    await discard_photos(group.work, Photo.key.in_(photo_keys))


async def erase_message(group: GroupContext, message: Message) -> None:
    """The row stays, so sequence numbers keep no gap."""
    if message.photos:
        photos = await group.session.scalars(select(Photo).where(Photo.message_id == message.id))
        await discard_group_photos(group, photos.all())
    message.is_deleted = True
    message.text = None
    message.has_map_link = False
    message.photos = None
    message.mentions = None
    message.reply_to_id = None
    await remove_from_index(group.session, message)
    await group.session.execute(delete(MessageReaction).filter_by(message_id=message.id))
    # The replies change too, because they quote it.
    reply_ids = await group.session.scalars(select(Message.id).filter_by(reply_to_id=message.id))
    await record_change(group, EntityType.MESSAGE, message.id, *reply_ids)
    withdraw_message_notification(group.work, group.group_id, message.id)


async def erase_photo(group: GroupContext, photo: Photo) -> None:
    """Erasing the last photo of an album erases its message."""
    if photo.message_id:
        message = await group.session.get_one(Message, photo.message_id)
        others = [item for item in message.photos or [] if item["photoKey"] != str(photo.key)]
        if not others:
            await erase_message(group, message)
            return
        message.photos = others
        await record_change(group, EntityType.MESSAGE, message.id)
    await discard_group_photos(group, [photo])
