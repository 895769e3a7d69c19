from fastapi import APIRouter, Response

from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.restaurants import notes, queries, service
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.schemas import (
    RestaurantResponse,
    SaveRestaurantRequest,
    SetNoteRequest,
    UpdateRestaurantRequest,
)

router = APIRouter(prefix="/groups/{groupId}/restaurants", tags=["restaurants"])


@router.get("", response_model=list[RestaurantResponse])
async def list_restaurants(access: MemberAccess) -> Response:
    """Returns the whole list, newest first, so that the app can filter it and show it offline."""
    return Response(await queries.render_restaurant_list(access), media_type="application/json")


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
