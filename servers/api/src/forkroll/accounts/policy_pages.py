"""The privacy policy, the terms of use and the support page. Their text is in `locales/`."""

from fastapi.responses import HTMLResponse

from forkroll.config import Settings
from forkroll.core.i18n import Language, load_translations, translate_text
from forkroll.core.injection import AppSettings
from forkroll.core.pages import PageLanguage, create_page_router
from forkroll.core.templates import render_page

router = create_page_router()


def render_document(name: str, settings: Settings, language: Language) -> HTMLResponse:
    """Each pair of keys `x_heading` and `x_body` is a section, and each line a paragraph."""
    section = f"{name}_page"
    contact = settings.operator_contact

    def get_text(key: str) -> str:
        return translate_text(
            language, f"{section}.{key}", operator=contact.name, email=contact.email
        )

    parts = {
        get_text(key): get_text(key.replace("_heading", "_body")).splitlines()
        for key in load_translations(language)[section]
        if key.endswith("_heading")
    }
    return render_page(
        "document.html",
        language,
        title=get_text("title"),
        introduction=get_text("introduction"),
        parts=parts,
        contact=contact,
    )


@router.get("/privacy")
async def show_privacy_policy(settings: AppSettings, language: PageLanguage) -> HTMLResponse:
    return render_document("privacy", settings, language)


@router.get("/terms")
async def show_terms(settings: AppSettings, language: PageLanguage) -> HTMLResponse:
    return render_document("terms", settings, language)


@router.get("/support")
async def show_support_page(settings: AppSettings, language: PageLanguage) -> HTMLResponse:
    return render_document("support", settings, language)
