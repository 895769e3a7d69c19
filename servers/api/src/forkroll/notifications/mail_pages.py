"""The pages behind a notification mail. GET changes nothing, because mail scanners open links."""

from urllib.parse import urlencode
from uuid import UUID

from fastapi.responses import HTMLResponse
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import update

from forkroll.accounts.models import User
from forkroll.config import Settings
from forkroll.core.i18n import Language
from forkroll.core.injection import AppSettings, Work
from forkroll.core.pages import PageLanguage, create_page_router
from forkroll.core.templates import render_page
from forkroll.schemas.events import AccountChangedEvent

router = create_page_router()


def create_serializer(settings: Settings) -> URLSafeSerializer:
    return URLSafeSerializer(settings.secret_key.get_secret_value(), salt="unsubscribe")


def build_unsubscribe_url(settings: Settings, user: User, language: Language) -> str:
    """The token never expires, and can only turn `notify_by_mail` off."""
    parameters = {"token": create_serializer(settings).dumps(user.id.hex), "language": language}
    return f"{settings.public_url}/auth/unsubscribe?{urlencode(parameters)}"


def decode_user_id(settings: Settings, token: str) -> UUID | None:
    try:
        return UUID(create_serializer(settings).loads(token))
    except BadData:
        return None


def render_invalid_page(language: Language) -> HTMLResponse:
    key = "unsubscribe_page.invalid"
    return render_page("token_result.html", language, status_code=404, key=key)


@router.get("/open")
async def show_open_app_page(language: PageLanguage) -> HTMLResponse:
    """Mail clients remove a link to `forkroll://`, so a mail links to this page."""
    return render_page("token_result.html", language, key="notification_mail.open")


@router.get("/auth/unsubscribe")
async def show_unsubscribe_page(
    settings: AppSettings, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    if decode_user_id(settings, token) is None:
        return render_invalid_page(language)
    return render_page("confirm_link.html", language, token=token, section="unsubscribe_page")


@router.post("/auth/unsubscribe")
async def unsubscribe_from_mail(
    work: Work, settings: AppSettings, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    """Serves the page's form and a mail client's one-click request, which must not redirect."""
    user_id = decode_user_id(settings, token)
    if user_id is None:
        return render_invalid_page(language)
    await work.session.execute(update(User).where(User.id == user_id).values(notify_by_mail=False))
    work.add_event([user_id], AccountChangedEvent())
    return render_page("notice.html", language, key="unsubscribe_page.valid")
