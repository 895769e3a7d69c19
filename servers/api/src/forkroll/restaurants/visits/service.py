from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.membership.access import GroupAccess
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import Visit

MAX_LISTED_VISIT_COUNT = 100


async def list_visits(access: GroupAccess, restaurant_id: UUID) -> list[date]:
    await require_restaurant(access, restaurant_id)
    visit_dates = await access.session.scalars(
        select(Visit.visited_on)
        .where(Visit.restaurant_id == restaurant_id)
        .order_by(Visit.visited_on.desc())
        .limit(MAX_LISTED_VISIT_COUNT)
    )
    return list(visit_dates)


async def record_visit(
    access: GroupAccess, restaurant_id: UUID, visited_on: date
) -> RestaurantResponse:
    """Several members who record the same day record one visit."""
    await require_restaurant(access, restaurant_id)
    await access.session.execute(
        insert(Visit)
        .values(restaurant_id=restaurant_id, visited_on=visited_on)
        .on_conflict_do_nothing()
    )
    await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)


async def delete_visit(
    access: GroupAccess, restaurant_id: UUID, visited_on: date
) -> RestaurantResponse:
    await require_restaurant(access, restaurant_id)
    await access.session.execute(
        delete(Visit).where(Visit.restaurant_id == restaurant_id, Visit.visited_on == visited_on)
    )
    await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)
