"""The pages behind mail links. GET changes nothing, because mail scanners open links."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from forkroll.accounts import registration
from forkroll.accounts.models import TokenPurpose
from forkroll.accounts.registration import TokenStatus
from forkroll.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from forkroll.core.i18n import Language, match_language
from forkroll.core.injection import ClientAddress, Limiter, Work
from forkroll.core.rate_limits import PASSWORD_HASHES_PER_CLIENT
from forkroll.core.templates import render_page

router = APIRouter(prefix="/auth", include_in_schema=False)

NEW_PASSWORD_ADAPTER: TypeAdapter[str] = TypeAdapter(NewPassword)
RESULT_STATUS_CODES = {TokenStatus.VALID: 200, TokenStatus.USED: 410, TokenStatus.INVALID: 404}

FormField = Annotated[str, Form()]


def render_result(purpose: TokenPurpose, status: TokenStatus, language: Language) -> HTMLResponse:
    return render_page(
        "token_result.html",
        language,
        status_code=RESULT_STATUS_CODES[status],
        key=f"{purpose}_page.{status}",
    )


def render_password_form(token: str, language: Language, *, has_error: bool) -> HTMLResponse:
    return render_page(
        "reset_password.html",
        language,
        status_code=422 if has_error else 200,
        token=token,
        has_error=has_error,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


@router.get("/verify")
async def show_verification_page(work: Work, token: str = "", language: str = "") -> HTMLResponse:
    status = await registration.check_token(work, token, TokenPurpose.VERIFY_EMAIL)
    if status is not TokenStatus.VALID:
        return render_result(TokenPurpose.VERIFY_EMAIL, status, match_language(language))
    return render_page("verify_email.html", match_language(language), token=token)


@router.post("/verify")
async def verify_email(work: Work, token: FormField = "", language: FormField = "") -> HTMLResponse:
    status = await registration.verify_email(work, token)
    return render_result(TokenPurpose.VERIFY_EMAIL, status, match_language(language))


@router.get("/reset-password")
async def show_reset_page(work: Work, token: str = "", language: str = "") -> HTMLResponse:
    status = await registration.check_token(work, token, TokenPurpose.RESET_PASSWORD)
    if status is not TokenStatus.VALID:
        return render_result(TokenPurpose.RESET_PASSWORD, status, match_language(language))
    return render_password_form(token, match_language(language), has_error=False)


@router.post("/reset-password")
async def reset_password(
    work: Work,
    limiter: Limiter,
    client_address: ClientAddress,
    token: FormField = "",
    password: FormField = "",
    language: FormField = "",
) -> HTMLResponse:
    await limiter.enforce_limit(PASSWORD_HASHES_PER_CLIENT, client_address)
    try:
        NEW_PASSWORD_ADAPTER.validate_python(password)
    except ValidationError:
        return render_password_form(token, match_language(language), has_error=True)
    status = await registration.reset_password(work, token, password)
    return render_result(TokenPurpose.RESET_PASSWORD, status, match_language(language))
