from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalog import load_places_by_city
from dev.seed.content import GroupContent
from forkroll.accounts.models import User
from forkroll.cities.table import locate_city
from forkroll.core.search_text import normalize_search_text
from forkroll.membership.models import Group, JoinRequest, Membership
from forkroll.schemas.join_requests import JoinRequestSource

GROUP_AGE = timedelta(days=110)
JOIN_INTERVAL = timedelta(days=2)
REQUEST_AGE = timedelta(minutes=5)


async def seed_group(session: AsyncSession, content: GroupContent, users: dict[str, User]) -> Group:
    now = datetime.now(UTC)
    first_place = load_places_by_city()[content.city][0]
    group = Group(
        id=content.id,
        name=content.name,
        search_name=normalize_search_text(content.name),
        city_id=locate_city(first_place.lat, first_place.lng).id,
        owner_id=users[content.members[0]].id,
        invite_code=content.invite_code,
        created_at=now - GROUP_AGE,
    )
    session.add(group)
    await session.flush()
    session.add_all(
        Membership(
            group_id=group.id,
            user_id=users[key].id,
            joined_at=group.created_at + index * JOIN_INTERVAL,
        )
        for index, key in enumerate(content.members)
    )
    session.add_all(
        JoinRequest(
            group_id=group.id,
            user_id=users[key].id,
            source=JoinRequestSource.INVITE,
            created_at=now - REQUEST_AGE,
        )
        for key in content.requesters
    )
    return group
