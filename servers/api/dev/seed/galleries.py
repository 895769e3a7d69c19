from datetime import UTC, datetime, timedelta
from itertools import cycle

from obstore.store import ObjectStore
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import GroupContent
from dev.seed.photo import store_photo
from forkroll.accounts.models import User
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.visits.models import Visit


async def seed_galleries(
    session: AsyncSession,
    storage: ObjectStore,
    content: GroupContent,
    users: dict[str, User],
    restaurants: dict[str, Restaurant],
) -> None:
    for item in content.restaurants:
        if not item.photos:
            continue
        restaurant_id = restaurants[item.name].id
        taken_at = datetime.now(UTC) - timedelta(days=min(item.visit_days_ago, default=30))
        visit_id = await session.scalar(
            select(Visit.id).filter_by(restaurant_id=restaurant_id, visited_on=taken_at.date())
        )
        for index, (dish, key) in enumerate(zip(item.photos, cycle(content.members))):
            created_at = taken_at + timedelta(minutes=index)
            photo = await store_photo(storage, dish, content.id, users[key].id, created_at)
            photo.restaurant_id, photo.visit_id = restaurant_id, visit_id
            session.add(photo)
