"""Renders the HTML of mail and of the pages that links open."""

from functools import partial

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from forkroll.core.i18n import Language, translate_text

ENVIRONMENT = Environment(
    loader=PackageLoader("forkroll"), autoescape=True, undefined=StrictUndefined
)
# The address of a page holds a token or an invite code, which must not be cached or forwarded.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
}


def render_template(name: str, language: Language, **context: object) -> str:
    template = ENVIRONMENT.get_template(name)
    return template.render(language=language, t=partial(translate_text, language), **context)


def render_page(
    name: str, language: Language, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    return HTMLResponse(render_template(name, language, **context), status_code, PAGE_HEADERS)
