"""The members' routes for guests. `mealId` is the id of a plan or of a poll."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import AppSettings, Work
from forkroll.guests import links, service
from forkroll.guests.schemas import (
    CreateGuestLinkRequest,
    GuestLinkResponse,
    GuestLinkTargetResponse,
    GuestListResponse,
)
from forkroll.membership.access import MemberAccess, MemberWriteAccess

router = APIRouter(tags=["guests"])

MEAL_PATH = "/groups/{groupId}/meals/{mealId}"
MealId = Annotated[UUID, Path(alias="mealId", description="The id of a plan or of a poll.")]


@router.put(f"{MEAL_PATH}/guest-link")
async def create_guest_link(
    access: MemberWriteAccess, settings: AppSettings, meal_id: MealId, body: CreateGuestLinkRequest
) -> GuestLinkResponse:
    """Returns the caller's link, which stays the same until it is revoked."""
    return await links.create_link(access, settings, meal_id, body.language)


@router.delete(f"{MEAL_PATH}/guest-link", status_code=204)
async def revoke_guest_links(access: MemberWriteAccess, meal_id: MealId) -> None:
    """Revokes the caller's link, or every link if the caller is the organizer or the owner."""
    await links.revoke_links(access, meal_id)


@router.get(f"{MEAL_PATH}/guests")
async def list_guests(access: MemberAccess, meal_id: MealId) -> GuestListResponse:
    return await service.list_guests(access, meal_id)


@router.delete(f"{MEAL_PATH}/guests/{{guestId}}", status_code=204)
async def remove_guest(
    access: MemberWriteAccess, meal_id: MealId, guest_id: Annotated[UUID, Path(alias="guestId")]
) -> None:
    await service.remove_guest(access, meal_id, guest_id)


@router.get("/guest-links/{token}")
async def get_guest_link_target(
    work: Work, user: CurrentUser, token: str
) -> GuestLinkTargetResponse:
    """Tells a member's app what to open. Anybody else gets 404."""
    return await links.get_link_target(work.session, user.id, token)
