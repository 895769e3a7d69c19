"""Routes that answer with a web page, also when they fail."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.responses import HTMLResponse

from forkroll.core.i18n import Language, match_language
from forkroll.core.templates import render_page


def create_page_router(prefix: str = "") -> APIRouter:
    return APIRouter(prefix=prefix, include_in_schema=False, default_response_class=HTMLResponse)


def is_page_request(request: Request) -> bool:
    return getattr(request.scope.get("route"), "response_class", None) is HTMLResponse


async def get_page_language(request: Request) -> Language:
    """A form has no `action`, so its submission keeps the `language` parameter of its page."""
    parameter = request.query_params.get("language", "")
    return match_language(f"{parameter},{request.headers.get('Accept-Language', '')}")


async def render_error_page(request: Request, status_code: int) -> Response:
    key = "error_page.rate_limited" if status_code == 429 else "error_page.failed"
    language = await get_page_language(request)
    return render_page("error.html", language, status_code=status_code, key=key)


PageLanguage = Annotated[Language, Depends(get_page_language)]
FormField = Annotated[str, Form()]
