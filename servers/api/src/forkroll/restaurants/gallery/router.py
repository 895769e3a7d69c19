from fastapi import APIRouter

from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.photos.service import PhotoKey
from forkroll.restaurants.gallery import service
from forkroll.restaurants.gallery.schemas import (
    AddPhotosRequest,
    GalleryPhotoResponse,
    SetCoverRequest,
)
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.schemas import RestaurantResponse

router = APIRouter(prefix="/groups/{groupId}/restaurants/{restaurantId}", tags=["photos"])


@router.get("/photos")
async def list_photos(
    access: MemberAccess, restaurant_id: RestaurantId
) -> list[GalleryPhotoResponse]:
    """Returns the whole gallery, newest first."""
    return await service.list_photos(access, restaurant_id)


@router.post("/photos")
async def add_photos(
    access: MemberWriteAccess, restaurant_id: RestaurantId, body: AddPhotosRequest
) -> RestaurantResponse:
    """Moves a photo that is in another gallery. A retry changes nothing."""
    return await service.add_photos(access, restaurant_id, body)


@router.delete("/photos/{photoKey}")
async def detach_photo(
    access: MemberWriteAccess, restaurant_id: RestaurantId, photo_key: PhotoKey
) -> RestaurantResponse:
    """Takes a chat photo out of the gallery. It stays in its message."""
    return await service.detach_photo(access, restaurant_id, photo_key)


@router.put("/cover")
async def set_cover(
    access: MemberWriteAccess, restaurant_id: RestaurantId, body: SetCoverRequest
) -> RestaurantResponse:
    return await service.set_cover(access, restaurant_id, body.photo_key)
