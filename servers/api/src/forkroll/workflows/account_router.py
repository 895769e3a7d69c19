from fastapi import APIRouter

from forkroll.accounts.authentication import CurrentUser
from forkroll.accounts.password_limits import confirm_password
from forkroll.accounts.schemas import AccountResponse, DeleteAccountRequest, UpdateAccountRequest
from forkroll.core.injection import Limiter, Work
from forkroll.workflows import account_deletion, profile

router = APIRouter(tags=["accounts"])


@router.get("/account")
async def get_account(work: Work, user: CurrentUser) -> AccountResponse:
    return await profile.get_account(work, user.id)


@router.patch("/account")
async def update_account(
    work: Work, user: CurrentUser, body: UpdateAccountRequest
) -> AccountResponse:
    return await profile.update_account(work, user.id, body)


@router.post("/account/deletion", status_code=204)
async def delete_account(
    work: Work, user: CurrentUser, limiter: Limiter, body: DeleteAccountRequest
) -> None:
    await confirm_password(work, limiter, user.id, body.password)
    await account_deletion.delete_account(work, user.id)
