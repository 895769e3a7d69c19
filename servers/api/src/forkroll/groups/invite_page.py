"""The page that an invite link opens in a browser."""

from fastapi import Response
from sqlalchemy import select

from forkroll.core.injection import AppSettings, ClientAddress, Limiter, Work
from forkroll.core.pages import PageLanguage, create_page_router
from forkroll.core.rate_limits import FAILED_INVITE_PAGES_PER_CLIENT
from forkroll.core.templates import render_page
from forkroll.groups.invite_codes import build_deep_link, normalize_invite_code
from forkroll.groups.invites import build_invite_url
from forkroll.membership.models import Group

router = create_page_router()


@router.api_route("/join/{code}", methods=["GET", "HEAD"])
async def show_invite_page(
    work: Work,
    settings: AppSettings,
    limiter: Limiter,
    address: ClientAddress,
    language: PageLanguage,
    code: str,
) -> Response:
    """The page names the group without a sign-in, so unknown codes are limited per client."""
    await limiter.check_limit(FAILED_INVITE_PAGES_PER_CLIENT, address)
    code = normalize_invite_code(code)
    group_name = await work.session.scalar(select(Group.name).where(Group.invite_code == code))
    if group_name is None:
        await limiter.enforce_limit(FAILED_INVITE_PAGES_PER_CLIENT, address)
    return render_page(
        "invite.html",
        language,
        status_code=200 if group_name else 404,
        group_name=group_name,
        code=code,
        deep_link=build_deep_link(code),
        page_url=build_invite_url(settings, code),
        public_url=settings.public_url,
        ios_install_url=settings.ios_install_url,
        android_install_url=settings.android_install_url,
    )
