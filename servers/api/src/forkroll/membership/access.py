"""The membership check that guards every group resource.

A write locks the group row first and reads the members after that. This one rule serializes
ownership transfer, leaving, duplicate saves, picks, polls and message order.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Path, Request
from pydantic import BaseModel
from sqlalchemy import Executable, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.authentication import AuthenticatedUser, CurrentUser
from forkroll.core.database import fetch_row
from forkroll.core.errors import ErrorCode, ForbiddenError, NotFoundError
from forkroll.core.injection import Work
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.core.write_queue import WriteQueue
from forkroll.membership.models import Group

GroupId = Annotated[UUID, Path(alias="groupId")]

SELECT_GROUP = select(Group.id, Group.owner_id, Group.city_id).where(
    Group.id == bindparam("group_id")
)
# If the lock's holder is paused or cut off, PostgreSQL ends its transaction after this idle time.
SET_IDLE_TIMEOUT = func.set_config("idle_in_transaction_session_timeout", "4s", True)
LOCK_GROUP = SELECT_GROUP.add_columns(SET_IDLE_TIMEOUT).with_for_update(key_share=True)


def select_with_members(select_group: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """A join would see the members from before the wait for a lock.

    `list_member_ids` is a volatile SQL function, which sees what is committed when it is called.
    """
    group = select_group.subquery()
    member_ids = func.list_member_ids(group.c.id).label("member_ids")
    return select(group.c.owner_id, group.c.city_id, member_ids)


SELECT_GROUP_WITH_MEMBERS = select_with_members(SELECT_GROUP)
LOCK_GROUP_WITH_MEMBERS = select_with_members(LOCK_GROUP)


@dataclass
class GroupContext:
    """A group and its members, as read in the current transaction."""

    work: UnitOfWork
    group_id: UUID
    owner_id: UUID
    city_id: UUID
    member_ids: list[UUID]

    @property
    def session(self) -> AsyncSession:
        return self.work.session

    def broadcast_event(self, event: BaseModel) -> None:
        self.work.add_event(self.member_ids, event)


@dataclass
class GroupAccess(GroupContext):
    """A `GroupContext` in which `user` is a member."""

    user: AuthenticatedUser

    def can_manage(self, author_id: UUID | None) -> bool:
        """An item is managed by its author, or by the owner once the author has left."""
        manager_id = author_id if author_id in self.member_ids else self.owner_id
        return self.user.id == manager_id

    def is_author_or_owner(self, author_id: UUID | None) -> bool:
        """Unlike `can_manage`, it admits the owner while the author is a member."""
        return self.user.id in (author_id, self.owner_id)


def build_group_not_found_error(group_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.GROUP_NOT_FOUND, f"Group {group_id} was not found")


async def _fetch_group(work: UnitOfWork, statement: Executable, group_id: UUID) -> GroupContext:
    row = await fetch_row(work.session, statement, {"group_id": group_id})
    if row is None:
        raise build_group_not_found_error(group_id)
    return GroupContext(work, group_id, row.owner_id, row.city_id, row.member_ids)


async def load_group(work: UnitOfWork, group_id: UUID) -> GroupContext:
    return await _fetch_group(work, SELECT_GROUP_WITH_MEMBERS, group_id)


async def lock_group(work: UnitOfWork, group_id: UUID) -> GroupContext:
    return await _fetch_group(work, LOCK_GROUP_WITH_MEMBERS, group_id)


def require_membership(group: GroupContext, user: AuthenticatedUser) -> GroupAccess:
    """A non-member gets the same 404 as for a group that does not exist."""
    if user.id not in group.member_ids:
        raise build_group_not_found_error(group.group_id)
    return GroupAccess(**vars(group), user=user)


def require_ownership(access: GroupAccess) -> GroupAccess:
    if access.user.id != access.owner_id:
        raise ForbiddenError(ErrorCode.OWNER_REQUIRED, "The caller is not the group's owner")
    return access


@asynccontextmanager
async def admit_group_write(
    request: Request, work: UnitOfWork, group_id: UUID
) -> AsyncIterator[None]:
    """Lets one write per group use the connection pool, so that a busy group slows no other."""
    queue = request.app.state.group_write_queues.setdefault(group_id, WriteQueue())
    if work.session.in_transaction():
        # An earlier read holds a connection, which must not wait with it.
        await work.commit()
    async with queue.admit_write():
        yield
        await work.commit()


async def queue_group_write(request: Request, group_id: GroupId, work: Work) -> AsyncIterator[None]:
    async with admit_group_write(request, work, group_id):
        yield


GROUP_WRITE_QUEUE = Depends(queue_group_write, scope="function")
"""The first dependency of each route with `{groupId}` that calls `lock_group`."""


async def authorize_member(group_id: GroupId, work: Work, user: CurrentUser) -> GroupAccess:
    return require_membership(await load_group(work, group_id), user)


async def authorize_member_write(
    _: Annotated[None, GROUP_WRITE_QUEUE], group_id: GroupId, work: Work, user: CurrentUser
) -> GroupAccess:
    return require_membership(await lock_group(work, group_id), user)


MemberAccess = Annotated[GroupAccess, Depends(authorize_member)]
MemberWriteAccess = Annotated[GroupAccess, Depends(authorize_member_write)]


async def authorize_owner(access: MemberAccess) -> GroupAccess:
    return require_ownership(access)


async def authorize_owner_write(access: MemberWriteAccess) -> GroupAccess:
    return require_ownership(access)


OwnerAccess = Annotated[GroupAccess, Depends(authorize_owner)]
OwnerWriteAccess = Annotated[GroupAccess, Depends(authorize_owner_write)]
