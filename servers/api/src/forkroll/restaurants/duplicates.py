"""Finds the entries that a group, or several of a user's groups, have for one place."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import cast, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.membership.access import GroupContext
from forkroll.membership.models import Group, Membership
from forkroll.restaurants.identity.comparison import (
    PlaceDescription,
    build_place_keys,
    compare_places,
)
from forkroll.restaurants.identity.index import PlaceIndex
from forkroll.restaurants.models import IS_SAVED, Restaurant

DESCRIPTION_COLUMNS = [Restaurant.__table__.columns[name] for name in PlaceDescription._fields]


class Entry(NamedTuple):
    id: UUID
    group_id: UUID
    city_id: UUID
    place: PlaceDescription


class Candidates(NamedTuple):
    """A group's restaurant ids, by place. Complete only for the places that were searched for."""

    saved: PlaceIndex[UUID]
    removed: PlaceIndex[UUID]


async def _list_user_entries(session: AsyncSession, user_id: UUID) -> list[Entry]:
    group_ids = select(Membership.group_id).where(Membership.user_id == user_id)
    rows = await session.execute(
        select(Restaurant.id, Restaurant.group_id, Group.city_id, *DESCRIPTION_COLUMNS)
        .join(Group)
        .where(Restaurant.group_id.in_(group_ids), IS_SAVED)
        .order_by(Restaurant.created_at)
    )
    return [
        Entry(restaurant_id, group_id, city_id, PlaceDescription(*description))
        for restaurant_id, group_id, city_id, *description in rows
    ]


async def load_candidates(group: GroupContext, searched_keys: set[str]) -> Candidates:
    """Loads the group's restaurants that have one of the keys from `collect_searched_keys`."""
    # PostgreSQL finds a key of a JSON object by binary search. The overlap of two arrays would
    # compare each restaurant with every key of a large import.
    is_candidate = cast(dict.fromkeys(searched_keys), JSONB).has_any(Restaurant.match_keys)
    rows = await group.session.execute(
        select(Restaurant.id, IS_SAVED, *DESCRIPTION_COLUMNS)
        .where(Restaurant.group_id == group.group_id, is_candidate)
        .order_by(Restaurant.created_at)
    )
    candidates = Candidates(PlaceIndex(), PlaceIndex())
    for restaurant_id, is_saved, *description in rows:
        index = candidates.saved if is_saved else candidates.removed
        index.add_place(restaurant_id, PlaceDescription(*description))
    return candidates


def _can_join(entry: Entry, cluster: list[Entry]) -> bool:
    """Two entries of one group are different places, because its members said so."""
    keys = build_place_keys(entry.place)
    return all(
        other.group_id != entry.group_id and compare_places(keys, build_place_keys(other.place))
        for other in cluster
    )


def _cluster_entries(entries: Sequence[Entry]) -> list[list[UUID]]:
    clusters: list[list[Entry]] = []
    indexes_by_city: defaultdict[UUID, PlaceIndex[list[Entry]]] = defaultdict(PlaceIndex)
    for entry in entries:
        index = indexes_by_city[entry.city_id]
        candidates = (match.item for match in index.list_matches(entry.place))
        cluster = next((cluster for cluster in candidates if _can_join(entry, cluster)), [])
        if not cluster:
            clusters.append(cluster)
        cluster.append(entry)
        index.add_place(cluster, entry.place)
    return [[entry.id for entry in cluster] for cluster in clusters if len(cluster) > 1]


async def list_same_restaurant_ids(session: AsyncSession, user_id: UUID) -> list[list[UUID]]:
    """Returns the ids of each place that several of the user's groups in one city have saved."""
    entries = await _list_user_entries(session, user_id)
    return await asyncio.to_thread(_cluster_entries, entries)
