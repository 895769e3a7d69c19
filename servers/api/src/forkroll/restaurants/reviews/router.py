from uuid import UUID

from fastapi import APIRouter

from forkroll.membership.access import MemberAccess, MemberWriteAccess, OwnerWriteAccess
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.reviews import service
from forkroll.restaurants.reviews.schemas import ReviewListResponse, SetReviewRequest

router = APIRouter(prefix="/groups/{groupId}/restaurants/{restaurantId}", tags=["reviews"])


@router.get("/reviews")
async def list_reviews(access: MemberAccess, restaurant_id: RestaurantId) -> ReviewListResponse:
    return await service.list_reviews(access, restaurant_id)


@router.put("/review", status_code=204)
async def set_review(
    access: MemberWriteAccess, restaurant_id: RestaurantId, body: SetReviewRequest
) -> None:
    await service.set_review(access, restaurant_id, body)


@router.delete("/review", status_code=204)
async def delete_review(access: MemberWriteAccess, restaurant_id: RestaurantId) -> None:
    await service.delete_review(access, restaurant_id)


@router.delete("/reviews/{handle}", status_code=204)
async def remove_review(
    access: OwnerWriteAccess, restaurant_id: RestaurantId, handle: UUID
) -> None:
    await service.remove_review(access, restaurant_id, handle)
