"""Finds what a report is about, among the things that the reporter can see."""

from dataclasses import dataclass
from typing import assert_never
from uuid import UUID

from sqlalchemy import select

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.chat.models import Message
from forkroll.chat.queries import BUBBLE_KINDS, build_message_not_found_error
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.groups.members import require_known_user
from forkroll.guests.models import IS_PRESENT, Guest
from forkroll.membership.access import GroupAccess, GroupContext, require_membership
from forkroll.membership.models import Group
from forkroll.photos.schemas import PhotoSize
from forkroll.photos.service import build_storage_path, require_photos
from forkroll.reports.models import ReportTargetType
from forkroll.reports.schemas import CreateReportRequest
from forkroll.restaurants.queries import require_restaurant
from forkroll.restaurants.reviews.service import require_review


@dataclass(frozen=True)
class Target:
    id: UUID
    author_id: UUID | None
    content: str


def build_content(text: str | None, photo_keys: list[UUID]) -> str:
    paths = [build_storage_path(photo_key, PhotoSize.FULL) for photo_key in photo_keys]
    return "\n".join(filter(None, [text, *paths]))


async def load_message_target(access: GroupAccess, message_id: UUID) -> Target:
    message = await access.session.scalar(
        select(Message)
        .filter_by(id=message_id, group_id=access.group_id, is_deleted=False)
        .where(Message.kind.in_(BUBBLE_KINDS))
    )
    if message is None:
        raise build_message_not_found_error(message_id)
    photo_keys = [photo["photoKey"] for photo in message.photos or []]
    return Target(message.id, message.sender_id, build_content(message.text, photo_keys))


async def load_photo_target(access: GroupAccess, photo_key: UUID) -> Target:
    [photo] = await require_photos(access, [photo_key])
    return Target(photo.key, photo.uploader_id, build_content(photo.caption, [photo.key]))


async def load_review_target(access: GroupAccess, request: CreateReportRequest) -> Target:
    if request.restaurant_id is None:
        raise NotFoundError(ErrorCode.REVIEW_NOT_FOUND, "A review's report needs restaurantId")
    review = await require_review(access, request.restaurant_id, request.target_id)
    return Target(review.id, review.author_id, f"{review.rating}/5 {review.comment or ''}".strip())


async def load_tip_target(access: GroupAccess, restaurant_id: UUID) -> Target:
    restaurant = await require_restaurant(access, restaurant_id)
    if restaurant.tip is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Restaurant {restaurant_id} has no tip")
    return Target(restaurant.id, restaurant.added_by_id, restaurant.tip)


async def load_member_target(access: GroupAccess, user_id: UUID) -> Target:
    user = await require_known_user(access, user_id)
    return Target(user.id, user.id, user.display_name)


async def load_guest_target(access: GroupAccess, guest_id: UUID) -> Target:
    guest = await access.session.scalar(
        select(Guest).filter_by(id=guest_id, group_id=access.group_id).where(IS_PRESENT)
    )
    if guest is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Guest {guest_id} was not found")
    return Target(guest.id, None, guest.name)


async def load_group_target(context: GroupContext, user: AuthenticatedUser) -> Target:
    """Search shows a group's name to everyone, so everyone can report a searchable group."""
    group = await context.session.get_one(Group, context.group_id)
    if not group.is_searchable:
        require_membership(context, user)
    return Target(group.id, group.owner_id, group.name)


async def load_target(
    group: GroupContext, user: AuthenticatedUser, request: CreateReportRequest
) -> Target:
    if request.target_type is ReportTargetType.GROUP:
        return await load_group_target(group, user)
    access = require_membership(group, user)
    match request.target_type:
        case ReportTargetType.MESSAGE:
            return await load_message_target(access, request.target_id)
        case ReportTargetType.PHOTO:
            return await load_photo_target(access, request.target_id)
        case ReportTargetType.REVIEW:
            return await load_review_target(access, request)
        case ReportTargetType.TIP:
            return await load_tip_target(access, request.target_id)
        case ReportTargetType.MEMBER:
            return await load_member_target(access, request.target_id)
        case ReportTargetType.GUEST:
            return await load_guest_target(access, request.target_id)
        case _:
            assert_never(request.target_type)
