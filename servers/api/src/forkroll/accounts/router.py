from fastapi import APIRouter

from forkroll.accounts import registration, sessions
from forkroll.accounts.authentication import CurrentUser
from forkroll.accounts.schemas import (
    LoginRequest,
    LoginResponse,
    MailRequest,
    SignUpRequest,
)
from forkroll.core import rate_limits
from forkroll.core.injection import AppSettings, ClientAddress, Limiter, Work
from forkroll.core.rate_limits import RateLimiter

router = APIRouter(tags=["accounts"])


async def enforce_mail_limits(limiter: RateLimiter, client_address: str, email: str) -> None:
    await limiter.enforce_limit(rate_limits.MAILS_PER_CLIENT, client_address)
    await limiter.enforce_limit(rate_limits.MAILS_PER_EMAIL, email)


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
    await registration.request_password_reset(work, body)


@router.post("/auth/login")
async def log_in(
    work: Work,
    settings: AppSettings,
    limiter: Limiter,
    client_address: ClientAddress,
    body: LoginRequest,
) -> LoginResponse:
    await limiter.enforce_limit(rate_limits.PASSWORD_HASHES_PER_CLIENT, client_address)
    await limiter.enforce_limit(
        rate_limits.LOGINS_PER_CLIENT_AND_EMAIL, f"{client_address} {body.email}"
    )
    await limiter.enforce_limit(rate_limits.LOGINS_PER_EMAIL, body.email)
    return await sessions.log_in(work, settings, body)


@router.post("/auth/logout", status_code=204)
async def log_out(work: Work, user: CurrentUser) -> None:
    await sessions.revoke_sessions(work, user.id, user.session_id)
