"""The guest page, which needs no account and no JavaScript.

A shared link is `/meal/{token}`, which an installed app takes over. `/guest/{token}` is the same
page at a path that stays in the browser, so every link and redirect of the page uses it.
"""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Form, Request, Response
from fastapi.responses import RedirectResponse
from redis import RedisError

from forkroll.config import Settings
from forkroll.core.i18n import Language
from forkroll.core.injection import AppSettings, ClientAddress, Limiter, Work
from forkroll.core.pages import PageLanguage, create_page_router
from forkroll.core.rate_limits import (
    GUEST_ANSWERS_PER_CLIENT,
    GUEST_ANSWERS_PER_LINK,
    GUEST_PAGES_PER_CLIENT,
)
from forkroll.core.templates import PAGE_HEADERS, render_page
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.guests import answers, links
from forkroll.guests.answers import Problem
from forkroll.guests.invitations import UNKNOWN_LINK, Invitation, Refusal, load_invitation
from forkroll.guests.meal_views import load_meal_view
from forkroll.guests.schemas import AnswerForm
from forkroll.membership.access import admit_group_write, lock_group
from forkroll.plans import calendar
from forkroll.restaurants.models import Restaurant

COOKIE_NAME = "guest_key"
# The longest lifetime that browsers accept. It exceeds the lead time of a plan.
COOKIE_LIFETIME = timedelta(days=400)

router = create_page_router()


@dataclass(frozen=True)
class Visitor:
    work: UnitOfWork
    settings: Settings
    language: Language | None
    """None for a client that states no language, such as a link preview crawler."""
    browser_key: str | None


async def identify_visitor(
    request: Request,
    work: Work,
    settings: AppSettings,
    limiter: Limiter,
    address: ClientAddress,
    language: PageLanguage,
) -> Visitor:
    # This limit only sheds load, so the page stays readable while Redis is down.
    with suppress(RedisError):
        await limiter.enforce_limit(GUEST_PAGES_PER_CLIENT, address)
    has_language = "Accept-Language" in request.headers or "language" in request.query_params
    cookie = request.cookies.get(COOKIE_NAME, "")
    return Visitor(
        work,
        settings,
        language if has_language else None,
        cookie if links.TOKEN_PATTERN.fullmatch(cookie) else None,
    )


CurrentVisitor = Annotated[Visitor, Depends(identify_visitor)]


def render_refusal(visitor: Visitor, refusal: Refusal) -> Response:
    language = visitor.language or Language.EN
    return render_page(
        "notice.html", language, status_code=refusal.status_code, key=refusal.text_key
    )


async def render_invitation(
    visitor: Visitor,
    invitation: Invitation,
    problem: Problem | None = None,
    submitted_form: AnswerForm | None = None,
) -> Response:
    session, meal, guest = visitor.work.session, invitation.meal, invitation.guest
    language = visitor.language or invitation.link.language
    answer = await answers.load_answer(session, meal, guest) if guest else None
    response = render_page(
        "guest.html",
        language,
        status_code=422 if problem else 200,
        meal=await load_meal_view(session, invitation, language),
        answer=answer,
        form=submitted_form or answer or AnswerForm(),
        problem=problem,
        is_full=guest is None and await answers.is_meal_full(session, meal),
        max_name_length=answers.MAX_NAME_LENGTH,
        token=invitation.link.token,
        page_url=links.build_link_url(visitor.settings, invitation.link),
        public_url=visitor.settings.public_url,
    )
    # The browser gets its key before it answers, so a repeated submission finds the same guest.
    # SameSite withholds the key from a form on another site.
    response.set_cookie(
        COOKIE_NAME,
        visitor.browser_key or links.generate_token(),
        max_age=int(COOKIE_LIFETIME.total_seconds()),
        secure=visitor.settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )
    return response


@router.api_route("/meal/{token}", methods=["GET", "HEAD"])
@router.api_route("/guest/{token}", methods=["GET", "HEAD"])
async def show_guest_page(visitor: CurrentVisitor, token: str) -> Response:
    invitation = await load_invitation(visitor.work.session, token, visitor.browser_key)
    if isinstance(invitation, Refusal):
        return render_refusal(visitor, invitation)
    return await render_invitation(visitor, invitation)


@router.post("/meal/{token}")
@router.post("/guest/{token}")
async def submit_guest_answer(
    request: Request,
    visitor: CurrentVisitor,
    limiter: Limiter,
    address: ClientAddress,
    token: str,
    form: Annotated[AnswerForm, Form()],
) -> Response:
    work, browser_key = visitor.work, visitor.browser_key
    await limiter.enforce_limit(GUEST_ANSWERS_PER_CLIENT, address)
    if (link := await links.find_link(work.session, token)) is None:
        return render_refusal(visitor, UNKNOWN_LINK)
    await limiter.enforce_limit(GUEST_ANSWERS_PER_LINK, token)

    problem: Problem | None = Problem.COOKIE_MISSING
    if browser_key:
        async with admit_group_write(request, work, link.group_id):
            group = await lock_group(work, link.group_id)
            invitation = await load_invitation(work.session, token, browser_key)
            if isinstance(invitation, Refusal):
                return render_refusal(visitor, invitation)
            problem = await answers.store_answer(group, invitation, browser_key, form)
    if problem is None:
        query = f"?language={visitor.language}" if "language" in request.query_params else ""
        return RedirectResponse(f"../guest/{token}{query}", 303, PAGE_HEADERS)
    invitation = await load_invitation(work.session, token, browser_key)
    if isinstance(invitation, Refusal):
        return render_refusal(visitor, invitation)
    return await render_invitation(visitor, invitation, problem, form)


@router.get("/guest/{token}/calendar.ics")
async def export_guest_calendar(visitor: CurrentVisitor, token: str) -> Response:
    session = visitor.work.session
    invitation = await load_invitation(session, token, visitor.browser_key)
    if isinstance(invitation, Refusal):
        return render_refusal(visitor, invitation)
    if (plan := invitation.meal.plan) is None:
        return render_refusal(visitor, UNKNOWN_LINK)
    restaurant = await session.get(Restaurant, plan.restaurant_id) if plan.restaurant_id else None
    language = visitor.language or invitation.link.language
    return Response(
        calendar.build_calendar(plan, restaurant, language, include_note=False),
        media_type=calendar.MEDIA_TYPE,
        headers={**PAGE_HEADERS, "Content-Disposition": 'attachment; filename="plan.ics"'},
    )
