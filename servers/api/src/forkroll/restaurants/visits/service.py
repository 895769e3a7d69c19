from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import ChoiceMethod, Visit, VisitAttendee
from forkroll.restaurants.visits.schemas import EditAttendeesRequest

MAX_LISTED_VISIT_COUNT = 100
MAX_RECORDING_COUNT = 20


async def list_visits(access: GroupAccess, restaurant_id: UUID) -> list[date]:
    await require_restaurant(access, restaurant_id)
    visit_dates = await access.session.scalars(
        select(Visit.visited_on)
        .where(Visit.restaurant_id == restaurant_id)
        .order_by(Visit.visited_on.desc())
        .limit(MAX_LISTED_VISIT_COUNT)
    )
    return list(visit_dates)


async def find_visit(group: GroupContext, restaurant_id: UUID, visited_on: date) -> Visit | None:
    return await group.session.scalar(
        select(Visit).where(Visit.restaurant_id == restaurant_id, Visit.visited_on == visited_on)
    )


async def store_visit(
    group: GroupContext, restaurant_id: UUID, visited_on: date, recording_id: UUID
) -> Visit:
    """Several members who record the same day record one visit."""
    visit = await find_visit(group, restaurant_id, visited_on)
    if visit is None:
        visit = Visit(restaurant_id=restaurant_id, visited_on=visited_on, recording_ids=[])
        group.session.add(visit)
    recording_ids = dict.fromkeys([*visit.recording_ids, recording_id])
    visit.recording_ids = list(recording_ids)[-MAX_RECORDING_COUNT:]
    await group.session.flush()
    await record_change(group, EntityType.RESTAURANT, restaurant_id)
    return visit


async def add_attendees(
    group: GroupContext, visit: Visit, user_ids: list[UUID], guest_count: int
) -> None:
    """Ignores the ids of non-members."""
    visit.guest_count += guest_count
    if member_ids := set(user_ids) & set(group.member_ids):
        rows = [{"visit_id": visit.id, "user_id": user_id} for user_id in member_ids]
        await group.session.execute(insert(VisitAttendee).values(rows).on_conflict_do_nothing())


async def edit_attendees(
    access: GroupAccess, restaurant_id: UUID, visited_on: date, request: EditAttendeesRequest
) -> None:
    await require_restaurant(access, restaurant_id)
    visit = await find_visit(access, restaurant_id, visited_on)
    if visit is None:
        raise NotFoundError(
            ErrorCode.VISIT_NOT_FOUND, f"Restaurant {restaurant_id} has no visit on {visited_on}"
        )
    await access.session.execute(
        delete(VisitAttendee).where(
            VisitAttendee.visit_id == visit.id, VisitAttendee.user_id.in_(request.removed_ids)
        )
    )
    await add_attendees(access, visit, request.added_ids, guest_count=0)
    if request.guest_count is not None:
        visit.guest_count = request.guest_count
    await record_change(access, EntityType.RESTAURANT, restaurant_id)


async def record_visit(
    access: GroupAccess,
    restaurant_id: UUID,
    visited_on: date,
    recording_id: UUID | None,
    choice_method: ChoiceMethod | None,
) -> RestaurantResponse:
    await require_restaurant(access, restaurant_id)
    visit = await store_visit(access, restaurant_id, visited_on, recording_id or uuid4())
    visit.choice_method = visit.choice_method or choice_method
    return await describe_restaurant(access, restaurant_id)


async def delete_visit(
    access: GroupAccess, restaurant_id: UUID, visited_on: date, recording_id: UUID | None
) -> RestaurantResponse:
    """With `recording_id`, the visit stays while it has another recording."""
    await require_restaurant(access, restaurant_id)
    if visit := await find_visit(access, restaurant_id, visited_on):
        visit.recording_ids = [other for other in visit.recording_ids if other != recording_id]
        if recording_id is None or not visit.recording_ids:
            await access.session.delete(visit)
            await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)
