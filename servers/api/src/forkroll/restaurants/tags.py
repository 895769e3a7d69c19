from uuid import UUID

from sqlalchemy import func, select

from forkroll.membership.access import GroupAccess
from forkroll.restaurants.models import IS_SAVED, Restaurant


async def unify_group_tags(
    access: GroupAccess, typed_tags: list[str], edited_restaurant_id: UUID | None = None
) -> list[str]:
    """Gives tags that differ only in case the group's spelling, and removes repeats.

    The tags of `edited_restaurant_id` do not count, so that an edit can correct them.
    """
    if not typed_tags:
        return []
    existing_tags = await access.session.scalars(
        select(func.unnest(Restaurant.tags))
        .where(Restaurant.group_id == access.group_id, IS_SAVED)
        .where(Restaurant.id != edited_restaurant_id)
        .distinct()
    )
    spellings = {tag.casefold(): tag for tag in existing_tags}
    return list(dict.fromkeys(spellings.setdefault(tag.casefold(), tag) for tag in typed_tags))
