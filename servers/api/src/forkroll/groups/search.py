"""Finding a group by its name. There is no way to list a city's groups."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError
from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.schemas import Schema, SearchQuery
from forkroll.core.search_text import contains_cjk, normalize_search_text
from forkroll.groups.listing import find_previews
from forkroll.groups.schemas import GroupPreviewResponse
from forkroll.membership.models import Group

MAX_SEARCH_RESULT_COUNT = 30


class GroupSearchResponse(Schema):
    groups: list[GroupPreviewResponse]
    """The exact name comes first, then names that start with the query."""
    has_more: bool
    """Whether further groups match."""


def require_search_text(query: str) -> str:
    if not normalize_search_text(query):
        raise PydanticCustomError("string_too_short", "The query has no searchable character")
    return query


GroupQuery = Annotated[SearchQuery, AfterValidator(require_search_text)]


def build_name_condition(search_name: str) -> ColumnElement[bool]:
    words = search_name.split()
    # Most names contain any given letter, so single letters match only a whole name.
    if all(len(word) == 1 and word.isalnum() and not contains_cjk(word) for word in words):
        return Group.search_name == search_name
    return and_(*(Group.search_name.contains(word, autoescape=True) for word in words))


async def search_groups(
    session: AsyncSession, user_id: UUID, city_id: UUID, query: str
) -> GroupSearchResponse:
    search_name = normalize_search_text(query)
    groups = await find_previews(
        session,
        user_id,
        (Group.city_id == city_id) & Group.is_searchable,
        build_name_condition(search_name),
        ranking=[
            (Group.search_name == search_name).desc(),
            Group.search_name.startswith(search_name, autoescape=True).desc(),
            func.length(Group.search_name),
        ],
        limit=MAX_SEARCH_RESULT_COUNT + 1,
    )
    return GroupSearchResponse(
        groups=groups[:MAX_SEARCH_RESULT_COUNT], has_more=len(groups) > MAX_SEARCH_RESULT_COUNT
    )
