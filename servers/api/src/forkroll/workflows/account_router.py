from fastapi import APIRouter

from forkroll.accounts.authentication import CurrentUser
from forkroll.accounts.password_limits import confirm_password
from forkroll.accounts.schemas import (
    AccountResponse,
    DataExportResponse,
    DeleteAccountRequest,
    UpdateAccountRequest,
)
from forkroll.core.injection import AppSettings, Limiter, Work
from forkroll.core.rate_limits import EXPORTS_PER_USER
from forkroll.workflows import account_deletion, data_export, deletion_pages, profile

router = APIRouter(tags=["accounts"])
router.include_router(deletion_pages.router)


@router.get("/account")
async def get_account(work: Work, user: CurrentUser) -> AccountResponse:
    return await profile.get_account(work, user.id)


@router.patch("/account")
async def update_account(
    work: Work, user: CurrentUser, body: UpdateAccountRequest
) -> AccountResponse:
    return await profile.update_account(work, user.id, body)


@router.get("/account/export")
async def export_account(
    work: Work, user: CurrentUser, settings: AppSettings, limiter: Limiter
) -> DataExportResponse:
    await limiter.enforce_limit(EXPORTS_PER_USER, user.id)
    return await data_export.export_data(work, settings, user)


@router.post("/account/deletion", status_code=204)
async def delete_account(
    work: Work, user: CurrentUser, limiter: Limiter, body: DeleteAccountRequest
) -> None:
    await confirm_password(work, limiter, user.id, body.password)
    await account_deletion.delete_account(work, user.id)
