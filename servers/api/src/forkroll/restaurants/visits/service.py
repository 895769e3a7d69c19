from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import Visit, VisitAttendee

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


async def record_visit(
    access: GroupAccess, restaurant_id: UUID, visited_on: date, recording_id: UUID | None
) -> RestaurantResponse:
    await require_restaurant(access, restaurant_id)
    await store_visit(access, restaurant_id, visited_on, recording_id or uuid4())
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
