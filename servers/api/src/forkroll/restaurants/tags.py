from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupAccess
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.schemas import MAX_TAG_COUNT


class TagSpellings:
    """The spelling that a group uses for tags that differ only in case."""

    def __init__(self, existing_tags: Iterable[str]) -> None:
        self._tags_by_key = {tag.casefold(): tag for tag in existing_tags}

    def unify_tags(self, tags: Iterable[str]) -> list[str]:
        """Also removes repeats. A new tag's spelling holds for later calls."""
        return list(
            dict.fromkeys(self._tags_by_key.setdefault(tag.casefold(), tag) for tag in tags)
        )


async def load_tag_spellings(access: GroupAccess, edited_id: UUID | None = None) -> TagSpellings:
    """The tags of restaurant `edited_id` do not count, so that an edit can correct them."""
    existing_tags = await access.session.scalars(
        select(func.unnest(Restaurant.tags))
        .where(Restaurant.group_id == access.group_id, IS_SAVED, Restaurant.id != edited_id)
        .distinct()
    )
    return TagSpellings(existing_tags)


async def edit_tags(
    access: GroupAccess, restaurant: Restaurant, tags: list[str], previous_tags: list[str] | None
) -> None:
    """Applies the difference from `previous_tags` to `tags`, which keeps a concurrent edit."""
    if previous_tags is not None:
        kept_tags = [tag for tag in restaurant.tags if tag in tags or tag not in previous_tags]
        tags = kept_tags + [tag for tag in tags if tag not in previous_tags]
    tags = (await load_tag_spellings(access, restaurant.id)).unify_tags(tags)
    if len(tags) > MAX_TAG_COUNT:
        raise ConflictError(
            ErrorCode.TAG_LIMIT_REACHED, f"A restaurant has at most {MAX_TAG_COUNT} tags"
        )
    restaurant.tags = tags
