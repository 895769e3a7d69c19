from uuid import UUID

from fastapi import APIRouter, Response

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import Work
from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.restaurants import duplicates, notes, queries, ratings, saving, service
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.schemas import (
    RatingsResponse,
    RemovedRestaurantResponse,
    RestaurantResponse,
    SavedPlacesResponse,
    SaveRestaurantRequest,
    SetNoteRequest,
    UpdateRestaurantRequest,
)

router = APIRouter(prefix="/groups/{groupId}/restaurants", tags=["restaurants"])
saved_places_router = APIRouter(tags=["restaurants"])


@saved_places_router.get("/saved-places")
async def list_saved_places(work: Work, user: CurrentUser) -> SavedPlacesResponse:
    """Tells which restaurants of the caller's groups are one place, by the rule for duplicates."""
    same_restaurant_ids = await duplicates.list_same_restaurant_ids(work.session, user.id)
    return SavedPlacesResponse(same_restaurant_ids=same_restaurant_ids)


@router.get("", response_model=list[RestaurantResponse])
async def list_restaurants(access: MemberAccess) -> Response:
    """Returns the whole list, newest first, so that the app can filter it and show it offline."""
    return Response(await queries.fetch_list_json(access), media_type="application/json")


@router.get("/ratings")
async def list_ratings(access: MemberAccess, digest: UUID | None = None) -> RatingsResponse:
    """Returns every rating and the caller's notes, unless `digest` shows that it has them."""
    return await ratings.list_ratings(access, digest)


@router.get("/removed")
async def list_removed_restaurants(access: MemberAccess) -> list[RemovedRestaurantResponse]:
    """Returns the latest 2,000 removals, latest first."""
    return await service.list_removed_restaurants(access)


@router.post("", status_code=201)
async def save_restaurant(
    access: MemberWriteAccess, body: SaveRestaurantRequest
) -> RestaurantResponse:
    return await saving.save_restaurant(access, body)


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
