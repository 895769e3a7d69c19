"""A restaurant's photos. A photo is in at most one gallery, and has no link to a review."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.albums import refresh_albums
from forkroll.chat.queries import select_display_name
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupAccess
from forkroll.photos.models import Photo
from forkroll.photos.service import build_photo_not_found_error, publish_uploads, require_photos
from forkroll.restaurants.gallery.schemas import AddPhotosRequest, GalleryPhotoResponse
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import Visit

MAX_GALLERY_SIZE = 300

SELECT_GALLERY_PHOTOS = (
    select(
        Photo.key.label("photo_key"),
        Photo.width,
        Photo.height,
        Photo.blurhash,
        Photo.restaurant_id,
        Photo.caption,
        Photo.uploader_id.label("author_id"),
        select_display_name(Photo.uploader_id).label("author_name"),
        Photo.created_at,
        Visit.visited_on,
        Photo.message_id.is_not(None).label("is_in_chat"),
    )
    .outerjoin(Visit, Visit.id == Photo.visit_id)
    .order_by(Photo.created_at.desc(), Photo.key)
)


async def find_gallery_photos(
    access: GroupAccess, condition: ColumnElement[bool]
) -> list[GalleryPhotoResponse]:
    """Returns the photos that meet `condition`, which names restaurants or visits, newest first."""
    rows = await access.session.execute(
        SELECT_GALLERY_PHOTOS.where(Photo.group_id == access.group_id, condition)
    )
    return [GalleryPhotoResponse.model_validate(row._asdict()) for row in rows]


async def list_photos(access: GroupAccess, restaurant_id: UUID) -> list[GalleryPhotoResponse]:
    await require_restaurant(access, restaurant_id)
    return await find_gallery_photos(access, Photo.restaurant_id == restaurant_id)


async def move_photos(access: GroupAccess, photos: list[Photo], restaurant_id: UUID | None) -> None:
    restaurant_ids = {restaurant_id, *(photo.restaurant_id for photo in photos)}
    for photo in photos:
        if photo.restaurant_id != restaurant_id:
            photo.restaurant_id, photo.visit_id, photo.is_cover = restaurant_id, None, False
    await refresh_albums(access, photos)
    await record_change(access, EntityType.RESTAURANT, *filter(None, restaurant_ids))


async def add_photos(
    access: GroupAccess, restaurant_id: UUID, request: AddPhotosRequest
) -> RestaurantResponse:
    await require_restaurant(access, restaurant_id)
    other_count = await access.session.scalar(
        select(func.count()).where(
            Photo.restaurant_id == restaurant_id, Photo.key.not_in(request.photo_keys)
        )
    )
    if (other_count or 0) + len(request.photo_keys) > MAX_GALLERY_SIZE:
        raise ConflictError(
            ErrorCode.PHOTO_LIMIT_REACHED, f"A restaurant has at most {MAX_GALLERY_SIZE} photos"
        )
    await publish_uploads(access, request.photo_keys, request.caption)
    photos = await require_photos(access, request.photo_keys)
    await move_photos(access, photos, restaurant_id)
    if request.visited_on:
        visit_id = await access.session.scalar(
            select(Visit.id).filter_by(restaurant_id=restaurant_id, visited_on=request.visited_on)
        )
        for photo in photos:
            photo.visit_id = visit_id
    return await describe_restaurant(access, restaurant_id)


async def detach_photo(
    access: GroupAccess, restaurant_id: UUID, photo_key: UUID
) -> RestaurantResponse:
    """Only a chat photo can be detached. Any other would be shown nowhere."""
    await require_restaurant(access, restaurant_id)
    [photo] = await require_photos(access, [photo_key])
    if photo.message_id is None:
        raise build_photo_not_found_error(photo_key)
    if photo.restaurant_id == restaurant_id:
        await move_photos(access, [photo], None)
    return await describe_restaurant(access, restaurant_id)


async def set_cover(
    access: GroupAccess, restaurant_id: UUID, photo_key: UUID
) -> RestaurantResponse:
    await require_restaurant(access, restaurant_id)
    [photo] = await require_photos(access, [photo_key])
    if photo.restaurant_id != restaurant_id:
        raise build_photo_not_found_error(photo_key)
    await access.session.execute(
        update(Photo)
        .where(Photo.restaurant_id == restaurant_id, Photo.is_cover | (Photo.key == photo_key))
        .values(is_cover=Photo.key == photo_key)
    )
    await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)
