"""The lifecycle of a stored photo: uploaded, attached to a message, discarded and deleted."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from fastapi import UploadFile
from obstore.store import ObjectStore
from sqlalchemy import ColumnElement, delete, func, update

from forkroll.core.errors import ErrorCode, NotFoundError, TooLargeError
from forkroll.core.jobs import Job
from forkroll.core.retries import RowQueue, process_due_batches
from forkroll.core.unit_of_work import UnitOfWork, UnitOfWorkFactory
from forkroll.membership.access import GroupAccess
from forkroll.photos.images import process_upload
from forkroll.photos.models import Photo
from forkroll.schemas.messages import MessagePhoto

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
UNATTACHED_PHOTO_LIFETIME = timedelta(days=1)
DELETION_BATCH_SIZE = 100
EXPIRED_PHOTOS = RowQueue(
    "photo_deletion", Photo.key, Photo.expires_at <= func.now(), Photo.expires_at
)


def build_storage_path(photo_key: UUID) -> str:
    return f"photos/{photo_key}.jpg"


def build_photo_not_found_error(photo_key: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.PHOTO_NOT_FOUND, f"Photo {photo_key} was not found")


async def upload_photo(access: GroupAccess, storage: ObjectStore, file: UploadFile) -> MessagePhoto:
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise TooLargeError(ErrorCode.PHOTO_TOO_LARGE, f"The file exceeds {MAX_UPLOAD_BYTES} bytes")
    await access.work.commit()
    image = await process_upload(file.file)

    # The row is committed before the file exists, so the cleanup job knows every file.
    photo = Photo(
        key=uuid4(),
        group_id=access.group_id,
        uploader_id=access.user.id,
        width=image.width,
        height=image.height,
        expires_at=datetime.now(UTC) + UNATTACHED_PHOTO_LIFETIME,
    )
    access.session.add(photo)
    await access.work.commit()
    await storage.put_async(build_storage_path(photo.key), image.data)
    return MessagePhoto(photo_key=photo.key, width=photo.width, height=photo.height)


async def attach_photo(access: GroupAccess, photo_key: UUID) -> Photo:
    """Accepts only the caller's own upload to this group, and only once."""
    photo = await access.session.scalar(
        update(Photo)
        .where(
            Photo.key == photo_key,
            Photo.group_id == access.group_id,
            Photo.uploader_id == access.user.id,
            Photo.expires_at > func.clock_timestamp(),
        )
        .values(expires_at=None)
        .returning(Photo)
    )
    if photo is None:
        raise build_photo_not_found_error(photo_key)
    return photo


async def discard_photos(work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    await work.session.execute(update(Photo).where(condition).values(expires_at=func.now()))
    work.add_job(Job.DELETE_EXPIRED_PHOTOS)


async def delete_expired_photos(work_factory: UnitOfWorkFactory, storage: ObjectStore) -> None:
    async def delete_photos(photo_keys: Sequence[UUID]) -> None:
        for photo_key in photo_keys:
            with suppress(FileNotFoundError):
                await storage.delete_async(build_storage_path(photo_key))
        async with work_factory.begin() as work:
            await work.session.execute(delete(Photo).where(Photo.key.in_(photo_keys)))

    await process_due_batches(
        work_factory, EXPIRED_PHOTOS, delete_photos, batch_size=DELETION_BATCH_SIZE
    )
