from uuid import UUID

from fastapi import APIRouter

from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.restaurants import notes, queries, ratings, service
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.schemas import (
    RatingsResponse,
    RestaurantResponse,
    SaveRestaurantRequest,
    SetNoteRequest,
    UpdateRestaurantRequest,
)

router = APIRouter(prefix="/groups/{groupId}/restaurants", tags=["restaurants"])


@router.get("")
async def list_restaurants(access: MemberAccess) -> list[RestaurantResponse]:
    """Returns the whole list, newest first, so that the app can filter it and show it offline."""
    return await queries.list_restaurants(access)


@router.get("/ratings")
async def list_ratings(access: MemberAccess, digest: UUID | None = None) -> RatingsResponse:
    """Returns every rating and the caller's notes, unless `digest` shows that it has them."""
    return await ratings.list_ratings(access, digest)


@router.post("", status_code=201)
async def save_restaurant(
    access: MemberWriteAccess, body: SaveRestaurantRequest
) -> RestaurantResponse:
    return await service.save_restaurant(access, body)


@router.patch("/{restaurantId}")
async def update_restaurant(
    access: MemberWriteAccess, restaurant_id: RestaurantId, body: UpdateRestaurantRequest
) -> RestaurantResponse:
    return await service.update_restaurant(access, restaurant_id, body)


@router.delete("/{restaurantId}", status_code=204)
async def remove_restaurant(access: MemberWriteAccess, restaurant_id: RestaurantId) -> None:
    await service.remove_restaurant(access, restaurant_id)


@router.post("/{restaurantId}/restore")
async def restore_restaurant(
    access: MemberWriteAccess, restaurant_id: RestaurantId
) -> RestaurantResponse:
    return await service.restore_restaurant(access, restaurant_id)


@router.put("/{restaurantId}/note")
async def set_note(
    access: MemberWriteAccess, restaurant_id: RestaurantId, body: SetNoteRequest
) -> RestaurantResponse:
    return await notes.set_note(access, restaurant_id, body.text)
