"""Signed photo URLs. A signature names a session, whose membership is checked on each download."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer
from obstore.store import ObjectStore
from sqlalchemy import func, select

from forkroll.accounts.models import UserSession
from forkroll.config import Settings
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import Membership
from forkroll.photos.models import Photo
from forkroll.photos.schemas import PhotoAccessResponse
from forkroll.photos.service import build_photo_not_found_error, build_storage_path

SIGNATURE_LIFETIME_SECONDS = 6 * 3600


def create_serializer(settings: Settings) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(settings.secret_key.get_secret_value(), salt="photo-access")


def create_signature(settings: Settings, session_id: UUID, group_id: UUID) -> str:
    return create_serializer(settings).dumps([session_id.hex, group_id.hex])


def sign_photo_access(settings: Settings, access: GroupAccess) -> PhotoAccessResponse:
    return PhotoAccessResponse(
        signature=create_signature(settings, access.user.session_id, access.group_id),
        expires_at=datetime.now(UTC) + timedelta(seconds=SIGNATURE_LIFETIME_SECONDS),
    )


async def download_photo(
    work: UnitOfWork, settings: Settings, storage: ObjectStore, photo_key: UUID, signature: str
) -> bytes:
    try:
        payload = create_serializer(settings).loads(signature, max_age=SIGNATURE_LIFETIME_SECONDS)
    except BadData as error:
        raise build_photo_not_found_error(photo_key) from error
    session_id, group_id = map(UUID, payload)

    visible_key = await work.session.scalar(
        select(Photo.key)
        .join(Membership, Membership.group_id == Photo.group_id)
        .join(UserSession, UserSession.user_id == Membership.user_id)
        .where(
            Photo.key == photo_key,
            Photo.group_id == group_id,
            Photo.expires_at.is_(None),
            UserSession.id == session_id,
            UserSession.expires_at > func.now(),
        )
    )
    await work.commit()
    if visible_key is None:
        raise build_photo_not_found_error(photo_key)
    try:
        stored_file = await storage.get_async(build_storage_path(photo_key))
    except FileNotFoundError as error:
        raise build_photo_not_found_error(photo_key) from error
    return bytes(await stored_file.bytes_async())
