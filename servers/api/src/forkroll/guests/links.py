"""Creating, revoking and looking up guest links."""

import re
import secrets
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.config import Settings
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.core.i18n import Language
from forkroll.guests.meals import Meal, require_meal
from forkroll.guests.models import GuestLink
from forkroll.guests.schemas import GuestLinkResponse, GuestLinkTargetResponse
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import Membership
from forkroll.plans.models import PlanStatus

TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile(f"[0-9a-f]{{{TOKEN_BYTE_COUNT * 2}}}")


def generate_token() -> str:
    """Hexadecimal, because messengers cut a link at a final `-` and read `_` as markup."""
    return secrets.token_hex(TOKEN_BYTE_COUNT)


def build_link_url(settings: Settings, link: GuestLink) -> str:
    return f"{settings.public_url}/meal/{link.token}"


def can_manage_guests(access: GroupAccess, meal: Meal) -> bool:
    return access.is_author_or_owner(meal.organizer_id)


def can_share_meal(meal: Meal) -> bool:
    return not meal.is_expired and (meal.plan is None or meal.plan.status is PlanStatus.SCHEDULED)


def match_revocable_links(access: GroupAccess, meal: Meal) -> ColumnElement[bool]:
    is_of_meal = GuestLink.meal_id == meal.id
    if can_manage_guests(access, meal):
        return is_of_meal
    return is_of_meal & (GuestLink.sharer_id == access.user.id)


async def create_link(
    access: GroupAccess, settings: Settings, meal_id: UUID, language: Language
) -> GuestLinkResponse:
    meal = await require_meal(access.session, access.group_id, meal_id)
    if not can_share_meal(meal):
        code = ErrorCode.PLAN_CLOSED if meal.plan else ErrorCode.POLL_CLOSED
        raise ConflictError(code, f"Meal {meal_id} is over or cancelled")
    key = {"group_id": access.group_id, "meal_id": meal.id, "sharer_id": access.user.id}
    link = await access.session.scalar(select(GuestLink).filter_by(**key))
    link = link or GuestLink(token=generate_token(), **key)
    link.language = language
    access.session.add(link)
    return GuestLinkResponse(url=build_link_url(settings, link))


async def revoke_links(access: GroupAccess, meal_id: UUID) -> None:
    meal = await require_meal(access.session, access.group_id, meal_id)
    await access.session.execute(delete(GuestLink).where(match_revocable_links(access, meal)))


async def find_link(session: AsyncSession, token: str) -> GuestLink | None:
    """Always queries, so a second call under the group's lock sees a revocation."""
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    return await session.scalar(select(GuestLink).where(GuestLink.token == token))


async def get_link_target(
    session: AsyncSession, user_id: UUID, token: str
) -> GuestLinkTargetResponse:
    link = await find_link(session, token)
    if link is None or await session.get(Membership, (link.group_id, user_id)) is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "None of the caller's groups has this link")
    meal = await require_meal(session, link.group_id, link.meal_id)
    return GuestLinkTargetResponse(
        group_id=link.group_id,
        plan_id=meal.id if meal.plan else None,
        poll_id=None if meal.plan else meal.id,
    )
