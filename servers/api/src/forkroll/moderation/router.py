from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import Work
from forkroll.membership.access import OwnerAccess, OwnerWriteAccess
from forkroll.moderation import barring, blocking
from forkroll.moderation.schemas import ExcludedUserResponse
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.reviews import service as reviews
from forkroll.restaurants.reviews.schemas import FormerReviewResponse

router = APIRouter(tags=["moderation"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/account/blocks")
async def list_blocked_users(work: Work, user: CurrentUser) -> list[ExcludedUserResponse]:
    return await blocking.list_blocked_users(work.session, user.id)


@router.put("/account/blocks/{userId}", status_code=204)
async def block_user(work: Work, user: CurrentUser, user_id: UserId) -> None:
    await blocking.block_user(work, user, user_id)


@router.delete("/account/blocks/{userId}", status_code=204)
async def unblock_user(work: Work, user: CurrentUser, user_id: UserId) -> None:
    await blocking.unblock_user(work, user, user_id)


@router.get("/account/reviews")
async def list_former_reviews(work: Work, user: CurrentUser) -> list[FormerReviewResponse]:
    """The caller's reviews in the groups that they have left, newest day first."""
    return await reviews.list_former_reviews(work.session, user.id)


@router.delete("/account/reviews/{restaurantId}", status_code=204)
async def delete_former_review(work: Work, user: CurrentUser, restaurant_id: RestaurantId) -> None:
    await reviews.delete_own_review(work.session, user.id, restaurant_id)


@router.get("/groups/{groupId}/bars")
async def list_barred_users(access: OwnerAccess) -> list[ExcludedUserResponse]:
    return await barring.list_barred_users(access)


@router.put("/groups/{groupId}/bars/{userId}", status_code=204)
async def bar_user(access: OwnerWriteAccess, user_id: UserId) -> None:
    """Also removes the user, or rejects their pending request. A retry changes nothing."""
    await barring.bar_user(access, user_id)


@router.delete("/groups/{groupId}/bars/{userId}", status_code=204)
async def unbar_user(access: OwnerWriteAccess, user_id: UserId) -> None:
    await barring.unbar_user(access, user_id)
