from collections.abc import Iterable

from sqlalchemy import func, select

from forkroll.core.text import normalize_width
from forkroll.groups.access import GroupAccess
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.queries import IS_SAVED


def unify_tags(typed_tags: Iterable[str], existing_tags: Iterable[str]) -> list[str]:
    """Gives tags that differ only in case or width one spelling, and removes repeats."""
    spellings = {tag.casefold(): tag for tag in existing_tags}
    tags = [normalize_width(tag) for tag in typed_tags]
    return list(dict.fromkeys(spellings.setdefault(tag.casefold(), tag) for tag in tags))


async def unify_group_tags(access: GroupAccess, typed_tags: list[str]) -> list[str]:
    if not typed_tags:
        return []
    existing_tags = await access.session.scalars(
        select(func.unnest(Restaurant.tags))
        .where(Restaurant.group_id == access.group_id, IS_SAVED)
        .distinct()
    )
    return unify_tags(typed_tags, existing_tags)
