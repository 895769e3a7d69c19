"""The routes behind the preview's development panel, and the API's start page."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dev.seed.users import PASSWORD, TEST_LOGINS, build_email
from dev.settings import ADDRESSES
from forkroll.core.injection import Work
from forkroll.membership.models import Group

router = APIRouter()

MAX_INVITE_COUNT = 12

# Long links only: a short link needs the internet to follow its redirect.
SAMPLE_LINKS = {
    "Google Maps, Tokyo": (
        "https://www.google.com/maps/place/Menya+Koharu/@35.6465,139.7068,17z/data="
        "!4m6!3m5!1s0x60188b4000000001:0x1a2b3c4d5e6f7081!8m2!3d35.64653!4d139.70682"
    ),
    "Google Maps app, without coordinates": (
        "https://maps.google.com/?q=Cantina+Lucciola,+2-4-6+Daikanyama,+Shibuya,+Tokyo"
        "&ftid=0x60188b4000000002:0x2b3c4d5e6f708192"
    ),
    "Apple Maps, Tokyo": (
        "https://maps.apple.com/place?name=Bakery%20Kumonoue&coordinate=35.66421,139.71253"
        "&address=5-3-2%20Minami-Aoyama,%20Minato,%20Tokyo"
    ),
    "Amap, Shanghai": "https://uri.amap.com/marker?position=121.45712,31.22035&name=桂花小院",
    "OpenStreetMap pin, without a name": "https://www.openstreetmap.org/?mlat=40.7145&mlon=-73.9612",
    "Unreadable: a route": "https://www.google.com/maps/dir/Shibuya/Ebisu",
}


@router.get("/", response_class=HTMLResponse)
def show_start_page() -> str:
    return f"""<!doctype html>
        <html lang="en"><title>Forkroll API</title><link rel="icon" href="data:,">
        <body style="font: 16px/1.6 system-ui; margin: 32px">
        <h1>The Forkroll development API is running</h1>
        <ul>
          <li><a href="{ADDRESSES.preview_url}">App preview</a>
          <li><a href="{ADDRESSES.inbox_url}">Mail inbox</a>
          <li><a href="/openapi.json">OpenAPI document</a>
        </ul>"""


@router.get("/dev/overview")
async def get_overview(work: Work) -> dict[str, object]:
    groups = await work.session.scalars(
        select(Group).order_by(Group.created_at.desc(), Group.name).limit(MAX_INVITE_COUNT)
    )
    return {
        "logins": [
            {"email": build_email(key), "displayName": key.title(), "description": description}
            for key, description in TEST_LOGINS.items()
        ],
        "password": PASSWORD,
        "inboxUrl": ADDRESSES.inbox_url,
        "invites": [{"groupName": group.name, "code": group.invite_code} for group in groups],
        "sampleLinks": [{"title": title, "text": text} for title, text in SAMPLE_LINKS.items()],
    }
