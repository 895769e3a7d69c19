from fastapi import APIRouter

from forkroll.accounts import email_change, password_change, policy_pages, registration, sessions
from forkroll.accounts.authentication import CurrentUser
from forkroll.accounts.mail_queue import enforce_mail_limits, queue_mail_for_address
from forkroll.accounts.models import MailKind
from forkroll.accounts.password_limits import ClientLoginLimiter, confirm_password
from forkroll.accounts.schemas import (
    AccountResponse,
    ChangeEmailRequest,
    ChangePasswordRequest,
    LoginRequest,
    LoginResponse,
    MailRequest,
    SignUpRequest,
)
from forkroll.core.injection import AppSettings, ClientAddress, Limiter, Work
from forkroll.core.rate_limits import PASSWORD_CHANGES_PER_USER

router = APIRouter(tags=["accounts"])
router.include_router(policy_pages.router)


@router.post("/auth/signup", status_code=204)
async def sign_up(
    work: Work, limiter: Limiter, client_address: ClientAddress, body: SignUpRequest
) -> None:
    await enforce_mail_limits(limiter, client_address, body.email)
    await registration.sign_up(work, body)


@router.post("/auth/resend", status_code=204)
async def resend_verification(
    work: Work, limiter: Limiter, client_address: ClientAddress, body: MailRequest
) -> None:
    await enforce_mail_limits(limiter, client_address, body.email)
    await registration.resend_verification(work, body)


@router.post("/auth/forgot-password", status_code=204)
async def request_password_reset(
    work: Work, limiter: Limiter, client_address: ClientAddress, body: MailRequest
) -> None:
    await enforce_mail_limits(limiter, client_address, body.email)
    await queue_mail_for_address(work, body.email, MailKind.RESET_PASSWORD, body.language)


@router.post("/auth/login")
async def log_in(
    work: Work, settings: AppSettings, limiter: ClientLoginLimiter, body: LoginRequest
) -> LoginResponse:
    return await sessions.log_in(work, settings, limiter, body)


@router.post("/auth/logout", status_code=204)
async def log_out(work: Work, user: CurrentUser) -> None:
    await sessions.revoke_sessions(work, user.id, user.session_id)


@router.delete("/account/other-sessions", status_code=204)
async def log_out_other_devices(work: Work, user: CurrentUser) -> None:
    await sessions.revoke_other_sessions(work, user)


@router.put("/account/password", status_code=204)
async def change_password(
    work: Work, user: CurrentUser, limiter: ClientLoginLimiter, body: ChangePasswordRequest
) -> None:
    """Signs out the other devices."""
    await limiter.rate_limiter.enforce_limit(PASSWORD_CHANGES_PER_USER, user.id)
    await password_change.change_password(work, limiter, user, body)


@router.put("/account/pending-email")
async def request_email_change(
    work: Work,
    user: CurrentUser,
    limiter: Limiter,
    client_address: ClientAddress,
    body: ChangeEmailRequest,
) -> AccountResponse:
    await confirm_password(work, limiter, user.id, body.password)
    await enforce_mail_limits(limiter, client_address, body.email)
    return await email_change.request_email_change(work, user, body)


@router.delete("/account/pending-email")
async def cancel_email_change(work: Work, user: CurrentUser) -> AccountResponse:
    return await email_change.cancel_email_change(work, user.id)
