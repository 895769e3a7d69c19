"""Signed photo URLs. A signature names a session, whose membership is checked on each download."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer
from obstore.store import ObjectStore
from sqlalchemy import func, select

from forkroll.accounts.models import UserSession
from forkroll.config import Settings
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import Membership
from forkroll.photos.models import IS_PUBLISHED, Photo
from forkroll.photos.schemas import PhotoAccessResponse, PhotoSize
from forkroll.photos.service import build_photo_not_found_error, build_storage_path, read_file

SIGNATURE_LIFETIME_SECONDS = 6 * 3600


def create_serializer(settings: Settings) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(settings.secret_key.get_secret_value(), salt="session-photos")


def sign_photo_access(settings: Settings, session_id: UUID) -> PhotoAccessResponse:
    return PhotoAccessResponse(
        signature=create_serializer(settings).dumps(session_id.hex),
        expires_at=datetime.now(UTC) + timedelta(seconds=SIGNATURE_LIFETIME_SECONDS),
    )


async def download_photo(
    work: UnitOfWork,
    settings: Settings,
    storage: ObjectStore,
    photo_key: UUID,
    size: PhotoSize,
    signature: str,
) -> bytes:
    """A photo whose thumbnail does not exist yet is returned at full size."""
    try:
        session_id = create_serializer(settings).loads(
            signature, max_age=SIGNATURE_LIFETIME_SECONDS
        )
    except BadData as error:
        raise build_photo_not_found_error(photo_key) from error

    has_thumbnail = await work.session.scalar(
        select(Photo.blurhash.is_not(None))
        .join(Membership, Membership.group_id == Photo.group_id)
        .join(UserSession, UserSession.user_id == Membership.user_id)
        .where(
            Photo.key == photo_key,
            IS_PUBLISHED,
            UserSession.id == UUID(session_id),
            UserSession.expires_at > func.now(),
        )
    )
    await work.commit()
    if has_thumbnail is None:
        raise build_photo_not_found_error(photo_key)
    path = build_storage_path(photo_key, size if has_thumbnail else PhotoSize.FULL)
    try:
        return await read_file(storage, path)
    except FileNotFoundError as error:
        raise build_photo_not_found_error(photo_key) from error
