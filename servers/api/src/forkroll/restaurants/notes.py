"""Private notes, which only their writer sees."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from forkroll.membership.access import GroupAccess
from forkroll.restaurants.models import PersonalNote
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.schemas.events import NoteChangedEvent


def join_notes(first: str, second: str) -> str:
    """Omits a note that the other contains. The result can exceed `MAX_NOTE_LENGTH`."""
    if first in second or second in first:
        return max(first, second, key=len)
    return f"{first}\n{second}"


async def load_notes(access: GroupAccess, restaurant_ids: Collection[UUID]) -> dict[UUID, str]:
    if not restaurant_ids:
        return {}
    rows = await access.session.execute(
        select(PersonalNote.restaurant_id, PersonalNote.text).where(
            PersonalNote.user_id == access.user.id, PersonalNote.restaurant_id.in_(restaurant_ids)
        )
    )
    return {row.restaurant_id: row.text for row in rows}


async def write_notes(access: GroupAccess, texts_by_restaurant_id: dict[UUID, str]) -> None:
    if not texts_by_restaurant_id:
        return
    statement = insert(PersonalNote)
    await access.session.execute(
        statement.on_conflict_do_update(
            index_elements=[PersonalNote.user_id, PersonalNote.restaurant_id],
            set_={"text": statement.excluded.text, "updated_at": func.now()},
        ),
        [
            {"user_id": access.user.id, "restaurant_id": restaurant_id, "text": text}
            for restaurant_id, text in texts_by_restaurant_id.items()
        ],
    )


async def set_note(access: GroupAccess, restaurant_id: UUID, text: str) -> RestaurantResponse:
    await require_restaurant(access, restaurant_id)
    if text:
        await write_notes(access, {restaurant_id: text})
    else:
        await access.session.execute(
            delete(PersonalNote).where(
                PersonalNote.user_id == access.user.id, PersonalNote.restaurant_id == restaurant_id
            )
        )
    # Only the writer's other devices learn that anything changed.
    access.work.add_event([access.user.id], NoteChangedEvent(group_id=access.group_id))
    return await describe_restaurant(access, restaurant_id)
