"""Reading and changing one's own account."""

from uuid import UUID

from forkroll.accounts.locking import lock_user
from forkroll.accounts.models import User
from forkroll.accounts.schemas import AccountResponse, UpdateAccountRequest
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.schemas.events import AccountChangedEvent
from forkroll.workflows.user_changes import lock_related_groups, record_user_change


async def get_account(work: UnitOfWork, user_id: UUID) -> AccountResponse:
    return AccountResponse.model_validate(await work.session.get_one(User, user_id))


async def update_account(
    work: UnitOfWork, user_id: UUID, request: UpdateAccountRequest
) -> AccountResponse:
    user = await lock_user(work.session, user_id)
    for name, value in request.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
    if request.display_name is not None:
        await lock_related_groups(work, user_id)
        await record_user_change(work, user_id)
    work.add_event([user_id], AccountChangedEvent())
    return AccountResponse.model_validate(user)
