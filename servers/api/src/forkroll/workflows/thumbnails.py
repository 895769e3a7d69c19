"""The job that gives a thumbnail and a placeholder to each photo that was stored without them."""

from io import BytesIO
from uuid import UUID

from obstore.store import ObjectStore
from sqlalchemy import select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.albums import refresh_albums
from forkroll.core.retries import RowQueue, process_due_rows
from forkroll.core.unit_of_work import UnitOfWork, UnitOfWorkFactory
from forkroll.membership.access import lock_group
from forkroll.photos.images import process_upload
from forkroll.photos.models import IS_PUBLISHED, Photo
from forkroll.photos.schemas import PhotoSize
from forkroll.photos.service import build_storage_path, delete_files, read_file

PHOTOS_WITHOUT_THUMBNAIL = RowQueue(
    "thumbnails", Photo.key, Photo.blurhash.is_(None) & IS_PUBLISHED, Photo.created_at
)


async def store_blurhash(work: UnitOfWork, photo_key: UUID, blurhash: str) -> bool:
    """Returns False if the photo has been deleted."""
    is_photo = (Photo.key == photo_key) & IS_PUBLISHED
    group_id = await work.session.scalar(select(Photo.group_id).where(is_photo))
    if group_id is None:
        return False
    group = await lock_group(work, group_id)
    photo = await work.session.scalar(select(Photo).where(is_photo))
    if photo is None:
        return False
    photo.blurhash = blurhash
    await refresh_albums(group, [photo])
    if photo.restaurant_id:
        await record_change(group, EntityType.RESTAURANT, photo.restaurant_id)
    return True


async def create_thumbnails(work_factory: UnitOfWorkFactory, storage: ObjectStore) -> None:
    async def create_thumbnail(photo_key: UUID) -> None:
        image = await process_upload(
            BytesIO(await read_file(storage, build_storage_path(photo_key)))
        )
        path = build_storage_path(photo_key, PhotoSize.THUMBNAIL)
        await storage.put_async(path, image.thumbnail_data)
        async with work_factory.begin() as work:
            is_published = await store_blurhash(work, photo_key, image.blurhash)
        # The deletion job may have run before the thumbnail was written.
        if not is_published:
            await delete_files(storage, photo_key)

    await process_due_rows(work_factory, PHOTOS_WITHOUT_THUMBNAIL, create_thumbnail)
