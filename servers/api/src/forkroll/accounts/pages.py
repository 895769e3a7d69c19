"""The pages behind mail links. GET changes nothing, because mail scanners open links."""

from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from forkroll.accounts import email_change, password_change, registration
from forkroll.accounts.mail_tokens import TokenStatus, find_token, get_token_status
from forkroll.accounts.models import TokenPurpose
from forkroll.accounts.password_limits import ClientLoginLimiter
from forkroll.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from forkroll.core.i18n import Language
from forkroll.core.injection import Work
from forkroll.core.pages import FormField, PageLanguage, create_page_router
from forkroll.core.templates import render_page
from forkroll.core.unit_of_work import UnitOfWork

router = create_page_router("/auth")

NEW_PASSWORD_ADAPTER: TypeAdapter[str] = TypeAdapter(NewPassword)
RESULT_STATUS_CODES = {"valid": 200, "used": 410, "invalid": 404, "taken": 409}


def render_result(purpose: TokenPurpose, result: str, language: Language) -> HTMLResponse:
    return render_page(
        "token_result.html",
        language,
        status_code=RESULT_STATUS_CODES[result],
        key=f"{purpose}_page.{result}",
    )


async def render_confirmation(
    work: UnitOfWork, purpose: TokenPurpose, token: str, language: Language
) -> HTMLResponse:
    status = get_token_status(await find_token(work.session, token, purpose))
    if status is not TokenStatus.VALID:
        return render_result(purpose, status, language)
    return render_page("confirm_link.html", language, token=token, section=f"{purpose}_page")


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
async def show_verification_page(
    work: Work, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    return await render_confirmation(work, TokenPurpose.VERIFY_EMAIL, token, language)


@router.post("/verify")
async def verify_email(work: Work, language: PageLanguage, token: FormField = "") -> HTMLResponse:
    status = await registration.verify_email(work, token)
    return render_result(TokenPurpose.VERIFY_EMAIL, status, language)


@router.get("/change-email")
async def show_email_change_page(
    work: Work, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    return await render_confirmation(work, TokenPurpose.CHANGE_EMAIL, token, language)


@router.post("/change-email")
async def confirm_email_change(
    work: Work, language: PageLanguage, token: FormField = ""
) -> HTMLResponse:
    result = await email_change.confirm_email_change(work, token, language)
    return render_result(TokenPurpose.CHANGE_EMAIL, result, language)


@router.get("/reset-password")
async def show_reset_page(work: Work, language: PageLanguage, token: str = "") -> HTMLResponse:
    status = get_token_status(await find_token(work.session, token, TokenPurpose.RESET_PASSWORD))
    if status is not TokenStatus.VALID:
        return render_result(TokenPurpose.RESET_PASSWORD, status, language)
    return render_password_form(token, language, has_error=False)


@router.post("/reset-password")
async def reset_password(
    work: Work,
    limiter: ClientLoginLimiter,
    language: PageLanguage,
    token: FormField = "",
    password: FormField = "",
) -> HTMLResponse:
    try:
        NEW_PASSWORD_ADAPTER.validate_python(password)
    except ValidationError:
        return render_password_form(token, language, has_error=True)
    status = await password_change.reset_password(work, limiter, token, password)
    return render_result(TokenPurpose.RESET_PASSWORD, status, language)
