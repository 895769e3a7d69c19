"""Saves many places with one chat card, and undoes that."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import update

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.chat.posting import find_original_message, post_message
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from forkroll.imports.exporting import list_portable_rows
from forkroll.imports.models import Import
from forkroll.imports.schemas import CopyRestaurantsRequest, ImportResponse
from forkroll.membership.access import GroupAccess, load_group, require_membership
from forkroll.membership.group_rows import find_group_row
from forkroll.notification_queue.withdrawals import withdraw_import_notification
from forkroll.restaurants.duplicates import Candidates, load_candidates
from forkroll.restaurants.identity.comparison import PlaceDescription
from forkroll.restaurants.identity.index import PlaceSet
from forkroll.restaurants.identity.match_keys import collect_searched_keys
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.saving import find_duplicate, store_restaurants
from forkroll.restaurants.schemas import SaveRestaurantRequest
from forkroll.schemas.messages import (
    MessageImport,
    MessageRestaurant,
    PlacesImportedContent,
    PlacesImportedMessage,
    SystemMessageType,
)

CARD_RESTAURANT_COUNT = 3


def _select_new_rows(
    candidates: Candidates, rows: Sequence[SaveRestaurantRequest]
) -> list[SaveRestaurantRequest]:
    """The user has chosen the rows, so among themselves only a certain repeat is dropped."""
    new_rows = []
    earlier_places = PlaceSet()
    for row in rows:
        description = PlaceDescription.from_attributes(row.place)
        is_repeat = earlier_places.has_certain_match(description)
        if not is_repeat and not find_duplicate(candidates, row):
            earlier_places.add_place(description)
            new_rows.append(row)
    return new_rows


async def save_import(
    access: GroupAccess, client_message_id: UUID, rows: Sequence[SaveRestaurantRequest]
) -> ImportResponse:
    """Saves every row that the group lacks, or none if they exceed its limit."""
    original = await find_original_message(access, client_message_id)
    if isinstance(original, PlacesImportedMessage):
        return ImportResponse(import_id=original.id, saved_count=original.place_import.saved_count)
    if original is not None:
        raise ConflictError(ErrorCode.CONFLICT, "clientMessageId belongs to another message")
    searched_keys = await asyncio.to_thread(collect_searched_keys, [row.place for row in rows])
    candidates = await load_candidates(access, searched_keys)
    new_rows = await asyncio.to_thread(_select_new_rows, candidates, rows)
    if not new_rows:
        return ImportResponse(import_id=None, saved_count=0)

    restaurants = await store_restaurants(access, candidates, new_rows)
    summary = MessageImport(
        saved_count=len(restaurants),
        restaurants=list(
            map(MessageRestaurant.model_validate, restaurants[:CARD_RESTAURANT_COUNT])
        ),
    )
    content = PlacesImportedContent(place_import=summary)
    message = await post_message(access, access.user.id, content, client_message_id)
    access.session.add(
        Import(message_id=message.id, restaurant_ids=[restaurant.id for restaurant in restaurants])
    )
    return ImportResponse(import_id=message.id, saved_count=len(restaurants))


async def copy_restaurants(access: GroupAccess, request: CopyRestaurantsRequest) -> ImportResponse:
    """Copies places into the group of `access`, from another group of the caller's."""
    source = require_membership(await load_group(access.work, request.source_group_id), access.user)
    # A copied tip would show the caller as its author.
    rows = await list_portable_rows(
        source, Restaurant.id.in_(request.restaurant_ids), has_all_tips=False
    )
    if not rows:
        raise NotFoundError(ErrorCode.RESTAURANT_NOT_FOUND, "No restaurant was found to copy")
    return await save_import(access, request.client_message_id, rows)


async def undo_import(access: GroupAccess, import_id: UUID) -> None:
    """Removes the restaurants as usual, so that each can be restored with its notes and reviews."""
    message = await find_group_row(access, Message, import_id)
    if message is None or message.system_type is not SystemMessageType.PLACES_IMPORTED:
        raise NotFoundError(ErrorCode.MESSAGE_NOT_FOUND, f"Import {import_id} was not found")
    if not access.can_manage(message.sender_id):
        raise ForbiddenError(
            ErrorCode.SAVER_REQUIRED, f"The caller did not make import {import_id}"
        )
    if message.is_deleted:
        return
    record = await access.session.get_one(Import, import_id)
    await access.session.execute(
        update(Restaurant)
        .where(Restaurant.id.in_(record.restaurant_ids), IS_SAVED)
        .values(removed_at=datetime.now(UTC))
    )
    await access.session.delete(record)
    message.is_deleted = True
    await record_change(access, EntityType.RESTAURANT, *record.restaurant_ids)
    await record_change(access, EntityType.MESSAGE, import_id)
    withdraw_import_notification(access.work, access.group_id, import_id)
