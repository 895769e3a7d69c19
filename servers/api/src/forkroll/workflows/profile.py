"""Reading and changing one's own account."""

from uuid import UUID

from sqlalchemy import select

from forkroll.accounts.locking import lock_user
from forkroll.accounts.models import User
from forkroll.accounts.schemas import AccountResponse, UpdateAccountRequest
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import Membership
from forkroll.schemas.events import AccountChangedEvent, UserChangedEvent


async def get_account(work: UnitOfWork, user_id: UUID) -> AccountResponse:
    return AccountResponse.model_validate(await work.session.get_one(User, user_id))


async def broadcast_display_name(work: UnitOfWork, user_id: UUID, display_name: str | None) -> None:
    group_ids = select(Membership.group_id).where(Membership.user_id == user_id)
    recipient_ids = await work.session.scalars(
        select(Membership.user_id).where(Membership.group_id.in_(group_ids)).distinct()
    )
    work.add_event(recipient_ids, UserChangedEvent(user_id=user_id, display_name=display_name))


async def update_account(
    work: UnitOfWork, user_id: UUID, request: UpdateAccountRequest
) -> AccountResponse:
    user = await lock_user(work.session, user_id)
    for name, value in request.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    if request.display_name is not None:
        await broadcast_display_name(work, user_id, request.display_name)
    work.add_event([user_id], AccountChangedEvent())
    return AccountResponse.model_validate(user)
