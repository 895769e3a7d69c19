"""A group's visits, also those to restaurants that were removed later."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from forkroll.accounts.models import User
from forkroll.membership.access import GroupAccess
from forkroll.photos.models import Photo
from forkroll.restaurants.gallery.schemas import GalleryPhotoResponse
from forkroll.restaurants.gallery.service import find_gallery_photos
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.visits.models import Visit, VisitAttendee
from forkroll.restaurants.visits.schemas import HistoryResponse, VisitResponse
from forkroll.schemas.messages import MessageRestaurant

PAGE_SIZE = 20
RECENT_VISIT_DAY_COUNT = 7

ATTENDEE = func.json_build_object("id", User.id, "name", User.display_name)
ATTENDEES = (
    select(func.json_agg(aggregate_order_by(ATTENDEE, User.display_name, User.id)))
    .join_from(VisitAttendee, User)
    .where(VisitAttendee.visit_id == Visit.id)
    .scalar_subquery()
)

VisitKey = tuple[UUID | None, date | None]


def build_rating_invitation(user_id: UUID) -> ColumnElement[bool]:
    """A recent visit without attendees counts as everyone's.

    "We went here" names nobody, because a sole attendee would identify the review that follows.
    """
    attended = aliased(Visit)
    has_attendee = exists().where(VisitAttendee.visit_id == attended.id)
    is_recent = attended.visited_on >= func.current_date() - RECENT_VISIT_DAY_COUNT
    is_attended = has_attendee.where(VisitAttendee.user_id == user_id) | (is_recent & ~has_attendee)
    last_attended_on = (
        select(func.max(attended.visited_on))
        .where(attended.restaurant_id == Restaurant.id, is_attended)
        .scalar_subquery()
    )
    has_rated = exists().where(Review.restaurant_id == Restaurant.id, Review.author_id == user_id)
    return IS_SAVED & ~has_rated & Visit.visited_on.is_not_distinct_from(last_attended_on)


async def find_visit_photos(
    access: GroupAccess, visit_ids: list[UUID]
) -> dict[VisitKey, list[GalleryPhotoResponse]]:
    """Returns the photos by restaurant id and day, which identify a visit."""
    photos_by_visit: dict[VisitKey, list[GalleryPhotoResponse]] = defaultdict(list)
    for photo in reversed(await find_gallery_photos(access, Photo.visit_id.in_(visit_ids))):
        photos_by_visit[photo.restaurant_id, photo.visited_on].append(photo)
    return photos_by_visit


async def list_history(access: GroupAccess, before: date | None) -> HistoryResponse:
    is_in_group = Restaurant.group_id == access.group_id
    totals = await access.session.execute(
        select(func.count(), func.count(Visit.restaurant_id.distinct()), func.min(Visit.visited_on))
        .join_from(Visit, Restaurant)
        .where(is_in_group)
    )
    visit_count, restaurant_count, first_visited_on = totals.one()

    # A page ends with a whole day, so a date is enough to continue from.
    page_ids = (
        select(Visit.id)
        .join(Restaurant)
        .where(is_in_group, Visit.visited_on < (before or date.max))
        .order_by(Visit.visited_on.desc())
        .fetch(PAGE_SIZE, with_ties=True)
        .correlate(None)
    )
    result = await access.session.execute(
        select(Visit, Restaurant, ATTENDEES, build_rating_invitation(access.user.id))
        .join_from(Visit, Restaurant)
        .where(Visit.id.in_(page_ids))
        .order_by(Visit.visited_on.desc(), Restaurant.name, Visit.id)
    )
    rows = result.all()
    photos_by_visit = await find_visit_photos(access, [visit.id for visit, *_ in rows])
    visits = [
        VisitResponse(
            id=visit.id,
            restaurant=MessageRestaurant.model_validate(restaurant),
            visited_on=visit.visited_on,
            choice_method=visit.choice_method,
            attendees=attendees or [],
            guest_count=visit.guest_count,
            photos=photos_by_visit[restaurant.id, visit.visited_on],
            is_rating_invited=is_rating_invited,
        )
        for visit, restaurant, attendees, is_rating_invited in rows
    ]
    last_listed_on = visits[-1].visited_on if visits else None
    return HistoryResponse(
        visits=visits,
        next_before=None if last_listed_on == first_visited_on else last_listed_on,
        visit_count=visit_count,
        restaurant_count=restaurant_count,
    )
