from datetime import UTC, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import RoutineContent
from forkroll.cities.models import City
from forkroll.filters.models import SavedFilter
from forkroll.filters.schemas import FilterCriteria
from forkroll.membership.models import Group
from forkroll.routines.models import Routine, RoutineAction, RoutineStatus
from forkroll.routines.schedule import schedule_next_run


async def seed_routine(session: AsyncSession, content: RoutineContent, group: Group) -> None:
    """Adds a roll on weekdays, which the owner created, and its saved filter."""
    criteria = FilterCriteria(
        tags=[],
        requires_all_tags=True,
        excluded_tags=content.excluded_tags,
        diets=[],
        price_bands=[],
        areas=[],
        radius=None,
        is_open=True,
        is_untried=False,
        unvisited_day_count=content.unvisited_day_count,
    )
    saved_filter = SavedFilter(
        id=uuid4(),
        group_id=group.id,
        name=content.filter_name,
        criteria=criteria.model_dump(mode="json"),
    )
    routine = Routine(
        group_id=group.id,
        creator_id=group.owner_id,
        name=content.name,
        action=RoutineAction.ROLL,
        filter_id=saved_filter.id,
        weekdays=[0, 1, 2, 3, 4],
        minute_of_day=content.run_time.hour * 60 + content.run_time.minute,
        lead_minutes=15,
        skipped_dates=[],
        status=RoutineStatus.ACTIVE,
    )
    city = await session.get_one(City, group.city_id)
    schedule_next_run(routine, ZoneInfo(city.time_zone), datetime.now(UTC))
    session.add_all([saved_filter, routine])
