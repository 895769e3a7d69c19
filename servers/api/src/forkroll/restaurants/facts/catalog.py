"""Copies facts from the catalog to saved restaurants, except those that a member has edited."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, NullPool, and_, any_, case, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from forkroll.changes.models import EntityType
from forkroll.changes.recording import advance_revisions
from forkroll.core.database import build_driver_url
from forkroll.membership.access import LOCK_GROUP
from forkroll.places.models import Place
from forkroll.restaurants.models import Restaurant

CATALOG_FACTS = ("hours", "phone", "website", "diets")

CURRENT_FACTS = {
    name: case(
        (literal(name) == any_(Restaurant.edited_facts), getattr(Restaurant, name)),
        else_=getattr(Place, name),
    )
    for name in CATALOG_FACTS
}
IS_OUTDATED = and_(
    Restaurant.place_id == Place.place_id,
    or_(
        *(getattr(Restaurant, name).is_distinct_from(CURRENT_FACTS[name]) for name in CATALOG_FACTS)
    ),
)


async def copy_catalog_facts(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    """Returns the ids of the changed restaurants. The caller locks their group and records them."""
    result = await session.scalars(
        update(Restaurant)
        .where(condition, IS_OUTDATED)
        .values(CURRENT_FACTS)
        .returning(Restaurant.id),
        execution_options={"synchronize_session": False},
    )
    return result.all()


async def refresh_saved_facts(database_url: str) -> int:
    """Returns the number of changed restaurants. Each group has its own short transaction.

    It sends no event, so an app gets the changes when it next reads its group.
    """
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    changed_count = 0
    async with engine.connect() as connection, AsyncSession(connection) as session:
        group_ids = await session.scalars(select(Restaurant.group_id).where(IS_OUTDATED).distinct())
        for group_id in group_ids.all():
            await session.execute(LOCK_GROUP, {"group_id": group_id})
            if ids := await copy_catalog_facts(session, Restaurant.group_id == group_id):
                await advance_revisions(session, [group_id], EntityType.RESTAURANT, ids)
            await session.commit()
            changed_count += len(ids)
    return changed_count
