from fastapi import APIRouter

from forkroll.accounts.authentication import CurrentUser
from forkroll.accounts.schemas import AccountResponse, DeleteAccountRequest, UpdateAccountRequest
from forkroll.core import rate_limits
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
    await limiter.enforce_limit(rate_limits.PASSWORD_CHECKS_PER_USER, user.id)
    await account_deletion.delete_account(work, user.id, body.password)
