"""What one browser may see through one guest link."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.mail_tokens import hash_token
from forkroll.guests.links import find_link
from forkroll.guests.meals import Meal, require_meal
from forkroll.guests.models import Guest, GuestLink


@dataclass(frozen=True)
class Invitation:
    link: GuestLink
    meal: Meal
    guest: Guest | None
    """None until this browser has answered."""


@dataclass(frozen=True)
class Refusal:
    status_code: int
    text_key: str


# A revoked link is indistinguishable from one that never existed.
UNKNOWN_LINK = Refusal(404, "guest_page.unknown")
EXPIRED_LINK = Refusal(410, "guest_page.expired")
REMOVED_GUEST = Refusal(403, "guest_page.removed")


def hash_browser_key(meal_id: UUID, browser_key: str) -> str:
    return hash_token(f"{meal_id}:{browser_key}")


async def load_invitation(
    session: AsyncSession, token: str, browser_key: str | None
) -> Invitation | Refusal:
    link = await find_link(session, token)
    if link is None:
        return UNKNOWN_LINK
    meal = await require_meal(session, link.group_id, link.meal_id)
    if meal.is_expired:
        return EXPIRED_LINK
    if browser_key is None:
        return Invitation(link, meal, None)
    guest = await session.scalar(
        select(Guest).filter_by(meal_id=meal.id, key_hash=hash_browser_key(meal.id, browser_key))
    )
    return REMOVED_GUEST if guest and guest.removed_at else Invitation(link, meal, guest)
