"""Listing and removing a meal's guests."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, exists, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ErrorCode, ForbiddenError, NotFoundError
from forkroll.guests.links import can_manage_guests, can_share_meal, match_revocable_links
from forkroll.guests.meals import require_meal
from forkroll.guests.models import IS_PRESENT, Guest
from forkroll.guests.schemas import GuestListResponse, GuestResponse
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.plans.models import Rsvp
from forkroll.polls.models import GuestVote

MAX_GUESTS_PER_MEAL = 20


async def list_guests(access: GroupAccess, meal_id: UUID) -> GuestListResponse:
    meal = await require_meal(access.session, access.group_id, meal_id)
    guests = await access.session.scalars(
        select(Guest).where(Guest.meal_id == meal.id, IS_PRESENT).order_by(Guest.created_at)
    )
    has_link = await access.session.scalar(
        select(exists().where(match_revocable_links(access, meal)))
    )
    return GuestListResponse(
        guests=[GuestResponse.model_validate(guest) for guest in guests],
        max_guest_count=MAX_GUESTS_PER_MEAL,
        can_share=can_share_meal(meal),
        can_revoke=bool(has_link) and not meal.is_expired,
        can_manage=can_manage_guests(access, meal),
    )


async def withdraw_guest(group: GroupContext, guest: Guest) -> None:
    """Deletes the name, RSVP and votes of `guest`, and bars their browser. Requires the lock."""
    guest.removed_at = datetime.now(UTC)
    guest.name = ""
    plan_id = await group.session.scalar(
        delete(Rsvp).where(Rsvp.id == guest.id).returning(Rsvp.plan_id)
    )
    if plan_id:
        await record_change(group, EntityType.PLAN, plan_id)
    poll_ids = await group.session.scalars(
        delete(GuestVote).where(GuestVote.guest_id == guest.id).returning(GuestVote.poll_id)
    )
    if changed_ids := poll_ids.all():
        await record_change(group, EntityType.POLL, *changed_ids)


async def remove_guest(access: GroupAccess, meal_id: UUID, guest_id: UUID) -> None:
    meal = await require_meal(access.session, access.group_id, meal_id)
    if not can_manage_guests(access, meal):
        raise ForbiddenError(
            ErrorCode.PLAN_ORGANIZER_REQUIRED if meal.plan else ErrorCode.POLL_CREATOR_REQUIRED,
            f"The caller is neither the organizer of meal {meal_id} nor the group's owner",
        )
    guest = await access.session.get(Guest, guest_id)
    if guest is None or guest.meal_id != meal.id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Meal {meal_id} has no guest {guest_id}")
    await withdraw_guest(access, guest)
