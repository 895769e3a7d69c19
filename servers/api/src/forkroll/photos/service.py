"""The lifecycle of a stored photo: uploaded, published, discarded and deleted."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Path, UploadFile
from obstore.store import ObjectStore
from sqlalchemy import ColumnElement, delete, func, select, update

from forkroll.core.errors import ErrorCode, NotFoundError, TooLargeError
from forkroll.core.jobs import Job
from forkroll.core.retries import RowQueue, process_due_batches
from forkroll.core.unit_of_work import UnitOfWork, UnitOfWorkFactory
from forkroll.membership.access import GroupAccess
from forkroll.photos.images import EncodedImage, process_upload
from forkroll.photos.models import IS_PUBLISHED, Photo
from forkroll.photos.schemas import PhotoSize
from forkroll.schemas.messages import MessagePhoto

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
UNATTACHED_PHOTO_LIFETIME = timedelta(days=1)
DELETION_BATCH_SIZE = 100
EXPIRED_PHOTOS = RowQueue(
    "photo_deletion", Photo.key, Photo.expires_at <= func.now(), Photo.expires_at
)
STORAGE_DIRECTORIES = {PhotoSize.FULL: "photos", PhotoSize.THUMBNAIL: "thumbnails"}

PhotoKey = Annotated[UUID, Path(alias="photoKey")]


def build_storage_path(photo_key: UUID, size: PhotoSize = PhotoSize.FULL) -> str:
    return f"{STORAGE_DIRECTORIES[size]}/{photo_key}.jpg"


async def read_file(storage: ObjectStore, path: str) -> bytes:
    return bytes(await (await storage.get_async(path)).bytes_async())


async def store_files(storage: ObjectStore, photo_key: UUID, image: EncodedImage) -> None:
    await storage.put_async(build_storage_path(photo_key), image.data)
    await storage.put_async(
        build_storage_path(photo_key, PhotoSize.THUMBNAIL), image.thumbnail_data
    )


async def delete_files(storage: ObjectStore, photo_key: UUID) -> None:
    for size in PhotoSize:
        with suppress(FileNotFoundError):
            await storage.delete_async(build_storage_path(photo_key, size))


def describe_photo(photo: Photo) -> MessagePhoto:
    return MessagePhoto(
        photo_key=photo.key,
        width=photo.width,
        height=photo.height,
        blurhash=photo.blurhash,
        restaurant_id=photo.restaurant_id,
    )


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
        blurhash=image.blurhash,
        expires_at=datetime.now(UTC) + UNATTACHED_PHOTO_LIFETIME,
    )
    access.session.add(photo)
    await access.work.commit()
    await store_files(storage, photo.key, image)
    return describe_photo(photo)


async def publish_uploads(access: GroupAccess, photo_keys: list[UUID], caption: str) -> list[Photo]:
    """Publishes those of `photo_keys` that are the caller's unused uploads to this group."""
    photos = await access.session.scalars(
        update(Photo)
        .where(
            Photo.key.in_(photo_keys),
            Photo.group_id == access.group_id,
            Photo.uploader_id == access.user.id,
            Photo.expires_at > func.clock_timestamp(),
        )
        .values(expires_at=None, caption=caption or None)
        .returning(Photo)
    )
    return list(photos)


def select_by_keys(photos: Sequence[Photo], photo_keys: list[UUID]) -> list[Photo]:
    """Returns `photos` in the order of `photo_keys`, and raises for a key that they lack."""
    photos_by_key = {photo.key: photo for photo in photos}
    try:
        return [photos_by_key[key] for key in photo_keys]
    except KeyError as error:
        raise build_photo_not_found_error(error.args[0]) from error


async def require_photos(access: GroupAccess, photo_keys: list[UUID]) -> list[Photo]:
    photos = await access.session.scalars(
        select(Photo).where(
            Photo.key.in_(photo_keys), Photo.group_id == access.group_id, IS_PUBLISHED
        )
    )
    return select_by_keys(photos.all(), photo_keys)


async def discard_photos(work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    await work.session.execute(
        update(Photo)
        .where(condition)
        .values(
            expires_at=func.now(), caption=None, message_id=None, restaurant_id=None, visit_id=None
        )
    )
    work.add_job(Job.DELETE_EXPIRED_PHOTOS)


async def delete_expired_photos(work_factory: UnitOfWorkFactory, storage: ObjectStore) -> None:
    async def delete_photos(photo_keys: Sequence[UUID]) -> None:
        for photo_key in photo_keys:
            await delete_files(storage, photo_key)
        async with work_factory.begin() as work:
            await work.session.execute(delete(Photo).where(Photo.key.in_(photo_keys)))

    await process_due_batches(
        work_factory, EXPIRED_PHOTOS, delete_photos, batch_size=DELETION_BATCH_SIZE
    )
