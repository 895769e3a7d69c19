"""Writes the seed. It inserts rows directly, because the services cannot set past times."""

from itertools import chain

from obstore.store import ObjectStore
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalog import load_places_by_city
from dev.seed.chain import list_chain_branches
from dev.seed.chat import seed_chat
from dev.seed.content import GroupContent, load_group_contents
from dev.seed.galleries import seed_galleries
from dev.seed.groups import seed_group
from dev.seed.plans import seed_plan
from dev.seed.restaurants import seed_restaurants
from dev.seed.routines import seed_routine
from dev.seed.users import TEST_LOGINS, build_email, build_user, get_display_name
from forkroll.accounts.models import User
from forkroll.config import Settings
from forkroll.core.database import create_engine
from forkroll.core.storage import create_file_storage
from forkroll.membership.models import Group
from forkroll.places.store import store_places


async def seed_users_and_groups(
    session: AsyncSession, storage: ObjectStore, contents: list[GroupContent], email_tag: str = ""
) -> tuple[dict[str, User], list[Group]]:
    """Returns the users by key, and the groups. `email_tag` follows the key in each address."""
    keys = {*TEST_LOGINS, *chain.from_iterable(content.members for content in contents)}
    users = {key: build_user(build_email(key + email_tag), get_display_name(key)) for key in keys}
    session.add_all(users.values())
    await session.flush()
    groups = []
    for content in contents:
        group = await seed_group(session, content, users)
        restaurants = await seed_restaurants(session, content, group, users)
        await seed_galleries(session, storage, content, users, restaurants)
        await seed_chat(session, storage, content, users, restaurants)
        await seed_plan(session, group, users)
        if content.routine:
            await seed_routine(session, content.routine, group)
        groups.append(group)
    return users, groups


async def seed_empty_database(settings: Settings) -> None:
    engine = create_engine(settings)
    async with AsyncSession(engine) as session, session.begin():
        if not await session.scalar(select(exists(User.id))):
            await session.run_sync(
                store_places, chain(*load_places_by_city().values(), list_chain_branches())
            )
            storage = create_file_storage(settings.storage_url)
            await seed_users_and_groups(session, storage, load_group_contents())
    await engine.dispose()
